import { countDaysBetween, formatDate } from '#ui/format.ts';

import { t } from './translations.ts';

export function formatFullDate(timestamp: string): string {
  return formatDate(timestamp, { day: 'numeric', month: 'short', year: 'numeric' });
}

/** The full date or, for today, "Today" followed by the result of `formatDetail`. */
export function formatPastDate(timestamp: string, formatDetail: (timestamp: string) => string): string {
  return countDaysBetween(timestamp) === 0
    ? t('today', { detail: formatDetail(timestamp) })
    : formatFullDate(timestamp);
}
