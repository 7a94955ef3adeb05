import type { Meeting } from '@atrium/domain/meetings/rows';

import { countDaysBetween, formatDate, formatShortDate, formatDay, formatTime } from '#ui/format.ts';

import { t } from '../translations.ts';

export type MeetingStatus = 'inProgress' | 'upcoming' | 'earlier';

/** A visit to the room before the start, to try the camera, leaves the meeting upcoming. */
export function getMeetingStatus({ isInProgress, startsAt, endsAt, endedAt }: Meeting): MeetingStatus {
  if (isInProgress) return 'inProgress';

  const wasHeld = endedAt !== null && endedAt >= startsAt;
  return wasHeld || Date.parse(endsAt) < Date.now() ? 'earlier' : 'upcoming';
}

export function describeMeetingTime({ live, isInProgress, startsAt, endsAt }: Meeting): string {
  if (live) return t('live');
  if (isInProgress) return t('inProgress');

  const day =
    countDaysBetween(startsAt) === 0
      ? formatDay(startsAt)
      : `${formatDate(startsAt, { weekday: 'short' })} ${formatShortDate(startsAt)}`;
  return t('timeRange', { day, start: formatTime(startsAt), end: formatTime(endsAt) });
}
