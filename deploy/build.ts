import { createHash } from 'node:crypto';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';

import { gzipAsync } from '@gfx/zopfli';
import { build } from 'esbuild';
import { execa } from 'execa';
import { generateSW } from 'workbox-build';

const APP_DIRECTORY = 'apps/client/dist';
const CONSOLE_DIRECTORY = 'apps/console/dist';
const INDEX_PATH = join(APP_DIRECTORY, 'index.html');
const BUILD_FILE = 'build.json';
const PUSH_SCRIPT = 'sw-push.js';
const COMPRESSIBLE_FILE = /\.(js|css|html|svg|ttf|json)$/;

const runTool = execa({
  preferLocal: true,
  stdio: 'inherit',
  env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
});

async function appendToHead(tag: string): Promise<void> {
  const html = await readFile(INDEX_PATH, 'utf8');
  await writeFile(INDEX_PATH, html.replace('</head>', `${tag}</head>`));
}

/** Lets an open tab detect a new version. The page names its scripts by hashes that cover all their chunks. */
async function addBuildId(): Promise<void> {
  const html = await readFile(INDEX_PATH);
  const buildId = createHash('sha256').update(html).digest('hex');
  await appendToHead(`<meta name="build-id" content="${buildId}" />`);
  await writeFile(join(APP_DIRECTORY, BUILD_FILE), JSON.stringify({ buildId }));
}

/** Caches the whole app on first use, so that every screen opens offline, and shows Web Push messages. */
async function addServiceWorker(): Promise<void> {
  await appendToHead('<link rel="serviceworker" href="/sw.js" />');

  await build({
    entryPoints: ['apps/client/service-worker/push.ts'],
    outfile: join(APP_DIRECTORY, PUSH_SCRIPT),
    bundle: true,
    minify: true,
  });

  const { warnings } = await generateSW({
    globDirectory: APP_DIRECTORY,
    globPatterns: ['**/*'],
    globIgnores: ['metadata.json', BUILD_FILE, PUSH_SCRIPT],
    importScripts: [PUSH_SCRIPT],
    swDest: join(APP_DIRECTORY, 'sw.js'),
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [/^\/(api|admin|healthz)\b/],
    dontCacheBustURLsMatching: /^(_expo\/static|assets)\//,
    maximumFileSizeToCacheInBytes: 8 * 1024 * 1024,
    inlineWorkboxRuntime: true,
    clientsClaim: true,
    sourcemap: false,
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}

async function compressFiles(directory: string): Promise<void> {
  const names = (await readdir(directory, { recursive: true })).filter((name) =>
    COMPRESSIBLE_FILE.test(name),
  );

  for (const name of names) {
    const path = join(directory, name);
    await writeFile(`${path}.gz`, await promisify(gzip)(await readFile(path), { level: 9 }));
  }
}

/** Zopfli writes 3% smaller gzip files than zlib but takes seconds, so it gets only the first download. */
async function compressEntryScripts(): Promise<void> {
  const html = await readFile(join(APP_DIRECTORY, 'index.html'), 'utf8');

  for (const [scriptPath] of html.matchAll(/(?<=<script src=")[^"]+/g)) {
    const path = join(APP_DIRECTORY, scriptPath);
    await writeFile(
      `${path}.gz`,
      await gzipAsync(await readFile(path), { numiterations: 5, blocksplittingmax: 0 }),
    );
  }
}

await runTool({ cwd: 'apps/client' })`expo export --platform web`;
await runTool({ cwd: 'apps/console' })`vite build --logLevel error`;
await addBuildId();
await addServiceWorker();
await compressFiles(APP_DIRECTORY);
await compressEntryScripts();
await compressFiles(CONSOLE_DIRECTORY);
