import { listAuditEntries } from '@atrium/domain/audit/requests';
import { defineConnection } from '@atrium/domain/connections/definition';
import {
  deleteConnection,
  getConnection,
  saveConnection,
  testConnection,
} from '@atrium/domain/connections/requests';
import { startTestServer } from '@atrium/test/server';
import { waitUntil } from '@atrium/test/wait';
import { sql } from 'kysely';
import { beforeEach, expect, test, vi } from 'vitest';
import { z } from 'zod';

import { findFreePort } from '../../../../../test/support/loopback.ts';
import { serverModules } from '../../modules.ts';
import { handleConnection } from './connection-handler.ts';
import { readConnection, subscribeToConnection, writeConnection } from './store.ts';

const SETTINGS = { host: 'fax.example', port: 4559, sender: 'Larkspur', password: 'the fax password' };

const definition = defineConnection({
  name: 'fax',
  settings: z.strictObject({
    host: z.string().min(1),
    port: z.int(),
    sender: z.string(),
    password: z.string().default(''),
  }),
  secretFields: ['password'],
  addressFields: ['host', 'port'],
});
const { name } = definition;
const { password, ...publicSettings } = SETTINGS;
const testService = vi.fn();
const modules = [...serverModules, { connections: [handleConnection(definition, testService)] }];

const server = await startTestServer({ modules });
const { platform } = server;
const { id: workspaceId, administrator } = await server.createWorkspace();

const saveSettings = (settings) => administrator.sendRequest(saveConnection, { name, settings });
const readSettings = () => readConnection(platform, workspaceId, definition);
const getView = () => administrator.sendRequest(getConnection, { name });
const runTest = (settings) => administrator.sendRequest(testConnection, { name, settings });

beforeEach(async () => {
  testService.mockReset();
  await saveSettings(SETTINGS);
});

test('a module reads the settings with their secrets', async () => {
  expect(await readSettings()).toEqual(SETTINGS);
});

test('the administrator learns only that a secret is stored', async () => {
  expect(await getView()).toEqual({
    settings: publicSettings,
    storedSecretFields: ['password'],
    state: null,
  });
});

test('the table holds no secret in plain text', async () => {
  const rows = await platform.database.queryWorkspace(workspaceId, sql`select * from connections`);

  expect(JSON.stringify(rows)).toContain(SETTINGS.host);
  expect(JSON.stringify(rows)).not.toContain(password);
});

test('a save is audited without its settings', async () => {
  const { items } = await administrator.sendRequest(listAuditEntries, { action: saveConnection.name });

  expect(items[0].details).toEqual({ name });
});

test('another workspace has no part in the connection', async () => {
  const { administrator: outsider } = await server.createWorkspace();

  expect(await outsider.sendRequest(getConnection, { name })).toMatchObject({ settings: null });
  await outsider.sendRequest(deleteConnection, { name });
  expect(await readSettings()).toEqual(SETTINGS);
});

test('an omitted secret is kept', async () => {
  await saveSettings({ ...publicSettings, sender: 'Sales' });

  expect(await readSettings()).toEqual({ ...SETTINGS, sender: 'Sales' });
});

test('an empty secret replaces the stored one', async () => {
  await saveSettings({ ...publicSettings, password: '' });

  expect(await getView()).toMatchObject({ storedSecretFields: [] });
});

test.each([saveConnection, testConnection])(
  '$name does not reuse a secret for another host',
  async (request) => {
    const result = administrator.sendRequest(request, {
      name,
      settings: { ...publicSettings, host: 'other.example' },
    });

    await expect(result).rejects.toMatchObject({ problem: { errors: [{ field: 'password' }] } });
    expect(testService).not.toHaveBeenCalled();
  },
);

test('an invalid setting is reported at its field', async () => {
  await expect(saveSettings({ ...SETTINGS, host: '' })).rejects.toMatchObject({
    problem: { errors: [{ field: 'host' }] },
  });
});

test('a test of the stored settings becomes their state', async () => {
  testService.mockResolvedValue('Two lines are free.');

  await runTest();

  expect((await getView()).state).toMatchObject({ isWorking: true, detail: 'Two lines are free.' });
});

test('a test of other settings stores nothing', async () => {
  await runTest({ ...SETTINGS, host: 'other.example' });

  expect(await getView()).toMatchObject({ settings: publicSettings, state: null });
});

test("a failed test gives the service's message without the secret", async () => {
  testService.mockRejectedValue(new Error(`Login refused for ${password}`));

  expect(await runTest()).toMatchObject({ isWorking: false, detail: 'Login refused for •••' });
});

test('a failed test explains a closed port', async () => {
  const port = await findFreePort();
  testService.mockImplementation(() => fetch(`http://127.0.0.1:${port}`));

  expect((await runTest()).detail).toContain('Nothing answers at this address and port.');
});

test('secrets from another SECRET_KEY are reported, and the connection is not used', async () => {
  const earlierPlatform = { ...platform, settings: { secretKey: 'b'.repeat(32) } };
  await platform.database.writeTables(workspaceId, (transaction) =>
    writeConnection(earlierPlatform, transaction, definition, SETTINGS),
  );

  expect((await getView()).state.detail).toContain('SECRET_KEY changed');
  expect(await readSettings()).toBeUndefined();
});

test('another process learns of a removal', async () => {
  const secondServer = await startTestServer({ modules, databaseUrl: server.databaseUrl });
  const changedWorkspaceIds = [];
  subscribeToConnection(secondServer.platform, definition, (id) => changedWorkspaceIds.push(id));

  await administrator.sendRequest(deleteConnection, { name });

  expect(await waitUntil(() => changedWorkspaceIds[0])).toBe(workspaceId);
  expect(await readConnection(secondServer.platform, workspaceId, definition)).toBeUndefined();
});
