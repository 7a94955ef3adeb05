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
}

/** Minutes on the clock since the start of `date`, limited to that day. */
export function getMinuteOfDay(timestamp: string, date: string, timeZone: string): number {
  const minute = (toWallClock(timestamp, timeZone) - Date.parse(date)) / MS_PER_MINUTE;
  return Math.min(Math.max(minute, 0), MINUTES_PER_DAY);
}

/** Positions the spans of one day, which are ordered by start. Those that overlap share the width equally. */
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
    return { span, startMinute, endMinute, columnIndex: 0, columnCount: 1 };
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
  return blocks;
}
