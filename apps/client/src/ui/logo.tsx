import type { ReactNode } from 'react';

import { Drawing } from './drawing/drawing';
import type { DrawingProps } from './drawing/types.ts';
import { COLORS } from './tokens.ts';

const SHAPES: DrawingProps['shapes'] = [
  ['rect', { key: 'tile', width: 32, height: 32, rx: 8, fill: COLORS.light.accent, stroke: 'none' }],
  ['path', { key: 'arch', d: 'M10 23v-8a6 6 0 0 1 12 0v8' }],
];

export function Logo({ size }: { size: number }): ReactNode {
  return (
    <Drawing shapes={SHAPES} viewBox="0 0 32 32" size={size} color={COLORS.light.onSolid} strokeWidth={2.6} />
  );
}
