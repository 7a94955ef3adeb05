import { eventCommands } from '@atrium/domain/calendar/commands';
import { setModuleNotifications } from '@atrium/domain/notifications/commands';
import { setPresence } from '@atrium/domain/presence/commands';
import { setDeviceReminders } from '@atrium/domain/reminders/requests';
import { taskCommands } from '@atrium/domain/tasks/commands';
import { taskReminders } from '@atrium/domain/tasks/reminders';
import { createEvent } from '@atrium/test/calendar';
import { runScheduledJob, waitForJobs } from '@atrium/test/jobs';
import { openTestServer } from '@atrium/test/open-server';
import { openTab } from '@atrium/test/presence';
import { startTestServer } from '@atrium/test/server';
import { waitUntil } from '@atrium/test/wait';
import { beforeEach, describe, expect, onTestFinished, test } from 'vitest';

import { createReminderScheduler } from './scheduler.ts';

const REMINDER_AT = '2100-03-16T08:00:00.000Z';

const server = await startTestServer();
let maya, jonas, tab;

beforeEach(async () => {
  ({ maya, jonas } = await server.createWorkspace());
  tab = await openTab(server, jonas);
});

describe("a task's reminder", () => {
  let id;

  beforeEach(async () => {
    id = await maya.createRow(taskCommands.create, {
      title: 'Call back',
      assigneeId: jonas.id,
      reminderAt: REMINDER_AT,
    });
    // Discards the alert of the assignment.
    await waitForJobs(server);
    await tab.takeAlerts();
  });

  test('alerts the assignee at its time', async () => {
    expect(await runScheduledJob(server, 'task.remind', id)).toBe(REMINDER_AT);

    expect(await tab.takeAlerts()).toMatchObject([
      { title: 'Call back', link: { kind: 'task', id }, reminderAt: REMINDER_AT },
    ]);
  });

  test('follows a move to an earlier time', async () => {
    const reminderAt = '2100-03-01T08:00:00.000Z';
    await maya.sendCommand(taskCommands.update, { id, reminderAt });

    await runScheduledJob(server, 'task.remind', id);

    expect(await tab.takeAlerts()).toMatchObject([{ reminderAt }]);
  });

  test('is sent once when two processes run its job', async () => {
    const secondServer = await openTestServer({ databaseUrl: server.databaseUrl });
    onTestFinished(() => secondServer.close());
    const { job } = createReminderScheduler(taskReminders);
    await job.run(
      { platform: secondServer.platform, workspaceId: maya.workspaceId },
      { rowId: id, at: REMINDER_AT },
    );
    await waitUntil(() => tab.alerts.length > 0);

    await job.run(
      { platform: server.platform, workspaceId: maya.workspaceId },
      { rowId: id, at: REMINDER_AT },
    );

    expect(await tab.takeAlerts()).toHaveLength(1);
  });

  test('is sent by the retry of a job that failed while sending it', async () => {
    const { job } = createReminderScheduler(taskReminders);
    const runJob = (platform) =>
      job.run({ platform, workspaceId: maya.workspaceId }, { rowId: id, at: REMINDER_AT });
    const failingPlatform = {
      ...server.platform,
      activity: { sendSignals: () => Promise.reject(new Error('Connection lost')) },
    };
    await expect(runJob(failingPlatform)).rejects.toThrow('Connection lost');

    await runJob(server.platform);

    expect(await tab.takeAlerts()).toHaveLength(1);
  });

  test.each([
    [
      'it was postponed',
      () => maya.sendCommand(taskCommands.update, { id, reminderAt: '2100-04-01T08:00:00Z' }),
    ],
    ['the task is done', () => maya.sendCommand(taskCommands.update, { id, column: 'done' })],
    ['the task is deleted', () => maya.sendCommand(taskCommands.delete, { id })],
    [
      'the toggle is off',
      () => jonas.sendCommand(setModuleNotifications, { module: 'tasks', isEnabled: false }),
    ],
    ['do-not-disturb is on', () => jonas.sendCommand(setPresence, { presence: 'doNotDisturb' })],
    [
      'the device shows it by itself',
      () =>
        tab.device.client.api.sendRequest(setDeviceReminders, {
          reminders: [{ rowId: id, at: REMINDER_AT }],
        }),
    ],
  ])('is not sent when %s', async (_name, prepare) => {
    await prepare();

    await runScheduledJob(server, 'task.remind', id);

    expect(await tab.takeAlerts()).toEqual([]);
  });
});

test('a reminder that was set before a restart is sent after it', async () => {
  const firstServer = await openTestServer();
  const { maya: person } = await firstServer.createWorkspace();
  const id = await person.createRow(taskCommands.create, { title: 'Call back', reminderAt: REMINDER_AT });
  await firstServer.close();
  const restartedServer = await startTestServer({ databaseUrl: firstServer.databaseUrl });
  const newTab = await openTab(restartedServer, person);

  await runScheduledJob(restartedServer, 'task.remind', id);

  expect(await newTab.takeAlerts()).toMatchObject([{ title: 'Call back' }]);
});

describe("an event's reminder", () => {
  test('follows a series past a deleted occurrence and into summer time', async () => {
    const id = await createEvent(jonas, { rule: 'FREQ=WEEKLY', reminderMin: 10 });
    await jonas.sendCommand(eventCommands.deleteOccurrence, {
      id,
      scope: 'this',
      occurrenceStart: '2100-03-23T08:00:00Z',
    });

    expect(await runScheduledJob(server, 'event.remind', id)).toBe('2100-03-16T07:50:00.000Z');
    expect(await runScheduledJob(server, 'event.remind', id)).toBe('2100-03-30T06:50:00.000Z');
    expect(await tab.takeAlerts()).toMatchObject([
      { text: 'Starts in 10 minutes' },
      { text: 'Starts in 10 minutes' },
    ]);
  });

  test("of an all-day event comes at 09:00 in the event's zone", async () => {
    const id = await createEvent(jonas, {
      isAllDay: true,
      start: '2100-04-01T00:00:00Z',
      end: '2100-04-02T00:00:00Z',
      reminderMin: 0,
    });

    expect(await runScheduledJob(server, 'event.remind', id)).toBe('2100-04-01T07:00:00.000Z');
  });

  test('skips an attendee who declined', async () => {
    const id = await createEvent(maya, { reminderMin: 10, attendeeIds: [jonas.id] });
    await jonas.sendCommand(eventCommands.respond, { id, response: 'declined' });
    await waitForJobs(server);
    await tab.takeAlerts();

    await runScheduledJob(server, 'event.remind', id);

    expect(await tab.takeAlerts()).toEqual([]);
  });
});
