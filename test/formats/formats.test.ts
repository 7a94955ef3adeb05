/** Opens what each released format stored, with today's code. */
import { readdir, readFile } from 'node:fs/promises';

import { messageKind } from '@atrium/domain/chat/rows';
import { mailerConnection } from '@atrium/domain/mailer/connection';
import { serverModules } from '@atrium/server/modules';
import { findLogin } from '@atrium/server/modules/mail/logins';
import { readConnection } from '@atrium/server/platform/connections/store';
import { sortBy } from 'es-toolkit';
import { beforeAll, describe, expect, test } from 'vitest';

import { createAdjustableClock } from '../../dev/clock.ts';
import { downloadAttachment } from '../support/attachments.ts';
import { cleanups } from '../support/cleanups.ts';
import { openTestDevice } from '../support/device.ts';
import { createTestDatabase } from '../support/open-server.ts';
import { createPerson, createTokenStore } from '../support/person.ts';
import { searchIds } from '../support/search.ts';
import { startTestServer } from '../support/server.ts';
import { generateNextCode, postSession } from '../support/sign-in.ts';
import { DEVICE_ENGINES } from './device-dumps.ts';
import { describeSchema, loadDatabase, loadFiles } from './server-dumps.ts';

const formatVersions = (await readdir(import.meta.dirname)).filter((name) => /^\d+$/.test(name));

describe.each(formatVersions)('format %s', (formatVersion) => {
  const readFixture = (name) => readFile(new URL(`${formatVersion}/${name}`, import.meta.url), 'utf8');
  let manifest, expectedRows, server, owner;

  /** Calls `readRows` for each frozen kind. */
  async function readAllRows(readRows) {
    const rowsByKind = {};
    for (const name of Object.keys(expectedRows)) {
      const kind = server.platform.registry.getKind(name);
      rowsByKind[name] = sortBy(await readRows(kind), ['id']).map((row) => kind.schema.parse(row));
    }
    return rowsByKind;
  }

  beforeAll(async () => {
    manifest = JSON.parse(await readFixture('manifest.json'));
    expectedRows = JSON.parse(await readFixture('rows.json'));

    const databaseUrl = await createTestDatabase({ isMigrated: false });
    await loadDatabase(databaseUrl, await readFixture('database.sql'));
    const clock = createAdjustableClock();
    clock.setTime(manifest.frozenAt);
    server = await startTestServer({ databaseUrl, clock, environment: { SECRET_KEY: manifest.secretKey } });
    await loadFiles(server.platform.settings.dataDirectory, manifest.files);
    owner = createPerson(server, manifest.owner, createTokenStore(manifest.refreshToken));
  });

  test('the upgraded schema equals a new one, so no released migration was edited', async () => {
    expect(await describeSchema(server.databaseUrl)).toEqual(
      await describeSchema(await createTestDatabase()),
    );
  });

  test('a stored session reads every row', async () => {
    expect(await readAllRows(owner.listRows)).toMatchObject(expectedRows);
  });

  test('a password and a two-step key sign in', async () => {
    const { colleague, password, twoStepKey } = manifest;

    const { user } = await postSession(server, colleague, {
      password,
      twoStepCode: generateNextCode(server, twoStepKey),
    });

    expect(user.id).toBe(colleague.id);
  });

  test('the passwords of outside servers decrypt', async () => {
    const { platform } = server;
    const { id: ownerId, workspaceId } = manifest.colleague;
    const expected = { password: manifest.storedPassword };

    expect(await readConnection(platform, workspaceId, mailerConnection)).toMatchObject(expected);
    expect(await findLogin({ platform, workspaceId, ownerId })).toMatchObject(expected);
  });

  test('an attachment downloads', async () => {
    expect(String(await downloadAttachment(owner, manifest.attachment))).toBe(manifest.text);
  });

  test('search finds an indexed row', async () => {
    expect(await searchIds(owner, manifest.search.q)).toContain(manifest.search.id);
  });

  test('every waiting job has a handler that accepts its payload', () => {
    const jobs = serverModules.flatMap((module) => module.jobs ?? []);
    const isHandled = ({ name, payload: envelope }) =>
      jobs.some((job) => job.name === name && job.payload.safeParse(envelope.payload).success);

    expect(manifest.jobs).not.toEqual([]);
    expect(manifest.jobs.filter((job) => !isHandled(job))).toEqual([]);
  });

  describe.each(DEVICE_ENGINES)('$fileName', (engine) => {
    let device;

    beforeAll(async () => {
      const { storage } = await engine.openDatabase(await readFixture(engine.fileName));
      device = await openTestDevice(server, owner, { storage, startsOnline: false });
      cleanups.push(device.close);
      for (const [id, text] of Object.entries(manifest.stagedFiles)) {
        await device.client.files.saveFile(id, Buffer.from(text));
      }
    });

    test('the cache holds every row', async () => {
      const readCachedRows = async ({ name }) =>
        (await device.storage.readRecords({ kind: name })).map((record) => record.row);

      expect(await readAllRows(readCachedRows)).toMatchObject(expectedRows);
    });

    test('the draft is kept', () => {
      expect(Object.values(device.client.replica.state.values)).toContain(manifest.text);
    });

    test('the outbox is delivered, with its attachment', async () => {
      const messageIds = device.listPendingEntries().map((entry) => entry.input.id);

      device.setOnline(true);
      await device.synchronize();

      const messages = await Promise.all(messageIds.map((id) => owner.getRow(messageKind, id)));
      expect(messages).toMatchObject([{ body: manifest.text }, { body: manifest.text }]);
      expect(String(await downloadAttachment(owner, messages[1].attachments[0]))).toBe(manifest.text);
    });
  });
});
