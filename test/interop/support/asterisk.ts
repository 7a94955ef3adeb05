import { appendFile, mkdir, mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';

import { ConfigurationError } from '@atrium/server/platform/settings';
import { retry } from 'es-toolkit';
import { execa } from 'execa';

/** The shipped files, and after them what an existing PBX would already have. */
const CONFIG_DIRECTORIES = ['deploy/asterisk', 'test/interop/support/asterisk'];
const LOG_PATH = 'test-results/asterisk.log';

/** Asterisk offers no loopback address for ICE. */
export const PBX_ADDRESS = '10.99.0.1';

export const PBX_SETTINGS = {
  webSocketUrl: 'ws://127.0.0.1:8088/ws',
  ariUrl: 'http://127.0.0.1:8088',
  password: 'CHANGE_ME',
  trunk: 'carrier',
};

interface Asterisk {
  readonly runCommand: (command: string) => Promise<string>;
  readonly start: () => Promise<void>;
  readonly stop: () => Promise<unknown>;
  readonly close: () => Promise<void>;
}

async function writeConfiguration(directory: string, pathInChroot: string): Promise<void> {
  for (const source of CONFIG_DIRECTORIES) {
    const names = (await readdir(source)).filter((name) => name.endsWith('.conf'));
    for (const name of names) await appendFile(join(directory, name), await readFile(join(source, name)));
  }

  const lines = ['etc', 'db', 'key', 'spool', 'run', 'log'].map(
    (name) => `ast${name}dir = ${pathInChroot}\n`,
  );
  await writeFile(join(directory, 'asterisk.conf'), `[directories]\n${lines.join('')}`);
  await mkdir('test-results', { recursive: true });
}

/** Starts the Asterisk in the chroot `ASTERISK_ROOT`. The caller must be in a network namespace of its own. */
export async function startAsterisk(): Promise<Asterisk> {
  const root = process.env.ASTERISK_ROOT;
  if (!root) throw new ConfigurationError('Set ASTERISK_ROOT to a chroot with Asterisk 22, as .ci/run does.');

  const directory = await mkdtemp(join(root, 'tmp/atrium-'));
  const pathInChroot = `/tmp/${basename(directory)}`;
  const command = [root, 'asterisk', '-C', `${pathInChroot}/asterisk.conf`];
  await writeConfiguration(directory, pathInChroot);
  await execa({
    input: `link add pbx0 type veth peer name pbx1
      address add ${PBX_ADDRESS}/24 dev pbx0
      link set pbx0 addrgenmode none
      link set pbx1 addrgenmode none
      link set pbx0 up
      link set pbx1 up\n`,
  })`ip -batch -`;

  let stopProcess: () => Promise<unknown>;

  async function runCommand(text: string): Promise<string> {
    return (await execa`chroot ${command} -rx ${text}`).stdout;
  }

  async function start(): Promise<void> {
    const output = { file: LOG_PATH, append: true };
    const subprocess = execa({
      stdout: output,
      stderr: output,
      buffer: false,
      reject: false,
    })`chroot ${command} -fnvvv`;
    stopProcess = () => {
      subprocess.kill();
      return subprocess;
    };
    await retry(() => runCommand('core waitfullybooted'), { retries: 100, delay: 200 });
  }

  await start();
  return {
    runCommand,
    start,
    stop: () => stopProcess(),
    async close() {
      await stopProcess();
      await execa`ip link delete pbx0`;
      await rm(directory, { recursive: true });
    },
  };
}
