import Pause from '@lucide/icons/icons/pause';
import Play from '@lucide/icons/icons/play';
import { type ReactNode, useState } from 'react';
import { type GestureResponderEvent, View } from 'react-native';

import { formatDuration } from './format.ts';
import { fillGlyph, Icon } from './icon.tsx';
import { Row } from './stack.tsx';
import { Text } from './text.tsx';
import { createStyleHook } from './theme.tsx';
import { RADIUS } from './tokens.ts';
import { Touchable } from './touchable.tsx';
import { t } from './translations.ts';
import { Waveform } from './waveform.tsx';

const FilledPause = fillGlyph(Pause);
const FilledPlay = fillGlyph(Play);
const FLAT_WAVEFORM = Array.from({ length: 40 }, () => 20);
const SEEK_STEP_SECONDS = 5;
const SEEK_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** By the name of a screen reader's action or of a key. */
const SEEK_DIRECTIONS: Record<string, number> = { increment: 1, decrement: -1, ArrowRight: 1, ArrowLeft: -1 };

interface AudioPlayerProps {
  label: string;
  waveform: readonly number[] | null;
  durationSeconds: number;
  positionSeconds: number;
  isPlaying: boolean;
  onToggle: () => void;
  onSeek: (positionSeconds: number) => void;
}

export function AudioPlayer({
  label,
  waveform,
  durationSeconds,
  positionSeconds,
  isPlaying,
  onToggle,
  onSeek,
}: AudioPlayerProps): ReactNode {
  const styles = useStyles();
  const [trackWidth, setTrackWidth] = useState(1);

  const seekTo = (seconds: number): void => onSeek(Math.min(Math.max(seconds, 0), durationSeconds));

  function seekToTouch({ nativeEvent }: GestureResponderEvent): void {
    seekTo((nativeEvent.locationX / trackWidth) * durationSeconds);
  }

  function seekByStep(name: string): void {
    const direction = SEEK_DIRECTIONS[name];
    if (direction) seekTo(positionSeconds + direction * SEEK_STEP_SECONDS);
  }

  const keyboardProps = {
    onKeyDown: ({ nativeEvent }: { nativeEvent: { key: string } }) => seekByStep(nativeEvent.key),
  };

  return (
    <Row role="group" aria-label={label} gap={10} style={styles.player}>
      <Touchable
        aria-label={t(isPlaying ? 'pause' : 'play')}
        hitSlop={6}
        style={styles.toggle}
        activeStyle={styles.dimmed}
        onPress={onToggle}
      >
        <Icon glyph={isPlaying ? FilledPause : FilledPlay} size={14} color="onSolid" />
      </Touchable>
      <View
        {...keyboardProps}
        accessible
        tabIndex={0}
        role="slider"
        aria-label={t('playbackPosition')}
        aria-valuemin={0}
        aria-valuemax={durationSeconds}
        aria-valuenow={Math.round(positionSeconds)}
        aria-valuetext={formatDuration(positionSeconds)}
        accessibilityActions={SEEK_ACTIONS}
        style={styles.track}
        onAccessibilityAction={({ nativeEvent }) => seekByStep(nativeEvent.actionName)}
        onLayout={({ nativeEvent }) => setTrackWidth(nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderRelease={seekToTouch}
      >
        <Waveform levels={waveform ?? FLAT_WAVEFORM} activeFraction={positionSeconds / durationSeconds} />
      </View>
      <Text variant="caption" color="text2" style={styles.time}>
        {formatDuration(isPlaying || positionSeconds > 0 ? positionSeconds : durationSeconds)}
      </Text>
    </Row>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  player: {
    paddingLeft: 6,
    paddingRight: 12,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.panel,
  },
  toggle: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    backgroundColor: colors.accent,
  },
  dimmed: { opacity: 0.85 },
  track: { flex: 1, height: 44, justifyContent: 'center', cursor: 'pointer' },
  time: { fontVariant: ['tabular-nums'] },
}));
