import { randomUUID } from 'node:crypto';

import { defineTranslations } from '@atrium/domain/engine/i18n';
import type { MediaServerSettings } from '@atrium/domain/meetings/connection';

import type { MediaServer } from '#ports/media-server';

import { startJanusBroadcast } from './broadcast/broadcast.ts';
import { isEncoderInstalled } from './broadcast/encoder.ts';
import { JanusClient } from './client.ts';
import { createAudioRoom, destroyAudioRoom, destroyVideoRoom, ensureVideoRoom } from './rooms.ts';
import { openJanusSession } from './session.ts';

const t = defineTranslations('janus', {
  working: 'Janus {{version}} can host meetings, and ffmpeg is ready for Go live.',
  noEncoder:
    'Janus {{version}} can host meetings, but Go live needs ffmpeg with libx264 on the Atrium server.',
});

async function runWithClient<TResult>(
  settings: MediaServerSettings,
  work: (client: JanusClient) => Promise<TResult>,
): Promise<TResult> {
  const client = await JanusClient.connect(settings);
  return work(client).finally(() => client.close());
}

async function destroyRooms(client: JanusClient, roomId: string): Promise<void> {
  await destroyVideoRoom(client, roomId);
  await destroyAudioRoom(client, roomId);
}

/** Creating both kinds of room proves the secret, both plugins and their `string_ids` setting. */
async function checkHealth(client: JanusClient): Promise<string> {
  const roomId = randomUUID();
  await ensureVideoRoom(client, roomId);
  await createAudioRoom(client, roomId).finally(() => destroyRooms(client, roomId));

  const version = await client.getVersion();
  if (!(await isEncoderInstalled())) throw new Error(t('noEncoder', { version }));
  return t('working', { version });
}

export const janusMediaServer: MediaServer = {
  checkHealth: (settings) => runWithClient(settings, checkHealth),
  openSession: openJanusSession,
  startBroadcast: startJanusBroadcast,
  closeRoom: ({ settings, roomId }) => runWithClient(settings, (client) => destroyRooms(client, roomId)),
};
