import fc from 'fast-check';
import { expect, test } from 'vitest';

import { chooseQuality, computeTileSize, orderParticipants, TILE_GAP } from './grid-layout.ts';

test('the tiles of a page always fit into their area', () => {
  const length = fc.integer({ min: 200, max: 3000 });

  fc.assert(
    fc.property(fc.integer({ min: 1, max: 16 }), length, length, (tileCount, width, height) => {
      const tile = computeTileSize(tileCount, { width, height });
      const columnCount = Math.floor((width + TILE_GAP) / (tile.width + TILE_GAP));
      return Math.ceil(tileCount / columnCount) * (tile.height + TILE_GAP) - TILE_GAP <= height;
    }),
    { seed: 1 },
  );
});

test('four tiles in a square area form two columns', () => {
  expect(computeTileSize(4, { width: 374, height: 374 })).toEqual({ width: 183, height: 183 });
});

test.each([
  [120, 'low'],
  [400, 'medium'],
  [700, 'high'],
])('a tile %i pixels high requests the %s layer', (pixelHeight, expected) => {
  expect(chooseQuality(pixelHeight)).toBe(expected);
});

test('the active speaker among 50 people moves to the first page', () => {
  const participants = Array.from({ length: 50 }, (_, index) => ({ id: String(index) }));

  const ordered = orderParticipants(participants, { selfId: '0', activeSpeakerId: '37', pageSize: 4 });

  expect(ordered.slice(0, 4).map(({ id }) => id)).toEqual(['1', '2', '3', '37']);
  expect(new Set(ordered).size).toBe(50);
});
