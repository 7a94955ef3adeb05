import sharp from 'sharp';

import { VP8_PAYLOAD_TYPE } from './encoder.ts';

export const RTP_HEADER_BYTES = 12;
const WEBP_HEADER_BYTES = 20;
const WEBP_FRAME_LENGTH_OFFSET = 16;

/** RFC 3550, section 5.1. */
const RTP_FLAGS = { version: 0x80, extension: 0x10, csrcCount: 0x0f, marker: 0x80 };

/** RFC 7741, sections 4.2 and 4.3. */
const VP8_FLAGS = {
  extended: 0x80,
  start: 0x10,
  partitionIndex: 0x07,
  pictureId: 0x80,
  longPictureId: 0x80,
  baseLayerIndex: 0x40,
  temporalIdOrKeyIndex: 0x30,
  interframe: 0x01,
};

/** Whether the RTP `packet` starts a VP8 keyframe. A truncated packet does not. */
export function isKeyframeStart(packet: Buffer): boolean {
  const getByte = (index: number): number => packet[index] ?? 0;

  let offset = RTP_HEADER_BYTES + 4 * (getByte(0) & RTP_FLAGS.csrcCount);
  if (getByte(0) & RTP_FLAGS.extension) offset += 4 + 4 * (getByte(offset + 2) * 256 + getByte(offset + 3));

  const descriptor = getByte(offset++);
  if (!(descriptor & VP8_FLAGS.start) || descriptor & VP8_FLAGS.partitionIndex) return false;

  if (descriptor & VP8_FLAGS.extended) {
    const extensions = getByte(offset++);
    if (extensions & VP8_FLAGS.pictureId) offset += getByte(offset) & VP8_FLAGS.longPictureId ? 2 : 1;
    if (extensions & VP8_FLAGS.baseLayerIndex) offset += 1;
    if (extensions & VP8_FLAGS.temporalIdOrKeyIndex) offset += 1;
  }
  return offset < packet.length && !(getByte(offset) & VP8_FLAGS.interframe);
}

/** One RTP packet with a whole black keyframe. A lossy WebP file is a VP8 keyframe behind a RIFF header. */
export async function createBlankKeyframePacket(): Promise<Buffer> {
  const webp = await sharp({ create: { width: 320, height: 180, channels: 3, background: 'black' } })
    .webp()
    .toBuffer();
  const frame = webp.subarray(
    WEBP_HEADER_BYTES,
    WEBP_HEADER_BYTES + webp.readUInt32LE(WEBP_FRAME_LENGTH_OFFSET),
  );

  const header = Buffer.alloc(RTP_HEADER_BYTES);
  header.set([RTP_FLAGS.version, RTP_FLAGS.marker | VP8_PAYLOAD_TYPE]);
  return Buffer.concat([header, Buffer.of(VP8_FLAGS.start), frame]);
}
