import { ProblemError } from '@atrium/domain/engine/problem';
import {
  mediaServerConnection,
  type MediaServerSettings,
  splitTurnUrls,
} from '@atrium/domain/meetings/connection';
import type { IceServer } from '@atrium/domain/meetings/protocol';

import { handleConnection } from '#platform/connections/connection-handler';
import { readConnection } from '#platform/connections/store';
import type { Platform } from '#platform/platform';
import { addSeconds } from '#platform/time';
import { createTurnCredentials } from '#platform/turn-credentials';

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

export function createIceServers(
  settings: MediaServerSettings,
  participantId: string,
  now: Date,
): IceServer[] {
  const urls = splitTurnUrls(settings.turnUrls);
  if (urls.length === 0) return [];

  const expiresAt = addSeconds(now.toISOString(), TURN_CREDENTIAL_LIFETIME_SECONDS);
  return [{ urls, ...createTurnCredentials(settings.turnSecret, participantId, expiresAt) }];
}
