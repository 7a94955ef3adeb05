import { existsSync } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';

import { ConfigurationError, parseSettings } from '#platform/settings';

import { createProductionPorts } from './adapters/ports.ts';
import { logUncaughtErrors, runProgram, stopOnSignal } from './src/process.ts';
import { createServer } from './src/server.ts';

const webRoots = {
  app: fileURLToPath(new URL('../client/dist/', import.meta.url)),
  console: fileURLToPath(new URL('../console/dist/', import.meta.url)),
};

await runProgram(async () => {
  const settings = parseSettings(process.env);
  if (!existsSync(webRoots.app) || !existsSync(webRoots.console)) {
    throw new ConfigurationError('The web app and the console are not built. Run: npm run build');
  }

  // A backup that is taken before the first upload must find the directory.
  if (!settings.s3) await mkdir(settings.dataDirectory, { recursive: true, mode: 0o700 });

  const server = await createServer({ settings, ports: createProductionPorts(settings), webRoots });
  logUncaughtErrors(server.platform.logger);
  stopOnSignal(server.close);
});
