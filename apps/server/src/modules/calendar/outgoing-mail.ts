import { eventCommands } from '@atrium/domain/calendar/commands';
import { listCopies } from '@atrium/domain/calendar/copies';
import { eventAnnounced, guestsUninvited } from '@atrium/domain/calendar/events';
import { answerInvitation } from '@atrium/domain/calendar/invitation-commands';
import { listExceptions } from '@atrium/domain/calendar/plans';
import {
  CALENDAR,
  type CalendarEvent,
  eventKind,
  getEventZone,
  invitationKind,
} from '@atrium/domain/calendar/rows';
import { emailField, idField } from '@atrium/domain/engine/fields';
import type { RowReader } from '@atrium/domain/engine/row-reader';
import { toWallClock } from '@atrium/domain/engine/wall-clock';
import { mailerConnection } from '@atrium/domain/mailer/connection';
import { getMeetingUrl } from '@atrium/domain/meetings/codes';
import { meetingKind } from '@atrium/domain/meetings/rows';
import { userKind } from '@atrium/domain/organisation/rows';
import { z } from 'zod';

import { extendCommand } from '#platform/commands/steps';
import { readConnection } from '#platform/connections/store';
import { defineJob, defineListener } from '#platform/jobs/job';
import { sendNotifications } from '#platform/notify/send-notifications';
import type { WorkspaceContext } from '#platform/platform';
import { readRows } from '#platform/rows/read-rows';
import type { Transaction } from '#platform/rows/transaction';

import { type CalendarOptions, formatCalendar } from './ics/format.ts';
import { buildNotification } from './notifications.ts';
import { t } from './translations.ts';

/** The backoff spreads them over about a day. */
const MAX_SEND_ATTEMPTS = 13;

interface Message extends Pick<CalendarOptions, 'meetingUrl'> {
  readonly method: NonNullable<CalendarOptions['method']>;
  readonly to: string;
  readonly subject: string;
  readonly event: CalendarEvent;
  readonly exceptions?: readonly CalendarEvent[];
}

function describeTime(event: CalendarEvent): string {
  const { isAllDay, timeZone } = event;
  const format = new Intl.DateTimeFormat('en-GB', {
    dateStyle: 'full',
    timeStyle: isAllDay ? undefined : 'short',
    timeZone: 'UTC',
  });
  const start = toWallClock(event.start, getEventZone(event));
  const end = toWallClock(event.end, getEventZone(event));

  return isAllDay ? format.formatRange(start, end - 1) : `${format.formatRange(start, end)} (${timeZone})`;
}

function describeEvent({ subject, event, meetingUrl }: Message): string {
  const lines = [
    t('when', { time: describeTime(event) }),
    event.rule && t('repeats'),
    event.location && t('where', { location: event.location }),
    meetingUrl && t('join', { url: meetingUrl }),
  ];
  return [subject, lines.filter(Boolean).join('\n'), event.description].join('\n\n').trim();
}

/** The workspace's mail server sends it in the user's name. Answers go to the user's own address. */
async function sendMessage(
  context: WorkspaceContext,
  composeMessage: (rows: RowReader) => Message | undefined,
): Promise<void> {
  const { platform, workspaceId } = context;
  const message = await readRows(context, composeMessage);
  if (!message) return;

  const { method, to, subject, event, exceptions = [], meetingUrl } = message;
  const smtp = await readConnection(platform, workspaceId, mailerConnection);
  if (!smtp) {
    return sendNotifications(context, [buildNotification(event, t('noMailer', { to }), [event.organiserId])]);
  }

  const now = platform.ports.getCurrentTime().toISOString();
  const { sender, content } = await readRows(context, (rows) => ({
    sender: rows.get(userKind, event.organiserId),
    content: formatCalendar([event, ...exceptions], {
      method,
      meetingUrl,
      now,
      findUser: (id) => rows.find(userKind, id),
    }),
  }));
  await platform.ports.mailer.sendMail(smtp, {
    senderName: sender.name,
    replyTo: sender.email,
    to,
    subject,
    text: describeEvent(message),
    calendar: { method, content },
  });
}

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
