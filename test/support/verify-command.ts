import { zip } from 'es-toolkit';
import { expect } from 'vitest';

import { waitForJobs } from './jobs.ts';
import { fetchSnapshot } from './snapshot.ts';

function omitKinds(rowsByKind, kinds) {
  return Object.fromEntries(
    Object.entries(rowsByKind).filter(([name]) => !kinds.some((kind) => kind.name === name)),
  );
}

/**
 * Every command's test calls this. It dispatches the command offline, reconnects, and checks that
 * - the server accepts it, and the optimistic result equals the server's;
 * - for the sender and each observer, the old state plus the feed equals a fresh snapshot;
 * - nothing changed for the `outsider`, if one is given.
 *
 * `serverOnlyKinds` names the kinds that server-side steps or jobs also write.
 * Returns the sender's rows by kind name.
 */
export async function verifyCommand(
  server,
  { sender, reader, outsider, serverOnlyKinds = [] },
  command,
  input,
) {
  await waitForJobs(server);
  const people = [sender, reader, outsider].filter(Boolean);
  const devices = await Promise.all(people.map((person) => server.connectDevice(person)));
  const [senderDevice] = devices;
  const outsiderRowsBefore = outsider && devices.at(-1).getAllRows();

  const optimisticRows = await server.clock.runFrozen(async () => {
    senderDevice.setOnline(false);
    await senderDevice.dispatch(command, input);
    const rows = senderDevice.getAllRows();

    senderDevice.setOnline(true);
    await senderDevice.synchronize();
    return rows;
  });
  expect(senderDevice.listFailedEntries()).toEqual([]);
  expect(omitKinds(optimisticRows, serverOnlyKinds)).toEqual(
    omitKinds(senderDevice.getAllRows(), serverOnlyKinds),
  );

  await waitForJobs(server);
  const snapshots = await Promise.all(people.map((person) => fetchSnapshot(server, person)));
  for (const [device, snapshot] of zip(devices, snapshots)) {
    await device.synchronize();
    expect(device.getAllRows()).toEqual(snapshot);
    await device.close();
  }
  if (outsider) expect(devices.at(-1).getAllRows()).toEqual(outsiderRowsBefore);

  return senderDevice.getAllRows();
}

export async function expectRefusal(promise, code) {
  await expect(promise).rejects.toMatchObject({ problem: { code } });
}
