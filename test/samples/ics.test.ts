import { eventKind } from '@atrium/domain/calendar/rows';
import { omit, sortBy } from 'es-toolkit';
import { expect, test } from 'vitest';

import { exportFile, importFile } from '../support/imports.ts';
import { startTestServer } from '../support/server.ts';
import { listSampleFiles } from './sample-files.ts';

const NAMED_CAUSE =
  /holds no events|time zone “.+” is not known|no valid start|“.+” is not a valid date|end must be after|is cancelled/;

const server = await startTestServer();

async function importSample(file) {
  const { maya, jonas } = await server.createWorkspace();
  const report = await importFile(maya, eventKind, file).catch((error) => ({
    created: 0,
    refused: [{ reason: error.message }],
  }));
  return { person: maya, colleague: jonas, file, report };
}

async function listEvents(person) {
  const events = (await person.listRows(eventKind)).map((event) =>
    omit(event, ['id', 'seriesId', 'organiserId', 'organiserEmail']),
  );
  return sortBy(events, ['uid', (event) => event.originalStart ?? '']);
}

const results = [];
for (const [path, file] of listSampleFiles('.ics')) results.push([path, await importSample(file)]);
const importedResults = results.filter(([, { report }]) => report.created > 0);

test.each(results)('%s: each event is imported, or refused with its cause', (_path, { report }) => {
  expect(report.created + report.refused.length).toBeGreaterThan(0);
  expect(report.refused.filter(({ reason }) => !NAMED_CAUSE.test(reason))).toEqual([]);
});

test.each(importedResults)('%s: a second import changes nothing', async (_path, { person, file, report }) => {
  expect(await importFile(person, eventKind, file)).toMatchObject({
    created: 0,
    updated: 0,
    unchanged: report.created,
  });
});

test.each(importedResults)('%s: its export reads back the same', async (_path, { person, colleague }) => {
  await importFile(colleague, eventKind, await exportFile(person, eventKind));

  expect(await listEvents(colleague)).toEqual(await listEvents(person));
});
