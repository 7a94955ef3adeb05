import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Row } from './stack.tsx';
import { createStyleHook } from './theme.tsx';

interface WaveformProps {
  /** From 0 to 100. */
  levels: readonly number[];
  /** The part, from 0 to 1, that is drawn in the accent colour. */
  activeFraction: number;
}

export function Waveform({ levels, activeFraction }: WaveformProps): ReactNode {
  const styles = useStyles();

  return (
    <Row aria-hidden justify="space-between" style={styles.waveform}>
      {levels.map((level, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            index < activeFraction * levels.length && styles.active,
            { height: `${level}%` },
          ]}
        />
      ))}
    </Row>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  waveform: { height: 22, pointerEvents: 'none' },
  bar: { width: 2, minHeight: 3, borderRadius: 1, backgroundColor: colors.control },
  active: { backgroundColor: colors.accent },
}));
