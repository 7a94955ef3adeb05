import { type IDBPDatabase, openDB } from 'idb';

/** An upgrade waits until every other connection has closed. A tab that lost the race tries the next version. */
async function openExclusively(name: string, version: number): Promise<IDBPDatabase> {
  let hasUpgraded = false;
  const database = await openDB(name, version, { upgrade: () => void (hasUpgraded = true) }).catch(
    (error: DOMException) => {
      if (error.name !== 'VersionError') throw error;
    },
  );
  if (database && hasUpgraded) return database;

  database?.close();
  return openExclusively(name, version + 1);
}

/** Runs `work` while no other tab of the origin runs work under the same `name`. */
export async function holdDatabaseLock(name: string, work: () => Promise<unknown>): Promise<void> {
  const probe = await openDB(name);
  probe.close();

  const database = await openExclusively(name, probe.version + 1);
  await work().finally(() => database.close());
}
