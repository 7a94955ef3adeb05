import { expect, test } from 'vitest';

import { formatTsquery, listLexemes, matchName } from './index-tokens.ts';

// With both offsets, the length limit falls inside a surrogate pair for one of them.
const LONG_TEXTS = ['', 'a'].map((prefix) => [prefix.length, `${prefix}${'𠮷'.repeat(200)}`]);

test.each(LONG_TEXTS)('a truncated address is well-formed at offset %i', (_offset, text) => {
  const facets = { addresses: [`${text}@north.example`] };

  const lexemes = listLexemes({ kind: 'mailMessage', title: 'Quote', body: '', facets });

  expect(lexemes.filter((lexeme) => !lexeme.isWellFormed())).toEqual([]);
});

test.each(LONG_TEXTS)('a truncated name query is well-formed at offset %i', (_offset, text) => {
  expect(formatTsquery('task', matchName([text])).isWellFormed()).toBe(true);
});
