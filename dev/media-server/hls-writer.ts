import { PLAYLIST_NAME } from '@atrium/domain/meetings/protocol';
import type { BroadcastListener } from '@atrium/server/ports/media-server';
import { EncodedPacket, EncodedVideoPacketSource, Mp4OutputFormat, NullTarget, Output } from 'mediabunny';

const INIT_SEGMENT_NAME = 'init.mp4';
const PLAYLIST_SEGMENT_COUNT = 12;
const VP9_CODEC = 'vp09.00.31.08';

export interface VideoFrame {
  readonly data: Buffer;
  readonly isKeyframe: boolean;
  /** Keyframes carry the size. */
  readonly width: number | undefined;
  readonly height: number | undefined;
}

interface HlsWriter {
  readonly addFrame: (frame: VideoFrame) => void;
  readonly close: () => Promise<void>;
}

function formatPlaylist(durations: readonly number[]): string {
  const firstIndex = Math.max(0, durations.length - PLAYLIST_SEGMENT_COUNT);

  return [
    '#EXTM3U',
    '#EXT-X-VERSION:7',
    '#EXT-X-TARGETDURATION:2',
    `#EXT-X-MEDIA-SEQUENCE:${firstIndex}`,
    `#EXT-X-MAP:URI="${INIT_SEGMENT_NAME}"`,
    ...durations
      .slice(firstIndex)
      .map((seconds, index) => `#EXTINF:${seconds.toFixed(3)},\n${firstIndex + index}.m4s`),
    '',
  ].join('\n');
}

/** Writes VP9 frames as fragmented MP4, with one fragment per HLS segment. */
export async function createHlsWriter(listener: BroadcastListener): Promise<HlsWriter> {
  const durations: number[] = [];
  const boxes: Uint8Array[] = [];
  let lastTask = Promise.resolve();
  let startTime: number | undefined;
  let frameSeconds = 0;
  let fragmentSeconds = 0;

  function enqueueTask(task: () => Promise<void>): void {
    lastTask = lastTask.then(task).catch((error: unknown) => listener.onFailure(error));
  }

  function writeFile(name: string, content: Buffer): void {
    enqueueTask(() => listener.writeFile(name, content));
  }

  const format = new Mp4OutputFormat({
    fastStart: 'fragmented',
    minimumFragmentDuration: 0.5,
    onFtyp: (box) => boxes.push(box),
    onMoov: (box) => writeFile(INIT_SEGMENT_NAME, Buffer.concat([...boxes.splice(0), box])),
    onMoof(box, _position, timestamp) {
      boxes.push(box);
      fragmentSeconds = timestamp;
    },
    onMdat(box) {
      const index = durations.push(frameSeconds - fragmentSeconds) - 1;
      writeFile(`${index}.m4s`, Buffer.concat([...boxes.splice(0), box]));
      writeFile(PLAYLIST_NAME, Buffer.from(formatPlaylist(durations)));
      enqueueTask(() => listener.deleteFile(`${index - 2 * PLAYLIST_SEGMENT_COUNT}.m4s`));
    },
  });
  const source = new EncodedVideoPacketSource('vp9');
  const output = new Output({ format, target: new NullTarget() });
  output.addVideoTrack(source);
  await output.start();

  return {
    addFrame({ data, isKeyframe, width, height }) {
      const now = performance.now();
      startTime ??= now;
      const packet = new EncodedPacket(data, isKeyframe ? 'key' : 'delta', (now - startTime) / 1000, 0);

      enqueueTask(() => {
        frameSeconds = packet.timestamp;
        return source.add(packet, {
          decoderConfig: { codec: VP9_CODEC, codedWidth: width, codedHeight: height },
        });
      });
    },

    async close() {
      await lastTask;
      await output.cancel();
      // The last frames may have enqueued more files.
      await lastTask;
    },
  };
}
