import { type CalendarEvent, getEventZone } from '@atrium/domain/calendar/rows';
import type { RowReader } from '@atrium/domain/engine/row-reader';
import { toWallClock } from '@atrium/domain/engine/wall-clock';
import { mailerConnection } from '@atrium/domain/mailer/connection';
import { userKind } from '@atrium/domain/organisation/rows';

import { readConnection } from '#platform/connections/store';
import { sendNotifications } from '#platform/notify/send-notifications';
import type { WorkspaceContext } from '#platform/platform';
import { readRows } from '#platform/rows/read-rows';

import { type CalendarOptions, formatCalendar } from './ics/format.ts';
import { buildNotification } from './notifications.ts';
import { t } from './translations.ts';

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
export async function sendMessage(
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
