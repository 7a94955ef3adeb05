import { disableUser } from '@atrium/domain/organisation/commands';
import { userDisabled } from '@atrium/domain/organisation/events';
import { waitForJobs } from '@atrium/test/jobs';
import { startTestServer } from '@atrium/test/server';
import { beforeEach, expect, test } from 'vitest';
import { z } from 'zod';

import { serverModules } from '../../modules.ts';
import { defineJob, defineListener } from './job.ts';

let runs, workspace;

const recordRun = async ({ workspaceId }, payload) => void runs.push({ workspaceId, payload });
const job = defineJob({ name: 'test.job', payload: z.string(), run: recordRun });
const listener = defineListener('test.listener', userDisabled, recordRun);
const server = await startTestServer({ modules: [...serverModules, { jobs: [job, listener] }] });

beforeEach(async () => {
  runs = [];
  workspace = await server.createWorkspace();
});

test("a listener gets a command's event", async () => {
  await workspace.administrator.sendCommand(disableUser, { id: workspace.maya.id });
  await waitForJobs(server);

  expect(runs).toMatchObject([{ workspaceId: workspace.id, payload: [{ userId: workspace.maya.id }] }]);
});

test('a job of a transaction that rolled back never runs', async () => {
  const result = workspace.runTransaction('tasks', async (transaction) => {
    transaction.enqueueJob(job, 'payload');
    throw new Error('Rolled back');
  });
  await expect(result).rejects.toThrow('Rolled back');
  await waitForJobs(server);

  expect(runs).toEqual([]);
});

test('a job replaces the waiting one with the same key', async () => {
  await workspace.runTransaction('tasks', async (transaction) => {
    transaction.enqueueJob(job, 'old', { key: 'reminder' });
    transaction.enqueueJob(job, 'new', { key: 'reminder' });
  });
  await waitForJobs(server);

  expect(runs).toMatchObject([{ payload: 'new' }]);
});
