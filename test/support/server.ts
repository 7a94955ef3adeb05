import { cleanups } from './cleanups.ts';
import { openTestDevice } from './device.ts';
import { openTestServer } from './open-server.ts';

/** Opens the real sync client for `person`, and waits until it is up to date. */
export async function connectTestDevice(server, person, options) {
  const device = await openTestDevice(server, person, options);
  cleanups.push(() => device.close());
  await device.synchronize();
  return device;
}

/** `openTestServer` for Vitest. The server and its devices stop after the file's last test. */
export async function startTestServer(options) {
  const server = await openTestServer(options);
  cleanups.push(server.close);

  return {
    ...server,
    connectDevice: (person, deviceOptions) => connectTestDevice(server, person, deviceOptions),
  };
}
