import { createProductionPorts } from '@atrium/server/adapters/ports';
import { serverModules } from '@atrium/server/modules';
import { openPlatform } from '@atrium/server/platform/open-platform';
import { parseSettings } from '@atrium/server/platform/settings';

import { startBalancer } from '../../support/balancer.ts';
import { cleanups } from '../../support/cleanups.ts';
import { createTestDatabase } from '../../support/open-server.ts';
import { connectTestDevice } from '../../support/server.ts';
import { createTestEnvironment } from '../../support/settings.ts';
import { createTestWorkspace } from '../../support/workspace.ts';
import { startDatabaseProxy } from './database-proxy.ts';
import { startServerProcess } from './server-process.ts';

/**
 * Server processes between a round-robin balancer and a database proxy. The cluster and each of its `processes`
 * can be passed to the helpers that take a server. `platform` is the test's own, bypasses the proxy and runs no job.
 */
export async function startCluster({ processCount = 2, commandPrefix, logLevel = 'silent' } = {}) {
  const databaseUrl = await createTestDatabase();
  const environment = createTestEnvironment(databaseUrl);
  const settings = parseSettings(environment);
  const { platform, close } = await openPlatform(settings, createProductionPorts(settings), serverModules);
  cleanups.push(close);

  function describeServer(url) {
    const server = { url, platform, clock: { getCurrentTime: () => new Date() } };
    return { ...server, connectDevice: (person, options) => connectTestDevice(server, person, options) };
  }

  const databaseProxy = await startDatabaseProxy(databaseUrl);
  const processEnvironment = {
    ...environment,
    DATABASE_URL: databaseProxy.url,
    PUBLIC_URL: 'https://atrium.example',
    LOG_LEVEL: process.env.LOG_LEVEL ?? logLevel,
  };
  const processes = await Promise.all(
    Array.from({ length: processCount }, async () => {
      const serverProcess = await startServerProcess(processEnvironment, commandPrefix);
      return { ...serverProcess, ...describeServer(serverProcess.url) };
    }),
  );
  const balancer = describeServer(await startBalancer(processes.map(({ url }) => url)));

  return {
    ...balancer,
    processes,
    databaseUrl,
    databaseProxy,
    createWorkspace: () => createTestWorkspace(balancer),
  };
}
