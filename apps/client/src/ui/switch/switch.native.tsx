import type { ReactNode } from 'react';
import { Switch as NativeSwitch } from 'react-native';

import { useTheme } from '../theme.tsx';
import { COLORS } from '../tokens.ts';
import type { SwitchProps } from './types.ts';

export function Switch({ label, isOn, isDisabled, onChange }: SwitchProps): ReactNode {
  const { colors } = useTheme();

  return (
    <NativeSwitch
      // The native switch ignores `aria-label`.
      accessibilityLabel={label}
      value={isOn}
      disabled={isDisabled}
      thumbColor={COLORS.light.thumb}
      trackColor={{ true: colors.accent, false: colors.control }}
      onValueChange={onChange}
    />
  );
}
