import { expect, test } from 'vitest';

import { amountInputField, sumAmounts } from './amount.ts';
import { parseTypedAmount } from './typed-amount.ts';

test.each([
  [19.9, '19.9'],
  ['0048000.500', '48000.5'],
  ['100.00', '100'],
  ['0.0', '0'],
  ['999999999999.999', '999999999999.999'],
])('the amount %j is stored as %s', (input, expected) => {
  expect(amountInputField.parse(input)).toBe(expected);
});

test.each([-1, 1e21, '', '1,5', '1.2345', '1000000000000', 'NaN'])('the amount %j is refused', (input) => {
  expect(amountInputField.safeParse(input).success).toBe(false);
});

test.each([
  [[], '0'],
  [['0.1', '0.2'], '0.3'],
  [['99.995', '0.005'], '100'],
  [Array.from({ length: 101 }, () => '999999999999.999'), '100999999999999.899'],
])('sum %# is exact', (amounts, expected) => {
  expect(sumAmounts(amounts)).toBe(expected);
});

test.each([
  ['1,250.50', '.', '1250.50'],
  ['1.250,50', ',', '1250.50'],
  ['1.250', ',', '1250'],
  ['1\u202f250,5 €', ',', '1250.5'],
  ['1’250.5', '.', '1250.5'],
  ['₹12,50,000', '.', '1250000'],
  [',5', ',', '0.5'],
])('"%s" with the decimal separator "%s" reads as %s', (text, separator, expected) => {
  expect(parseTypedAmount(text, separator)).toBe(expected);
});

test.each([
  ['1,50', '.'],
  ['0.125', ','],
  ['1,250.50', ','],
  ['1.2.3', '.'],
  ['12k', '.'],
  ['-5', '.'],
  ['.', '.'],
])('"%s" with the decimal separator "%s" is not guessed', (text, separator) => {
  expect(parseTypedAmount(text, separator)).toBeUndefined();
});
