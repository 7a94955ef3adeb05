import { createHmac } from 'node:crypto';

import { ProblemError } from '@atrium/domain/engine/problem';
import {
  mediaServerConnection,
  type MediaServerSettings,
  splitTurnUrls,
} from '@atrium/domain/meetings/connection';
import type { IceServer } from '@atrium/domain/meetings/protocol';

import { handleConnection } from '#platform/connections/handler';
import { readConnection } from '#platform/connections/store';
import type { Platform } from '#platform/platform';

const TURN_CREDENTIAL_LIFETIME_SECONDS = 12 * 3600;

export const mediaServerHandler = handleConnection(mediaServerConnection, ({ platform, settings }) =>
  platform.ports.mediaServer.checkHealth(settings),
);

export async function loadMediaSettings(
  platform: Platform,
  workspaceId: string,
): Promise<MediaServerSettings> {
  const settings = await readConnection(platform, workspaceId, mediaServerConnection);
  if (!settings) {
    throw new ProblemError('unavailable', 'This workspace has no media server yet. Ask its administrator.');
  }
  return settings;
}

/** Creates expiring credentials in the format of coturn's `use-auth-secret`. */
export function createIceServers(
  settings: MediaServerSettings,
  participantId: string,
  now: Date,
): IceServer[] {
  const urls = splitTurnUrls(settings.turnUrls);
  if (urls.length === 0) return [];

  const username = `${Math.floor(now.getTime() / 1000) + TURN_CREDENTIAL_LIFETIME_SECONDS}:${participantId}`;
  return [
    { urls, username, credential: createHmac('sha1', settings.turnSecret).update(username).digest('base64') },
  ];
}
