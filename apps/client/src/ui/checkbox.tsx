import Check from '@lucide/icons/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './icon.tsx';
import { useTheme, createStyleHook } from './theme.tsx';
import { RADIUS } from './tokens.ts';
import { Touchable } from './touchable.tsx';

/** Only the mark, for a row that is itself the checkbox. */
export function CheckMark({ isChecked }: { isChecked: boolean }): ReactNode {
  const { layout } = useTheme();
  const styles = useStyles();
  return (
    <View style={[styles.mark, isChecked && styles.checked]}>
      {isChecked && <Icon glyph={Check} size={layout === 'desktop' ? 12 : 16} color="onSolid" />}
    </View>
  );
}

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  isDisabled?: boolean;
  onChange: (isChecked: boolean) => void;
}

export function Checkbox({ label, isChecked, isDisabled, onChange }: CheckboxProps): ReactNode {
  const styles = useStyles();

  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      disabled={isDisabled}
      style={styles.target}
      onPress={() => onChange(!isChecked)}
    >
      <CheckMark isChecked={isChecked} />
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors, layout, targetSize }) => ({
  target: {
    width: targetSize,
    height: targetSize,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.row,
  },
  mark: {
    width: layout === 'desktop' ? 16 : 20,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: layout === 'desktop' ? RADIUS.badge : 6,
    borderWidth: 1.5,
    borderColor: colors.control,
  },
  checked: { backgroundColor: colors.accent, borderColor: colors.accent },
}));
