import { afterEach, beforeEach } from 'vitest';

import { configureMediaServer } from '../../dev/media-server/media-server.ts';
import { createGuest, createMeeting, createRecordingMediaServer, openRoomSocket } from './meetings.ts';
import { startTestServer } from './server.ts';

/** Gives each test of the file a new meeting that Jonas is invited to, with its host Maya in the room. */
export async function setUpMeetingRoom() {
  const mediaServer = createRecordingMediaServer();
  const server = await startTestServer({ ports: { mediaServer } });
  const clients = [];
  const fixture = { server, mediaServer, joinRoom, admitGuest };

  async function joinRoom(person, { meeting = fixture.meeting, roomId, via = server } = {}) {
    const client = await openRoomSocket(via, meeting, person, roomId);
    clients.push(client);
    return client;
  }

  async function admitGuest(guest = createGuest()) {
    const client = await joinRoom(guest);
    const { id } = await fixture.host.waitForRoom((room) => room.lobby[0]);
    fixture.host.sendHostAction('admit', id);
    return { ...client, ...(await client.waitForEvent('admitted')) };
  }

  beforeEach(async () => {
    fixture.workspace = await server.createWorkspace();
    await configureMediaServer(server.platform, fixture.workspace.id);
    fixture.meeting = await createMeeting(server, fixture.workspace, {
      attendeeIds: [fixture.workspace.jonas.id],
    });
    fixture.host = await joinRoom(fixture.workspace.maya);
  });

  afterEach(() => {
    for (const { socket } of clients.splice(0)) socket.terminate();
  });

  return fixture;
}
