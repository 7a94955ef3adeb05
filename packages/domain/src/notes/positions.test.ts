import fc from 'fast-check';
import { expect, test } from 'vitest';

import { createPositionGenerator, positionField } from './positions.ts';

const sortPositions = (positions) => [...positions].sort((left, right) => (left < right ? -1 : 1));

function createRun(length) {
  const createPosition = createPositionGenerator();
  const positions = [];
  while (positions.length < length) positions.push(createPosition(positions.at(-1) ?? 'a0', 'a1'));
  return positions;
}

test('insertions at any index keep positions valid, unique and ordered', () => {
  const property = fc.property(fc.array(fc.tuple(fc.nat(1), fc.nat()), { minLength: 100 }), (insertions) => {
    const generators = [createPositionGenerator(), createPositionGenerator()];
    const positions = [];
    for (const [generatorIndex, seed] of insertions) {
      const index = seed % (positions.length + 1);
      positions.splice(
        index,
        0,
        positionField.parse(generators[generatorIndex](positions[index - 1], positions[index])),
      );
    }
    expect(sortPositions(new Set(positions))).toEqual(positions);
  });

  fc.assert(property, { seed: 1, numRuns: 30 });
});

test('two runs inserted at the same index do not interleave', () => {
  const [first, second] = [createRun(20), createRun(20)];

  expect([
    [...first, ...second],
    [...second, ...first],
  ]).toContainEqual(sortPositions([...first, ...second]));
});

test('positions stay short in a long run', () => {
  expect(createRun(5000).at(-1).length).toBeLessThan(20);
});
