import { PLAYLIST_NAME } from '@atrium/domain/meetings/protocol';
import { setUpMeetingRoom } from '@atrium/test/meeting-room';
import { getPlaylistUrl } from '@atrium/test/meetings';
import { startTestServer } from '@atrium/test/server';
import { waitUntil } from '@atrium/test/wait';
import { sql } from 'kysely';
import { beforeEach, expect, test } from 'vitest';

const fixture = await setUpMeetingRoom();
const { server, mediaServer, joinRoom } = fixture;
let broadcast, playlistUrl;

beforeEach(async () => {
  fixture.host.sendHostAction('startLive');
  playlistUrl = getPlaylistUrl(await fixture.host.waitForRoom((room) => room.liveAudienceUrl));
  broadcast = await waitUntil(() =>
    mediaServer.broadcasts.find(({ roomId }) => roomId === fixture.host.firstEvent.roomId),
  );
  await broadcast.listener.writeFile(PLAYLIST_NAME, Buffer.from('#EXTM3U'));
});

async function expectStreamEnded() {
  const listFiles = () =>
    server.platform.database.queryWorkspace(fixture.workspace.id, sql`select name from live_files`);

  await waitUntil(async () => broadcast.isStopped && (await listFiles()).length === 0);
  expect((await fetch(playlistUrl)).status).toBe(404);
}

async function publishCameras() {
  const jonas = await joinRoom(fixture.workspace.jonas);
  fixture.host.sendRequest({ type: 'publish', source: 'camera', sdp: 'maya' });
  jonas.sendRequest({ type: 'publish', source: 'camera', sdp: 'jonas' });
  await waitUntil(() => broadcast.sources?.audioTrackIds.length === 2);
  return jonas;
}

const waitForVideoChange = () =>
  waitUntil(() => broadcast.sources.video.trackId !== 'maya/camera' && broadcast.sources.video);

test('any server process serves the stream without a session', async () => {
  const secondServer = await startTestServer({ databaseUrl: server.databaseUrl, ports: { mediaServer } });

  const response = await fetch(playlistUrl.replace(server.url, secondServer.url));

  expect(await response.text()).toBe('#EXTM3U');
});

test('the stream follows the active speaker', async () => {
  await publishCameras();

  mediaServer.sessions.at(-1).listener.onSpeaking(true);

  expect(await waitForVideoChange()).toEqual({ trackId: 'jonas/camera', source: 'camera' });
});

test('a shared screen replaces the speaker', async () => {
  const jonas = await publishCameras();

  jonas.sendRequest({ type: 'publish', source: 'screen', sdp: 'jonas' });

  expect(await waitForVideoChange()).toEqual({ trackId: 'jonas/screen', source: 'screen' });
});

test('stopping ends the link and deletes the files', async () => {
  fixture.host.sendHostAction('stopLive');

  await expectStreamEnded();
});

test('the stream ends when the host leaves others in the room', async () => {
  await joinRoom(fixture.workspace.jonas);

  fixture.host.sendRequest({ type: 'leave' });

  await expectStreamEnded();
});

test('a failed encoder ends the stream and tells the host', async () => {
  broadcast.listener.onFailure(new Error('ffmpeg exited'));

  expect((await fixture.host.waitForEvent('problem')).detail).toContain('The live stream stopped');
  await expectStreamEnded();
});
