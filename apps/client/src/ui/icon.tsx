import type { LucideIconData } from '@lucide/icons';
import { memo, type ReactNode } from 'react';

import { Drawing } from './drawing/drawing';
import { useTheme } from './theme.tsx';
import type { ColorName } from './tokens.ts';

/** Import each from `@lucide/icons/icons/<name>`: the package's root would bundle them all. */
export type Glyph = LucideIconData;

export function fillGlyph({ node }: Glyph): Glyph {
  return { node: node.map(([name, attributes]) => [name, { ...attributes, fill: 'currentColor' }]) };
}

interface IconProps {
  glyph: Glyph;
  size?: 12 | 14 | 16 | 20 | 24;
  color?: ColorName;
}

export const Icon = memo(function Icon({ glyph, size = 20, color = 'text2' }: IconProps): ReactNode {
  const { colors } = useTheme();

  return (
    <Drawing
      shapes={glyph.node}
      viewBox="0 0 24 24"
      size={size}
      color={colors[color]}
      strokeWidth={size <= 16 ? 2 : 1.75}
    />
  );
});
