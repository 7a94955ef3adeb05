import { subtractItems } from '../engine/collections.ts';
import type { RowReader } from '../engine/row-reader.ts';
import { deleteRow, insertRow, raiseEvent, updateRow, type Write } from '../engine/writes.ts';
import { meetingPlanCancelled } from '../meetings/events.ts';
import {
  applyChanges,
  applySeriesChanges,
  type EventChanges,
  isPastSeriesEnd,
  isRescheduled,
} from './changes.ts';
import { eventAnnounced, guestsUninvited, meetingUnlinked } from './events.ts';
import { type CalendarEvent, eventKind } from './rows.ts';

/** A change of one of these is mailed to every guest. */
const ANNOUNCED_FIELDS = [
  'title',
  'description',
  'location',
  'start',
  'end',
  'timeZone',
  'rule',
  'meetingId',
] as const;

/** Without `previous`, everyone is invited. */
function planAnnouncement(next: CalendarEvent, previous?: CalendarEvent): Write[] {
  const hasChanged = !previous || ANNOUNCED_FIELDS.some((field) => previous[field] !== next[field]);
  const invitedIds = subtractItems(next.attendeeIds, previous?.attendeeIds ?? []);
  const rescheduledIds =
    previous && isRescheduled(previous, next) ? subtractItems(next.attendeeIds, invitedIds) : [];
  const guestEmails = next.organiserEmail
    ? []
    : subtractItems(next.guestEmails, hasChanged ? [] : previous.guestEmails);

  return invitedIds.length + rescheduledIds.length + guestEmails.length > 0
    ? [raiseEvent(eventAnnounced, { eventId: next.id, invitedIds, rescheduledIds, guestEmails })]
    : [];
}

/** A copy keeps the sequence of its organiser, whose later updates are compared with it. */
export function incrementSequence(event: CalendarEvent): CalendarEvent {
  return event.organiserEmail ? event : { ...event, sequence: event.sequence + 1 };
}

export function planCancellation(event: CalendarEvent, guestEmails = event.guestEmails): Write[] {
  return guestEmails.length > 0 && !event.organiserEmail
    ? [raiseEvent(guestsUninvited, { event: incrementSequence(event), guestEmails })]
    : [];
}

export function planNotices(previous: CalendarEvent, next: CalendarEvent): Write[] {
  return [
    ...planAnnouncement(next, previous),
    ...planCancellation(previous, subtractItems(previous.guestEmails, next.guestEmails)),
  ];
}

export function planInsert(event: CalendarEvent): Write[] {
  return [insertRow(eventKind, event), ...planAnnouncement(event)];
}

export function planReplacement(previous: CalendarEvent, next: CalendarEvent): Write[] {
  return [updateRow(eventKind, next.id, incrementSequence(next)), ...planNotices(previous, next)];
}

export function listExceptions(rows: RowReader, series: CalendarEvent, from = ''): CalendarEvent[] {
  if (series.rule === null) return [];
  return rows
    .list(eventKind, { seriesId: series.id })
    .filter(({ originalStart }) => (originalStart ?? '') >= from);
}

/** Cancels the meetings of `events` that no other event links to. */
function planMeetingRelease(rows: RowReader, events: readonly CalendarEvent[]): Write[] {
  const eventIds = new Set(events.map((event) => event.id));
  const organiserIdsByMeeting = new Map(events.map((event) => [event.meetingId, event.organiserId]));

  return [...organiserIdsByMeeting].flatMap(([meetingId, organiserId]) => {
    if (meetingId === null) return [];

    return rows.list(eventKind, { meetingId }).every((event) => eventIds.has(event.id))
      ? raiseEvent(meetingPlanCancelled, { meetingId, organiserId })
      : raiseEvent(meetingUnlinked, { meetingId });
  });
}

/** `informedGuests` learn of it from a message about the whole series. */
export function planDeletion(
  rows: RowReader,
  events: readonly CalendarEvent[],
  informedGuests: readonly string[] = [],
): Write[] {
  return [
    ...events.flatMap((event) => [
      deleteRow(eventKind, event.id),
      ...planCancellation(event, subtractItems(event.guestEmails, informedGuests)),
    ]),
    ...planMeetingRelease(rows, events),
  ];
}

/** Those who are invited to the series learn of a change from its own announcement. */
function omitSeriesInvitees(exception: CalendarEvent, series: CalendarEvent): CalendarEvent {
  return {
    ...exception,
    attendeeIds: subtractItems(exception.attendeeIds, series.attendeeIds),
    guestEmails: subtractItems(exception.guestEmails, series.guestEmails),
  };
}

export function planExceptionUpdates(
  rows: RowReader,
  exceptions: readonly CalendarEvent[],
  { previous, next, changes }: { previous: CalendarEvent; next: CalendarEvent; changes: EventChanges },
): Write[] {
  return exceptions.flatMap((exception) => {
    const changedException = applySeriesChanges(exception, previous, next, changes);
    if (changes.rule !== undefined && isPastSeriesEnd(changedException, next)) {
      return planDeletion(rows, [exception], previous.guestEmails);
    }

    return [
      updateRow(eventKind, exception.id, incrementSequence(changedException)),
      ...planAnnouncement(omitSeriesInvitees(changedException, next), exception),
    ];
  });
}

export function planUpdate(rows: RowReader, previous: CalendarEvent, changes: EventChanges): Write[] {
  const next = applyChanges(previous, changes);
  const exceptions = listExceptions(rows, previous);

  return [
    ...planReplacement(previous, next),
    ...planExceptionUpdates(rows, exceptions, { previous, next, changes }),
    ...(next.meetingId === previous.meetingId
      ? []
      : planMeetingRelease(
          rows,
          [previous, ...exceptions].filter((event) => event.meetingId !== next.meetingId),
        )),
  ];
}
