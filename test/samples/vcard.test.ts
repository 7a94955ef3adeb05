import { companyKind, contactKind } from '@atrium/domain/contacts/rows';
import { beforeAll, describe, expect, test } from 'vitest';

import { importFile } from '../support/imports.ts';
import { startTestServer } from '../support/server.ts';
import { listSampleFiles } from './sample-files.ts';

const UNDECODED_TEXT = /=[\dA-F]{2}=[\dA-F]{2}|\\[,;n]|\uFFFD|Ã[\u0080-\u00bf‘]|^tel:/;

const samples = listSampleFiles('.vcf');
const server = await startTestServer();

function listTexts({ name, jobTitle, notes, phones, emails, postalAddresses }) {
  return [
    name,
    jobTitle ?? '',
    notes,
    ...[...phones, ...emails, ...postalAddresses].map((entry) => entry.value),
  ];
}

describe.each(samples)('%s', (_path, file) => {
  const cardCount = file
    .toString('latin1')
    .replaceAll('\0', '')
    .match(/END:VCARD/gi).length;
  let person;
  let report;

  beforeAll(async () => {
    person = (await server.createWorkspace()).maya;
    report = await importFile(person, contactKind, file);
  });

  test('every card is imported', () => {
    expect(report.refused).toEqual([]);
    expect(report.created + report.updated + report.unchanged).toBe(cardCount);
  });

  test('all text is decoded', async () => {
    const rows = [...(await person.listRows(contactKind)), ...(await person.listRows(companyKind))];

    expect(rows.flatMap(listTexts).filter((text) => UNDECODED_TEXT.test(text))).toEqual([]);
  });

  test('a second import changes nothing', async () => {
    expect(await importFile(person, contactKind, file)).toMatchObject({ created: 0, unchanged: cardCount });
  });
});
