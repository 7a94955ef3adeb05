import { z } from 'zod';

import { fromWallClock, MS_PER_DAY } from '../engine/wall-clock.ts';

/** In the order of `Date.getUTCDay`. */
export const WEEKDAYS = ['SU', 'MO', 'TU', 'WE', 'TH', 'FR', 'SA'];

const WEEKDAY = `(${WEEKDAYS.join('|')})`;

function createListPattern(item: string): RegExp {
  return new RegExp(`^${item}(,${item})*$`);
}

/** The parts of RFC 5545 that give at most one occurrence a day, which bounds the cost of an expansion. */
const PART_PATTERNS: Record<string, RegExp | undefined> = {
  FREQ: /^(DAILY|WEEKLY|MONTHLY|YEARLY)$/,
  INTERVAL: /^[1-9]\d{0,2}$/,
  COUNT: /^[1-9]\d{0,3}$/,
  UNTIL: /^[12]\d{3}(0[1-9]|1[0-2])(0[1-9]|[12]\d|3[01])(T([01]\d|2[0-3])[0-5]\d[0-5]\dZ?)?$/,
  WKST: new RegExp(`^${WEEKDAY}$`),
  BYDAY: createListPattern(`([+-]?[1-9]\\d?)?${WEEKDAY}`),
  BYMONTH: createListPattern('(0?[1-9]|1[0-2])'),
  BYMONTHDAY: createListPattern('[+-]?(0?[1-9]|[12]\\d|3[01])'),
  BYWEEKNO: createListPattern('[+-]?[1-9]\\d?'),
  BYYEARDAY: createListPattern('[+-]?[1-9]\\d{0,2}'),
  BYSETPOS: createListPattern('[+-]?[1-9]\\d{0,2}'),
};

export type RuleParts = Record<string, string | undefined>;

export function parseRule(rule: string): RuleParts {
  return Object.fromEntries(
    rule
      .split(';')
      .filter(Boolean)
      .map((part) => part.split('=')),
  ) as RuleParts;
}

export function formatRule({ FREQ, ...parts }: RuleParts): string {
  return Object.entries({ FREQ, ...parts })
    .flatMap(([name, value]) => (value === undefined ? [] : `${name}=${value}`))
    .join(';');
}

function isSupportedRule(rule: string): boolean {
  const parts = parseRule(rule);
  return (
    'FREQ' in parts && Object.entries(parts).every(([name, value = '']) => PART_PATTERNS[name]?.test(value))
  );
}

export const ruleField = z
  .string()
  .toUpperCase()
  .max(500, { abort: true })
  .refine(isSupportedRule, 'The repeat rule is not valid, or repeats more than once a day.')
  .describe('An RRULE value of RFC 5545, such as FREQ=WEEKLY;BYDAY=TU.');

/** Reads iCalendar's `YYYYMMDD` or `YYYYMMDDTHHMMSS` as a wall-clock time. */
export function parseCompactTime(text: string): number {
  const paddedText = text.includes('T') ? text : `${text}T000000`;
  return Date.parse(paddedText.replace(/^(\d{4})(\d\d)(\d\d)T(\d\d)(\d\d)(\d\d)Z?$/, '$1-$2-$3T$4:$5:$6Z'));
}

export function formatCompactTime(timestamp: string, isDateOnly: boolean): string {
  const text = timestamp.replaceAll(/[-:]|\.\d+/g, '');
  return isDateOnly ? text.slice(0, 8) : text;
}

/** The latest start that `UNTIL` allows. A date includes its whole day. */
export function findUntil({ UNTIL }: RuleParts, timeZone: string): string | undefined {
  if (UNTIL === undefined) return undefined;

  const wallClock = parseCompactTime(UNTIL) + (UNTIL.includes('T') ? 0 : MS_PER_DAY - 1000);
  return fromWallClock(wallClock, UNTIL.endsWith('Z') ? 'UTC' : timeZone);
}

/** Such as `2TU` for the second Tuesday. With `prefersLast`, and for a fifth, the month's last is `-1TU`. */
export function formatOrdinalWeekday(wallClock: number, prefersLast = false): string {
  const date = new Date(wallClock);
  const ordinal = Math.ceil(date.getUTCDate() / 7);
  const isLast = new Date(wallClock + 7 * MS_PER_DAY).getUTCMonth() !== date.getUTCMonth();

  return `${ordinal === 5 || (isLast && prefersLast) ? -1 : ordinal}${WEEKDAYS[date.getUTCDay()]}`;
}

/** Outlook writes the second Tuesday as BYDAY=TU;BYSETPOS=2. */
function findOrdinalWeekday({ BYDAY, BYSETPOS = '' }: RuleParts): string | undefined {
  return /^[+-]?\d[A-Z]{2}$/.exec(`${BYSETPOS}${BYDAY}`)?.[0];
}

/** Counts months from January 1970. */
export function getMonthIndex(wallClock: number): number {
  const date = new Date(wallClock);
  return (date.getUTCFullYear() - 1970) * 12 + date.getUTCMonth();
}

/** The midnight of the one day that a monthly or yearly rule names in a month. `undefined` for any other rule. */
export function findDayInMonth(parts: RuleParts, firstStart: number, monthIndex: number): number | undefined {
  if (parts.FREQ !== 'MONTHLY' && parts.FREQ !== 'YEARLY') return undefined;
  if (!parts.BYDAY) return Date.UTC(1970, monthIndex, new Date(firstStart).getUTCDate());

  const ordinalWeekday = findOrdinalWeekday(parts);
  if (!ordinalWeekday) return undefined;

  const ordinal = Number(ordinalWeekday.slice(0, -2));
  const weekdayIndex = WEEKDAYS.indexOf(ordinalWeekday.slice(-2));
  return Array.from({ length: 31 }, (_value, index) => Date.UTC(1970, monthIndex, index + 1))
    .filter((day) => getMonthIndex(day) === monthIndex && new Date(day).getUTCDay() === weekdayIndex)
    .at(ordinal > 0 ? ordinal - 1 : ordinal);
}

/** Makes the days that a rule names follow a series whose first start moves between two wall-clock times. */
export function moveRuleDays(parts: RuleParts, previousStart: number, nextStart: number): RuleParts {
  const dayCount = Math.floor(nextStart / MS_PER_DAY) - Math.floor(previousStart / MS_PER_DAY);
  if (dayCount === 0) return parts;

  const date = new Date(nextStart);
  const shiftWeekday = (day: string): string => WEEKDAYS.at((WEEKDAYS.indexOf(day) + dayCount) % 7) ?? day;
  const replaceSingleNumber = (text: string | undefined, value: number): string | undefined =>
    text?.replace(/^\d+$/, String(value));
  const { BYDAY, BYSETPOS } = parts;
  const ordinalWeekday = findOrdinalWeekday(parts);

  return {
    ...parts,
    BYDAY: ordinalWeekday
      ? formatOrdinalWeekday(nextStart, ordinalWeekday.startsWith('-'))
      : BYDAY?.replaceAll(/[A-Z]{2}/g, shiftWeekday),
    BYSETPOS: ordinalWeekday ? undefined : BYSETPOS,
    BYMONTHDAY: replaceSingleNumber(parts.BYMONTHDAY, date.getUTCDate()),
    BYMONTH: replaceSingleNumber(parts.BYMONTH, date.getUTCMonth() + 1),
    // The start of the week decides which days of a fortnightly rule fall in the same week.
    WKST:
      parts.FREQ === 'WEEKLY' && parts.INTERVAL && BYDAY?.includes(',')
        ? shiftWeekday(parts.WKST ?? 'MO')
        : parts.WKST,
  };
}
