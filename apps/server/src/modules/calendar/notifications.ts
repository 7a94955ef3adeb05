import { eventAnnounced } from '@atrium/domain/calendar/events';
import { type CalendarEvent, eventKind } from '@atrium/domain/calendar/rows';
import { userKind } from '@atrium/domain/organisation/rows';

import { defineNotifier } from '#platform/notify/notify-from-rows';
import type { Notification } from '#platform/notify/send-notifications';

import { t } from './translations.ts';

export function buildNotification(
  event: CalendarEvent,
  text: string,
  userIds: readonly string[],
): Notification {
  return {
    link: { kind: eventKind.name, id: event.id },
    title: event.title,
    text,
    recipients: userIds.map((userId) => ({ userId })),
  };
}

export const notifyAttendeesListener = defineNotifier(
  'calendar.notifyAttendees',
  eventAnnounced,
  (rows, { eventId, invitedIds, rescheduledIds }) => {
    const event = rows.find(eventKind, eventId);
    if (!event) return [];

    const { name } = rows.get(userKind, event.organiserId);
    return [
      buildNotification(event, t('invited', { name }), invitedIds),
      buildNotification(event, t('rescheduled', { name }), rescheduledIds),
    ];
  },
);
