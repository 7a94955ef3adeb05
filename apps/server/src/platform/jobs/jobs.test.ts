import { disableUser } from '@atrium/domain/organisation/commands';
import { userDisabled } from '@atrium/domain/organisation/events';
import { waitForJobs } from '@atrium/test/jobs';
import { startTestServer } from '@atrium/test/server';
import { beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { z } from 'zod';

import { serverModules } from '../../modules.ts';
import { defineJob, defineListener } from './job.ts';

let runs, workspace;

const recordRun = async ({ workspaceId }, payload) => void runs.push({ workspaceId, payload });
const job = defineJob({ name: 'test.job', payload: z.string(), run: recordRun });
const listener = defineListener('test.listener', userDisabled, recordRun);
const mailJob = defineJob({ ...job, name: 'test.mail', service: 'mailer' });
const callHangingService = vi.fn();
const pushJob = defineJob({ ...job, name: 'test.push', service: 'push', run: callHangingService });
const server = await startTestServer({
  modules: [...serverModules, { jobs: [job, listener, mailJob, pushJob] }],
});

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

test('a backlog for a hanging service leaves workers for the other jobs', async () => {
  callHangingService.mockReturnValue(new Promise((resolve) => onTestFinished(resolve)));
  await workspace.runTransaction('tasks', async (transaction) => {
    for (let count = 0; count < 50; count += 1) transaction.enqueueJob(pushJob, 'push');
  });
  await expect.poll(() => callHangingService).toHaveBeenCalledTimes(4);

  await workspace.runTransaction('tasks', async (transaction) => {
    transaction.enqueueJob(job, 'internal');
    transaction.enqueueJob(mailJob, 'mail');
  });

  await expect.poll(() => runs).toHaveLength(2);
  expect(callHangingService).toHaveBeenCalledTimes(4);
});
