import { expect, test } from 'vitest';

import { parseCode } from './codes.ts';

test.each([
  'abcd-efgh-2345',
  ' ABCD EFGH 2345 ',
  'abcdefgh2345',
  'abcd–efgh–2345',
  'https://atrium.example/meet/workspace/abcd-efgh-2345/?from=mail',
])('parseCode reads %j', (text) => {
  expect(parseCode(text)).toBe('abcd-efgh-2345');
});

test.each(['', 'abcd-efgh', 'abcd-efgh-23456', 'abcd-efgh-0000'])('parseCode rejects %j', (text) => {
  expect(parseCode(text)).toBeUndefined();
});
