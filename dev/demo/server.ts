import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

import { parseSettings } from '@atrium/server/platform/settings';
import { createServer, type Server } from '@atrium/server/server';

import { createAdjustableClock } from '../clock.ts';
import { createDevelopmentPorts } from '../ports.ts';
import { dropDatabase, ensureDatabase, findPostgresServer } from '../postgres.ts';
import { loadDevelopmentSecrets } from '../secrets.ts';
import { simulateActivity } from './presence.ts';
import { seedDemoWorkspace } from './seed.ts';

export interface DemoServer {
  readonly url: string;
  /** The password of every account. */
  readonly password: string;
  /** Also deletes the database and the stored files. */
  readonly close: () => Promise<void>;
}

/** Serves the built app and console on a temporary database, so that the demo's dates follow today's. */
export async function startDemoServer(port: string | undefined): Promise<DemoServer> {
  const postgresUrl = await findPostgresServer();
  const databaseName = `atrium_demo_${randomBytes(4).toString('hex')}`;
  const databaseUrl = await ensureDatabase(postgresUrl, databaseName);
  const dataDirectory = await mkdtemp(join(tmpdir(), 'atrium-demo-'));
  let server: Server | undefined;

  async function close(): Promise<void> {
    await server?.close();
    await dropDatabase(postgresUrl, databaseName);
    await rm(dataDirectory, { recursive: true });
  }

  try {
    const { secretKey, password } = await loadDevelopmentSecrets(databaseUrl);
    const settings = parseSettings({
      DATABASE_URL: databaseUrl,
      SECRET_KEY: secretKey,
      DATA_DIR: dataDirectory,
      PORT: port,
      LOG_LEVEL: 'warn',
    });
    const clock = createAdjustableClock();

    server = await createServer({
      settings,
      ports: { ...createDevelopmentPorts(settings), getCurrentTime: clock.getCurrentTime },
      webRoots: { app: resolve('apps/client/dist'), console: resolve('apps/console/dist') },
    });
    await simulateActivity(await seedDemoWorkspace(server, clock, password));
    return { url: settings.publicUrl, password, close };
  } catch (error) {
    await close();
    throw error;
  }
}
