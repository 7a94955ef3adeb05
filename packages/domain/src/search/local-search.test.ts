import { SEARCH_EXAMPLES } from '@atrium/test/search';
import { expect, test } from 'vitest';

import { normalizeAddress } from '../engine/normalize-address.ts';
import { searchDocuments } from './local-search.ts';

function searchTitles(rows, input) {
  const documents = rows.map((row, index) => ({
    kind: 'task',
    id: String(index),
    body: '',
    facets: {},
    ...row,
  }));
  const groups = searchDocuments(
    new Map(documents.map((document) => [document.id, document])),
    {
      limit: 10,
      ...input,
    },
    (address) => normalizeAddress(address, 'US'),
  );
  return groups.flatMap((group) => group.items.map((hit) => hit.title));
}

test.each(SEARCH_EXAMPLES)('finds %s by %s', (title, q) => {
  expect(searchTitles([{ title }, { title: 'Unrelated' }], { q })).toEqual([title]);
});

test('matches only the start of a word', () => {
  expect(searchTitles([{ title: 'Report' }], { q: 'port' })).toEqual([]);
});

test('lists an exact name first', () => {
  expect(searchTitles([{ title: 'Depot' }, { title: 'Depot rollout' }], { q: 'depot' })).toEqual([
    'Depot',
    'Depot rollout',
  ]);
});

test.each([{ conversationId: 'first' }, { to: '2027-01-05T00:00:00.000Z' }])(
  'applies the filter %o',
  (filter) => {
    const rows = [
      { title: 'Audit planned', facets: { at: '2027-01-04T09:00:00.000Z', relatedIds: ['first'] } },
      { title: 'Audit done', facets: { at: '2027-01-06T09:00:00.000Z', relatedIds: ['second'] } },
    ];

    expect(searchTitles(rows, { q: 'audit', ...filter })).toEqual(['Audit planned']);
  },
);

test.each([{ q: 'ines' }, { q: 'call', personId: 'ines' }])(
  "finds only a contact's own call by %o",
  (input) => {
    const at = '2027-01-04T09:00:00.000Z';
    const rows = [
      { kind: 'contact', id: 'ines', title: 'Ines Marlow', facets: { addresses: ['(202) 555-0142'] } },
      { kind: 'call', title: 'Missed call', facets: { at, addresses: ['+12025550142'] } },
      { kind: 'call', title: 'Outgoing call', facets: { at, addresses: ['+13125550142'] } },
    ];

    expect(searchTitles(rows, { kind: 'call', ...input })).toEqual(['Missed call']);
  },
);
