import { z } from 'zod';

import { getUserKey, restrictToUsers } from '../engine/access.ts';
import {
  createRequiredTextField,
  createTextField,
  emailField,
  idField,
  timestampField,
} from '../engine/fields.ts';
import { defineKind, type RowOf } from '../engine/kind.ts';
import { isTimeZone, MS_PER_HOUR, shiftTimestamp } from '../engine/wall-clock.ts';
import { ruleField } from './rule.ts';

export const CALENDAR = 'calendar';
export const MAX_ATTENDEE_COUNT = 2000;
export const MAX_RANGE_DAYS = 400;
/** Sorts after every timestamp. */
export const SERIES_STORAGE_PREFIX = '9999';

const HALF_DAY_MS = 12 * MS_PER_HOUR;
const MAX_GUEST_COUNT = 500;
const MAX_REMINDER_MINUTES = 4 * 7 * 24 * 60;

export const responseField = z.enum(['accepted', 'tentative', 'declined']);
export const timeZoneField = z.string().max(100).refine(isTimeZone, 'This time zone is not known.');
export const eventTimeField = timestampField.refine(
  (value) => /^[12]/.test(value),
  'Use a year from 1000 to 2999.',
);

const startsField = z.array(timestampField).max(10_000);

export const eventFields = {
  title: createRequiredTextField(500, 'Enter a title.'),
  description: createTextField(50_000).default(''),
  location: createTextField(2000).default(''),
  start: eventTimeField,
  end: eventTimeField,
  isAllDay: z
    .boolean()
    .default(false)
    .describe('Then `start` and `end` are midnights in UTC, and `end` is exclusive.'),
  rule: ruleField.nullable().default(null),
  reminderMin: z.int().min(0).max(MAX_REMINDER_MINUTES).nullable().default(null),
  guestEmails: z
    .array(emailField)
    .max(MAX_GUEST_COUNT, `Invite at most ${MAX_GUEST_COUNT} guests.`)
    .default([]),
};

/** The part of an event that an iCalendar file carries. */
export const portableEventSchema = z.object({
  ...eventFields,
  /** A series keeps its wall-clock time in this zone. */
  timeZone: z.string(),
  addedStarts: startsField,
  /** Deleted occurrences, and those that an exception replaces. */
  excludedStarts: startsField,
  /** For an exception, the start of the occurrence that it replaces. */
  originalStart: timestampField.nullable(),
  /** By user id or guest address. Whoever has not answered has no entry. */
  responses: z.record(z.string(), responseField),
  /** Set when the row is a copy of an event that is organised elsewhere. A copy sends no invitations. */
  organiserEmail: emailField.nullable(),
  uid: z.string().max(600),
  sequence: z.int().min(0),
});

/** A single event, a series (with `rule`), or an exception to a series (with `seriesId`). */
export const eventKind = defineKind({
  name: 'event',
  collection: 'events',
  module: CALENDAR,
  schema: z.object({
    id: idField,
    ...portableEventSchema.shape,
    organiserId: idField,
    attendeeIds: z.array(idField),
    meetingId: idField.nullable(),
    seriesId: idField.nullable(),
  }),
  parent: { kind: 'event', field: 'seriesId' },
  getStorageOrder: ({ rule, end }) => (rule === null ? end : SERIES_STORAGE_PREFIX + end),
  keyTypes: ['user'],
  getAccess: ({ organiserId, attendeeIds }) => ({
    audience: restrictToUsers(organiserId, ...attendeeIds).audience,
    editors: [getUserKey(organiserId)],
  }),
  getSearchFacets({
    start,
    end,
    isAllDay,
    rule,
    addedStarts,
    organiserId,
    organiserEmail,
    attendeeIds,
    guestEmails,
  }) {
    // Noon in UTC is the same day in nearly every zone.
    const insetMs = isAllDay ? HALF_DAY_MS : 0;

    return {
      at: shiftTimestamp(start, insetMs),
      endsAt: shiftTimestamp(end, -insetMs),
      isRecurring: rule !== null || addedStarts.length > 0,
      relatedIds: [organiserId, ...attendeeIds],
      addresses: organiserEmail ? [organiserEmail, ...guestEmails] : guestEmails,
      details: { isAllDay, rule },
    };
  },
  getSearchText: ({ title, location, description }) => ({ title, body: `${location} ${description}`.trim() }),
});

/** The calendar part of a mail in someone's inbox. */
export const invitationKind = defineKind({
  name: 'eventInvitation',
  collection: 'eventInvitations',
  module: CALENDAR,
  schema: z.object({
    id: idField,
    ownerId: idField,
    messageId: idField,
    method: z.enum(['REQUEST', 'CANCEL', 'REPLY']),
    /** They share one `uid`. The series comes before its exceptions. */
    events: z.array(portableEventSchema).min(1).max(500),
    receivedAt: timestampField,
  }),
  paging: { partitionBy: 'messageId', orderBy: 'receivedAt', cacheLimit: 10 },
  getAccess: ({ ownerId }) => restrictToUsers(ownerId),
});

export type CalendarEvent = RowOf<typeof eventKind>;
export type PortableEvent = z.infer<typeof portableEventSchema>;
export type Invitation = RowOf<typeof invitationKind>;
export type EventResponse = z.infer<typeof responseField>;

/** The zone in which the event's times are read. All-day events use UTC, so that their dates never shift. */
export function getEventZone({ isAllDay, timeZone }: Pick<PortableEvent, 'isAllDay' | 'timeZone'>): string {
  return isAllDay ? 'UTC' : timeZone;
}

export function getDurationMs({ start, end }: { start: string; end: string }): number {
  return Date.parse(end) - Date.parse(start);
}

/** The organiser and the attendees, without those who declined. */
export function listParticipantIds({ organiserId, attendeeIds, responses }: CalendarEvent): string[] {
  return [organiserId, ...attendeeIds].filter((userId) => responses[userId] !== 'declined');
}
