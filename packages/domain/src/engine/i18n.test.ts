import { expect, test } from 'vitest';

import { defineTranslations, translateMessage } from './i18n.ts';

const t = defineTranslations('example', {
  shared: '{{name}} shared {{title}}',
  files_one: 'One file',
  files_other: '{{count, number}} files',
});

test('selects the plural form by count', () => {
  expect([0, 1, 2].map((count) => t('files', { count }))).toEqual(['0 files', 'One file', '2 files']);
});

test("formats a number in the device's locale", () => {
  expect(t('files', { count: 12_000 })).toBe(`${(12_000).toLocaleString()} files`);
});

test.each(['{{title}}', '$& $1', '<b>&amp;'])('inserts the value %s as plain text', (name) => {
  expect(t('shared', { name, title: 'Plan' })).toBe(`${name} shared Plan`);
});

test('keeps a sentence left-to-right when it starts with a right-to-left name', () => {
  expect(t('shared', { name: 'نور', title: 'Plan' })).toBe('\u200Eنور shared Plan');
});

test.each(['Enter a name.', 'constructor'])('returns the untranslated message "%s" unchanged', (message) => {
  expect(translateMessage(message)).toBe(message);
});
