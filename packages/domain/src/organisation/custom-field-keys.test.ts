import { expect, test } from 'vitest';

import { deriveFieldKey, resolveOptionDrafts } from './custom-field-keys.ts';

test.each([
  ['Größe (m²)', 'grosse_m2'],
  ['2027 budget', 'field_2027_budget'],
  ['地域', 'field'],
  ['Region', 'region_2'],
])('the label %s gives the key %s', (label, expected) => {
  expect(deriveFieldKey(label, ['region'])).toBe(expected);
});

test('a renamed option keeps its value', () => {
  expect(resolveOptionDrafts([{ value: 'North', label: 'Nordics' }])).toEqual({
    options: ['North'],
    optionLabels: { North: 'Nordics' },
  });
});

test('a new option does not take over the records of a renamed one that was removed', () => {
  expect(resolveOptionDrafts([{ label: 'North' }], { optionLabels: { North: 'Nordics' } })).toEqual({
    options: ['North_2'],
    optionLabels: { North_2: 'North' },
  });
});

test('an option that is added again gets its former value', () => {
  expect(resolveOptionDrafts([{ label: 'North ' }]).options).toEqual(['North']);
});
