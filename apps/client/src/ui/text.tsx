import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { useTheme } from './theme.tsx';
import type { ColorName, FontWeight, TextVariant } from './tokens.ts';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  weight?: FontWeight;
  color?: ColorName;
}

export function Text({ variant = 'body', weight, color = 'text', style, ...props }: TextProps): ReactNode {
  const { colors, getTextStyle } = useTheme();
  return <NativeText {...props} style={[getTextStyle(variant, weight), { color: colors[color] }, style]} />;
}
