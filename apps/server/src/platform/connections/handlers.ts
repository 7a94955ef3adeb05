import type { ConnectionDefinition, ConnectionSettings } from '@atrium/domain/connections/definition';
import {
  deleteConnection,
  getConnection,
  saveConnection,
  testConnection,
} from '@atrium/domain/connections/requests';
import { parseInput } from '@atrium/domain/engine/input';
import { ProblemError } from '@atrium/domain/engine/problem';
import { isEqual, pick } from 'es-toolkit';

import { handleRequest } from '../commands/requests.ts';
import { queryBuilder } from '../db/connection.ts';
import { runConnectionTest } from './run-test.ts';
import { findStoredConnection, removeConnection, type StoredConnection, writeConnection } from './store.ts';

const UNREADABLE_SECRETS =
  "The stored secrets cannot be read, because the server's SECRET_KEY changed. Enter them again.";

function listStoredSecretFields(
  { secretFields }: ConnectionDefinition,
  stored: StoredConnection | undefined,
): string[] {
  return secretFields.filter((field) => Boolean(stored?.secrets?.[field]));
}

/** Fills in omitted secrets. It refuses to for a changed address, which would reveal them to whoever runs that host. */
function resolveSettings(
  definition: ConnectionDefinition,
  stored: StoredConnection | undefined,
  submitted: ConnectionSettings,
): ConnectionSettings {
  const settings = parseInput(definition.settings, { ...stored?.secrets, ...submitted });
  const reusedFields = listStoredSecretFields(definition, stored).filter((field) => !(field in submitted));
  const isSameAddress = isEqual(
    pick(settings, definition.addressFields),
    pick(stored?.settings ?? {}, definition.addressFields),
  );

  if (reusedFields.length > 0 && !isSameAddress) {
    const detail = 'The address changed, so enter this again.';
    throw new ProblemError('invalid_input', 'The address changed, so enter the secrets again.', {
      errors: reusedFields.map((field) => ({ field, detail })),
    });
  }
  return settings;
}

const getHandler = handleRequest(getConnection, async ({ platform, viewer, input }) => {
  const { definition } = platform.getConnectionHandler(input.name);
  const stored = await platform.database.readSnapshot(viewer.workspaceId, (snapshot) =>
    findStoredConnection(platform, snapshot, definition),
  );
  if (!stored) return { settings: null, storedSecretFields: [], state: null };

  const checkedAt = platform.ports.getCurrentTime().toISOString();
  return {
    settings: stored.settings,
    storedSecretFields: listStoredSecretFields(definition, stored),
    state: stored.secrets ? stored.state : { isWorking: false, detail: UNREADABLE_SECRETS, checkedAt },
  };
});

const saveHandler = handleRequest(saveConnection, async ({ platform, input, runTransaction }) => {
  const { definition } = platform.getConnectionHandler(input.name);

  await runTransaction(async (transaction) => {
    const stored = await findStoredConnection(platform, transaction, definition);
    await writeConnection(
      platform,
      transaction,
      definition,
      resolveSettings(definition, stored, input.settings),
    );
  });
  return {};
});

const testHandler = handleRequest(testConnection, async ({ platform, viewer, input }) => {
  const { database } = platform;
  const handler = platform.getConnectionHandler(input.name);
  const stored = await database.readSnapshot(viewer.workspaceId, (snapshot) =>
    findStoredConnection(platform, snapshot, handler.definition),
  );
  const submitted = input.settings ?? stored?.settings;
  if (!submitted) throw new ProblemError('conflict', 'This connection is not set up yet.');

  const settings = resolveSettings(handler.definition, stored, submitted);
  const state = await runConnectionTest(handler, { platform, viewer, settings });

  if (stored && isEqual(settings, { ...stored.settings, ...stored.secrets })) {
    // Each save yields a new ciphertext, so settings that were saved during the test keep their own state.
    const update = queryBuilder
      .updateTable('connections')
      .set({ state })
      .where('name', '=', input.name)
      .where('encryptedSecrets', '=', stored.encryptedSecrets);
    await database.queryWorkspace(viewer.workspaceId, update);
  }
  return state;
});

const deleteHandler = handleRequest(deleteConnection, async ({ platform, input, runTransaction }) => {
  const { definition } = platform.getConnectionHandler(input.name);

  await runTransaction((transaction) => removeConnection(transaction, definition));
  return {};
});

export const connectionRequestHandlers = [getHandler, saveHandler, testHandler, deleteHandler];
