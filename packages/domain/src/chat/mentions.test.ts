import { expect, test } from 'vitest';

import {
  findMentions,
  getUniqueAlias,
  hasEveryoneMention,
  indexAliases,
  listMentionedIds,
} from './mentions.ts';

const people = [
  { id: 'tomas', name: 'Tomás Vega', email: 'tvega@company.example' },
  { id: 'whitlock', name: 'Sam Whitlock', email: 'whitlock@company.example' },
  { id: 'obrien', name: "Sam O'Brien", email: 'sam.ob@company.example' },
  { id: 'obrien2', name: "Sam O'Brien", email: 'sam.ob2@company.example' },
  { id: 'wang', name: '王芳', email: 'wang@company.example' },
];
const index = indexAliases(people);

test.each([
  ['@Tomás hi', ['tomas']],
  ['hi @tomas.', ['tomas']],
  ["(@TOMAS's turn)", ['tomas']],
  ['**@tvega** and @Tomás Vega', ['tomas']],
  ['@Sam Whitlock please', ['whitlock']],
  ['@Sam please', ['whitlock', 'obrien', 'obrien2']],
  ['@Sam O’Brien', ['obrien', 'obrien2']],
  ['@sam.ob2', ['obrien2']],
  ['你好@王芳，请看', ['wang']],
  ['@tomas/@sam.ob2', ['tomas', 'obrien2']],
  ['@Tomasz', []],
  ['social.example/@tomas', []],
  ['write to info@tomas', []],
  ['https://social.example/@tomas', []],
  ['`@tomas` and\n```\n@tomas\n```', []],
])('%j mentions %j', (text, expectedIds) => {
  expect(listMentionedIds(text, index)).toEqual(expectedIds);
});

test.each([
  ['@all hello', true],
  ['Hello @All!', true],
  ['@all-hands', false],
  ['@Allan', false],
])('whether %j mentions everyone is %s', (text, expected) => {
  expect(hasEveryoneMention(text)).toBe(expected);
});

test('a mention spans the @ and the whole name', () => {
  expect(findMentions('Hi @Tomás Vega!', index)).toMatchObject([{ start: 3, end: 14 }]);
});

test('completion uses the first alias that no one else has', () => {
  expect(people.map((person) => getUniqueAlias(person, index))).toEqual([
    'Tomás',
    'Sam Whitlock',
    'sam.ob',
    'sam.ob2',
    '王芳',
  ]);
});
