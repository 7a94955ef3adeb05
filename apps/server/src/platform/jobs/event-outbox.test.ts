import { defineEvent } from '@atrium/domain/engine/event';
import { raiseEvent } from '@atrium/domain/engine/writes';
import { waitForJobs } from '@atrium/test/jobs';
import { startTestServer } from '@atrium/test/server';
import { beforeEach, expect, test, vi } from 'vitest';
import { z } from 'zod';

import { serverModules } from '../../modules.ts';
import { defineListener } from './job.ts';

const counted = defineEvent('test.counted', z.int());
const listener = vi.fn();
const server = await startTestServer({
  modules: [...serverModules, { jobs: [defineListener('test.listener', counted, listener)] }],
});
const { database, eventOutbox, runTransaction } = server.platform;
const [firstWorkspace, secondWorkspace] = [await server.createWorkspace(), await server.createWorkspace()];

const listRuns = () => listener.mock.calls.map(([{ workspaceId }, payloads]) => [workspaceId, payloads]);

/** Commits the events as a process does that ends before it dispatches them. */
const storeWithoutDispatch = (workspace, ...payloads) =>
  database.writeTables(workspace.id, async (connection) => {
    for (const payload of payloads) {
      await connection.query(eventOutbox.buildInsertStatements([raiseEvent(counted, payload)])[0]);
    }
  });

beforeEach(() => void listener.mockClear());

test('a committed event reaches its listener once', async () => {
  await runTransaction({ workspaceId: firstWorkspace.id, module: 'test' }, (transaction) =>
    transaction.write([raiseEvent(counted, 1)]),
  );

  await eventOutbox.dispatchAllEvents();
  await waitForJobs(server);

  expect(listRuns()).toEqual([[firstWorkspace.id, [1]]]);
});

test('waiting events become one job per workspace, in their order', async () => {
  await storeWithoutDispatch(firstWorkspace, 1, 2, 3);
  await storeWithoutDispatch(secondWorkspace, 4);

  await eventOutbox.dispatchAllEvents();
  await waitForJobs(server);

  expect(new Set(listRuns())).toEqual(
    new Set([
      [firstWorkspace.id, [1, 2, 3]],
      [secondWorkspace.id, [4]],
    ]),
  );
});

test('the sweep dispatches the events of a process that ended after its commit', async () => {
  await storeWithoutDispatch(firstWorkspace, 1);

  await waitForJobs(server);

  expect(listRuns()).toEqual([[firstWorkspace.id, [1]]]);
});
