import type { ParticipantView } from '@atrium/domain/meetings/protocol';
import AudioLines from '@lucide/icons/icons/audio-lines';
import Hand from '@lucide/icons/icons/hand';
import Mic from '@lucide/icons/icons/mic';
import MicOff from '@lucide/icons/icons/mic-off';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '#ui/icon.tsx';

import { t } from '../translations.ts';
import { useMeetingState } from './session-context.ts';

const STATUS_ICONS = {
  muted: { glyph: MicOff, color: 'text2' },
  microphoneOn: { glyph: Mic, color: 'text2' },
  speaking: { glyph: AudioLines, color: 'accent' },
  handRaised: { glyph: Hand, color: 'warning' },
} as const;

type Status = keyof typeof STATUS_ICONS;

export function useParticipantLabel({ id, name, role }: ParticipantView): string {
  const isSelf = useMeetingState(({ selfId }) => selfId === id);
  return t(`${role}Label`, { name: isSelf ? t('you') : name });
}

export function useAudioStatus({ id, isMuted }: ParticipantView): Status {
  const isSpeaking = useMeetingState(({ speakers }) => speakers.speakingIds.includes(id));
  if (isMuted) return 'muted';
  return isSpeaking ? 'speaking' : 'microphoneOn';
}

export function StatusIcon({ status, size }: { status: Status; size: 12 | 16 }): ReactNode {
  return (
    <View accessible role="img" aria-label={t(status)}>
      <Icon {...STATUS_ICONS[status]} size={size} />
    </View>
  );
}
