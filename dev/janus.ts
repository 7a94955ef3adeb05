import { randomBytes } from 'node:crypto';
import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { networkInterfaces, tmpdir } from 'node:os';
import { join } from 'node:path';

import { mediaServerConnection, type MediaServerSettings } from '@atrium/domain/meetings/connection';
import { JanusClient } from '@atrium/server/adapters/janus/client';
import { retry } from 'es-toolkit';
import { execa, type ResultPromise } from 'execa';
import which from 'which';

const INTERFACE_NAME = 'janus0';

interface JanusInstance {
  readonly settings: MediaServerSettings;
  readonly startProcess: () => Promise<void>;
  readonly killProcess: () => Promise<void>;
  /** Resolves to the log of the last process. */
  readonly close: () => Promise<string>;
}

/** Janus gathers no candidates on `lo`, so it gets one end of a veth pair. */
async function addInterface(): Promise<void> {
  if (Object.keys(networkInterfaces()).some((name) => name !== 'lo')) {
    throw new Error('startJanus requires a network namespace whose only interface is lo');
  }

  await execa`ip link add ${INTERFACE_NAME} type veth peer name janus1`;
  await execa`ip address add 127.0.8.2/32 dev ${INTERFACE_NAME} scope global`;
  await execa`ip link set janus1 up`;
  await execa`ip link set ${INTERFACE_NAME} up`;
}

/** Copies the shipped settings, with the two edits that the guide asks of an operator. */
async function writeConfiguration(apiSecret: string): Promise<string> {
  const directory = await mkdtemp(join(tmpdir(), 'atrium-janus-'));
  await cp('deploy/janus', directory, { recursive: true });

  const path = join(directory, 'janus.jcfg');
  const template = await readFile(path, 'utf8');
  await writeFile(path, template.replace('API_SECRET', `"${apiSecret}"`).replace('eth0', INTERFACE_NAME));
  return directory;
}

/** Starts a real Janus for interoperability tests and benchmarks. */
export async function startJanus(): Promise<JanusInstance> {
  await Promise.all([which('janus'), which('ffmpeg')]);
  await addInterface();

  const settings = mediaServerConnection.settings.parse({
    url: 'ws://127.0.0.1:8188',
    apiSecret: randomBytes(16).toString('hex'),
  });
  const directory = await writeConfiguration(settings.apiSecret);
  let subprocess: ResultPromise<{ reject: false; all: true }>;

  async function startProcess(): Promise<void> {
    subprocess = execa({ reject: false, all: true })`janus --configs-folder ${directory} --disable-colors`;
    const client = await retry(() => JanusClient.connect(settings), { retries: 300, delay: 100 });
    client.close();
  }

  async function killProcess(): Promise<void> {
    subprocess.kill('SIGKILL');
    await subprocess;
  }

  async function close(): Promise<string> {
    await killProcess();
    await execa`ip link delete ${INTERFACE_NAME}`;
    await rm(directory, { recursive: true });
    return (await subprocess).all;
  }

  await startProcess();
  return { settings, startProcess, killProcess, close };
}
