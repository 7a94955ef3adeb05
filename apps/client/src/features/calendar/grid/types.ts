import type { ReactNode } from 'react';

export const HOUR_HEIGHT = 64;
export const MINUTE_HEIGHT = HOUR_HEIGHT / 60;
/** A narrower day or block has room for less text. */
export const NARROW_WIDTH = 70;
export const HOUR_LABEL_WIDTH = 56;

export interface GridPoint {
  /** From 0 at the left edge of the first day to 1 at the right edge of the last. */
  readonly widthFraction: number;
  readonly minute: number;
}

export interface Drag {
  readonly from: GridPoint;
  readonly to: GridPoint;
}

export interface GridSurfaceProps {
  onTap: (point: GridPoint) => void;
  /** Gets `undefined` when the drag ends or is cancelled. */
  onDrag: (drag: Drag | undefined) => void;
  onDrop: (drag: Drag) => void;
  children: ReactNode;
}
