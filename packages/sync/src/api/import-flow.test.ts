import { contactKind } from '@atrium/domain/contacts/rows';
import { ProblemError } from '@atrium/domain/engine/problem';
import { MAX_IMPORT_BYTES } from '@atrium/domain/imports/limits';
import { startTestServer } from '@atrium/test/server';
import { beforeEach, expect, test, vi } from 'vitest';

import { canStartImport, ImportFlow } from './import-flow.ts';

const FILE = { name: 'contacts.csv', size: 30, readContent: () => 'Name,Alias\nAda Lind,Ada' };

const server = await startTestServer();
let api;
let flow;

beforeEach(async () => {
  api = (await server.createWorkspace()).maya.api;
  flow = new ImportFlow(api, contactKind);
});

test('an oversized file is refused without being read', async () => {
  const readContent = vi.fn();

  await flow.openFile({ ...FILE, size: MAX_IMPORT_BYTES + 1, readContent });

  expect(flow.getState()).toMatchObject({ step: 'choose', error: { problem: { code: 'too_large' } } });
  expect(readContent).not.toHaveBeenCalled();
});

test('mapping a field takes it from its previous column', async () => {
  await flow.openFile(FILE);

  flow.mapColumn(1, 'name');

  expect(flow.getState().preview.columns.map((column) => column.field)).toEqual([null, 'name']);
});

test('an import cannot start without an identifying column', async () => {
  await flow.openFile(FILE);

  flow.mapColumn(0, null);

  expect(canStartImport(flow.getState())).toBe(false);
});

test('the report arrives although the response was lost', async () => {
  await flow.openFile(FILE);
  const fetchAuthorized = api.fetchAuthorized.bind(api);
  api.fetchAuthorized = async (path, options) => {
    const result = await fetchAuthorized(path, options);
    if (options.file) throw new ProblemError('unavailable', 'The connection was lost.');
    return result;
  };

  await flow.startImport();

  expect(flow.getState()).toMatchObject({ step: 'report', report: { created: 1 } });
});
