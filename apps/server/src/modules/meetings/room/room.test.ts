import { createHmac } from 'node:crypto';

import { contactCommands } from '@atrium/domain/contacts/commands';
import { contactKind } from '@atrium/domain/contacts/rows';
import { meetingCommands } from '@atrium/domain/meetings/commands';
import { meetingKind } from '@atrium/domain/meetings/rows';
import { setUpMeetingRoom } from '@atrium/test/meeting-room';
import { createGuest, DEFAULT_STATUS } from '@atrium/test/meetings';
import { startTestServer } from '@atrium/test/server';
import { waitUntil } from '@atrium/test/wait';
import { expect, test } from 'vitest';

import { configureMediaServer } from '../../../../../../dev/media-server/media-server.ts';

const fixture = await setUpMeetingRoom();
const { server, mediaServer, joinRoom, admitGuest } = fixture;

const waitForNames = (client, count) =>
  client.waitForRoom(
    ({ participants }) => participants.length === count && participants.map(({ name }) => name),
  );

test('people on two server processes share a room', async () => {
  const secondServer = await startTestServer({ databaseUrl: server.databaseUrl, ports: { mediaServer } });
  const jonas = await joinRoom(fixture.workspace.jonas, { via: secondServer });

  fixture.host.sendRequest({ type: 'chat', text: 'Welcome' });

  expect(await waitForNames(fixture.host, 2)).toEqual(['Maya Okafor', 'Jonas Lind']);
  expect(await jonas.waitForEvent('chat')).toMatchObject({
    message: { name: 'Maya Okafor', text: 'Welcome' },
  });
  expect(jonas.firstEvent.roomId).toBe(fixture.host.firstEvent.roomId);
});

test('a participant receives a camera only while its tile is visible', async () => {
  const jonas = await joinRoom(fixture.workspace.jonas);
  const session = mediaServer.sessions.at(-1);
  const waitForSubscriptions = (count) =>
    waitUntil(() => session.subscriptions.length === count && session.subscriptions);
  fixture.host.sendRequest({ type: 'publish', source: 'camera', sdp: 'maya' });
  expect(await waitForSubscriptions(1)).toEqual([{ trackId: 'maya/audio', isPaused: false }]);

  jonas.sendRequest({
    type: 'view',
    tiles: [{ participantId: fixture.workspace.maya.id, source: 'camera', quality: 'low' }],
  });

  expect(await waitForSubscriptions(2)).toContainEqual({ trackId: 'maya/camera', quality: 'low' });
});

test("the host's mute pauses the microphone for the others", async () => {
  const hostSession = mediaServer.sessions.at(-1);
  const jonas = await joinRoom(fixture.workspace.jonas);
  jonas.sendRequest({ type: 'publish', source: 'camera', sdp: 'jonas' });

  fixture.host.sendHostAction('mute', fixture.workspace.jonas.id);

  await jonas.waitForEvent('muted');
  expect(await waitUntil(() => hostSession.subscriptions.find(({ isPaused }) => isPaused))).toMatchObject({
    trackId: 'jonas/audio',
  });
});

test('a raised hand reaches the others', async () => {
  const jonas = await joinRoom(fixture.workspace.jonas);

  jonas.sendRequest({ type: 'status', status: { ...DEFAULT_STATUS, isHandRaised: true } });

  expect(
    await fixture.host.waitForRoom((room) => room.participants.find(({ isHandRaised }) => isHandRaised)),
  ).toMatchObject({ name: 'Jonas Lind' });
});

test('a second connection of a person replaces the first', async () => {
  const first = await joinRoom(fixture.workspace.jonas);

  const second = await joinRoom(fixture.workspace.jonas);

  expect(await first.waitForEvent('closed')).toMatchObject({ reason: 'replaced' });
  expect(await waitForNames(second, 2)).toEqual(['Maya Okafor', 'Jonas Lind']);
});

test('a dropped connection leaves the roster', async () => {
  const jonas = await joinRoom(fixture.workspace.jonas);
  await waitForNames(fixture.host, 2);

  jonas.socket.terminate();

  expect(await waitForNames(fixture.host, 1)).toEqual(['Maya Okafor']);
});

test('an admitted guest reconnects without the lobby', async () => {
  const dana = createGuest();
  const { socket, roomId } = await admitGuest(dana);
  socket.terminate();

  const { firstEvent } = await joinRoom(dana, { roomId });

  expect(firstEvent.type).toBe('admitted');
});

test('a reconnection does not reopen a meeting that the host ended', async () => {
  const { roomId } = fixture.host.firstEvent;
  fixture.host.sendHostAction('end');
  await fixture.host.waitForEvent('closed');

  const { firstEvent } = await joinRoom(fixture.workspace.jonas, { roomId });

  expect(firstEvent).toMatchObject({ type: 'closed', reason: 'ended' });
});

test("the last person to leave closes the media server's room", async () => {
  const readMeeting = () => fixture.workspace.jonas.getRow(meetingKind, fixture.meeting.id);
  expect(await readMeeting()).toMatchObject({ isInProgress: true });

  fixture.host.sendRequest({ type: 'leave' });

  await waitUntil(() => mediaServer.closedRoomIds.includes(fixture.host.firstEvent.roomId));
  expect(await readMeeting()).toMatchObject({ isInProgress: false, endedAt: expect.any(String) });
});

test('a room that everyone dropped out of is closed by a job', async () => {
  const { id } = fixture.meeting;
  fixture.host.socket.terminate();
  await waitUntil(async () => !(await fixture.workspace.maya.getRow(meetingKind, id)).isInProgress);
  expect(mediaServer.closedRoomIds).not.toContain(fixture.host.firstEvent.roomId);

  await waitUntil(async () => {
    await server.platform.database.pool.query(
      `select graphile_worker.reschedule_jobs(
        array(select id from graphile_worker.jobs where run_at > now() and key like $1), run_at := now())`,
      [`%${id}`],
    );
    return mediaServer.closedRoomIds.includes(fixture.host.firstEvent.roomId);
  });
});

test('a failed media session makes the meeting unavailable', async () => {
  mediaServer.sessions.at(-1).listener.onFailure(new Error('Connection lost'));

  expect(await fixture.host.waitForEvent('closed')).toMatchObject({ reason: 'unavailable' });
});

test('a participant gets expiring TURN credentials', async () => {
  await configureMediaServer(server.platform, fixture.workspace.id, {
    turnUrls: 'turn:a.example, turns:b.example:443',
    turnSecret: 'shared',
  });

  const [{ urls, username, credential }] = (await joinRoom(fixture.workspace.jonas)).firstEvent.iceServers;

  expect(urls).toEqual(['turn:a.example', 'turns:b.example:443']);
  expect(Number.parseInt(username, 10) * 1000).toBeGreaterThan(Date.now());
  expect(credential).toBe(createHmac('sha1', 'shared').update(username).digest('base64'));
});

test('admitting a guest updates the last contact of the invited addresses', async () => {
  const { maya } = fixture.workspace;
  const email = 'dana@northwind.example';
  const contactId = await maya.createRow(contactCommands.create, { name: 'Dana Reyes', email });
  await maya.sendCommand(meetingCommands.update, { id: fixture.meeting.id, guestEmails: [email] });

  await admitGuest();

  const lastContactAt = await waitUntil(
    async () => (await maya.getRow(contactKind, contactId)).lastContactAt,
  );
  expect(lastContactAt > fixture.meeting.startsAt).toBe(true);
});
