import { taskCommands } from '@atrium/domain/tasks/commands';
import { taskKind } from '@atrium/domain/tasks/rows';
import { openRawSocket } from '@atrium/test/raw-socket';
import { startTestServer } from '@atrium/test/server';
import { getTestRun } from '@atrium/test/settings';
import { expect, onTestFinished, test } from 'vitest';

import { runStatement } from '../../../../../dev/postgres.ts';
import { findFreePort } from '../../../../../test/support/loopback.ts';

const metricsPort = await findFreePort();
const server = await startTestServer({
  environment: { METRICS_PORT: String(metricsPort), LOG_LEVEL: 'silent' },
});
const { maya } = await server.createWorkspace();

const fetchMetrics = async () => (await fetch(`http://127.0.0.1:${metricsPort}/metrics`)).text();
const fetchReadiness = async () => (await fetch(`${server.url}/healthz`)).status;

/** Cuts the server's main pool off from its database. Returns the function that ends the outage. */
async function startDatabaseOutage() {
  const { serverUrl } = getTestRun();
  const name = new URL(server.databaseUrl).pathname.slice(1);
  const endOutage = () => runStatement(serverUrl, `alter database ${name} allow_connections true`);
  onTestFinished(endOutage);

  await runStatement(serverUrl, `alter database ${name} allow_connections false`);
  await runStatement(
    serverUrl,
    `select pg_terminate_backend(pid, 30000) from pg_stat_activity where datname = $1 and usename = current_user`,
    [name],
  );
  return endOutage;
}

test('the public port serves no metrics', async () => {
  expect((await fetch(`${server.url}/metrics`)).status).toBe(404);
});

test('commands are counted by outcome', async () => {
  await maya.createRow(taskCommands.create, { title: 'Order scanners' });

  expect(await fetchMetrics()).toMatch(/^atrium_commands_total\{status="applied"\} [1-9]/m);
});

test('requests are labelled with the pattern of their route', async () => {
  const id = await maya.createRow(taskCommands.create, { title: 'Order scanners' });
  await maya.getRow(taskKind, id);

  await expect.poll(fetchMetrics).toContain('_count{method="GET",route="/api/v1/tasks/:id",status="200"} 1');
  expect(await fetchMetrics()).not.toContain(id);
});

test('open sockets are counted', async () => {
  await (await openRawSocket(server)).sendHello(maya);

  expect(await fetchMetrics()).toContain('atrium_sockets{state="open"} 1');
});

test('jobs that no worker has taken are counted as due', async () => {
  await server.platform.database.pool.query(`select graphile_worker.add_job('test.unhandled')`);

  await expect.poll(fetchMetrics).toContain('atrium_jobs{state="due"} 1');
});

test('the server is ready only while PostgreSQL answers', async () => {
  const endOutage = await startDatabaseOutage();
  expect(await fetchReadiness()).toBe(503);

  await endOutage();

  await expect.poll(fetchReadiness).toBe(200);
});

test('metrics stay readable while PostgreSQL is down', async () => {
  await startDatabaseOutage();

  expect(await fetchMetrics()).toContain('process_resident_memory_bytes');
});
