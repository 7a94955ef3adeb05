import fc from 'fast-check';
import { expect, test } from 'vitest';

import { filterEntries, FilterIndex } from './filter-index.ts';

function buildIndex(rows) {
  const filterIndex = new FilterIndex(
    (id) => rows.find((row) => row.id === id),
    (row) => row,
  );
  filterIndex.invalidateRows(rows);
  return filterIndex;
}

const index = buildIndex([
  { id: '1', title: 'Zoë Annen', body: '+49 30 1234-567' },
  { id: '2', title: 'joanna Brandt', body: '(202) 555-0142' },
  { id: '3', title: 'Émile Roux', body: 'emile@northwind.example' },
]);
const listTitles = (query, relatedTexts) =>
  filterEntries(index.getEntries(), query, relatedTexts).map((row) => row.title);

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
  expect(listTitles('ann haldwick', [undefined, 'haldwick tools'])).toEqual(['joanna Brandt']);
});

test('an updated index equals one built from scratch', () => {
  const row = fc.record({ id: fc.nat(15).map(String), title: fc.constantFrom('a', 'B', 'b', 'c') });
  const rowSet = fc.uniqueArray(row, { selector: ({ id }) => id });

  fc.assert(
    fc.property(rowSet, rowSet, rowSet, (before, deleted, upserted) => {
      const rows = [...before];
      const filterIndex = buildIndex(rows);
      filterIndex.getEntries();

      const touched = [...deleted, ...upserted];
      const untouched = before.filter(({ id }) => !touched.some((other) => other.id === id));
      rows.splice(0, rows.length, ...untouched, ...upserted);
      filterIndex.invalidateRows(touched);

      expect(filterIndex.getEntries()).toEqual(buildIndex(rows).getEntries());
    }),
    { seed: 1 },
  );
});
