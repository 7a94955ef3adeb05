import { randomUUID } from 'node:crypto';
import { once } from 'node:events';

import { getMeetingUrl } from '@atrium/domain/meetings/codes';
import { meetingCommands } from '@atrium/domain/meetings/commands';
import { LIVE_PATH, PLAYLIST_NAME, ROOM_SOCKET_PATH } from '@atrium/domain/meetings/protocol';
import { meetingKind } from '@atrium/domain/meetings/rows';
import { WebSocket } from 'ws';

import { waitUntil } from './wait.ts';

export const DEFAULT_STATUS = { isMuted: false, isCameraOn: true, isHandRaised: false };

/** Maya hosts it. */
export async function createMeeting(server, workspace, fields = {}) {
  const id = await workspace.maya.createRow(meetingCommands.create, { title: 'Rollout planning', ...fields });
  const meeting = await workspace.maya.getRow(meetingKind, id);
  return {
    ...meeting,
    workspaceId: workspace.id,
    url: getMeetingUrl(server.url, workspace.id, meeting.code),
  };
}

export function getPlaylistUrl(audienceUrl) {
  return `${audienceUrl.replace('/live', LIVE_PATH)}/${PLAYLIST_NAME}`;
}

/** Carries no media. It records what the server asks for, and publishes each offer under its own text. */
export function createRecordingMediaServer() {
  const sessions = [];
  const broadcasts = [];
  const closedRoomIds = [];

  return {
    sessions,
    broadcasts,
    closedRoomIds,

    async openSession({ roomId }, listener) {
      const session = { roomId, listener, subscriptions: [], isClosed: false };
      sessions.push(session);

      return {
        async publish(source, offer) {
          listener.onPublished(source, { audio: `${offer}/audio`, video: `${offer}/${source}` });
          return 'answer';
        },
        unpublish: async () => {},
        setSubscriptions: (subscriptions) => Object.assign(session, { subscriptions }),
        close: () => Object.assign(session, { isClosed: true }),
      };
    },

    async startBroadcast({ roomId }, listener) {
      const broadcast = { roomId, listener, isStopped: false };
      broadcasts.push(broadcast);

      return {
        setSources: async (sources) => Object.assign(broadcast, { sources }),
        stop: async () => Object.assign(broadcast, { isStopped: true }),
      };
    },

    closeRoom: async ({ roomId }) => closedRoomIds.push(roomId),
  };
}

export function createGuest(name = 'Dana Reyes') {
  return { name, guestKey: randomUUID() };
}

/** Joins a room over its socket, without WebRTC. `person` is a member, or the result of `createGuest`. */
export async function openRoomSocket(server, { workspaceId, code }, person, roomId = null) {
  const socket = new WebSocket(`${server.url.replace('http', 'ws')}${ROOM_SOCKET_PATH}`);
  const events = [];
  const sendRequest = (request) => socket.send(JSON.stringify(request));
  const findEvent = (type) => events.findLast((event) => event.type === type);

  socket.on('error', () => {});
  socket.on('message', (data: Buffer) => {
    const event = JSON.parse(data.toString());
    if (event.type === 'ping') sendRequest({ type: 'pong' });
    else events.push(event);
  });
  await once(socket, 'open');

  const credentials = person.api ? { accessToken: await person.api.getAccessToken() } : person;
  sendRequest({ type: 'join', workspaceId, code, credentials, roomId, status: DEFAULT_STATUS });
  const firstEvent = await waitUntil(() => events[0]);

  return {
    socket,
    events,
    firstEvent,
    sendRequest,
    sendHostAction: (type, participantId) =>
      sendRequest({ type: 'hostAction', action: { type, participantId } }),
    waitForEvent: (type) => waitUntil(() => findEvent(type)),
    /** Resolves to the first truthy result of `select` for the latest view of the room. */
    waitForRoom: (select) => waitUntil(() => findEvent('room') && select(findEvent('room').room)),
  };
}
