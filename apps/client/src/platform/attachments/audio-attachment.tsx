import type { Attachment } from '@atrium/domain/attachments/attachment';
import type { ReactNode } from 'react';

import { AudioPlayer } from '#ui/audio-player.tsx';

import { t } from './translations.ts';
import { usePlayback } from './use-playback.ts';

interface AudioAttachmentProps {
  attachment: Attachment;
  label?: string;
}

/** In a recycling list, give it the attachment's id as its `key`. */
export function AudioAttachment({ attachment, label = t('voiceClip') }: AudioAttachmentProps): ReactNode {
  const { isPlaying, positionSeconds, togglePlayback, seekTo } = usePlayback(attachment.id);

  return (
    <AudioPlayer
      label={label}
      waveform={attachment.waveform}
      durationSeconds={attachment.durationSec ?? 0}
      positionSeconds={positionSeconds}
      isPlaying={isPlaying}
      onToggle={togglePlayback}
      onSeek={seekTo}
    />
  );
}
