import { MAX_PARTICIPANT_COUNT } from '@atrium/domain/meetings/room';

import { ignoreJanusErrors, type JanusClient, type JanusHandle } from './client.ts';

export const VIDEO_ROOM_PLUGIN = 'janus.plugin.videoroom';
export const AUDIO_BRIDGE_PLUGIN = 'janus.plugin.audiobridge';

export const ERROR_CODES = {
  noSuchVideoRoom: 426,
  videoRoomExists: 427,
  noSuchFeed: 428,
  noSuchAudioRoom: 485,
};

const VIDEO_ROOM_OPTIONS = {
  is_private: true,
  // A camera and a screen each, and room for connections that are being replaced.
  publishers: MAX_PARTICIPANT_COUNT * 3,
  videocodec: 'vp8',
  opus_fec: true,
  // Without the extension, phones rotate frames before encoding, which the live stream depends on.
  videoorient_ext: false,
  audiolevel_event: true,
  audio_active_packets: 25,
  audio_level_average: 45,
};

export function formatTrackId(feed: string, mid: string): string {
  return `${feed}/${mid}`;
}

export function parseTrackId(trackId: string): { feed: string; mid: string } {
  const separatorIndex = trackId.indexOf('/');
  return { feed: trackId.slice(0, separatorIndex), mid: trackId.slice(separatorIndex + 1) };
}

export async function ensureVideoRoom(client: JanusClient, room: string): Promise<void> {
  const handle = await client.attachPlugin(VIDEO_ROOM_PLUGIN);
  await handle
    .sendRequest({ request: 'create', room, ...VIDEO_ROOM_OPTIONS })
    .catch(ignoreJanusErrors(ERROR_CODES.videoRoomExists));
}

export async function destroyVideoRoom(client: JanusClient, room: string): Promise<void> {
  const handle = await client.attachPlugin(VIDEO_ROOM_PLUGIN);
  await handle
    .sendRequest({ request: 'destroy', room })
    .catch(ignoreJanusErrors(ERROR_CODES.noSuchVideoRoom));
}

export async function destroyAudioRoom(client: JanusClient, room: string): Promise<void> {
  const handle = await client.attachPlugin(AUDIO_BRIDGE_PLUGIN);
  await handle
    .sendRequest({ request: 'destroy', room })
    .catch(ignoreJanusErrors(ERROR_CODES.noSuchAudioRoom));
}

/** Replaces any room that a crashed process left behind, with its forwarders. */
export async function createAudioRoom(client: JanusClient, room: string): Promise<JanusHandle> {
  await destroyAudioRoom(client, room);
  const handle = await client.attachPlugin(AUDIO_BRIDGE_PLUGIN);
  await handle.sendRequest({
    request: 'create',
    room,
    is_private: true,
    sampling_rate: 48_000,
    allow_rtp_participants: true,
  });
  return handle;
}
