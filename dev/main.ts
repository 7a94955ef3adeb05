import { cp } from 'node:fs/promises';
import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';

import { ConfigurationError, parseSettings } from '@atrium/server/platform/settings';
import { runProgram, stopOnSignal } from '@atrium/server/process';
import { retry } from 'es-toolkit';
import { execa, type ResultPromise } from 'execa';
import getPort from 'get-port';

import { DEVELOPMENT_ADMINISTRATOR, DEVELOPMENT_COLLEAGUES, DEVELOPMENT_DOMAIN } from './accounts.ts';
import { startGateway, type UpstreamPorts } from './gateway.ts';
import { ensureDatabase, findPostgresServer } from './postgres.ts';
import { loadDevelopmentSecrets } from './secrets.ts';

const READINESS_PATHS = ['/healthz', '/admin/', '/status'];

function getNetworkAddress(): string {
  const entry = Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal);
  if (!entry) throw new ConfigurationError('This computer has no network address. Run it without --network.');
  return entry.address;
}

function startProcesses(
  ports: UpstreamPorts,
  serverEnvironment: Record<string, string>,
  phoneServerUrl: string | undefined,
): ResultPromise[] {
  const start = execa({
    preferLocal: true,
    stdin: 'ignore',
    stdout: 'inherit',
    stderr: 'inherit',
    reject: false,
  });
  const appEnvironment = {
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_NO_TYPESCRIPT_SETUP: '1',
    // Expo announces itself by multicast DNS even when it listens only on loopback.
    EXPO_UNSTABLE_BONJOUR: phoneServerUrl ? '1' : '0',
    EXPO_PUBLIC_SERVER_URL: phoneServerUrl,
  };

  return [
    start({
      env: { ...serverEnvironment, HOST: '127.0.0.1', PORT: String(ports.server) },
    })`tsx watch --clear-screen=false dev/server.ts`,
    start({
      cwd: 'dev/client',
      env: appEnvironment,
    })`expo start --port ${ports.app} ${phoneServerUrl ? '--lan' : '--localhost'}`,
    start({
      cwd: 'apps/console',
      stdin: 'pipe',
    })`vite --host 127.0.0.1 --port ${ports.console} --strictPort --logLevel warn`,
  ];
}

function printInstructions(url: string, password: string, phoneUrl: string | undefined): void {
  const emails = DEVELOPMENT_COLLEAGUES.map((colleague) => colleague.email).join(', ');

  console.log(`
Atrium is running. Press Ctrl-C to stop it.

  App            ${url}
  Console        ${url}/admin
  Phone          ${phoneUrl ?? 'start with: npm run dev -- --network'}

  Workspace      ${DEVELOPMENT_DOMAIN}
  Administrator  ${DEVELOPMENT_ADMINISTRATOR.email}
  Colleagues     ${emails}
  Password       ${password}
`);
}

await runProgram(async () => {
  const { values: options } = parseArgs({
    options: { network: { type: 'boolean' }, database: { type: 'string', default: 'atrium_dev' } },
  });
  const databaseUrl = await ensureDatabase(await findPostgresServer(), options.database);
  const { secretKey, password } = await loadDevelopmentSecrets(databaseUrl);
  const environment = {
    DATABASE_URL: databaseUrl,
    SECRET_KEY: secretKey,
    DATA_DIR: `data/${options.database}`,
    LOG_LEVEL: process.env.LOG_LEVEL ?? 'warn',
  };
  const { port, publicUrl } = parseSettings({ ...environment, PORT: process.env.PORT });

  const networkOrigin = options.network ? `http://${getNetworkAddress()}` : undefined;
  const ports = {
    server: await getPort(),
    app: await getPort(networkOrigin ? { port: 8081 } : {}),
    console: await getPort(),
  };
  await startGateway(networkOrigin ? '0.0.0.0' : '127.0.0.1', port, ports);

  // Expo refuses a public directory outside its project, and a link to one.
  await cp('apps/client/public', 'dev/client/public', { recursive: true });
  const processes = startProcesses(
    ports,
    { ...environment, PUBLIC_URL: publicUrl },
    networkOrigin && `${networkOrigin}:${port}`,
  );
  const stopProcesses = async (): Promise<void> => {
    for (const child of processes) child.kill();
    await Promise.all(processes);
  };
  stopOnSignal(stopProcesses);
  void Promise.race(processes)
    .then(stopProcesses)
    .then(() => process.exit(1));

  await Promise.all(
    READINESS_PATHS.map((path) => retry(() => fetch(`http://127.0.0.1:${port}${path}`), { delay: 200 })),
  );
  printInstructions(
    publicUrl,
    password,
    networkOrigin && `open ${networkOrigin}:${ports.app} in a development build`,
  );
});
