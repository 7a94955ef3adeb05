import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { getSharedStyle, useTheme } from './theme.tsx';
import { type ColorName, type FontWeight, MAX_FONT_SCALE, type TextVariant } from './tokens.ts';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  weight?: FontWeight;
  color?: ColorName;
}

export function Text({ variant = 'body', weight, color = 'text', style, ...props }: TextProps): ReactNode {
  const { scheme, layout, colors, getTextStyle } = useTheme();
  // A right-to-left label stays beside its icon or avatar. Running text follows its own direction.
  const isLabel = props.numberOfLines !== undefined;
  const textStyle = getSharedStyle(
    `text ${scheme} ${layout} ${variant} ${weight} ${color} ${isLabel}`,
    () => ({
      ...getTextStyle(variant, weight),
      color: colors[color],
      ...(isLabel && { textAlign: 'left' }),
    }),
  );

  return <NativeText maxFontSizeMultiplier={MAX_FONT_SCALE} {...props} style={[textStyle, style]} />;
}
