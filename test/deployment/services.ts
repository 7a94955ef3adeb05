import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { expect } from '@playwright/test';
import { execa } from 'execa';

import { findFreePort } from '../support/loopback.ts';
import { buildImage } from './dockerfile.ts';

/** Runs the `sh` block of `page` that contains `marker`. */
export async function runDocumentedCommands(page, marker, options) {
  const blocks = (await readFile(page, 'utf8')).split('```').filter((text) => text.startsWith('sh\n'));
  const script = blocks.find((block) => block.includes(marker)).slice('sh\n'.length);
  await execa(options)`sh -eu -c ${script}`;
}

async function readComposeFile(cloneDirectory, domain) {
  const options = { cwd: cloneDirectory, env: { DOMAIN: domain } };
  await runDocumentedCommands('docs/operations.md', 'cat >', options);

  const { stdout } = await execa(options)`docker-compose --file deploy/compose.yaml config --format json`;
  return JSON.parse(stdout);
}

/** Keeps Caddy on loopback, and away from certificate authorities and the system's trust store. */
async function startCaddy({ environment, volumes }, serverPort, directory) {
  const localOptions = [
    'admin off',
    'auto_https disable_redirects',
    'default_bind 127.0.0.1',
    'local_certs',
    'skip_install_trust',
  ];
  const source = await readFile(volumes.find((volume) => volume.type === 'bind').source, 'utf8');
  const path = join(directory, 'Caddyfile');
  await writeFile(
    path,
    source.replace('{', ['{', ...localOptions].join('\n')).replace('atrium:3000', `127.0.0.1:${serverPort}`),
  );

  const env = { ...environment, XDG_CONFIG_HOME: directory, XDG_DATA_HOME: directory };
  const caddy = execa({ env, reject: false })`caddy run --config ${path}`;
  return () => stopProcess(caddy);
}

function stopProcess(subprocess) {
  subprocess.kill();
  return subprocess;
}

/** Builds a clone of the last commit and runs the compose file's services as local processes. */
export async function startServices(directory) {
  const [proxyPort, serverPort, metricsPort] = [
    await findFreePort(),
    await findFreePort(),
    await findFreePort(),
  ];
  const cloneDirectory = join(directory, 'clone');
  await execa`git clone --depth 1 file://${process.cwd()} ${cloneDirectory}`;

  const { services, configs } = await readComposeFile(cloneDirectory, `localhost:${proxyPort}`);
  const image = await buildImage(services.atrium.build, directory);
  await execa({ input: configs['create-database'].content })`psql --set ON_ERROR_STOP=1`;

  const { environment } = services.atrium;
  const env = {
    ...image.env,
    ...environment,
    DATABASE_URL: environment.DATABASE_URL.replace('postgres:5432', `127.0.0.1:${process.env.PGPORT}`),
    HOST: '127.0.0.1',
    PORT: String(serverPort),
    METRICS_HOST: '127.0.0.1',
    METRICS_PORT: String(metricsPort),
  };
  const { cwd, uid, gid } = image;
  const runInImage = execa({ cwd, uid, gid, env, extendEnv: false, forceKillAfterDelay: 30_000 });
  const stopCaddy = await startCaddy(services.caddy, serverPort, directory);
  let server;

  return {
    env,
    runInImage,
    stopCaddy,
    appDirectory: cwd,
    stopServer: () => stopProcess(server),

    async startServer() {
      server = runInImage({ stdio: 'inherit', reject: false })`${image.command}`;
      await expect(() => runInImage`${image.healthCheck}`).toPass();
    },
  };
}
