import { GUTTER } from '../tokens.ts';

export const COLUMN_GAP = 12;
export const CARD_GAP = 8;
export const LONG_PRESS_MS = 300;

const MIN_COLUMN_WIDTH = 232;
const MAX_COLUMN_WIDTH = 400;
const PHONE_COLUMN_WIDTH = 300;
/** How much of the next column stays visible on the narrowest phones. */
const PHONE_PEEK_WIDTH = 24;

export function getColumnWidth(boardWidth: number, columnCount: number, isPhone: boolean): number {
  if (isPhone) return Math.min(PHONE_COLUMN_WIDTH, boardWidth - GUTTER - COLUMN_GAP - PHONE_PEEK_WIDTH);

  const equalShare = Math.floor((boardWidth - 2 * GUTTER + COLUMN_GAP) / columnCount) - COLUMN_GAP;
  return Math.min(MAX_COLUMN_WIDTH, Math.max(MIN_COLUMN_WIDTH, equalShare));
}
