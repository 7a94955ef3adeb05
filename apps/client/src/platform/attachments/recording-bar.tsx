import { WAVEFORM_LENGTH } from '@atrium/domain/attachments/attachment';
import ArrowUp from '@lucide/icons/icons/arrow-up';
import Trash from '@lucide/icons/icons/trash';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '#ui/button.tsx';
import { focusManager } from '#ui/focus-manager.ts';
import { formatDuration } from '#ui/format.ts';
import { Row } from '#ui/stack.tsx';
import { Text } from '#ui/text.tsx';
import { createStyleHook } from '#ui/theme.tsx';
import { RADIUS } from '#ui/tokens.ts';
import { Waveform } from '#ui/waveform.tsx';

import { t } from './translations.ts';
import type { RecordingProgress } from './use-voice-recorder.ts';

interface RecordingBarProps {
  progress: RecordingProgress;
  isHeld: boolean;
  canSend: boolean;
  onSend: () => void;
  onDiscard: () => void;
}

export function RecordingBar({ progress, isHeld, canSend, onSend, onDiscard }: RecordingBarProps): ReactNode {
  const styles = useStyles();
  const recentLevels = Array.from(
    { length: WAVEFORM_LENGTH },
    (_value, index) => progress.levels.at(index - WAVEFORM_LENGTH) ?? 0,
  );

  return (
    <Row role="group" aria-label={t('recording')} gap={8} style={styles.bar}>
      {!isHeld && <IconButton icon={Trash} label={t('discardRecording')} onPress={onDiscard} />}
      <View style={styles.indicator} />
      <Text role="timer" variant="label" weight={500} style={styles.time}>
        {formatDuration(progress.elapsedSeconds)}
      </Text>
      <Row isFlexible>
        <View style={styles.waveform}>
          <Waveform levels={recentLevels} activeFraction={1} />
        </View>
      </Row>
      {isHeld && (
        <Text variant="caption" color="text3">
          {t('releaseToSend')}
        </Text>
      )}
      <IconButton
        ref={canSend && !isHeld ? focusManager.moveKeyboardFocus : undefined}
        variant="primary"
        icon={ArrowUp}
        label={t('sendRecording')}
        isDisabled={!canSend}
        onPress={onSend}
      />
    </Row>
  );
}

const useStyles = createStyleHook(({ colors, isPhone }) => ({
  bar: {
    position: 'absolute',
    inset: 0,
    zIndex: 1,
    paddingHorizontal: isPhone ? 12 : 6,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
    userSelect: 'none',
  },
  indicator: { width: 8, height: 8, borderRadius: RADIUS.full, backgroundColor: colors.danger },
  time: { fontVariant: ['tabular-nums'] },
  waveform: { flex: 1, maxWidth: 200 },
}));
