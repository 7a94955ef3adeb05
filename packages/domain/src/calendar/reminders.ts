import { defineTranslations } from '../engine/i18n.ts';
import { joinTimestamp, MS_PER_DAY, MS_PER_MINUTE, shiftTimestamp } from '../engine/wall-clock.ts';
import type { ReminderSource } from '../reminders/reminder.ts';
import { MINUTES_PER_DAY } from './day-layout.ts';
import { listNextOccurrences } from './occurrences.ts';
import { type CalendarEvent, eventKind, listParticipantIds } from './rows.ts';

/** The reminder of an all-day event counts back from this time in the event's zone. */
const ALL_DAY_TIME = '09:00';
/** Lets the reminder of an event without a length be sent. */
const EXPIRY_MARGIN_MS = 5 * MS_PER_MINUTE;

const t = defineTranslations('eventReminders', {
  now: 'Starts now',
  today: 'Today',
  startsIn: 'Starts in {{duration}}',
  minutes_one: '{{count}} minute',
  minutes_other: '{{count}} minutes',
  hours_one: '{{count}} hour',
  hours_other: '{{count}} hours',
  days_one: '{{count}} day',
  days_other: '{{count}} days',
});

export function formatMinutes(minutes: number): string {
  if (minutes % MINUTES_PER_DAY === 0) return t('days', { count: minutes / MINUTES_PER_DAY });
  return minutes % 60 === 0 ? t('hours', { count: minutes / 60 }) : t('minutes', { count: minutes });
}

/** Names no time of day, because the server does not know a recipient's time zone. */
function describeStart(isAllDay: boolean, minutes: number): string {
  if (isAllDay && minutes < MINUTES_PER_DAY) return t('today');
  return minutes === 0 ? t('now') : t('startsIn', { duration: formatMinutes(minutes) });
}

export const eventReminders: ReminderSource<CalendarEvent> = {
  kind: eventKind,
  listReminders(event, after) {
    const { reminderMin, isAllDay, timeZone, title, location } = event;
    if (reminderMin === null || (event.rule === null && event.end < after)) return [];

    const leadMs = reminderMin * MS_PER_MINUTE;
    const getReminderTime = (start: string): string =>
      shiftTimestamp(isAllDay ? joinTimestamp(start.slice(0, 10), ALL_DAY_TIME, timeZone) : start, -leadMs);

    const earliestStart = shiftTimestamp(after, leadMs);
    // An all-day start is midnight in UTC, which lies within a day of `ALL_DAY_TIME` in any zone.
    const searchStarts = isAllDay
      ? [-MS_PER_DAY, MS_PER_DAY].map((offsetMs) => shiftTimestamp(earliestStart, offsetMs))
      : [earliestStart];
    const endsByTime = new Map(
      searchStarts
        .flatMap((start) => listNextOccurrences(event, start))
        .map(({ start, end }) => [getReminderTime(start), end]),
    );
    const userIds = listParticipantIds(event);

    return [...endsByTime]
      .filter(([at]) => at > after)
      .map(([at, end]) => ({
        at,
        userIds,
        title,
        text: [describeStart(isAllDay, reminderMin), location].filter(Boolean).join(' · '),
        expiresAt: shiftTimestamp(end, EXPIRY_MARGIN_MS),
      }));
  },
};
