import { readFile, rm } from 'node:fs/promises';
import { resolve } from 'node:path';
import { pathToFileURL } from 'node:url';

import { build } from 'esbuild';

const sourcePlugin = {
  name: 'source',
  setup({ onResolve, onLoad }) {
    onResolve({ filter: /^[@\w]/ }, ({ path }) =>
      path.startsWith('@atrium/') ? undefined : { external: true },
    );
    // Modules find their migrations beside their source files.
    onLoad({ filter: /\.ts$/ }, async ({ path }) => {
      const source = await readFile(path, 'utf8');
      return {
        loader: 'ts',
        contents: source.replaceAll('import.meta.url', JSON.stringify(pathToFileURL(path))),
      };
    });
  },
};

/** Compiles the server once, because the tests start it over 30 times. */
export default async function bundleServer() {
  // There, the bundle resolves the same packages as the server's source.
  const bundlePath = resolve(`apps/server/node_modules/.cache/server-${process.pid}.mjs`);
  await build({
    entryPoints: ['./test/faults/support/server.process.ts'],
    outfile: bundlePath,
    bundle: true,
    platform: 'node',
    format: 'esm',
    plugins: [sourcePlugin],
  });

  process.env.ATRIUM_SERVER_BUNDLE = bundlePath;
  return () => rm(bundlePath);
}
