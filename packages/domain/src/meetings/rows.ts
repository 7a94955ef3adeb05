import { z } from 'zod';

import { getConversationKey } from '../chat/rows.ts';
import { getUserKey, restrictToUsers } from '../engine/access.ts';
import { createRequiredTextField, emailField, idField, timestampField } from '../engine/fields.ts';
import { defineKind, type RowOf } from '../engine/kind.ts';

export const MEETINGS = 'meetings';
export const MAX_INVITEE_COUNT = 2000;

export const meetingTitleField = createRequiredTextField(500, 'Enter a title.');
export const guestEmailsField = z.array(emailField).max(MAX_INVITEE_COUNT);

export const meetingKind = defineKind({
  name: 'meeting',
  collection: 'meetings',
  module: MEETINGS,
  schema: z.object({
    id: idField,
    title: meetingTitleField,
    hostId: idField,
    /** The server generates it, so it is null on a device until the creation is confirmed. */
    code: z.string().nullable(),
    startsAt: timestampField,
    endsAt: timestampField,
    attendeeIds: z.array(idField),
    /** The outside addresses whose last contact the meeting updates. They grant no access. */
    guestEmails: guestEmailsField,
    /** The members of this conversation are attendees too. */
    conversationId: idField.nullable(),
    /** The `changedAt` of the last `meetingPlanChanged` event, if the meeting follows a calendar event. */
    plannedAt: timestampField.nullable(),
    isInProgress: z.boolean(),
    /** When its room last emptied. */
    endedAt: timestampField.nullable(),
    live: z.boolean(),
    liveAudienceUrl: z.string().nullable(),
  }),
  getAccess: ({ hostId, attendeeIds, conversationId }) => ({
    audience: [
      ...restrictToUsers(hostId, ...attendeeIds).audience,
      ...(conversationId ? [getConversationKey(conversationId)] : []),
    ],
    editors: [getUserKey(hostId)],
  }),
  getSearchFacets: ({ startsAt, endsAt, hostId, attendeeIds, conversationId, guestEmails }) => ({
    at: startsAt,
    endsAt,
    relatedIds: [hostId, conversationId, ...attendeeIds],
    addresses: guestEmails,
  }),
  getSearchText: ({ title }) => ({ title }),
});

export type Meeting = RowOf<typeof meetingKind>;
