import { eventCommands } from '@atrium/domain/calendar/commands';
import { listEventOccurrences } from '@atrium/domain/calendar/requests';
import { CALENDAR, invitationKind } from '@atrium/domain/calendar/rows';
import { createId, deriveId } from '@atrium/domain/engine/ids';
import { raiseEvent } from '@atrium/domain/engine/writes';
import { calendarPartReceived } from '@atrium/domain/mail/events';

import { waitForJobs } from './jobs.ts';

/** A Tuesday at 09:00 in Berlin, far enough ahead that no job is due. Summer time starts on 28 March. */
export const REVIEW = {
  title: 'Review',
  start: '2100-03-16T08:00:00.000Z',
  end: '2100-03-16T09:00:00.000Z',
  timeZone: 'Europe/Berlin',
};

export const GUEST = { email: 'dana@north.example' };

export function createEvent(person, fields = {}) {
  return person.createRow(eventCommands.create, { ...REVIEW, ...fields });
}

/** Lists `MM-DDTHH:mm title` in UTC, for March and April 2100. */
export async function listAgenda(person) {
  const { items } = await person.sendRequest(listEventOccurrences, {
    from: '2100-03-01T00:00:00Z',
    to: '2100-05-01T00:00:00Z',
  });
  return items.map(({ start, title }) => `${start.slice(5, 16)} ${title}`);
}

/** Each event is a list of lines. */
export function buildCalendarText(method, ...events) {
  const eventLines = events.flatMap((lines) => ['BEGIN:VEVENT', ...lines, 'END:VEVENT']);
  return ['BEGIN:VCALENDAR', 'VERSION:2.0', `METHOD:${method}`, ...eventLines, 'END:VCALENDAR'].join('\r\n');
}

/** Reports a mail as the mail module does. Returns the id of its invitation. */
export async function receiveCalendarText(server, owner, calendarText, senderAddress = GUEST.email) {
  const link = { kind: 'mailMessage', id: createId() };
  await server.platform.runTransaction({ workspaceId: owner.workspaceId, module: CALENDAR }, (transaction) =>
    transaction.write([
      raiseEvent(calendarPartReceived, { ownerId: owner.id, senderAddress, link, calendarText }),
    ]),
  );
  await waitForJobs(server);
  return deriveId(invitationKind.name, owner.id, link.id);
}
