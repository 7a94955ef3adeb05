import { randomUUID } from 'node:crypto';

import type { VideoSource } from '@atrium/domain/meetings/protocol';

import type { MediaRoom, MediaSession, MediaSessionListener, PublishedTracks } from '#ports/media-server';

import { JanusClient, type JanusHandle, type JanusMessage } from './client.ts';
import { ensureVideoRoom, formatTrackId, VIDEO_ROOM_PLUGIN } from './rooms.ts';
import { JanusSubscriber } from './subscriber.ts';

export async function openJanusSession(
  { settings, roomId }: MediaRoom,
  listener: MediaSessionListener,
): Promise<MediaSession> {
  const client = await JanusClient.connect(settings, (error) => listener.onFailure(error));
  await ensureVideoRoom(client, roomId).catch((error: unknown) => {
    client.close();
    throw error;
  });

  const subscriber = new JanusSubscriber(client, roomId, listener);
  const publishers = new Map<VideoSource, JanusHandle>();

  async function publish(source: VideoSource, offerSdp: string): Promise<string> {
    const feed = randomUUID();
    let tracks: PublishedTracks = {};

    function handleEvent({ janus, reason, plugindata }: JanusMessage): void {
      if (janus === 'webrtcup') listener.onPublished(source, tracks);
      if (janus === 'hangup' && source === 'camera') {
        listener.onFailure(new Error(`Janus closed a publisher: ${reason}`));
      }
      // A client that stops sharing can close its peer connection before its request arrives.
      if (janus === 'hangup' && source === 'screen') listener.onPublished(source, {});

      // Each publisher gets the talking events of the whole room.
      const eventName = plugindata?.data.id === feed ? plugindata.data.videoroom : undefined;
      if (eventName === 'talking' || eventName === 'stopped-talking') {
        listener.onSpeaking(eventName === 'talking');
      }
    }

    const handle = await client.attachPlugin(VIDEO_ROOM_PLUGIN, handleEvent);
    publishers.set(source, handle);
    const { streams = [], sdp } = await handle.sendRequest(
      { request: 'joinandconfigure', ptype: 'publisher', room: roomId, id: feed },
      { type: 'offer', sdp: offerSdp },
    );
    if (!sdp) throw new Error(`Janus sent no SDP answer for feed ${feed}`);

    tracks = Object.fromEntries(streams.map(({ type, mid }) => [type, formatTrackId(feed, mid)]));
    return sdp;
  }

  return {
    publish,

    async unpublish(source) {
      await publishers.get(source)?.detach();
      publishers.delete(source);
    },

    setSubscriptions: (subscriptions) => subscriber.setSubscriptions(subscriptions),

    close() {
      subscriber.close();
      client.close();
    },
  };
}
