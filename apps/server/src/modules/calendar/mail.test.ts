import { eventCommands } from '@atrium/domain/calendar/commands';
import { answerInvitation } from '@atrium/domain/calendar/invitation-commands';
import { eventKind, invitationKind } from '@atrium/domain/calendar/rows';
import { createId } from '@atrium/domain/engine/ids';
import {
  buildCalendarText,
  createEvent,
  GUEST,
  listAgenda,
  receiveCalendarText,
} from '@atrium/test/calendar';
import { waitForJobs } from '@atrium/test/jobs';
import { startTestServer } from '@atrium/test/server';
import { connectMailer } from '@atrium/test/sign-in';
import { verifyCommand } from '@atrium/test/verify-command';
import { countBy } from 'es-toolkit';
import ICAL from 'ical.js';
import { beforeEach, describe, expect, test } from 'vitest';

const mails = [];
const server = await startTestServer({
  ports: { mailer: { sendMail: async (_smtp, mail) => void mails.push(mail) } },
});
let maya, priya;

async function takeMails() {
  await waitForJobs(server);
  return mails.splice(0);
}

function parseEvent(mail) {
  return new ICAL.Event(ICAL.Component.fromString(mail.calendar.content).getFirstSubcomponent('vevent'));
}

beforeEach(async () => {
  const workspace = await server.createWorkspace();
  ({ maya, priya } = workspace);
  await connectMailer(workspace);
  await takeMails();
});

describe('an outside guest', () => {
  let id, invitationMail;

  function receiveReply(lines, sender) {
    const attendee = `ATTENDEE;PARTSTAT=DECLINED:mailto:${GUEST.email}`;
    return receiveCalendarText(
      server,
      maya,
      buildCalendarText('REPLY', [`UID:${id}`, attendee, ...lines]),
      sender,
    );
  }

  async function editSecondOccurrence(changes) {
    const newId = createId();
    const input = { id, occurrenceStart: '2100-03-23T08:00:00Z', scope: 'this', newId, ...changes };
    await maya.sendCommand(eventCommands.updateOccurrence, input);
    return newId;
  }

  beforeEach(async () => {
    id = await createEvent(maya, { guestEmails: [GUEST.email], rule: 'FREQ=WEEKLY;COUNT=3' });
    [invitationMail] = await takeMails();
  });

  test('gets a request whose answers go to the organiser', () => {
    expect(invitationMail).toMatchObject({
      to: GUEST.email,
      replyTo: maya.email,
      calendar: { method: 'REQUEST' },
    });
    expect(parseEvent(invitationMail).organizer).toBe(`mailto:${maya.email}`);
  });

  test('gets a VTIMEZONE from which another reader computes the same times', () => {
    const iterator = parseEvent(invitationMail).iterator();

    const hours = [1, 2, 3].map(() => iterator.next().toJSDate().getUTCHours());

    expect(hours).toEqual([8, 8, 7]);
  });

  test('gets an update with a higher sequence', async () => {
    await maya.sendCommand(eventCommands.update, { id, location: 'Room 2' });

    const [event] = (await takeMails()).map(parseEvent);
    expect([event.uid, event.sequence, event.location]).toEqual([id, 1, 'Room 2']);
  });

  test('gets no mail for a changed reminder', async () => {
    await maya.sendCommand(eventCommands.update, { id, reminderMin: 5 });

    expect(await takeMails()).toEqual([]);
  });

  test.each([
    ['the event is deleted', eventCommands.delete, {}],
    ['they are removed', eventCommands.update, { guestEmails: [] }],
    [
      'one occurrence is deleted',
      eventCommands.deleteOccurrence,
      { scope: 'this', occurrenceStart: '2100-03-23T08:00:00Z' },
    ],
  ])('gets a cancellation when %s', async (_name, command, input) => {
    await maya.sendCommand(command, { id, ...input });

    expect(await takeMails()).toMatchObject([{ to: GUEST.email, calendar: { method: 'CANCEL' } }]);
  });

  test('has their reply stored on the event', async () => {
    await receiveReply([]);

    expect((await maya.getRow(eventKind, id)).responses).toEqual({ [GUEST.email]: 'declined' });
  });

  test('can reply to one occurrence alone', async () => {
    await receiveReply(['RECURRENCE-ID:21000323T080000Z']);

    const declinedEvents = (await maya.listRows(eventKind)).filter((event) => event.responses[GUEST.email]);
    expect(declinedEvents).toMatchObject([{ seriesId: id, start: '2100-03-23T08:00:00.000Z' }]);
  });

  test('answers an edited occurrence together with the series', async () => {
    const newId = await editSecondOccurrence({ title: 'Demo' });

    await receiveReply(['DTSTART:21000316T080000Z']);

    expect((await maya.getRow(eventKind, newId)).responses).toEqual({ [GUEST.email]: 'declined' });
  });

  test('has a reply for an earlier time ignored', async () => {
    await maya.sendCommand(eventCommands.update, { id, start: '2100-03-16T10:00:00Z' });

    await receiveReply(['SEQUENCE:0', 'DTSTART:21000316T080000Z']);

    expect((await maya.getRow(eventKind, id)).responses).toEqual({});
  });

  test('of one occurrence gets an update when it moves with the series', async () => {
    await editSecondOccurrence({ guestEmails: [GUEST.email, 'owen@north.example'] });
    await takeMails();

    await maya.sendCommand(eventCommands.update, { id, start: '2100-03-16T10:00:00Z' });

    expect(countBy(await takeMails(), (mail) => mail.to)).toEqual({
      [GUEST.email]: 1,
      'owen@north.example': 1,
    });
  });

  test('cannot be answered for by another sender', async () => {
    await receiveReply([], 'other@north.example');

    expect((await maya.getRow(eventKind, id)).responses).toEqual({});
  });
});

