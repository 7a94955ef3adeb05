import type { ConnectionDefinition, ConnectionSettings } from '@atrium/domain/connections/definition';
import type { ConnectionState } from '@atrium/domain/connections/requests';
import { attempt, omit, pick } from 'es-toolkit';

import { buildPublishStatement } from '../db/channels.ts';
import { queryBuilder } from '../db/connection.ts';
import { listWorkspaceIds, type WorkspaceConnection } from '../db/database.ts';
import type { Foundation } from '../foundation.ts';
import { decryptSecret, encryptSecret } from '../secrets.ts';

declare module '../db/tables.ts' {
  interface Tables {
    connections: WorkspaceColumn & {
      name: string;
      settings: ConnectionSettings;
      encryptedSecrets: string;
      state: ConnectionState | null;
    };
  }
}

export interface StoredConnection {
  readonly settings: ConnectionSettings;
  /** `undefined` when they cannot be decrypted, because `SECRET_KEY` changed. */
  readonly secrets: ConnectionSettings | undefined;
  readonly encryptedSecrets: string;
  readonly state: ConnectionState | null;
}

function getTopic({ name }: ConnectionDefinition): string {
  return `connection/${name}`;
}

function getSecretContext(workspaceId: string, { name }: ConnectionDefinition): string {
  return `connection/${workspaceId}/${name}`;
}

export async function findStoredConnection(
  platform: Foundation,
  transaction: WorkspaceConnection,
  definition: ConnectionDefinition,
): Promise<StoredConnection | undefined> {
  const [row] = await transaction.query(
    queryBuilder.selectFrom('connections').selectAll().where('name', '=', definition.name),
  );
  if (!row) return undefined;

  const context = getSecretContext(transaction.workspaceId, definition);
  const [, json] = attempt(() => decryptSecret(platform.settings, row.encryptedSecrets, context));
  return { ...row, secrets: json === null ? undefined : (JSON.parse(json) as ConnectionSettings) };
}

/** Returns the settings with their secrets, or `undefined` if the workspace has no usable ones. */
export async function readConnection<TSettings extends ConnectionSettings>(
  platform: Foundation,
  workspaceId: string,
  definition: ConnectionDefinition<TSettings>,
): Promise<TSettings | undefined> {
  const stored = await platform.database.readSnapshot(workspaceId, (snapshot) =>
    findStoredConnection(platform, snapshot, definition),
  );
  return stored?.secrets && definition.settings.parse({ ...stored.settings, ...stored.secrets });
}

export async function writeConnection<TSettings extends ConnectionSettings>(
  platform: Foundation,
  transaction: WorkspaceConnection,
  definition: ConnectionDefinition<TSettings>,
  settings: NoInfer<TSettings>,
): Promise<void> {
  const { workspaceId } = transaction;
  const secretsJson = JSON.stringify(pick(settings, definition.secretFields));
  const columns = {
    settings: omit<ConnectionSettings, string>(settings, definition.secretFields),
    encryptedSecrets: encryptSecret(
      platform.settings,
      secretsJson,
      getSecretContext(workspaceId, definition),
    ),
    state: null,
  };

  await transaction.query(
    queryBuilder
      .insertInto('connections')
      .values({ name: definition.name, ...columns })
      .onConflict((conflict) => conflict.columns(['workspaceId', 'name']).doUpdateSet(columns)),
  );
  await transaction.query(buildPublishStatement(getTopic(definition), workspaceId));
}

export async function removeConnection(
  transaction: WorkspaceConnection,
  definition: ConnectionDefinition,
): Promise<void> {
  await transaction.query(queryBuilder.deleteFrom('connections').where('name', '=', definition.name));
  await transaction.query(buildPublishStatement(getTopic(definition), transaction.workspaceId));
}

/** Calls `handleChange` in every process when a workspace's settings may have changed. */
export function subscribeToConnection(
  { channels, database, logger }: Foundation,
  definition: ConnectionDefinition,
  handleChange: (workspaceId: string) => void,
): void {
  channels.subscribe(getTopic(definition), (workspaceId) => handleChange(workspaceId as string));
  // Messages are lost while the channel is down.
  channels.onReconnect(() => {
    listWorkspaceIds(database)
      .then((workspaceIds) => workspaceIds.forEach((workspaceId) => handleChange(workspaceId)))
      .catch((error: unknown) =>
        logger.error({ err: error }, `Cannot reload connection "${definition.name}"`),
      );
  });
}
