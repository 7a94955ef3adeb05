import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import { useTheme } from './theme.tsx';
import type { ColorName } from './tokens.ts';

/** Import each from `lucide-react-native/icons/<name>`: the package's root would bundle them all. */
export type Glyph = LucideIcon;

interface IconProps {
  glyph: Glyph;
  size?: 12 | 16 | 20 | 24;
  color?: ColorName;
}

const FIXED_SIZE = { flexShrink: 0 };

export function Icon({ glyph: GlyphComponent, size = 20, color = 'text2' }: IconProps): ReactNode {
  const { colors } = useTheme();
  return (
    <GlyphComponent
      aria-hidden
      size={size}
      color={colors[color]}
      strokeWidth={size <= 16 ? 2 : 1.75}
      style={FIXED_SIZE}
    />
  );
}
