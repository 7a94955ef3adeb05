import { getEventZone, type PortableEvent } from '@atrium/domain/calendar/rows';
import { findUntil, parseRule, type RuleParts, WEEKDAYS } from '@atrium/domain/calendar/rule';
import { shiftDate, splitTimestamp } from '@atrium/domain/engine/wall-clock';

import { formatDateRange, formatPlainDate } from './dates.ts';
import { t } from './translations.ts';

export const WORKING_DAYS = 'MO,TU,WE,TH,FR';

const REFERENCE_SUNDAY = '2023-01-01';
const FREQUENCY_KEYS = { DAILY: 'daily', WEEKLY: 'weekly', MONTHLY: 'monthly', YEARLY: 'yearly' } as const;
const ORDINAL_KEYS = {
  '1': 'firstWeekday',
  '2': 'secondWeekday',
  '3': 'thirdWeekday',
  '4': 'fourthWeekday',
  '-1': 'lastWeekday',
} as const;

export function formatWeekday(day: string, weekday: 'long' | 'narrow' = 'long'): string {
  return formatPlainDate(shiftDate(REFERENCE_SUNDAY, WEEKDAYS.indexOf(day)), { weekday });
}

/** Returns `undefined` for an ordinal without a name. */
function describeDay(day: string): string | undefined {
  const [ordinal, weekday] = [day.slice(0, -2), formatWeekday(day.slice(-2))];
  if (ordinal === '') return weekday;
  return ordinal in ORDINAL_KEYS
    ? t(ORDINAL_KEYS[ordinal as keyof typeof ORDINAL_KEYS], { weekday })
    : undefined;
}

/** Describes a rule without its end. */
export function describePattern({ FREQ, INTERVAL = '1', BYDAY, BYSETPOS, BYMONTHDAY }: RuleParts): string {
  const frequency = t(FREQUENCY_KEYS[FREQ as keyof typeof FREQUENCY_KEYS], { count: Number(INTERVAL) });
  const days = BYDAY?.split(',').map(describeDay) ?? [];

  if (BYSETPOS || days.includes(undefined) || (BYMONTHDAY && (BYDAY || BYMONTHDAY.includes(',')))) {
    return t('customRule', { frequency });
  }
  if (BYDAY === WORKING_DAYS && INTERVAL === '1') return t('weekdays');
  return days.length > 0 ? t('onDays', { frequency, days: days.join(', ') }) : frequency;
}

export function findUntilDate(parts: RuleParts, timeZone: string): string | undefined {
  const until = findUntil(parts, timeZone);
  return until && splitTimestamp(until, timeZone).date;
}

/** Empty for an event that does not repeat. */
export function describeSeries(event: PortableEvent): string {
  if (event.rule === null) return '';

  const parts = parseRule(event.rule);
  const rule = describePattern(parts);
  const untilDate = findUntilDate(parts, getEventZone(event));
  if (untilDate) return t('ruleUntil', { rule, date: formatDateRange(untilDate, untilDate) });
  return parts.COUNT ? t('ruleCount', { rule, count: Number(parts.COUNT) }) : rule;
}
