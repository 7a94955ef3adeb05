import type { DATE_ORDERS } from '@atrium/domain/imports/protocol';

import type { Interpretations } from './interpretations.ts';

/** Two-digit years below it are in the 2000s. */
const CENTURY_PIVOT = 50;

const MONTH_NAMES = Array.from({ length: 12 }, (_, monthIndex) =>
  new Date(2000, monthIndex).toLocaleString('en', { month: 'long' }).toLowerCase(),
);

/** A date that has lost its format shows as the days since 30 December 1899. These are 1927 to 2091. */
const SERIAL_DATE = /^[1-6]\d{4}$/;
const TIME_SUFFIX = /(?:T|,? )\d{1,2}:\d\d.*$/;
const NUMERIC_DATE = /^(\d{1,2})[-/.] ?(\d{1,2})[-/.] ?(\d{4}|\d\d)$/;
const UNAMBIGUOUS_DATES = [
  /^(?<year>\d{4})[-/.](?<month>\d{1,2})[-/.](?<day>\d{1,2})$/,
  /^(?<year>(?:19|20)\d\d)(?<month>\d\d)(?<day>\d\d)$/,
  /^(?<day>\d{1,2})(?:st|nd|rd|th|\.)?[ -](?<month>[a-z]{3,9})[.,]?[ -](?<year>\d{4}|\d\d)$/i,
  /^(?<month>[a-z]{3,9})\.? (?<day>\d{1,2})(?:st|nd|rd|th)?,? (?<year>\d{4})$/i,
];

function parseYear(text: string): number {
  const year = Number(text);
  return text.length === 2 ? year + (year < CENTURY_PIVOT ? 2000 : 1900) : year;
}

function parseMonthIndex(text: string): number {
  return /\d/.test(text)
    ? Number(text) - 1
    : MONTH_NAMES.findIndex((name) => name.startsWith(text.toLowerCase()));
}

function toIsoDate(year = '', month = '', day = ''): string | undefined {
  const monthIndex = parseMonthIndex(month);
  const date = new Date(Date.UTC(parseYear(year), monthIndex, Number(day)));

  // A day or month that does not exist rolls over into another month.
  return date.getUTCMonth() === monthIndex ? date.toISOString().slice(0, 10) : undefined;
}

function parseUnambiguousDate(text: string): string | undefined {
  if (SERIAL_DATE.test(text)) {
    return new Date(Date.UTC(1899, 11, 30 + Number(text))).toISOString().slice(0, 10);
  }

  const parts = UNAMBIGUOUS_DATES.map((pattern) => pattern.exec(text)?.groups).find(Boolean);
  return parts && toIsoDate(parts.year, parts.month, parts.day);
}

/** Returns `text` as YYYY-MM-DD for each order of day and month in which it is a date. */
export function listDateInterpretations(text: string): Interpretations<(typeof DATE_ORDERS)[number]> {
  const dateText = text.normalize('NFKC').replace(TIME_SUFFIX, '');

  const [, first, second, year] = NUMERIC_DATE.exec(dateText) ?? [];
  if (year) return { dayFirst: toIsoDate(year, second, first), monthFirst: toIsoDate(year, first, second) };

  const date = parseUnambiguousDate(dateText);
  return { dayFirst: date, monthFirst: date };
}
