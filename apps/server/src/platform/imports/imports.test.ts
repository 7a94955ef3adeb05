import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';

import { createId } from '@atrium/domain/engine/ids';
import { MAX_IMPORT_BYTES } from '@atrium/domain/imports/limits';
import { getImportProgress } from '@atrium/domain/imports/requests';
import { getBuiltInRoleId } from '@atrium/domain/organisation/roles';
import { userKind } from '@atrium/domain/organisation/rows';
import { requestExportLink } from '@atrium/sync/api/export-link';
import { exportFile, importFile, joinLines } from '@atrium/test/imports';
import { startTestServer } from '@atrium/test/server';
import { expectRefusal } from '@atrium/test/verify-command';
import { beforeEach, expect, test } from 'vitest';

import { startRun } from './runs.ts';

const PEOPLE_CSV = joinLines('Name,E-mail', 'Ada Lind,ada@north.example');

const server = await startTestServer();
const importUrl = `${server.url}/api/v1/imports/users`;
let workspace;
let administrator;

beforeEach(async () => {
  workspace = await server.createWorkspace();
  administrator = workspace.administrator;
});

async function findUser(email) {
  return (await administrator.listRows(userKind, { email }))[0];
}

async function getAuthorization() {
  return { authorization: `Bearer ${await administrator.api.getAccessToken()}` };
}

function startUnfinishedRun() {
  const viewer = { workspaceId: workspace.id, userId: workspace.maya.id };
  return startRun({ platform: server.platform, viewer }, createId(), 1);
}

test.each(['application/x-www-form-urlencoded', 'application/json'])(
  'the body is the file, also as %s',
  async (type) => {
    const headers = { ...(await getAuthorization()), 'content-type': type };

    const response = await fetch(importUrl, { method: 'POST', headers, body: PEOPLE_CSV });

    expect(await response.json()).toEqual({
      created: 1,
      updated: 0,
      unchanged: 0,
      refused: [],
      warnings: [],
      notes: [],
    });
  },
);

test('an oversized file is refused before its body is sent', async () => {
  const headers = { ...(await getAuthorization()), 'content-length': MAX_IMPORT_BYTES + 1 };
  const upload = request(importUrl, { method: 'POST', headers });
  upload.flushHeaders();

  const [response] = await once(upload, 'response');

  expect(await json(response)).toMatchObject({ code: 'too_large', detail: expect.stringContaining('50 MB') });
  upload.destroy();
});

test('a member cannot import people', async () => {
  await expectRefusal(importFile(workspace.maya, userKind, PEOPLE_CSV), 'no_access');
});

test('a file without the identifying column is refused', async () => {
  await expect(importFile(administrator, userKind, 'Name,Town\nAda,Leeds')).rejects.toThrow(
    /No column holds “E-mail”/,
  );
});

test('a mapping overrides the headings, and skipped columns are named', async () => {
  const file = joinLines('Who,Name,Where', 'Ada Lind,alind,ada@north.example');

  const report = await importFile(administrator, userKind, file, { mapping: 'name,,email' });

  expect(await findUser('ada@north.example')).toMatchObject({ name: 'Ada Lind' });
  expect(report.notes).toEqual(['Columns that were not imported: “Name”.']);
});

test('a row that its command refuses leaves the rest of its chunk intact', async () => {
  const file = joinLines(
    'Name,E-mail,Extension',
    'Ada,a@north.example,201',
    'Bo,b@north.example,201',
    'Cy,c@north.example,202',
  );

  expect(await importFile(administrator, userKind, file)).toMatchObject({
    created: 2,
    refused: [{ row: 3, reason: 'Someone in this workspace already has this extension.' }],
  });
});

test('an import adds roles and removes none', async () => {
  const { maya } = workspace;

  await importFile(administrator, userKind, joinLines('E-mail,Role', `${maya.email},administrator`));

  expect((await findUser(maya.email)).roleIds).toEqual([
    ...maya.roleIds,
    getBuiltInRoleId(workspace.id, 'administrator'),
  ]);
});

test('exported people read back unchanged', async () => {
  const report = await importFile(administrator, userKind, await exportFile(administrator, userKind));

  expect(report).toMatchObject({ unchanged: 4, refused: [], notes: [] });
});

test('the progress of an import holds its report, for its caller only', async () => {
  const id = createId();
  const report = await importFile(administrator, userKind, PEOPLE_CSV, { id });

  expect(await administrator.sendRequest(getImportProgress, { id })).toEqual({
    processedCount: 1,
    rowCount: 1,
    isRunning: false,
    report,
  });
  await expectRefusal(workspace.maya.sendRequest(getImportProgress, { id }), 'not_found');
});

test('a workspace runs one import at a time', async () => {
  await startUnfinishedRun();

  await expectRefusal(importFile(administrator, userKind, PEOPLE_CSV), 'conflict');
});

test('the run of a stopped process does not block later imports', async () => {
  await startUnfinishedRun();
  server.clock.advance({ seconds: 180 });

  expect(await importFile(administrator, userKind, PEOPLE_CSV)).toMatchObject({ created: 1 });
});

test('an export link works without a header until it expires', async () => {
  const { url } = await requestExportLink(administrator.api, userKind);
  expect(await (await fetch(url)).text()).toContain('Maya Okafor');

  server.clock.advance({ minutes: 2 });

  expect((await fetch(url)).status).toBe(401);
});

test('an export link ends with its session', async () => {
  const { url } = await requestExportLink(administrator.api, userKind);

  await administrator.api.signOut();

  expect((await fetch(url)).status).toBe(401);
});
