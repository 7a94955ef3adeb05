import { createHttpApp } from '#platform/http/app';
import { drainHttpApp } from '#platform/http/drain';
import type { WebRoots } from '#platform/http/web-apps';
import { startWorker } from '#platform/jobs/worker';
import type { ServerModule, Stop } from '#platform/module';
import { openPlatform } from '#platform/open-platform';
import type { Platform } from '#platform/platform';
import { recoverIfRestored } from '#platform/restore/recovery';
import type { Settings } from '#platform/settings';
import type { Ports } from '#ports/ports';

import { serverModules } from './modules.ts';
import { explainListenError } from './process.ts';

export interface ServerOptions {
  readonly settings: Settings;
  readonly ports: Ports;
  /** Without them, the server answers only the API. */
  readonly webRoots?: WebRoots;
  readonly modules?: readonly ServerModule[];
}

export interface Server {
  /** The address that the server listens on. */
  readonly url: string;
  readonly platform: Platform;
  readonly close: Stop;
}

/** Migrates the database, then listens and runs jobs until `close`. */
export async function createServer({
  settings,
  ports,
  webRoots,
  modules = serverModules,
}: ServerOptions): Promise<Server> {
  const { platform, jobPool, close: closePlatform } = await openPlatform(settings, ports, modules);
  const stops: Stop[] = [closePlatform];

  async function close(): Promise<void> {
    for (const stop of stops.splice(0).reverse()) await stop();
  }

  try {
    await recoverIfRestored(platform, jobPool, modules);
    stops.push(await startWorker(platform, jobPool, modules));
    for (const { start } of modules) {
      if (start) stops.push(await start(platform));
    }

    const app = await createHttpApp(platform, modules, webRoots);
    stops.push(() => drainHttpApp(app));
    return {
      url: await app.listen({ port: settings.port, host: settings.host, backlog: 4096 }),
      platform,
      close,
    };
  } catch (error) {
    await close();
    throw explainListenError(error, settings.port);
  }
}
