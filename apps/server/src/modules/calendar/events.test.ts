import { eventCommands } from '@atrium/domain/calendar/commands';
import { listBusyTimes } from '@atrium/domain/calendar/requests';
import { eventKind } from '@atrium/domain/calendar/rows';
import { contactCommands } from '@atrium/domain/contacts/commands';
import { contactKind } from '@atrium/domain/contacts/rows';
import { createId } from '@atrium/domain/engine/ids';
import { meetingCommands } from '@atrium/domain/meetings/commands';
import { meetingKind } from '@atrium/domain/meetings/rows';
import { disableUser } from '@atrium/domain/organisation/commands';
import { createEvent, GUEST, REVIEW } from '@atrium/test/calendar';
import { runScheduledJob, waitForJobs } from '@atrium/test/jobs';
import { openTab } from '@atrium/test/presence';
import { startTestServer } from '@atrium/test/server';
import { expectRefusal, verifyCommand } from '@atrium/test/verify-command';
import { beforeEach, describe, expect, test } from 'vitest';

const server = await startTestServer();
let workspace, maya, jonas, priya, people;

beforeEach(async () => {
  workspace = await server.createWorkspace();
  ({ maya, jonas, priya } = workspace);
  people = { sender: maya, reader: jonas, outsider: priya };
});

describe('a single event', () => {
  let id;

  beforeEach(async () => {
    id = await createEvent(maya, { attendeeIds: [jonas.id] });
  });

  test('event.create makes the caller its organiser', async () => {
    const input = { ...REVIEW, id: createId(), attendeeIds: [jonas.id] };

    const { event } = await verifyCommand(server, people, eventCommands.create, input);

    expect(event).toContainEqual(expect.objectContaining({ ...input, organiserId: maya.id }));
  });

  test('event.update keeps the length of a moved event', async () => {
    const { event } = await verifyCommand(server, people, eventCommands.update, {
      id,
      start: '2100-03-17T12:00:00Z',
    });

    expect(event).toMatchObject([{ end: '2100-03-17T13:00:00.000Z' }]);
  });

  test('event.delete removes the event', async () => {
    const { event } = await verifyCommand(server, people, eventCommands.delete, { id });

    expect(event).toEqual([]);
  });

  test("event.respond stores the attendee's response", async () => {
    const { event } = await verifyCommand(
      server,
      { ...people, sender: jonas, reader: maya },
      eventCommands.respond,
      { id, response: 'declined' },
    );

    expect(event).toMatchObject([{ responses: { [jonas.id]: 'declined' } }]);
  });

  test('a new time clears the responses', async () => {
    await jonas.sendCommand(eventCommands.respond, { id, response: 'accepted' });

    await maya.sendCommand(eventCommands.update, { id, start: '2100-03-17T12:00:00Z' });

    expect((await maya.getRow(eventKind, id)).responses).toEqual({});
  });

  test('an attendee cannot edit', async () => {
    await expectRefusal(jonas.sendCommand(eventCommands.update, { id, title: 'Mine' }), 'no_access');
  });

  test('a new attendee is notified', async () => {
    const tab = await openTab(server, priya);

    await maya.sendCommand(eventCommands.update, { id, attendeeIds: [priya.id] });
    await waitForJobs(server);

    expect(await tab.takeAlerts()).toMatchObject([{ title: 'Review', text: 'Maya Okafor invited you.' }]);
  });

  test('the organiser is told when no mail server can reach a guest', async () => {
    const tab = await openTab(server, maya);

    await maya.sendCommand(eventCommands.update, { id, guestEmails: [GUEST.email] });
    await waitForJobs(server);

    expect(await tab.takeAlerts()).toMatchObject([{ text: expect.stringContaining('No e-mail was sent') }]);
  });

  test("a disabled organiser's successor gets only the events with attendees", async () => {
    await createEvent(maya, { title: 'Dentist' });

    await workspace.administrator.sendCommand(disableUser, { id: maya.id, successorId: priya.id });
    await waitForJobs(server);

    expect(await priya.listRows(eventKind)).toMatchObject([{ id, organiserId: priya.id }]);
  });

  describe('busy times', () => {
    const listItems = async () =>
      (
        await priya.sendRequest(listBusyTimes, {
          userIds: [jonas.id],
          from: '2100-03-16T00:00:00Z',
          to: '2100-03-17T00:00:00Z',
        })
      ).items;

    test('hold merged times and nothing else', async () => {
      await createEvent(jonas, { start: REVIEW.end, end: '2100-03-16T10:00:00Z' });

      expect(await listItems()).toEqual([
        { userId: jonas.id, start: REVIEW.start, end: '2100-03-16T10:00:00.000Z' },
      ]);
    });

    test('leave out a declined event', async () => {
      await jonas.sendCommand(eventCommands.respond, { id, response: 'declined' });

      expect(await listItems()).toEqual([]);
    });
  });
});

test.each([
  { end: '2100-03-15T00:00:00Z' },
  { isAllDay: true },
  { timeZone: 'Europe/Nowhere' },
  { rule: 'FREQ=SECONDLY' },
  { rule: 'FREQ=DAILY', end: '2200-01-01T00:00:00Z' },
  { rule: 'FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30' },
  { rule: 'FREQ=DAILY;BYMONTH=2;BYMONTHDAY=29;COUNT=999' },
])('event.create refuses %o', async (fields) => {
  await expectRefusal(createEvent(maya, fields), 'invalid_input');
});

describe('a linked meeting', () => {
  let id, meetingId;

  beforeEach(async () => {
    meetingId = await maya.createRow(meetingCommands.create, { title: 'Meeting' });
    id = await createEvent(maya, { meetingId, attendeeIds: [jonas.id], rule: 'FREQ=WEEKLY' });
    await waitForJobs(server);
  });

  test('takes the title, time and attendees of its event', async () => {
    expect(await jonas.getRow(meetingKind, meetingId)).toMatchObject({
      title: 'Review',
      startsAt: REVIEW.start,
    });
  });

  test('moves to the next occurrence when one ends', async () => {
    await runScheduledJob(server, 'event.conclude', id);

    expect(await maya.getRow(meetingKind, meetingId)).toMatchObject({ startsAt: '2100-03-23T08:00:00.000Z' });
  });

  test('moves to the next occurrence when an exception is deleted', async () => {
    const newId = createId();
    await maya.sendCommand(eventCommands.updateOccurrence, {
      id,
      occurrenceStart: REVIEW.start,
      scope: 'this',
      newId,
      title: 'Demo',
    });

    await maya.sendCommand(eventCommands.delete, { id: newId });
    await waitForJobs(server);

    expect(await maya.getRow(meetingKind, meetingId)).toMatchObject({ startsAt: '2100-03-23T08:00:00.000Z' });
  });

  test('is deleted with its event', async () => {
    await maya.sendCommand(eventCommands.delete, { id });
    await waitForJobs(server);

    expect(await maya.listRows(meetingKind)).toEqual([]);
  });
});

test("the end of an event updates a guest's last contact", async () => {
  const contactId = await maya.createRow(contactCommands.create, {
    name: 'Dana Reyes',
    emails: [{ label: 'work', value: GUEST.email }],
  });
  const id = await createEvent(maya, { guestEmails: [GUEST.email] });

  await runScheduledJob(server, 'event.conclude', id);

  expect(await maya.getRow(contactKind, contactId)).toMatchObject({ lastContactAt: expect.any(String) });
});
