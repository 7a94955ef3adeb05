import { buildException } from '@atrium/domain/calendar/changes';
import { listCopies, mergeInvitation } from '@atrium/domain/calendar/copies';
import { listOccurrences } from '@atrium/domain/calendar/occurrences';
import { listExceptions } from '@atrium/domain/calendar/plans';
import {
  CALENDAR,
  type CalendarEvent,
  eventKind,
  type Invitation,
  invitationKind,
  type PortableEvent,
} from '@atrium/domain/calendar/rows';
import { deriveId } from '@atrium/domain/engine/ids';
import { ProblemError } from '@atrium/domain/engine/problem';
import type { RowReader } from '@atrium/domain/engine/row-reader';
import { shiftTimestamp } from '@atrium/domain/engine/wall-clock';
import { deleteRow, insertRow, updateRow, upsertRow, type Write } from '@atrium/domain/engine/writes';
import { calendarPartReceived } from '@atrium/domain/mail/events';
import { workspaceKind } from '@atrium/domain/organisation/rows';
import { union } from 'es-toolkit';
import type { z } from 'zod';

import { defineListener } from '#platform/jobs/job';
import type { WorkspaceContext } from '#platform/platform';
import { readRows } from '#platform/rows/read-rows';
import type { Transaction } from '#platform/rows/transaction';

import { scheduleFollowUps } from './follow-ups.ts';
import { parseCalendarFile } from './importer.ts';

type CalendarPart = z.infer<typeof calendarPartReceived.payload>;

function planExclusion(series: CalendarEvent, start: string): Write {
  return updateRow(eventKind, series.id, { excludedStarts: union(series.excludedStarts, [start]).sort() });
}

/** A guest answers only for themselves. An answer to one occurrence of a series turns it into an exception. */
function planReply(rows: RowReader, invitation: Invitation, reply: PortableEvent, sender: string): Write[] {
  const { uid, originalStart } = reply;
  const events = rows.list(eventKind, { uid, organiserId: invitation.ownerId, organiserEmail: null });
  const event =
    events.find((row) => row.originalStart === originalStart) ?? events.find((row) => row.rule !== null);
  const response = reply.responses[sender];
  if (!event?.guestEmails.includes(sender) || !response) return [];

  if (originalStart === null || event.originalStart !== null) {
    const isForEarlierTime = reply.sequence < event.sequence && reply.start !== event.start;
    if (isForEarlierTime) return [];

    // An exception that the guest answered by itself keeps that answer.
    const exceptions = listExceptions(rows, event).filter(
      (row) => row.guestEmails.includes(sender) && row.responses[sender] === event.responses[sender],
    );
    return [event, ...exceptions].map((row) =>
      updateRow(eventKind, row.id, { responses: { ...row.responses, [sender]: response } }),
    );
  }

  const occurrences = listOccurrences(event, originalStart, shiftTimestamp(originalStart, 1));
  if (!occurrences.some(({ start }) => start === originalStart)) return [];

  const exception = buildException(
    event,
    originalStart,
    deriveId(eventKind.name, invitation.id, originalStart),
  );
  const responses = { ...event.responses, [sender]: response };
  return [planExclusion(event, originalStart), insertRow(eventKind, { ...exception, responses })];
}

function planCancellation(
  copies: readonly CalendarEvent[],
  { originalStart, sequence }: PortableEvent,
): Write[] {
  return copies
    .filter((copy) => copy.sequence <= sequence)
    .flatMap((copy) => {
      if (originalStart === null || originalStart === copy.originalStart) {
        return deleteRow(eventKind, copy.id);
      }
      return copy.rule === null ? [] : planExclusion(copy, originalStart);
    });
}

/** A first invitation waits for the owner's answer. Later messages of its organiser apply by themselves. */
async function applyInvitation(
  transaction: Transaction,
  invitation: Invitation,
  sender: string,
): Promise<void> {
  const writePlan = async (plan: (rows: RowReader) => Write[]): Promise<void> =>
    transaction.write(await transaction.read(plan));

  if (invitation.method === 'REPLY') {
    for (const event of invitation.events) {
      await writePlan((rows) => planReply(rows, invitation, event, sender));
    }
    return;
  }

  const [copy] = await transaction.read((rows) => listCopies(rows, invitation));
  if (copy?.organiserEmail !== sender) return;

  if (invitation.method === 'REQUEST') {
    await writePlan((rows) => mergeInvitation(rows, invitation).map((event) => upsertRow(eventKind, event)));
  } else {
    for (const event of invitation.events) {
      await writePlan((rows) => planCancellation(listCopies(rows, invitation), event));
    }
  }
}

/** Resolves to `undefined` for a part that is no valid scheduling message. It stays an attachment of its mail. */
async function parseInvitation(
  context: WorkspaceContext,
  { ownerId, link, calendarText }: CalendarPart,
): Promise<Invitation | undefined> {
  const { timeZone } = await readRows(context, (rows) => rows.get(workspaceKind, context.workspaceId));
  const calendar = await parseCalendarFile({ file: Buffer.from(calendarText), timeZone }).catch(
    (error: unknown) => {
      if (error instanceof ProblemError) return undefined;
      throw error;
    },
  );

  return invitationKind.schema.safeParse({
    id: deriveId(invitationKind.name, ownerId, link.id),
    ownerId,
    messageId: link.id,
    method: calendar?.method,
    events: calendar?.entries[0]?.events,
    receivedAt: context.platform.ports.getCurrentTime().toISOString(),
  }).data;
}

export const receiveCalendarPartsListener = defineListener(
  'calendar.receiveParts',
  calendarPartReceived,
  async (context, parts) => {
    for (const part of parts) {
      const invitation = await parseInvitation(context, part);
      const event = invitation?.events[0];
      if (!invitation || !event || (invitation.method !== 'REPLY' && event.organiserEmail === null)) continue;

      await context.platform.runTransaction(
        { workspaceId: context.workspaceId, module: CALENDAR },
        async (transaction) => {
          if (await transaction.read((rows) => rows.find(invitationKind, invitation.id))) return;

          await transaction.write([insertRow(invitationKind, invitation)]);
          await applyInvitation(transaction, invitation, part.senderAddress);
          await scheduleFollowUps(
            transaction,
            await transaction.read((rows) =>
              rows.list(eventKind, { uid: event.uid, organiserId: part.ownerId }),
            ),
          );
        },
      );
    }
  },
);
