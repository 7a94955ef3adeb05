import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyleHook } from '../theme.tsx';
import { RADIUS } from '../tokens.ts';
import { Touchable } from '../touchable.tsx';
import type { SwitchProps } from './types.ts';

/** React Native Web's own switch is smaller than a touch target, and its focus ring is too faint. */
export function Switch({ label, isOn, isDisabled, onChange }: SwitchProps): ReactNode {
  const styles = useStyles();

  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      disabled={isDisabled}
      style={[styles.target, isDisabled && styles.disabled]}
      onPress={() => onChange(!isOn)}
    >
      <View style={[styles.track, isOn && styles.onTrack]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors, isPhone, targetSize }) => ({
  target: {
    justifyContent: 'center',
    minHeight: targetSize,
    marginEnd: -6,
    paddingHorizontal: 6,
    borderRadius: RADIUS.row,
  },
  disabled: { opacity: 0.5 },
  track: { width: isPhone ? 46 : 34, padding: 2, borderRadius: RADIUS.full, backgroundColor: colors.control },
  onTrack: { alignItems: 'flex-end', backgroundColor: colors.accent },
  thumb: {
    width: isPhone ? 24 : 16,
    aspectRatio: 1,
    borderRadius: RADIUS.full,
    backgroundColor: colors.onSolid,
  },
}));