describe('a mailed invitation', () => {
  let id;

  function receiveVisit(method, sequence, hour, sender) {
    const lines = [
      'UID:visit',
      'SUMMARY:Visit',
      `SEQUENCE:${sequence}`,
      `DTSTART:21000316T${hour}0000Z`,
      `ORGANIZER:mailto:${GUEST.email}`,
      `ATTENDEE:mailto:${maya.email}`,
      'ATTENDEE:mailto:owen@north.example',
    ];
    return receiveCalendarText(server, maya, buildCalendarText(method, lines), sender);
  }

  beforeEach(async () => {
    id = await receiveVisit('REQUEST', 1, 10);
  });

  test('stays out of the calendar until it is answered', async () => {
    expect(await listAgenda(maya)).toEqual([]);
  });

  test('eventInvitation.answer copies it to the calendar', async () => {
    // The device has not paged the invitation, so it cannot predict the event.
    const people = { sender: maya, outsider: priya, serverOnlyKinds: [eventKind, invitationKind] };

    await verifyCommand(server, people, answerInvitation, { id, response: 'accepted' });

    expect(await listAgenda(maya)).toEqual(['03-16T10:00 Visit']);
  });

  describe('once accepted', () => {
    beforeEach(async () => {
      await maya.sendCommand(answerInvitation, { id, response: 'accepted' });
    });

    test('is replied to its organiser alone', async () => {
      const sentMails = await takeMails();

      expect(sentMails).toMatchObject([{ to: GUEST.email, calendar: { method: 'REPLY' } }]);
      expect(parseEvent(sentMails[0]).attendees.map((attendee) => attendee.getParameter('partstat'))).toEqual(
        ['ACCEPTED'],
      );
    });

    test.each([
      ['follows an update', 'REQUEST', 2, GUEST.email, ['03-16T14:00 Visit']],
      ['follows a cancellation', 'CANCEL', 2, GUEST.email, []],
      ['ignores an older version', 'REQUEST', 0, GUEST.email, ['03-16T10:00 Visit']],
      ['ignores another sender', 'CANCEL', 2, 'owen@north.example', ['03-16T10:00 Visit']],
    ])('%s', async (_name, method, sequence, sender, expected) => {
      await receiveVisit(method, sequence, 14, sender);

      expect(await listAgenda(maya)).toEqual(expected);
    });
  });
});

test('a damaged calendar part makes no invitation', async () => {
  await receiveCalendarText(server, maya, 'BEGIN:VCALENDAR\r\nnonsense');

  expect(await maya.listRows(invitationKind)).toEqual([]);
});
