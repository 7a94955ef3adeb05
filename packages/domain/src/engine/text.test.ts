import { expect, test } from 'vitest';

import { sliceText } from './text.ts';

test.each([
  [2, 'a'],
  [3, 'a𠮷'],
])('a slice of %i code units splits no surrogate pair', (maxLength, expected) => {
  expect(sliceText('a𠮷b', maxLength)).toBe(expected);
});
