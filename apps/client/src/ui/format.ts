import { getOrCreate } from '@atrium/domain/engine/collections';
import { MS_PER_DAY } from '@atrium/domain/engine/wall-clock';

import { t } from './translations.ts';

const DAYS_PER_WEEK = 7;

const dateFormats = new Map<string, Intl.DateTimeFormat>();

/** Follows the device's locale and time zone. */
export function getDateFormat(options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat {
  // A format keeps the zone in which it was created, and the device's zone can change while the app runs.
  return getOrCreate(
    dateFormats,
    `${new Date().getTimezoneOffset()} ${JSON.stringify(options)}`,
    () => new Intl.DateTimeFormat(undefined, options),
  );
}

export function formatDate(timestamp: string, options: Intl.DateTimeFormatOptions): string {
  return getDateFormat(options).format(new Date(timestamp));
}

/** Local noon on a `YYYY-MM-DD` date. The date alone parses as midnight in UTC, which can be another local day. */
export function toLocalNoon(date: string): string {
  return `${date}T12:00`;
}

export function formatTime(timestamp: string): string {
  return formatDate(timestamp, { timeStyle: 'short' });
}

/** Counts calendar days in the device's time zone. Rounding absorbs daylight-saving shifts. */
export function countDaysBetween(earlier: string, later: string | number = Date.now()): number {
  return Math.round(
    (new Date(later).setHours(0, 0, 0, 0) - new Date(earlier).setHours(0, 0, 0, 0)) / MS_PER_DAY,
  );
}

function getYearOption(timestamp: string): 'numeric' | undefined {
  return new Date(timestamp).getFullYear() === new Date().getFullYear() ? undefined : 'numeric';
}

/** The day and month, with the year unless it is the current one. */
export function formatShortDate(timestamp: string): string {
  return formatDate(timestamp, { day: 'numeric', month: 'short', year: getYearOption(timestamp) });
}

/** For list rows: the time today, the weekday within a week, and the date after that. */
export function formatRecentTime(timestamp: string): string {
  const ageInDays = countDaysBetween(timestamp);
  if (ageInDays === 0) return formatTime(timestamp);
  if (ageInDays > 0 && ageInDays < DAYS_PER_WEEK) return formatDate(timestamp, { weekday: 'short' });

  return formatShortDate(timestamp);
}

export function formatDay(timestamp: string): string {
  const ageInDays = countDaysBetween(timestamp);
  if (ageInDays === 0) return t('today');
  if (ageInDays === 1) return t('yesterday');

  return formatDate(timestamp, {
    weekday: 'long',
    day: 'numeric',
    month: 'long',
    year: getYearOption(timestamp),
  });
}

export const compareText: (left: string, right: string) => number = new Intl.Collator(undefined, {
  numeric: true,
}).compare;

const FILE_SIZE_UNITS = ['B', 'KB', 'MB', 'GB'];
const FILE_SIZE_FORMAT = new Intl.NumberFormat(undefined, { maximumFractionDigits: 1 });

export function formatFileSize(byteCount: number): string {
  const exponent = Math.min(Math.floor(Math.log2(byteCount || 1) / 10), FILE_SIZE_UNITS.length - 1);
  const value = byteCount / 1024 ** exponent;

  return `${FILE_SIZE_FORMAT.format(value < 10 ? value : Math.round(value))} ${FILE_SIZE_UNITS[exponent]}`;
}

/** Minutes and seconds, such as 0:42. */
export function formatDuration(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(Math.floor(seconds % 60)).padStart(2, '0')}`;
}

/** Joins the parts of a subtitle, and omits the empty ones. */
export function joinDetails(details: readonly (string | false | null | undefined)[]): string {
  return details.filter(Boolean).join(' · ');
}
