import { eventCommands } from '@atrium/domain/calendar/commands';
import { eventKind } from '@atrium/domain/calendar/rows';
import { createId } from '@atrium/domain/engine/ids';
import { createEvent, listAgenda } from '@atrium/test/calendar';
import { startTestServer } from '@atrium/test/server';
import { expectRefusal, verifyCommand } from '@atrium/test/verify-command';
import { beforeEach, describe, expect, test } from 'vitest';

const server = await startTestServer();
let maya, jonas, priya, people;

function updateOccurrence(id, occurrenceStart, scope, changes) {
  return maya.sendCommand(eventCommands.updateOccurrence, {
    id,
    occurrenceStart,
    scope,
    newId: createId(),
    ...changes,
  });
}

beforeEach(async () => {
  ({ maya, jonas, priya } = await server.createWorkspace());
  people = { sender: maya, reader: jonas, outsider: priya };
});

describe('a series', () => {
  const SECOND_START = '2100-03-23T08:00:00.000Z';
  const THIRD_START = '2100-03-30T07:00:00.000Z';
  let id;

  beforeEach(async () => {
    id = await createEvent(maya, { rule: 'FREQ=WEEKLY;BYDAY=TU;COUNT=3', attendeeIds: [jonas.id] });
  });

  test.each([
    ['this', ['03-16T08:00 Review', '03-24T09:00 Review', '03-30T07:00 Review']],
    ['later', ['03-16T08:00 Review', '03-24T09:00 Review', '03-31T08:00 Review']],
    ['all', ['03-17T09:00 Review', '03-24T09:00 Review', '03-31T08:00 Review']],
  ])('event.updateOccurrence moves scope "%s" to Wednesday', async (scope, expected) => {
    const input = {
      id,
      occurrenceStart: SECOND_START,
      scope,
      newId: createId(),
      earlierCount: 1,
      start: '2100-03-24T09:00:00Z',
    };

    await verifyCommand(server, people, eventCommands.updateOccurrence, input);

    expect(await listAgenda(jonas)).toEqual(expected);
  });

  test.each([
    ['this', ['03-16T08:00 Review', '03-30T07:00 Review']],
    ['later', ['03-16T08:00 Review']],
    ['all', []],
  ])('event.deleteOccurrence deletes scope "%s"', async (scope, expected) => {
    await verifyCommand(server, people, eventCommands.deleteOccurrence, {
      id,
      occurrenceStart: SECOND_START,
      scope,
    });

    expect(await listAgenda(jonas)).toEqual(expected);
  });

  test('a deleted occurrence stays deleted when the series moves', async () => {
    await maya.sendCommand(eventCommands.deleteOccurrence, {
      id,
      occurrenceStart: THIRD_START,
      scope: 'this',
    });

    await maya.sendCommand(eventCommands.update, { id, start: '2100-03-15T10:00:00Z' });

    expect(await listAgenda(maya)).toEqual(['03-15T10:00 Review', '03-22T10:00 Review']);
  });

  test('the edited occurrence stays when all events stop repeating', async () => {
    await updateOccurrence(id, SECOND_START, 'all', { rule: null });

    expect(await listAgenda(maya)).toEqual(['03-23T08:00 Review']);
  });

  test('a renamed occurrence moves with the series', async () => {
    await updateOccurrence(id, SECOND_START, 'this', { title: 'Demo' });

    await maya.sendCommand(eventCommands.update, { id, start: '2100-03-17T10:00:00Z' });

    expect(await listAgenda(maya)).toEqual(['03-17T10:00 Review', '03-24T10:00 Demo', '03-31T09:00 Review']);
  });

  test("an attendee of one occurrence keeps it when the series' attendees change", async () => {
    await updateOccurrence(id, SECOND_START, 'this', { attendeeIds: [jonas.id, priya.id] });

    await maya.sendCommand(eventCommands.update, { id, attendeeIds: [] });

    expect(await listAgenda(priya)).toEqual(['03-23T08:00 Review']);
  });

  describe('with an exception', () => {
    beforeEach(async () => {
      await updateOccurrence(id, THIRD_START, 'this', { start: '2100-04-01T12:00:00Z' });
    });

    test('a new title for later events reaches the exception, which keeps its time', async () => {
      const input = {
        id,
        occurrenceStart: SECOND_START,
        scope: 'later',
        newId: createId(),
        earlierCount: 1,
        title: 'Demo',
      };

      await verifyCommand(server, people, eventCommands.updateOccurrence, input);

      expect(await listAgenda(maya)).toEqual(['03-16T08:00 Review', '03-23T08:00 Demo', '04-01T12:00 Demo']);
    });

    test('the exception keeps its time when the series moves', async () => {
      await maya.sendCommand(eventCommands.update, { id, start: '2100-03-16T10:00:00Z' });

      expect(await listAgenda(maya)).toEqual([
        '03-16T10:00 Review',
        '03-23T10:00 Review',
        '04-01T12:00 Review',
      ]);
    });

    test('an earlier end of the series deletes the exception', async () => {
      await maya.sendCommand(eventCommands.update, { id, rule: 'FREQ=WEEKLY;UNTIL=21000323' });

      expect(await listAgenda(maya)).toEqual(['03-16T08:00 Review', '03-23T08:00 Review']);
    });

    test('a removed attendee loses the exception too', async () => {
      await maya.sendCommand(eventCommands.update, { id, attendeeIds: [] });

      expect(await jonas.listRows(eventKind)).toEqual([]);
    });

    test('deleting later events deletes the exception', async () => {
      await maya.sendCommand(eventCommands.deleteOccurrence, {
        id,
        occurrenceStart: SECOND_START,
        scope: 'later',
      });

      expect(await listAgenda(maya)).toEqual(['03-16T08:00 Review']);
    });
  });
});

