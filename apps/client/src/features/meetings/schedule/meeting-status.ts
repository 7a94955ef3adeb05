import type { Meeting } from '@atrium/domain/meetings/rows';

import { formatDay, formatTime } from '#ui/format.ts';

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
  return t('timeRange', { day: formatDay(startsAt), start: formatTime(startsAt), end: formatTime(endsAt) });
}
