import { cleanups } from './cleanups.ts';
import { openTestDevice } from './device.ts';
import { openTestServer } from './open-server.ts';

/** `openTestServer` for Vitest. The server and its devices stop after the file's last test. */
export async function startTestServer(options) {
  const server = await openTestServer(options);
  cleanups.push(server.close);

  return {
    ...server,

    /** Opens the real sync client for `person`, and waits until it is up to date. */
    async connectDevice(person, deviceOptions) {
      const device = await openTestDevice(server, person, deviceOptions);
      cleanups.push(() => device.close());
      await device.synchronize();
      return device;
    },
  };
}
