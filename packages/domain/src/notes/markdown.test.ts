import { expect, test } from 'vitest';

import { formatMarkdown, parseMarkdown } from './markdown.ts';

test.each([
  '# One\n\n## Two\n\n### Three\n',
  '- Apples\n- Pears\n\n1. First\n2. Second\n',
  '- [ ] Open\n- [x] Done\n',
  '> Quoted **text**\n',
  '````\n```\n\n# Not a heading\n````\n',
  '\\# Not a heading\n\n1\\. Not a list\n\n\\\\server\\share\n',
])('%j survives a round trip', (markdown) => {
  expect(formatMarkdown('', parseMarkdown(markdown))).toBe(markdown);
});

test('text from a word processor becomes one block per line', () => {
  expect(parseMarkdown('Agenda\r\n\r\n•\tBudget\r\n1)\tVote\r\n')).toMatchObject([
    { type: 'paragraph', text: 'Agenda' },
    { type: 'bullet', text: 'Budget' },
    { type: 'numbered', text: 'Vote' },
  ]);
});
