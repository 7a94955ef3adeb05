import { createId } from '@atrium/domain/engine/ids';
import { raiseEvent } from '@atrium/domain/engine/writes';
import { meetingCommands } from '@atrium/domain/meetings/commands';
import { meetingPlanCancelled, meetingPlanChanged } from '@atrium/domain/meetings/events';
import { meetingKind, MEETINGS } from '@atrium/domain/meetings/rows';
import { alertSignal } from '@atrium/domain/notifications/signals';
import { disableUser } from '@atrium/domain/organisation/commands';
import { activitySignal, presenceSignal } from '@atrium/domain/presence/signals';
import { createGroup } from '@atrium/test/chat';
import { waitForJobs } from '@atrium/test/jobs';
import { startTestServer } from '@atrium/test/server';
import { expectRefusal, verifyCommand } from '@atrium/test/verify-command';
import { waitUntil } from '@atrium/test/wait';
import { beforeEach, expect, test } from 'vitest';

const TIMES = { startsAt: '2090-03-04T09:00:00.000Z', endsAt: '2090-03-04T09:30:00.000Z' };

const server = await startTestServer();
let workspace, maya, jonas, priya, people, meetingId;

beforeEach(async () => {
  workspace = await server.createWorkspace();
  ({ maya, jonas, priya } = workspace);
  people = { sender: maya, reader: jonas, outsider: priya };
  meetingId = await maya.createRow(meetingCommands.create, {
    title: 'Rollout',
    attendeeIds: [jonas.id],
    ...TIMES,
  });
});

async function raisePlanEvent(event, fields) {
  const payload = { meetingId, organiserId: maya.id, ...fields };
  await workspace.runTransaction(MEETINGS, (transaction) => transaction.write([raiseEvent(event, payload)]));
  await waitForJobs(server);
}

function changePlan(fields) {
  const plan = { ...TIMES, changedAt: '2090-01-02T00:00:00.000Z', attendeeIds: [], guestEmails: [] };
  return raisePlanEvent(meetingPlanChanged, { ...plan, ...fields });
}

test('meeting.create gives each meeting a code of its own', async () => {
  const { meeting: meetings } = await verifyCommand(
    server,
    { ...people, serverOnlyKinds: [meetingKind] },
    meetingCommands.create,
    { id: createId(), title: 'Review' },
  );

  expect(meetings[1].code).toMatch(/^\w{4}-\w{4}-\w{4}$/);
  expect(meetings[1].code).not.toBe(meetings[0].code);
});

test('meeting.create shares a meeting with the members of its conversation', async () => {
  const conversationId = await createGroup(maya, [jonas], 'Depots');

  const id = await maya.createRow(meetingCommands.create, { title: 'Depots', conversationId });

  expect(await jonas.getRow(meetingKind, id)).toMatchObject({ title: 'Depots' });
  expect(await priya.listRows(meetingKind)).toEqual([]);
});

test('meeting.update keeps the duration of a moved meeting', async () => {
  const input = { id: meetingId, startsAt: '2090-03-05T14:00:00.000Z' };

  const { meeting } = await verifyCommand(server, people, meetingCommands.update, input);

  expect(meeting).toMatchObject([{ title: 'Rollout', endsAt: '2090-03-05T14:30:00.000Z' }]);
});

test('meeting.update refuses an end before the start', async () => {
  const input = { id: meetingId, endsAt: '2090-03-04T08:00:00.000Z' };

  await expectRefusal(maya.sendCommand(meetingCommands.update, input), 'invalid_input');
});

test('meeting.update is refused for an attendee', async () => {
  await expectRefusal(
    jonas.sendCommand(meetingCommands.update, { id: meetingId, title: 'Mine' }),
    'no_access',
  );
});

test('meeting.update notifies an added attendee', async () => {
  const device = await server.connectDevice(priya);
  const alerts = [];
  device.client.onSignal(alertSignal, ({ alert }) => alerts.push(alert));
  const tab = { tabId: createId(), isForeground: true, shownTopics: [], shownUserIds: [maya.id] };
  device.client.sendSignal(activitySignal, tab);
  await waitUntil(() => device.hasReceived(presenceSignal.name));

  await maya.sendCommand(meetingCommands.update, { id: meetingId, attendeeIds: [jonas.id, priya.id] });

  expect(await waitUntil(() => alerts[0])).toMatchObject({
    title: 'Rollout',
    text: 'Maya Okafor invited you to a meeting.',
  });
});

test('meeting.delete removes the meeting', async () => {
  const { meeting } = await verifyCommand(server, people, meetingCommands.delete, { id: meetingId });

  expect(meeting).toEqual([]);
});

test('a meeting copies the title, times and attendees of its plan', async () => {
  const plan = { title: 'Moved', endsAt: '2090-03-04T11:00:00.000Z', attendeeIds: [priya.id] };

  await changePlan(plan);

  expect(await priya.listRows(meetingKind)).toMatchObject([plan]);
  expect(await jonas.listRows(meetingKind)).toEqual([]);
});

test('an older plan does not overwrite a newer one', async () => {
  await changePlan({ title: 'Newer' });
  await changePlan({ title: 'Older', changedAt: '2090-01-01T00:00:00.000Z' });

  expect(await maya.listRows(meetingKind)).toMatchObject([{ title: 'Newer' }]);
});

test('the plan of someone other than the host is ignored', async () => {
  await changePlan({ title: 'Taken over', organiserId: jonas.id });

  expect(await maya.listRows(meetingKind)).toMatchObject([{ title: 'Rollout' }]);
});

test('a cancelled plan deletes its meeting', async () => {
  await raisePlanEvent(meetingPlanCancelled, {});

  expect(await maya.listRows(meetingKind)).toEqual([]);
});

test("a disabled host's successor takes over their upcoming meetings", async () => {
  await workspace.administrator.sendCommand(disableUser, { id: maya.id, successorId: priya.id });
  await waitForJobs(server);

  expect(await priya.listRows(meetingKind)).toMatchObject([{ hostId: priya.id }]);
});
