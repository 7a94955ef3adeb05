import { eventCommands } from '@atrium/domain/calendar/commands';
import { listCopies } from '@atrium/domain/calendar/copies';
import { meetingUnlinked } from '@atrium/domain/calendar/events';
import { answerInvitation } from '@atrium/domain/calendar/invitation-commands';
import {
  assertRulePossible,
  compareOccurrences,
  findCurrentOccurrence,
} from '@atrium/domain/calendar/occurrences';
import { listExceptions } from '@atrium/domain/calendar/plans';
import { eventReminders } from '@atrium/domain/calendar/reminders';
import { CALENDAR, type CalendarEvent, eventKind, invitationKind } from '@atrium/domain/calendar/rows';
import { communicationLogged } from '@atrium/domain/contacts/events';
import { idField, timestampField } from '@atrium/domain/engine/fields';
import type { RowReader } from '@atrium/domain/engine/row-reader';
import { shiftTimestamp } from '@atrium/domain/engine/wall-clock';
import { raiseEvent, type Write } from '@atrium/domain/engine/writes';
import { meetingPlanChanged } from '@atrium/domain/meetings/events';
import { uniq } from 'es-toolkit';
import { z } from 'zod';

import { extendCommand, type StepContext } from '#platform/commands/steps';
import { defineJob, defineListener, type Job } from '#platform/jobs/job';
import { createReminderScheduler } from '#platform/reminders/scheduler';
import type { Transaction } from '#platform/rows/transaction';

const { job: reminderJob, scheduleReminder } = createReminderScheduler(eventReminders);

/** A series and its exceptions share one meeting, which shows their next occurrence. */
function planMeeting(rows: RowReader, changedEvent: CalendarEvent, now: string): Write[] {
  const { meetingId } = changedEvent;
  if (meetingId === null) return [];

  const [nextOccurrence] = rows
    .list(eventKind, { meetingId })
    .flatMap((event) => findCurrentOccurrence(event, now) ?? [])
    .sort(compareOccurrences);
  const { start: startsAt, end: endsAt } = nextOccurrence ?? changedEvent;
  const { organiserId, title, attendeeIds, guestEmails } = nextOccurrence?.event ?? changedEvent;

  return [
    raiseEvent(meetingPlanChanged, {
      meetingId,
      organiserId,
      changedAt: now,
      title,
      startsAt,
      endsAt,
      attendeeIds,
      guestEmails,
    }),
  ];
}

/** The outside people whom the owner of the row meets at the event. */
function listExternalAddresses({
  isAllDay,
  organiserId,
  organiserEmail,
  guestEmails,
  responses,
}: CalendarEvent): string[] {
  if (isAllDay || responses[organiserId] === 'declined') return [];
  return uniq([...guestEmails, ...(organiserEmail ? [organiserEmail] : [])]).filter(
    (email) => responses[email] !== 'declined',
  );
}

async function planCurrentOccurrence(
  transaction: Transaction,
  event: CalendarEvent,
  now: string,
): Promise<void> {
  if (event.meetingId === null && listExternalAddresses(event).length === 0) return;

  await transaction.write(await transaction.read((rows) => planMeeting(rows, event, now)));

  const end = findCurrentOccurrence(event, now)?.end;
  if (end) {
    transaction.enqueueJob(
      endOccurrenceJob,
      { eventId: event.id, end },
      { runAt: new Date(end), key: `${event.id}/${end}` },
    );
  }
}

/** Runs when an occurrence ends: it logs the contact with guests, and moves on to the next occurrence. */
const endOccurrenceJob: Job<{ eventId: string; end: string }> = defineJob({
  name: 'event.conclude',
  payload: z.object({ eventId: idField, end: timestampField }),
  run: ({ platform, workspaceId }, { eventId, end }) =>
    platform.runTransaction({ workspaceId, module: CALENDAR }, async (transaction) => {
      const event = await transaction.read((rows) => rows.find(eventKind, eventId));
      if (!event || findCurrentOccurrence(event, shiftTimestamp(end, -1))?.end !== end) return;

      await transaction.write(
        listExternalAddresses(event).map((address) =>
          raiseEvent(communicationLogged, {
            address,
            channel: 'meeting',
            userId: event.organiserId,
            at: end,
          }),
        ),
      );
      await planCurrentOccurrence(transaction, event, end > transaction.now ? end : transaction.now);
    }),
});

/** Call it after writing events. It schedules their reminders, and updates their meetings. */
export async function scheduleFollowUps(
  transaction: Transaction,
  events: readonly CalendarEvent[],
): Promise<void> {
  for (const event of events) {
    await scheduleReminder(transaction, event.id);
    await planCurrentOccurrence(transaction, event, transaction.now);
  }
}

async function scheduleCommandFollowUps({
  transaction,
  input,
}: StepContext<{ id: string; newId?: string }>): Promise<void> {
  const events = await transaction.read((rows) =>
    [input.id, input.newId]
      .flatMap((id) => (id === undefined ? [] : (rows.find(eventKind, id) ?? [])))
      .flatMap((event) => [event, ...listExceptions(rows, event)]),
  );
  for (const event of events) assertRulePossible(event);
  await scheduleFollowUps(transaction, events);
}

const replanMeetingsListener = defineListener(
  'calendar.replanMeetings',
  meetingUnlinked,
  ({ platform, workspaceId }, payloads) =>
    platform.runTransaction({ workspaceId, module: CALENDAR }, async (transaction) => {
      for (const { meetingId } of payloads) {
        const [event] = await transaction.read((rows) => rows.list(eventKind, { meetingId }));
        if (event) await planCurrentOccurrence(transaction, event, transaction.now);
      }
    }),
);

export const followUpJobs = [reminderJob, endOccurrenceJob, replanMeetingsListener];

export const followUpSteps = [
  extendCommand(eventCommands.create, scheduleCommandFollowUps),
  extendCommand(eventCommands.update, scheduleCommandFollowUps),
  extendCommand(eventCommands.updateOccurrence, scheduleCommandFollowUps),
  extendCommand(eventCommands.deleteOccurrence, scheduleCommandFollowUps),
  extendCommand(answerInvitation, async ({ transaction, input }) =>
    scheduleFollowUps(
      transaction,
      await transaction.read((rows) => listCopies(rows, rows.get(invitationKind, input.id))),
    ),
  ),
];
