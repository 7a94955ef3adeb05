import { eventCommands } from '@atrium/domain/calendar/commands';
import { eventKind } from '@atrium/domain/calendar/rows';
import { createId } from '@atrium/domain/engine/ids';
import { buildCalendarText, createEvent, GUEST, listAgenda } from '@atrium/test/calendar';
import { exportFile, importFile } from '@atrium/test/imports';
import { waitForJobs } from '@atrium/test/jobs';
import { startTestServer } from '@atrium/test/server';
import { connectMailer } from '@atrium/test/sign-in';
import { beforeAll, describe, expect, test } from 'vitest';

const server = await startTestServer();

describe('an export', () => {
  let maya, jonas, priya, file;

  beforeAll(async () => {
    ({ maya, jonas, priya } = await server.createWorkspace());
    const id = await createEvent(maya, {
      title: 'Plan; review, “ship” \\ Müller',
      description: 'First line\nEND:VEVENT',
      rule: 'FREQ=WEEKLY;BYDAY=TU,TH;UNTIL=21000408',
      reminderMin: 10,
      attendeeIds: [jonas.id],
    });
    await jonas.sendCommand(eventCommands.respond, { id, response: 'accepted' });
    await maya.sendCommand(eventCommands.deleteOccurrence, {
      id,
      scope: 'this',
      occurrenceStart: '2100-03-23T08:00:00Z',
    });
    await maya.sendCommand(eventCommands.updateOccurrence, {
      id,
      scope: 'this',
      newId: createId(),
      occurrenceStart: '2100-03-30T07:00:00Z',
      title: 'Demo',
    });
    await createEvent(maya, {
      title: 'Fair',
      isAllDay: true,
      start: '2100-04-01T00:00:00Z',
      end: '2100-04-03T00:00:00Z',
    });
    file = await exportFile(maya, eventKind);
  });

  test('gives another person the same occurrences', async () => {
    await importFile(priya, eventKind, file);

    expect(await listAgenda(priya)).toEqual(await listAgenda(maya));
  });

  test('changes nothing for its organiser', async () => {
    expect(await importFile(maya, eventKind, file)).toMatchObject({ created: 0, updated: 0, unchanged: 2 });
  });

  test('does not duplicate an event for its attendee', async () => {
    expect(await importFile(jonas, eventKind, file)).toMatchObject({ created: 1, unchanged: 1 });
  });
});

test('an import mails no guest', async () => {
  const workspace = await server.createWorkspace();
  await connectMailer(workspace);
  const file = buildCalendarText('PUBLISH', ['DTSTART:21000316T080000Z', `ATTENDEE:mailto:${GUEST.email}`]);

  const report = await importFile(workspace.maya, eventKind, file);
  await waitForJobs(server);

  expect(report.created).toBe(1);
  expect(server.platform.ports.mailer.listMails(GUEST)).toEqual([]);
});
