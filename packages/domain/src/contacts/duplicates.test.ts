import { expect, test } from 'vitest';

import { findDuplicateCompanies, findDuplicateContacts } from './duplicates.ts';
import { getLookupKey } from './lookup-keys.ts';

const createRow = (name, companyId = null, ...addresses) => ({
  name,
  companyId,
  lookupKeys: addresses.map(getLookupKey),
});

test.each([
  ['a name in another spelling', createRow('Dr. Zoë Reyes'), createRow('REYES, Zoe')],
  ['an e-mail address', createRow('Dana', 'a', 'd@n.example'), createRow('D. Reyes', 'b', 'd@n.example')],
  ['a name and a number', createRow('Dana', 'a', '020 7946 0123'), createRow('Dana', 'b', '+442079460123')],
  ['a name, when one has no company', createRow('Dana'), createRow('Dana', 'a')],
])('contacts that share %s are duplicates', (_title, ...contacts) => {
  expect(findDuplicateContacts([...contacts, createRow('Owen', 'a')])).toEqual([contacts]);
});

test('namesakes at different companies are not duplicates', () => {
  expect(findDuplicateContacts([createRow('Dana', 'a'), createRow('Dana'), createRow('Dana', 'b')])).toEqual(
    [],
  );
});

test('colleagues behind one switchboard are not duplicates', () => {
  expect(
    findDuplicateContacts([createRow('Dana', 'a', '020 7946 0000'), createRow('Owen', 'a', '020 7946 0000')]),
  ).toEqual([]);
});

test('a contact that matches two others joins them in one group', () => {
  const contacts = [
    createRow('Dana', null, 'd@home.example'),
    createRow('D. Reyes', null, 'd@work.example'),
    createRow('Dana Reyes', null, 'd@home.example', 'd@work.example'),
  ];

  expect(findDuplicateContacts(contacts)).toEqual([contacts]);
});

test('companies whose names differ only in their legal form are duplicates', () => {
  const companies = ['Northwind', 'Northwind GmbH & Co. KG', 'NORTHWIND, Inc.'].map((name) =>
    createRow(name),
  );

  expect(findDuplicateCompanies([...companies, createRow('Northwind Marine')])).toEqual([companies]);
});
