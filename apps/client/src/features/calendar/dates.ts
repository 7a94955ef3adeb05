import type { Occurrence } from '@atrium/domain/calendar/occurrences';
import { shiftDate } from '@atrium/domain/engine/wall-clock';

import { countDaysBetween, formatDate, formatTime, getDateFormat } from '#ui/format.ts';

export const DAYS_PER_WEEK = 7;
export const FULL_DATE: Intl.DateTimeFormatOptions = {
  weekday: 'long',
  day: 'numeric',
  month: 'long',
  year: 'numeric',
};

export type Span = Pick<Occurrence, 'start' | 'end'>;

/** Formats a `YYYY-MM-DD` date, which has no time zone. */
export function formatPlainDate(date: string, options: Intl.DateTimeFormatOptions): string {
  return formatDate(date, { ...options, timeZone: 'UTC' });
}

/** Weeks start on Monday. */
export function getWeekStart(date: string): string {
  return shiftDate(date, -((new Date(date).getUTCDay() + 6) % DAYS_PER_WEEK));
}

export function listDates(firstDate: string, dayCount: number): string[] {
  return Array.from({ length: dayCount }, (_item, index) => shiftDate(firstDate, index));
}

export function formatDateRange(
  firstDate: string,
  lastDate: string,
  month: 'short' | 'long' = 'long',
): string {
  const format = getDateFormat({
    day: 'numeric',
    month,
    year: 'numeric',
    timeZone: 'UTC',
  });
  if (firstDate === lastDate) return format.format(new Date(firstDate));

  // Hermes has no `formatRange`.
  return (
    format.formatRange?.(new Date(firstDate), new Date(lastDate)) ??
    `${formatPlainDate(firstDate, { day: 'numeric', month })} – ${format.format(new Date(lastDate))}`
  );
}

export function formatTimeRange({ start, end }: Span): string {
  return `${formatTime(start)}–${formatTime(end)}`;
}

export function describeSpan({ start, end }: Span, isAllDay: boolean): string {
  if (isAllDay) return formatDateRange(start.slice(0, 10), shiftDate(end, -1));

  return countDaysBetween(start, end) === 0
    ? `${formatDate(start, FULL_DATE)}, ${formatTimeRange({ start, end })}`
    : [start, end].map((time) => `${formatDate(time, FULL_DATE)}, ${formatTime(time)}`).join(' – ');
}
