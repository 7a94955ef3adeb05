import type { ReactNode, Ref } from 'react';
import { Pressable, type PressableProps, type StyleProp, type View, type ViewStyle } from 'react-native';

import { useTheme } from './theme.tsx';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  ref?: Ref<View>;
  style?: StyleProp<ViewStyle>;
  /** Shown on hover and press, in place of the default fill. */
  activeStyle?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of everything that can be pressed. */
export function Touchable({ style, activeStyle, role = 'button', ...props }: TouchableProps): ReactNode {
  const { colors } = useTheme();

  return (
    <Pressable
      {...props}
      role={role}
      style={({ pressed, hovered }: { pressed: boolean; hovered?: boolean }) => [
        style,
        (pressed || hovered) && !props.disabled && (activeStyle ?? { backgroundColor: colors.fill }),
      ]}
    />
  );
}
