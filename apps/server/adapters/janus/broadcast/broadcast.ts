import { attemptAsync } from 'es-toolkit';

import type { Broadcast, BroadcastListener, MediaRoom } from '#ports/media-server';

import { JanusClient } from '../client.ts';
import { destroyAudioRoom, VIDEO_ROOM_PLUGIN } from '../rooms.ts';
import { AudioMixer } from './audio-mixer.ts';
import { startEncoder } from './encoder.ts';
import { RtpForwarders } from './forwarders.ts';
import { startUploadServer } from './upload-server.ts';
import { VideoInput } from './video-input.ts';
import { VideoSwitcher } from './video-switcher.ts';
import { createBlankKeyframePacket } from './vp8.ts';

/**
 * microphones -> AudioMixer ------------------\
 * one video track -> VideoInput -> VideoSwitcher -> ffmpeg -> upload server -> `listener`
 */
export async function startJanusBroadcast(
  { settings, roomId }: MediaRoom,
  listener: BroadcastListener,
): Promise<Broadcast> {
  const reportFailure = (error: unknown): void => listener.onFailure(error);
  const cleanups: (() => Promise<void> | void)[] = [];

  async function stop(): Promise<void> {
    // A step that needs Janus fails while Janus is down, and the local ones must still run.
    for (const cleanUp of cleanups.splice(0).reverse()) await attemptAsync(async () => cleanUp());
  }

  try {
    const uploadServer = await startUploadServer(listener);
    cleanups.push(uploadServer.close);

    const encoder = await startEncoder(uploadServer.url, reportFailure);
    cleanups.push(encoder.close);

    const client = await JanusClient.connect(settings, reportFailure);
    cleanups.push(() => client.close());

    const forwarders = new RtpForwarders(client, await client.attachPlugin(VIDEO_ROOM_PLUGIN), roomId);
    cleanups.push(() => forwarders.closeSockets());

    const mixer = new AudioMixer(client, forwarders, roomId);
    cleanups.push(
      () => destroyAudioRoom(client, roomId),
      () => mixer.setInputs([]),
    );
    await mixer.start(encoder.sendAudio);

    const videoInput = new VideoInput(
      forwarders,
      new VideoSwitcher(encoder.sendVideo),
      await createBlankKeyframePacket(),
    );
    cleanups.push(() => videoInput.close());

    return {
      stop,
      async setSources({ audioTrackIds, video }) {
        await mixer.setInputs(audioTrackIds);
        // A track sends one keyframe, which ffmpeg would miss while it starts. Every blank frame is a keyframe.
        if (uploadServer.hasReceivedUpload()) await videoInput.selectTrack(video);
      },
    };
  } catch (error) {
    await stop();
    throw error;
  }
}
