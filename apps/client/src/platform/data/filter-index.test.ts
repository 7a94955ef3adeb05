import fc from 'fast-check';
import { expect, test } from 'vitest';

import { filterEntries, updateFilterIndex } from './filter-index.ts';

const buildIndex = (rows, previous = []) => updateFilterIndex(previous, rows, (row) => row);
const index = buildIndex([
  { id: '1', title: 'Zoë Annen', body: '+49 30 1234-567' },
  { id: '2', title: 'joanna Brandt', body: '(202) 555-0142' },
  { id: '3', title: 'Émile Roux', body: 'emile@northwind.example' },
]);
const listTitles = (query, getRelatedText) =>
  filterEntries(index, query, getRelatedText).map((row) => row.title);

test('rows are sorted by title, ignoring case and accents', () => {
  expect(listTitles(' ')).toEqual(['Émile Roux', 'joanna Brandt', 'Zoë Annen']);
});

test('a title word that starts with the query ranks first', () => {
  expect(listTitles('ann')).toEqual(['Zoë Annen', 'joanna Brandt']);
});

test.each([
  ['ROUX emile', 'Émile Roux'],
  ['@northwind', 'Émile Roux'],
  ['030 1234567', 'Zoë Annen'],
  ['0049301234', 'Zoë Annen'],
  ['(202) 555', 'joanna Brandt'],
  ['202.555.0142', 'joanna Brandt'],
])('"%s" finds %s', (query, title) => {
  expect(listTitles(query)).toEqual([title]);
});

test('words can match the text of a related row', () => {
  expect(listTitles('ann haldwick', (row) => (row.id === '2' ? 'haldwick tools' : undefined))).toEqual([
    'joanna Brandt',
  ]);
});

test('an updated index equals one built from scratch', () => {
  const row = fc.record({ id: fc.uuid(), title: fc.string({ maxLength: 3 }) });
  const rowSets = fc
    .uniqueArray(row, { selector: ({ id }) => id })
    .chain((rows) => fc.tuple(fc.subarray(rows), fc.subarray(rows)));

  fc.assert(
    fc.property(rowSets, ([before, after]) => {
      expect(buildIndex(after, buildIndex(before))).toEqual(buildIndex(after));
    }),
    { seed: 1 },
  );
});
