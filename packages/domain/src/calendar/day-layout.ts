import { MS_PER_MINUTE, toWallClock } from '../engine/wall-clock.ts';

export const MINUTES_PER_DAY = 24 * 60;

/** A shorter event is drawn this tall, so that its title fits. */
const MIN_BLOCK_MINUTES = 20;

interface Span {
  readonly start: string;
  readonly end: string;
}

export interface Block<TSpan> {
  readonly span: TSpan;
  readonly startMinute: number;
  readonly endMinute: number;
  columnIndex: number;
  columnCount: number;
  /** The number of columns that it covers, from `columnIndex` on. */
  columnSpan: number;
}

/** Minutes on the clock since the start of `date`, limited to that day. */
export function getMinuteOfDay(timestamp: string, date: string, timeZone: string): number {
  const minute = (toWallClock(timestamp, timeZone) - Date.parse(date)) / MS_PER_MINUTE;
  return Math.min(Math.max(minute, 0), MINUTES_PER_DAY);
}

/** Widens `block` up to the nearest later column in which another block overlaps it. */
function getColumnSpan(block: Block<Span>, blocks: readonly Block<Span>[]): number {
  let endIndex = block.columnCount;
  for (const { columnIndex, startMinute, endMinute } of blocks) {
    const overlaps = startMinute < block.endMinute && endMinute > block.startMinute;
    if (overlaps && columnIndex > block.columnIndex) endIndex = Math.min(endIndex, columnIndex);
  }
  return endIndex - block.columnIndex;
}

/** Positions the spans of one day, which are ordered by start. Those that overlap share the width. */
export function layOutDay<TSpan extends Span>(
  spans: readonly TSpan[],
  date: string,
  timeZone: string,
): Block<TSpan>[] {
  const blocks = spans.map((span) => {
    const startMinute = Math.min(
      getMinuteOfDay(span.start, date, timeZone),
      MINUTES_PER_DAY - MIN_BLOCK_MINUTES,
    );
    const endMinute = Math.max(getMinuteOfDay(span.end, date, timeZone), startMinute + MIN_BLOCK_MINUTES);
    return { span, startMinute, endMinute, columnIndex: 0, columnCount: 1, columnSpan: 1 };
  });
  let cluster: Block<TSpan>[] = [];
  let columnEnds: number[] = [];

  for (const block of blocks) {
    if (columnEnds.every((endMinute) => endMinute <= block.startMinute)) {
      cluster = [];
      columnEnds = [];
    }
    const freeIndex = columnEnds.findIndex((endMinute) => endMinute <= block.startMinute);
    block.columnIndex = freeIndex === -1 ? columnEnds.length : freeIndex;
    columnEnds[block.columnIndex] = block.endMinute;

    cluster.push(block);
    for (const member of cluster) member.columnCount = columnEnds.length;
  }

  for (const block of blocks) block.columnSpan = getColumnSpan(block, blocks);
  return blocks;
}
