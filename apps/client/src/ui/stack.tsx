import type { ReactNode, Ref } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

import { getSharedStyle } from './theme.tsx';

interface StackProps extends ViewProps {
  ref?: Ref<View>;
  gap?: number;
  padding?: number;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the free space of its parent, and lets long text inside it shrink. */
  isFlexible?: boolean;
}

function renderStack(
  flexDirection: 'column' | 'row',
  { gap, padding, align, justify, isFlexible, style, ...props }: StackProps,
): ReactNode {
  const stackStyle = getSharedStyle(
    `stack ${flexDirection} ${gap} ${padding} ${align} ${justify} ${isFlexible}`,
    () => ({
      flexDirection,
      gap,
      padding,
      alignItems: align,
      justifyContent: justify,
      ...(isFlexible && { flex: 1, minWidth: 0 }),
    }),
  );

  return <View {...props} style={[stackStyle, style]} />;
}

export function Column(props: StackProps): ReactNode {
  return renderStack('column', props);
}

export function Row({ align = 'center', ...props }: StackProps): ReactNode {
  return renderStack('row', { ...props, align });
}
