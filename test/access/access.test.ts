/**
 * Every kind of row, on every path by which rows leave the server, for every sort of person.
 *
 * A file in cases/ exports `cases`, each with:
 * - `kind`;
 * - `audience`: 'workspace', 'shared' (the owner and the reader) or 'owner';
 * - `create({ server, workspace, owner, reader, secret, attachment })`, which makes a row with `secret` in its search
 *   text and returns `{ id, edit(person), revoke() }`. `revoke` takes a shared row away from the reader. If the kind
 *   has `getAttachments`, the row must hold `attachment`, an image that the owner uploaded.
 *
 * A file in paths/ exports `paths`, each with `name`, `appliesTo(case)` and `prepare(server, person)`. `prepare` runs
 * before the row exists, and returns a function that tells whether the person can see the row on that path.
 */
import { randomBytes } from 'node:crypto';

import { listSwitchableModules } from '@atrium/domain/engine/registry';
import { updateRow } from '@atrium/domain/engine/writes';
import { setModuleEnabled } from '@atrium/domain/organisation/commands';
import { ORGANISATION, userKind } from '@atrium/domain/organisation/rows';
import { beforeAll, describe, expect, onTestFinished, test } from 'vitest';

import { uploadImage } from '../support/attachments.ts';
import { waitForJobs } from '../support/jobs.ts';
import { loadAccessCases } from '../support/populate.ts';
import { startTestServer } from '../support/server.ts';
import { expectRefusal } from '../support/verify-command.ts';

const cases = await loadAccessCases();
const allPaths = Object.values(import.meta.glob('./paths/*.ts', { eager: true, import: 'paths' })).flat();

const server = await startTestServer();
const workspace = await server.createWorkspace();
const { maya: owner, jonas: reader, priya: outsider, administrator } = workspace;
const { administrator: foreignAdministrator } = await server.createWorkspace();

const probesByPerson = new Map();
for (const person of [owner, reader, outsider, administrator, foreignAdministrator]) {
  const probes = allPaths.map(async (path) => [path, await path.prepare(server, person)]);
  probesByPerson.set(person, new Map(await Promise.all(probes)));
}

function setRoles(person, roleIds) {
  return workspace.runTransaction(ORGANISATION, (transaction) =>
    transaction.write([updateRow(userKind, person.id, { roleIds })]),
  );
}

test('every kind of row has a case', () => {
  const uncoveredKinds = server.platform.registry.kinds.filter(
    (kind) => !cases.some((entry) => entry.kind === kind),
  );

  expect(uncoveredKinds.map((kind) => kind.name)).toEqual([]);
});

describe.each(cases.map((entry) => [entry.kind.name, entry.audience, entry]))(
  '%s with audience %s',
  (_name, audience, entry) => {
    const { kind } = entry;
    const paths = allPaths.filter((path) => path.appliesTo?.(entry) ?? true);
    const everyPath = paths.map((path) => path.name);
    const switchableModules = listSwitchableModules(server.platform.registry).filter(
      (module) => module === kind.module,
    );
    let subject;

    async function listRevealingPaths(person) {
      await waitForJobs(server);
      const results = await Promise.all(paths.map((path) => probesByPerson.get(person).get(path)(subject)));
      return everyPath.filter((_path, index) => results[index]);
    }

    async function expectEditRefused(person) {
      if (subject.edit) await expectRefusal(subject.edit(person), 'no_access');
    }

    beforeAll(async () => {
      const secret = `secret${randomBytes(8).toString('hex')}`;
      const attachment = 'getAttachments' in kind ? await uploadImage(owner) : undefined;
      const scenario = { server, workspace, owner, reader, secret, attachment };
      subject = { kind, secret, attachment, ...(await entry.create(scenario)) };
    });

    test('the owner reads it on every path', async () => {
      expect(await listRevealingPaths(owner)).toEqual(everyPath);
    });

    test("the reader reads it unless it is the owner's alone", async () => {
      expect(await listRevealingPaths(reader)).toEqual(audience === 'owner' ? [] : everyPath);
    });

    test.each([
      ['a colleague', outsider],
      ['an administrator', administrator],
    ])('%s reaches it only if the whole workspace does', async (_role, person) => {
      expect(await listRevealingPaths(person)).toEqual(audience === 'workspace' ? everyPath : []);
      if (audience !== 'workspace') await expectEditRefused(person);
    });

    test('the administrator of another workspace cannot reach it', async () => {
      expect(await listRevealingPaths(foreignAdministrator)).toEqual([]);
      await expectEditRefused(foreignAdministrator);
    });

    test.each(switchableModules)('the owner loses it while %s is switched off', async (module) => {
      await administrator.sendCommand(setModuleEnabled, { module, isEnabled: false });
      onTestFinished(() => administrator.sendCommand(setModuleEnabled, { module, isEnabled: true }));

      expect(await listRevealingPaths(owner)).toEqual([]);
    });

    test.each(switchableModules)('the owner loses it while no role gives them %s', async () => {
      expect(await listRevealingPaths(owner)).toEqual(everyPath);
      await setRoles(owner, []);
      onTestFinished(() => setRoles(owner, owner.roleIds));

      expect(await listRevealingPaths(owner)).toEqual([]);
      await expectEditRefused(owner);
    });

    test.each(audience === 'shared' ? [reader.name] : [])(
      '%s cannot reach it once access is revoked',
      async () => {
        expect(await listRevealingPaths(reader)).toEqual(everyPath);
        await subject.revoke();

        expect(await listRevealingPaths(reader)).toEqual([]);
        await expectEditRefused(reader);
      },
    );
  },
);
