import { eventCommands } from '@atrium/domain/calendar/commands';
import { listCopies } from '@atrium/domain/calendar/copies';
import { eventAnnounced, guestsUninvited } from '@atrium/domain/calendar/events';
import { answerInvitation } from '@atrium/domain/calendar/invitation-commands';
import { listExceptions } from '@atrium/domain/calendar/plans';
import { CALENDAR, type CalendarEvent, eventKind, invitationKind } from '@atrium/domain/calendar/rows';
import { emailField, idField } from '@atrium/domain/engine/fields';
import { getMeetingUrl } from '@atrium/domain/meetings/codes';
import { meetingKind } from '@atrium/domain/meetings/rows';
import { z } from 'zod';

import { extendCommand } from '#platform/commands/steps';
import { defineJob, defineListener } from '#platform/jobs/job';
import type { Transaction } from '#platform/rows/transaction';

import { sendMessage } from './send-message.ts';
import { t } from './translations.ts';

/** The backoff spreads them over about a day. */
const MAX_SEND_ATTEMPTS = 13;

/** Reads the event when it runs, so that a retry never sends an outdated state. */
const sendRequestJob = defineJob({
  name: 'calendar.sendRequest',
  service: 'mailer',
  payload: z.object({ eventId: idField, to: emailField }),
  maxAttempts: MAX_SEND_ATTEMPTS,
  run: (context, { eventId, to }) =>
    sendMessage(context, (rows) => {
      const event = rows.find(eventKind, eventId);
      if (!event?.guestEmails.includes(to)) return undefined;

      const code = event.meetingId && rows.find(meetingKind, event.meetingId)?.code;
      return {
        method: 'REQUEST',
        to,
        subject: t(event.sequence === 0 ? 'invitationSubject' : 'updateSubject', { title: event.title }),
        event,
        exceptions: listExceptions(rows, event).filter((exception) => exception.guestEmails.includes(to)),
        meetingUrl: code
          ? getMeetingUrl(context.platform.settings.publicUrl, context.workspaceId, code)
          : undefined,
      };
    }),
});

const sendCancellationJob = defineJob({
  name: 'calendar.sendCancellation',
  service: 'mailer',
  payload: z.object({ event: eventKind.schema, to: emailField }),
  maxAttempts: MAX_SEND_ATTEMPTS,
  run: (context, { event, to }) =>
    sendMessage(context, () => ({
      method: 'CANCEL',
      to,
      subject: t('cancellationSubject', { title: event.title }),
      event,
    })),
});

const sendReplyJob = defineJob({
  name: 'calendar.sendReply',
  service: 'mailer',
  payload: z.object({ eventId: idField }),
  maxAttempts: MAX_SEND_ATTEMPTS,
  run: (context, { eventId }) =>
    sendMessage(context, (rows) => {
      const event = rows.find(eventKind, eventId);
      const response = event?.responses[event.organiserId];
      if (!event?.organiserEmail || !response) return undefined;

      return {
        method: 'REPLY',
        to: event.organiserEmail,
        subject: t(`${response}Subject`, { title: event.title }),
        event,
      };
    }),
});

// One job per guest, so that a refused address delays and repeats no other guest's mail.

const inviteGuestsListener = defineListener(
  'calendar.inviteGuests',
  eventAnnounced,
  ({ platform, workspaceId }, announcements) =>
    platform.runTransaction({ workspaceId, module: CALENDAR }, async (transaction) => {
      for (const { eventId, guestEmails } of announcements) {
        for (const to of guestEmails) {
          transaction.enqueueJob(sendRequestJob, { eventId, to }, { key: `${eventId}/${to}` });
        }
      }
    }),
);

const uninviteGuestsListener = defineListener(
  'calendar.uninviteGuests',
  guestsUninvited,
  ({ platform, workspaceId }, cancellations) =>
    platform.runTransaction({ workspaceId, module: CALENDAR }, async (transaction) => {
      for (const { event, guestEmails } of cancellations) {
        for (const to of guestEmails) {
          transaction.enqueueJob(sendCancellationJob, {
            event: { ...event, description: '', attendeeIds: [], guestEmails: [to], responses: {} },
            to,
          });
        }
      }
    }),
);

function enqueueReply(transaction: Transaction, event: CalendarEvent | undefined): void {
  if (event?.organiserEmail) transaction.enqueueJob(sendReplyJob, { eventId: event.id }, { key: event.id });
}

export const outgoingMailJobs = [
  inviteGuestsListener,
  uninviteGuestsListener,
  sendRequestJob,
  sendCancellationJob,
  sendReplyJob,
];

export const replySteps = [
  extendCommand(eventCommands.respond, async ({ transaction, input, viewer }) => {
    const event = await transaction.read((rows) => rows.get(eventKind, input.id));
    if (event.organiserId === viewer.userId) enqueueReply(transaction, event);
  }),
  extendCommand(answerInvitation, async ({ transaction, input }) => {
    const event = await transaction.read((rows) => {
      const invitation = rows.get(invitationKind, input.id);
      return listCopies(rows, invitation).find(
        (copy) => copy.originalStart === invitation.events[0]?.originalStart,
      );
    });
    enqueueReply(transaction, event);
  }),
];
