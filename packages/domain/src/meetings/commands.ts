import { z } from 'zod';

import { conversationKind } from '../chat/rows.ts';
import { subtractItems } from '../engine/collections.ts';
import { defineCommand } from '../engine/command.ts';
import { toPatchShape } from '../engine/crud.ts';
import { newId, timestampField } from '../engine/fields.ts';
import { createFieldError } from '../engine/problem.ts';
import { requireEditable, requireReadable } from '../engine/references.ts';
import { MS_PER_HOUR, shiftTimestamp } from '../engine/wall-clock.ts';
import { deleteRow, insertRow, raiseEvent, updateRow, type Write } from '../engine/writes.ts';
import { userKind } from '../organisation/rows.ts';
import { attendeesInvited } from './events.ts';
import { guestEmailsField, MAX_INVITEE_COUNT, meetingKind, MEETINGS, meetingTitleField } from './rows.ts';

const DEFAULT_DURATION_MS = MS_PER_HOUR;

const planFields = {
  title: meetingTitleField,
  startsAt: timestampField.optional().describe('A new meeting starts now by default.'),
  endsAt: timestampField
    .optional()
    .describe('By default a new meeting lasts an hour, and a moved one keeps its length.'),
  attendeeIds: z.array(requireReadable(userKind)).max(MAX_INVITEE_COUNT).default([]),
  guestEmails: guestEmailsField.default([]),
};

function resolveEnd(startsAt: string, endsAt: string | undefined, defaultDurationMs: number): string {
  if (endsAt === undefined) return shiftTimestamp(startsAt, defaultDurationMs);
  if (endsAt < startsAt) throw createFieldError('invalid_input', 'endsAt', 'The end is before the start.');
  return endsAt;
}

function planInvitations(meetingId: string, attendeeIds: string[], informedIds: string[]): Write[] {
  const userIds = subtractItems([...new Set(attendeeIds)], informedIds);
  return userIds.length > 0 ? [raiseEvent(attendeesInvited, { meetingId, userIds })] : [];
}

export const meetingCommands = {
  create: defineCommand({
    name: 'meeting.create',
    summary: 'Creates a meeting that the caller hosts.',
    module: MEETINGS,
    input: z.strictObject({
      id: newId,
      ...planFields,
      conversationId: requireEditable(conversationKind).nullable().default(null),
    }),
    apply({ input, viewer, now }) {
      const startsAt = input.startsAt ?? now;

      return [
        insertRow(meetingKind, {
          ...input,
          startsAt,
          endsAt: resolveEnd(startsAt, input.endsAt, DEFAULT_DURATION_MS),
          hostId: viewer.userId,
          code: null,
          plannedAt: null,
          isInProgress: false,
          endedAt: null,
          live: false,
          liveAudienceUrl: null,
        }),
        ...planInvitations(input.id, input.attendeeIds, [viewer.userId]),
      ];
    },
  }),

  update: defineCommand({
    name: 'meeting.update',
    summary: 'Changes the given fields of one meeting.',
    module: MEETINGS,
    input: z.strictObject({ id: requireEditable(meetingKind), ...toPatchShape(planFields) }),
    apply({ input, rows }) {
      const meeting = rows.get(meetingKind, input.id);
      const startsAt = input.startsAt ?? meeting.startsAt;
      const durationMs = Date.parse(meeting.endsAt) - Date.parse(meeting.startsAt);
      const endsAt = resolveEnd(startsAt, input.endsAt, durationMs);

      return [
        updateRow(meetingKind, input.id, { ...input, startsAt, endsAt }),
        ...planInvitations(input.id, input.attendeeIds ?? [], [meeting.hostId, ...meeting.attendeeIds]),
      ];
    },
  }),

  delete: defineCommand({
    name: 'meeting.delete',
    summary: 'Deletes one meeting, and ends it if it is in progress.',
    module: MEETINGS,
    input: z.strictObject({ id: requireEditable(meetingKind) }),
    apply: ({ input }) => [deleteRow(meetingKind, input.id)],
  }),
};
