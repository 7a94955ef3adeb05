import type { ReactNode } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

interface StackProps extends ViewProps {
  gap?: number;
  padding?: number;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the free space of its parent, and lets long text inside it shrink. */
  isFlexible?: boolean;
}

const FLEXIBLE = { flex: 1, minWidth: 0 };

export function Column({ gap, padding, align, justify, isFlexible, style, ...props }: StackProps): ReactNode {
  return (
    <View
      {...props}
      style={[{ gap, padding, alignItems: align, justifyContent: justify }, isFlexible && FLEXIBLE, style]}
    />
  );
}

export function Row({ align = 'center', style, ...props }: StackProps): ReactNode {
  return <Column {...props} align={align} style={[{ flexDirection: 'row' }, style]} />;
}
