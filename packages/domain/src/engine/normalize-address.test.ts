import { expect, test } from 'vitest';

import { formatPartialNumber, parseDialNumber } from './normalize-address.ts';

test.each([
  ['(202) 555-0142', 'US', '+12025550142'],
  ['1.202.555.0142', 'US', '+12025550142'],
  ['tel:+1-202-555-0142', 'DE', '+12025550142'],
  ['\u202A+1 202\u2011555\u20110142\u202C', 'US', '+12025550142'],
  ['Phone: 202 555 0142 ext. 12', 'US', '+12025550142'],
  ['+44 (0)20 7946 0123', 'US', '+442079460123'],
  ['0044 20 7946 0123', 'DE', '+442079460123'],
  ['030 / 23125 000', 'DE', '+493023125000'],
  ['２０４', 'JP', '204'],
  ['9-1-1', 'US', '911'],
  ['000', 'AU', '000'],
  ['116 117', 'DE', '116117'],
])('%s in %s is dialled as %s', (text, country, expected) => {
  expect(parseDialNumber(text, country)).toBe(expected);
});

test.each(['', '5', 'Dana', '202 555 01', '*72', '204@host'])('"%s" cannot be dialled', (text) => {
  expect(parseDialNumber(text, 'US')).toBeUndefined();
});

test.each([
  ['2025550142', '(202) 555-0142'],
  ['2041', '2041'],
  ['Dana', 'Dana'],
])('typing %s shows %s', (text, expected) => {
  expect(formatPartialNumber(text, 'US')).toBe(expected);
});
