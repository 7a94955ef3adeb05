import { inviteUsers } from '@atrium/domain/auth/admin-requests';
import { beforeEach, expect, test } from 'vitest';

import { connectMailer, createAccount } from '../support/sign-in.ts';
import { startCluster } from './support/cluster.ts';
import { startDeadService } from './support/dead-service.ts';
import { startWriters } from './support/writers.ts';

const KILL_COUNT = 20;

const cluster = await startCluster();
const { processes } = cluster;
let writers;

beforeEach(async () => {
  writers = await startWriters(cluster);
});

test(`clients converge after ${KILL_COUNT} kills`, async () => {
  for (let count = 0; count < KILL_COUNT; count += 1) {
    const serverProcess = processes[count % processes.length];
    await writers.startBurst();
    await serverProcess.kill('SIGKILL');
    await serverProcess.start();
  }

  await writers.expectConvergence();
});

test('clients keep writing through a rolling restart', async () => {
  for (const serverProcess of processes) {
    await writers.startBurst();
    expect(await serverProcess.kill('SIGTERM')).toBe(0);
    await writers.waitForProgress();
    await serverProcess.start();
  }

  await writers.expectConvergence();
});

test('a job whose process was killed runs again', async () => {
  const { workspace } = writers;
  const smtpServer = await startDeadService('hangs');
  await connectMailer(workspace, { port: smtpServer.port });
  const tomas = await createAccount(workspace, 'Tomas Berg');
  await workspace.administrator.sendRequest(inviteUsers, { userIds: [tomas.id], delivery: 'mail' });
  await expect.poll(() => smtpServer.connectionCount).toBe(1);

  await Promise.all(processes.map((serverProcess) => serverProcess.kill('SIGKILL')));
  await Promise.all(processes.map((serverProcess) => serverProcess.start()));

  await expect.poll(() => smtpServer.connectionCount).toBeGreaterThan(1);
  await writers.expectConvergence();
});
