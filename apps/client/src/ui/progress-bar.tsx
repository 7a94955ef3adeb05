import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyleHook } from './theme.tsx';
import { RADIUS } from './tokens.ts';

export function ProgressBar({ label, percentage }: { label: string; percentage: number }): ReactNode {
  const styles = useStyles();

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percentage)}
      style={styles.track}
    >
      <View style={[styles.bar, { width: `${percentage}%` }]} />
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  track: { borderRadius: RADIUS.full, overflow: 'hidden', backgroundColor: colors.line },
  bar: { height: 4, backgroundColor: colors.accent },
}));
