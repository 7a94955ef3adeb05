import type { ReactNode, Ref } from 'react';
import {
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';

import { useTheme } from './theme.tsx';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  ref?: Ref<View>;
  style?: StyleProp<ViewStyle>;
  /** Shown on hover and press, in place of the default fill. */
  activeStyle?: StyleProp<ViewStyle>;
  /** Tints the current row of a list. It is also the default of `aria-current`. */
  isSelected?: boolean;
  'aria-current'?: boolean | 'page';
  'aria-pressed'?: boolean;
  children?: ReactNode;
}

/** The base of everything that can be pressed. */
export function Touchable({
  style,
  activeStyle,
  isSelected,
  'aria-current': isCurrent = isSelected,
  role = 'button',
  ...props
}: TouchableProps): ReactNode {
  const { colors } = useTheme();
  // Phones have neither attribute, and report both as a selection.
  const isSelectedOnPhone = Platform.OS !== 'web' && Boolean(isCurrent || props['aria-pressed']);

  return (
    <Pressable
      aria-selected={isSelectedOnPhone || undefined}
      {...props}
      role={role}
      aria-current={isCurrent}
      style={({ pressed, hovered }: { pressed: boolean; hovered?: boolean }) => [
        style,
        (pressed || hovered) && !props.disabled && (activeStyle ?? { backgroundColor: colors.fill }),
        isSelected && { backgroundColor: colors.accentSoft },
      ]}
    />
  );
}
