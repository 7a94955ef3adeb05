import { expect, test } from 'vitest';

import { VideoSwitcher } from './video-switcher.ts';
import { createBlankKeyframePacket, isKeyframeStart } from './vp8.ts';

/** With a header extension and a 15-bit picture id, as browsers send. */
function createPacket(sequenceNumber, frameType) {
  const header = [0x90, 96, sequenceNumber >> 8, sequenceNumber & 0xff, 0, 0, 0, 0, 0, 0, 0, 9];
  const extension = [0xbe, 0xde, 0, 1, 0x10, 0xff, 0, 0];
  const descriptor = [0x90, 0xe0, 0x81, 0x01, 0x01, 0x21];
  return Buffer.from([...header, ...extension, ...descriptor, frameType === 'key' ? 0x10 : 0x11]);
}

test('a new input takes over at its keyframe, and continues the sequence numbers', () => {
  const output = [];
  const switcher = new VideoSwitcher((packet) =>
    output.push([packet.readUInt16BE(2), isKeyframeStart(packet)]),
  );
  const [sendFirst, sendSecond] = [switcher.createInput(), switcher.createInput()];

  sendFirst(createPacket(65_535, 'key'));
  sendSecond(createPacket(500, 'delta'));
  sendFirst(createPacket(0, 'delta'));
  sendSecond(createPacket(501, 'key'));
  sendFirst(createPacket(1, 'delta'));

  expect(output).toEqual([
    [1, true],
    [2, false],
    [3, true],
  ]);
});

test('a truncated packet is no keyframe', () => {
  expect(isKeyframeStart(createPacket(1, 'key').subarray(0, -1))).toBe(false);
});

test('the blank frame is a keyframe in one datagram', async () => {
  const packet = await createBlankKeyframePacket();

  expect(isKeyframeStart(packet)).toBe(true);
  expect(packet.length).toBeLessThan(1200);
});
