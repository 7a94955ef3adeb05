import { execa } from 'execa';

import { cleanups } from '../../support/cleanups.ts';
import { findFreePort } from '../../support/loopback.ts';

/** Runs a server in a process of its own. `commandPrefix` must end by executing its arguments. */
export async function startServerProcess(environment, commandPrefix = []) {
  const port = await findFreePort();
  const [file, ...commandArguments] = [...commandPrefix, process.execPath, process.env.ATRIUM_SERVER_BUNDLE];
  let subprocess;

  const serverProcess = {
    url: `http://127.0.0.1:${port}`,
    getPid: () => subprocess.pid,
    isRunning: () => subprocess.exitCode === null && subprocess.signalCode === null,

    async start() {
      subprocess = execa(file, commandArguments, {
        env: { ...environment, PATH: process.env.PATH, PORT: String(port) },
        extendEnv: false,
        ipc: true,
        stdio: ['ignore', 'inherit', 'inherit'],
        forceKillAfterDelay: false,
        reject: false,
      });
      await subprocess.getOneMessage();
    },

    /** Resolves to the exit code. */
    async kill(signal) {
      subprocess.kill(signal);
      return (await subprocess).exitCode;
    },
  };

  cleanups.push(() => serverProcess.kill('SIGKILL'));
  await serverProcess.start();
  return serverProcess;
}
