import { getOrCreate } from '@atrium/domain/engine/collections';
import { mediaServerConnection, type MediaServerSettings } from '@atrium/domain/meetings/connection';
import type { Platform } from '@atrium/server/platform/platform';
import type { MediaServer } from '@atrium/server/ports/media-server';

import { storeConnection } from '../connections.ts';
import type { RoomTracks } from './tracks.ts';

/** The local media server ignores these settings, but a workspace without any holds no meetings. */
const PLACEHOLDER_SETTINGS = { url: 'ws://media.invalid', apiSecret: 'unused' };

/** An SFU inside this process, on loopback. Its libraries load on first use, since most tests never need them. */
export function createLocalMediaServer(): MediaServer {
  const rooms = new Map<string, RoomTracks>();
  const getTracks = (roomId: string): RoomTracks => getOrCreate(rooms, roomId, () => new Map());

  return {
    checkHealth: async () => 'The development media server is running.',

    async openSession({ roomId }, listener) {
      const { openLocalSession } = await import('./session.ts');
      return openLocalSession(getTracks(roomId), listener);
    },

    async startBroadcast({ roomId }, listener) {
      const { startLocalBroadcast } = await import('./broadcast.ts');
      return startLocalBroadcast(getTracks(roomId), listener);
    },

    closeRoom: async ({ roomId }) => void rooms.delete(roomId),
  };
}

export async function configureMediaServer(
  platform: Platform,
  workspaceId: string,
  settings: Partial<MediaServerSettings> = {},
): Promise<void> {
  await storeConnection(platform, workspaceId, mediaServerConnection, {
    ...PLACEHOLDER_SETTINGS,
    ...settings,
  });
}
