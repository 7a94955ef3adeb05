import { expect, test } from 'vitest';

import { listDateInterpretations } from './dates.ts';
import { chooseInterpretation, inferNotation } from './interpretations.ts';
import { listNumberInterpretations } from './numbers.ts';

function toCells(...values) {
  return values.map((value, index) => ({ row: index + 2, value }));
}

test.each([
  '2027-03-31',
  '2027/3/31',
  '20270331',
  '46477',
  '2027-03-31T08:00:00Z',
  '31.03.2027',
  '31. 3. 2027',
  '31/03/27',
  '3/31/2027',
  '3/31/2027 4:30 PM',
  '31 Mar 2027',
  '31-MAR-27',
  'March 31st, 2027',
])('%s is 31 March 2027', (text) => {
  expect(chooseInterpretation(listDateInterpretations(text))).toBe('2027-03-31');
});

test.each(['2027-02-30', '31/31/2027', '0/3/2027', '31 Foo 2027', 'soon'])('%s is no date', (text) => {
  expect(listDateInterpretations(text)).toEqual({});
});

test('03/04/2027 has two interpretations', () => {
  expect(listDateInterpretations('03/04/2027')).toEqual({ dayFirst: '2027-04-03', monthFirst: '2027-03-04' });
});

test.each([
  ['1234567.50', '1234567.5'],
  ['1,234,567.50', '1234567.5'],
  ['1.234.567,50', '1234567.5'],
  ['1\u00a0234\u202f567,5', '1234567.5'],
  ["CHF 1'234'567.50", '1234567.5'],
  ['₹12,34,567.50', '1234567.5'],
  ['1.2345675E+06', '1234567.5'],
  ['-$5', '-5'],
  ['12,5 €', '12.5'],
  ['0,125', '0.125'],
  ['１２００', '1200'],
  ['999999999999999.99', '999999999999999.99'],
])('%s is the number %s', (text, expected) => {
  expect(chooseInterpretation(listNumberInterpretations(text))).toBe(expected);
});

test.each(['n/a', '#DIV/0!', 'about 12', '12k', '1,2,3', '10-20', '€', '15%'])('%s is no number', (text) => {
  expect(listNumberInterpretations(text)).toEqual({});
});

test('1.250 has two interpretations', () => {
  expect(listNumberInterpretations('1.250')).toEqual({ point: '1.25', comma: '1250' });
});

test('one unambiguous value decides the notation of its column', () => {
  expect(inferNotation(toCells('03/04/2027', '25/04/2027'), listDateInterpretations)).toEqual({
    notation: 'dayFirst',
  });
});

test('a column that mixes notations stays ambiguous', () => {
  expect(inferNotation(toCells('25/04/2027', '04/25/2027', '03/04/2027'), listDateInterpretations)).toEqual({
    ambiguity: { row: 4, value: '03/04/2027' },
  });
});
