import type { LucideIconNode } from '@lucide/icons';

/** A square, decorative vector picture. */
export interface DrawingProps {
  /** SVG element names with their attributes, which include a `key`. */
  shapes: readonly LucideIconNode[];
  viewBox: string;
  size: number;
  /** The stroke, and the value of `currentColor`. */
  color: string;
  strokeWidth: number;
}
