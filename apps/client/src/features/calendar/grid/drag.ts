import { type Block, MINUTES_PER_DAY } from '@atrium/domain/calendar/day-layout';
import type { Occurrence } from '@atrium/domain/calendar/occurrences';
import { getDurationMs } from '@atrium/domain/calendar/rows';
import { fromWallClock, MS_PER_MINUTE, shiftTimestamp, toWallClock } from '@atrium/domain/engine/wall-clock';

import type { Span } from '../dates.ts';
import type { Drag, GridPoint } from './types.ts';

/** A drag that starts this close to a block's end resizes it. */
export const RESIZE_MINUTES = 7;

const STEP_MS = 15 * MS_PER_MINUTE;
const TAP_STEP_MS = 30 * MS_PER_MINUTE;
const DEFAULT_DURATION_MS = 60 * MS_PER_MINUTE;

export interface GridColumn {
  readonly date: string;
  readonly blocks: readonly Block<Occurrence>[];
}

interface DragResult {
  readonly span: Span;
  /** Absent when the drag creates an event. */
  readonly occurrence?: Occurrence;
}

function locatePoint(
  columns: readonly GridColumn[],
  { widthFraction, minute }: GridPoint,
): { wallClock: number; block?: Block<Occurrence> } {
  const position = Math.max(widthFraction, 0) * columns.length;
  const column = columns[Math.floor(position)] ?? columns.at(-1);
  if (!column) throw new Error('columns must not be empty');

  return {
    wallClock: Date.parse(column.date) + Math.min(Math.max(minute, 0), MINUTES_PER_DAY) * MS_PER_MINUTE,
    block: column.blocks.find(({ startMinute, endMinute, columnIndex, columnCount, columnSpan }) => {
      const columnOffset = (position % 1) * columnCount - columnIndex;
      return minute >= startMinute && minute < endMinute && columnOffset >= 0 && columnOffset < columnSpan;
    }),
  };
}

/** An hour from the start of the half hour that holds `wallClock`. */
export function buildDefaultSpan(wallClock: number, timeZone: string): Span {
  const start = fromWallClock(Math.floor(wallClock / TAP_STEP_MS) * TAP_STEP_MS, timeZone);
  return { start, end: shiftTimestamp(start, DEFAULT_DURATION_MS) };
}

export function resolveTap(columns: readonly GridColumn[], point: GridPoint, timeZone: string): Span {
  return buildDefaultSpan(locatePoint(columns, point).wallClock, timeZone);
}

export function resolveDrag(columns: readonly GridColumn[], drag: Drag, timeZone: string): DragResult {
  const { wallClock: from, block } = locatePoint(columns, drag.from);
  const { wallClock: to } = locatePoint(columns, drag.to);
  const snapTime = (wallClock: number, round = Math.round): string =>
    fromWallClock(round(wallClock / STEP_MS) * STEP_MS, timeZone);

  if (!block) {
    return {
      span: { start: snapTime(Math.min(from, to), Math.floor), end: snapTime(Math.max(from, to), Math.ceil) },
    };
  }

  const occurrence = block.span;
  const startWallClock = toWallClock(occurrence.start, timeZone);
  if (block.endMinute - drag.from.minute <= RESIZE_MINUTES) {
    return {
      occurrence,
      span: { start: occurrence.start, end: snapTime(Math.max(to, startWallClock + STEP_MS)) },
    };
  }

  const start = snapTime(startWallClock + to - from);
  return { occurrence, span: { start, end: shiftTimestamp(start, getDurationMs(occurrence)) } };
}
