import { expect, test } from 'vitest';

import { mergeCustomValues } from './custom-values.ts';

const FIELDS = [
  { key: 'note', type: 'text' },
  { key: 'constructor', type: 'text' },
  { key: 'seats', type: 'number' },
  { key: 'renewal', type: 'date' },
  { key: 'region', type: 'select', options: ['North', 'South'], optionLabels: { North: 'Nordics' } },
];

const mergeValues = (current, patch) => mergeCustomValues({ list: () => FIELDS }, 'company', current, patch);

test.each([
  ['note', ' Key account ', 'Key account'],
  ['constructor', 'Acme', 'Acme'],
  ['seats', 0, 0],
  ['seats', '-12,5', -12.5],
  ['seats', '0,125', 0.125],
  ['seats', '1 250.5', 1250.5],
  ['renewal', '2028-02-29', '2028-02-29'],
  ['region', 'North', 'North'],
  ['region', 'nordics', 'North'],
])('the %s %j is stored as %j', (key, value, expected) => {
  expect(Object.entries(mergeValues({}, { [key]: value }))).toEqual([[key, expected]]);
});

test.each([
  ['seats', 'twelve'],
  ['seats', '1,250'],
  ['seats', '0x10'],
  ['seats', '9'.repeat(20)],
  ['renewal', '2027-02-29'],
  ['renewal', '03/04/2027'],
  ['region', 'West'],
  ['unknown', 'text'],
])('the %s %j is refused at its field', (key, value) => {
  const errors = [{ field: `custom.${key}`, detail: expect.any(String) }];

  expect(() => mergeValues({}, { [key]: value })).toThrow(
    expect.objectContaining({ problem: expect.objectContaining({ errors }) }),
  );
});

test('a patch keeps the values that it does not name', () => {
  expect(mergeValues({ note: 'Kept' }, { seats: 3 })).toEqual({ note: 'Kept', seats: 3 });
});

test.each([null, ' '])('%j clears a value', (value) => {
  expect(mergeValues({ seats: 3 }, { seats: value })).toEqual({});
});

test('a record that holds a removed option can be saved again', () => {
  expect(mergeValues({ region: 'West' }, { region: 'West', seats: 3 })).toEqual({ region: 'West', seats: 3 });
});
