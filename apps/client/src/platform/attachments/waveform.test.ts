import { expect, test } from 'vitest';

import { buildWaveform, toWaveformLevel } from './waveform.ts';

test('levels from silence to clipping map to 0 to 100', () => {
  expect([-Infinity, -160, -30, 0, 3].map(toWaveformLevel)).toEqual([0, 0, 50, 100, 100]);
});

test('a long clip keeps a single loud sample', () => {
  const levels = Array(3000).fill(10).with(2999, 90);

  expect(buildWaveform(levels)).toEqual([...Array(39).fill(10), 90]);
});

test('a short clip is stretched over all bars', () => {
  expect(buildWaveform([10, 90])).toEqual([...Array(20).fill(10), ...Array(20).fill(90)]);
});
