import type { DrawingProps } from './types.ts';

const FIXED_SIZE = { flexShrink: 0 };

/** The attributes of the `svg` element. Its shapes inherit the stroke and the fill. */
export function getRootAttributes({ viewBox, size, color, strokeWidth }: DrawingProps): object {
  return {
    'aria-hidden': true,
    viewBox,
    width: size,
    height: size,
    color,
    fill: 'none',
    stroke: color,
    strokeWidth,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
    style: FIXED_SIZE,
  };
}
