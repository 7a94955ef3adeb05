import { removeMember } from '@atrium/domain/chat/conversation-commands';
import { meetingCommands } from '@atrium/domain/meetings/commands';
import { disableUser, setModuleEnabled } from '@atrium/domain/organisation/commands';
import { createGroup } from '@atrium/test/chat';
import { setUpMeetingRoom } from '@atrium/test/meeting-room';
import { createGuest, createMeeting } from '@atrium/test/meetings';
import { waitUntil } from '@atrium/test/wait';
import { expect, test } from 'vitest';

import { CODE_QUOTA } from './access.ts';
import { MAX_REQUESTS_PER_PING } from './room-socket.ts';

const fixture = await setUpMeetingRoom();
const { server, mediaServer, joinRoom, admitGuest } = fixture;

/** For the client that was admitted last. */
async function expectDisconnection(client, reason) {
  const session = mediaServer.sessions.at(-1);
  expect(await client.waitForEvent('closed')).toMatchObject({ reason });
  await waitUntil(() => session.isClosed);
}

test('a guest in the lobby exchanges nothing with the room', async () => {
  const sessionCount = mediaServer.sessions.length;
  const guest = await joinRoom(createGuest());

  guest.sendRequest({ type: 'publish', source: 'camera', sdp: 'dana' });
  guest.sendRequest({ type: 'chat', text: 'Let me in' });
  guest.sendHostAction('end');
  await guest.waitForEvent('problem');
  fixture.host.sendRequest({ type: 'chat', text: 'Internal' });

  expect(await fixture.host.waitForEvent('chat')).toMatchObject({ message: { text: 'Internal' } });
  guest.sendRequest({ type: 'leave' });
  await guest.waitForEvent('closed');
  expect(guest.events.map(({ type }) => type)).toEqual(['waiting', 'problem', 'closed']);
  expect(mediaServer.sessions).toHaveLength(sessionCount);
});

test('a colleague with the code but no invitation waits in the lobby', async () => {
  expect((await joinRoom(fixture.workspace.priya)).firstEvent.type).toBe('waiting');
});

test('the host denies a guest', async () => {
  const guest = await joinRoom(createGuest());

  fixture.host.sendHostAction('remove', (await fixture.host.waitForRoom((room) => room.lobby[0])).id);

  expect(await guest.waitForEvent('closed')).toMatchObject({ reason: 'denied' });
});

test.each(['admit', 'remove', 'mute', 'end', 'startLive', 'stopLive'])(
  'an attendee cannot %s',
  async (type) => {
    const jonas = await joinRoom(fixture.workspace.jonas);

    jonas.sendHostAction(type, fixture.workspace.maya.id);

    expect(await jonas.waitForEvent('problem')).toMatchObject({ detail: 'Only the host can do this.' });
  },
);

test('an attendee whom the host removed returns only through the lobby', async () => {
  const jonas = await joinRoom(fixture.workspace.jonas);

  fixture.host.sendHostAction('remove', fixture.workspace.jonas.id);

  await expectDisconnection(jonas, 'removed');
  expect((await joinRoom(fixture.workspace.jonas)).firstEvent.type).toBe('waiting');
});

test.each([
  [
    'a withdrawn invitation',
    ({ maya }) => maya.sendCommand(meetingCommands.update, { id: fixture.meeting.id, attendeeIds: [] }),
  ],
  [
    'a disabled account',
    ({ administrator, jonas }) => administrator.sendCommand(disableUser, { id: jonas.id }),
  ],
  ['a revoked session', ({ jonas }) => jonas.api.signOut()],
])("%s ends a person's part in a running meeting", async (_name, revokeAccess) => {
  const jonas = await joinRoom(fixture.workspace.jonas);

  await revokeAccess(fixture.workspace);

  await expectDisconnection(jonas, 'removed');
});

test("removal from a conversation ends a person's part in its meeting", async () => {
  const { maya, priya } = fixture.workspace;
  const conversationId = await createGroup(maya, [priya], 'Depots');
  const client = await joinRoom(priya, {
    meeting: await createMeeting(server, fixture.workspace, { conversationId }),
  });

  await maya.sendCommand(removeMember, { id: conversationId, userId: priya.id });

  await expectDisconnection(client, 'removed');
});

test.each([
  [
    'deleting the meeting',
    ({ maya }) => maya.sendCommand(meetingCommands.delete, { id: fixture.meeting.id }),
  ],
  [
    'disabling the module',
    ({ administrator }) =>
      administrator.sendCommand(setModuleEnabled, { module: 'meetings', isEnabled: false }),
  ],
])('%s ends it for guests too', async (_name, endMeeting) => {
  const guest = await admitGuest();

  await endMeeting(fixture.workspace);

  await expectDisconnection(guest, 'ended');
});

test("a session of another workspace does not open this workspace's meeting", async () => {
  const { maya: stranger } = await server.createWorkspace();

  expect((await joinRoom(stranger)).firstEvent).toMatchObject({ type: 'closed', reason: 'refused' });
});

test('after too many wrong codes, even the right one is refused', async () => {
  const { jonas } = fixture.workspace;
  for (let attempt = 0; attempt < CODE_QUOTA.points; attempt += 1) {
    await joinRoom(jonas, { meeting: { ...fixture.meeting, code: 'aaaa-bbbb-cccc' } });
  }

  const { firstEvent } = await joinRoom(jonas);

  expect(firstEvent).toMatchObject({
    reason: 'refused',
    detail: expect.stringContaining('Too many attempts'),
  });
});

test('a socket that exceeds the request rate is closed', async () => {
  const guest = await admitGuest();

  for (let index = 0; index < 3 * MAX_REQUESTS_PER_PING; index += 1) guest.sendRequest({ type: 'pong' });

  await expectDisconnection(guest, 'refused');
});

test('a malformed message closes the socket', async () => {
  const guest = await admitGuest();

  guest.socket.send('{');

  await expectDisconnection(guest, 'refused');
});
