import type { Broadcast, BroadcastListener } from '@atrium/server/ports/media-server';
import { type RtpPacket, Vp9RtpPayload } from 'werift';

import { createHlsWriter, type VideoFrame } from './hls-writer.ts';
import type { PublishedTrack, RoomTracks } from './tracks.ts';

/** Emits whole frames from the first keyframe on. Loopback neither loses nor reorders packets. */
function createFrameAssembler(onFrame: (frame: VideoFrame) => void): (packet: RtpPacket) => void {
  let parts: Vp9RtpPayload[] = [];
  let hasKeyframe = false;

  return ({ header, payload }) => {
    if (payload.length === 0) return;

    const part = Vp9RtpPayload.deSerialize(payload);
    if (part.bBit) parts = [];
    parts.push(part);

    const [first = part] = parts;
    hasKeyframe ||= first.isKeyframe;
    if (!header.marker || !hasKeyframe) return;

    onFrame({
      data: Buffer.concat(parts.map((framePart) => framePart.payload)),
      isKeyframe: first.isKeyframe,
      width: first.width[0],
      height: first.height[0],
    });
  };
}

/** Copies the selected video into HLS segments. It has no sound, because mixing needs a decoder. */
export async function startLocalBroadcast(
  tracks: RoomTracks,
  listener: BroadcastListener,
): Promise<Broadcast> {
  const writer = await createHlsWriter(listener);
  let selectedTrack: PublishedTrack | undefined;
  let unsubscribe: (() => void) | undefined;

  return {
    async setSources({ video }) {
      const track = video && tracks.get(video.trackId);
      if (track !== selectedTrack) {
        unsubscribe?.();
        unsubscribe = track?.subscribe(createFrameAssembler(writer.addFrame));
        selectedTrack = track;
      }
      // A segment can end only before a keyframe.
      track?.requestKeyframe();
    },

    stop() {
      unsubscribe?.();
      return writer.close();
    },
  };
}