// In March 2100 the second Thursday is the day after the second Wednesday, and in April six days before it.
describe('a series on the second Wednesday of each month', () => {
  const APRIL_START = '2100-04-14T07:00:00.000Z';
  let id;

  beforeEach(async () => {
    id = await createEvent(maya, {
      start: '2100-03-10T08:00:00Z',
      end: '2100-03-10T09:00:00Z',
      rule: 'FREQ=MONTHLY;BYDAY=2WE',
    });
  });

  test('moves to the second Thursday with one of its later occurrences', async () => {
    await updateOccurrence(id, APRIL_START, 'all', { start: '2100-04-08T07:00:00Z' });

    expect(await listAgenda(maya)).toEqual(['03-11T08:00 Review', '04-08T07:00 Review']);
  });

  test('keeps a deleted occurrence deleted when it moves to Thursday', async () => {
    await maya.sendCommand(eventCommands.deleteOccurrence, {
      id,
      occurrenceStart: APRIL_START,
      scope: 'this',
    });

    await maya.sendCommand(eventCommands.update, { id, start: '2100-03-11T08:00:00Z' });

    expect(await listAgenda(maya)).toEqual(['03-11T08:00 Review']);
  });
});

test('a monthly series cannot move as a whole to a day that its first month lacks', async () => {
  const id = await createEvent(maya, {
    start: '2100-02-10T08:00:00Z',
    end: '2100-02-10T09:00:00Z',
    rule: 'FREQ=MONTHLY',
  });

  await expectRefusal(
    updateOccurrence(id, '2100-03-10T08:00:00Z', 'all', { start: '2100-03-31T07:00:00Z' }),
    'invalid_input',
  );
});

test('an endless daily series is still expanded after 900 years', async () => {
  await createEvent(maya, {
    start: '1200-01-01T08:00:00Z',
    end: '1200-01-01T09:00:00Z',
    timeZone: 'UTC',
    rule: 'FREQ=DAILY',
  });

  expect(await listAgenda(maya)).toHaveLength(61);
});

test('an occurrence in the hour that summer time skips starts an hour later on that day alone', async () => {
  await createEvent(maya, {
    start: '2100-03-27T01:30:00Z',
    end: '2100-03-27T02:00:00Z',
    rule: 'FREQ=DAILY;COUNT=3',
  });

  expect(await listAgenda(maya)).toEqual(['03-27T01:30 Review', '03-28T01:30 Review', '03-29T00:30 Review']);
});
