import { randomBytes } from 'node:crypto';

import { createId } from '@atrium/domain/engine/ids';
import { insertRow } from '@atrium/domain/engine/writes';
import { ORGANISATION, roleKind, userKind } from '@atrium/domain/organisation/rows';
import { hashPassword } from '@atrium/server/platform/auth/passwords';
import { startSession } from '@atrium/server/platform/auth/sessions';
import { insertUser } from '@atrium/server/platform/organisation/users';
import { createWorkspace } from '@atrium/server/platform/organisation/workspaces';
import { readRows } from '@atrium/server/platform/rows/read-rows';

import { createPerson, createTokenStore } from './person.ts';
import { PASSWORD } from './settings.ts';

const passwordHash = hashPassword(PASSWORD);

/** A workspace with an administrator and the members Maya, Jonas and Priya. */
export async function createTestWorkspace(server) {
  const { platform } = server;
  const domain = `${randomBytes(6).toString('hex')}.example`;
  const workspaceId = await createWorkspace(platform, {
    email: `admin@${domain}`,
    password: PASSWORD,
    domain,
    name: 'Larkspur',
    administratorName: 'Noor Haddad',
  });
  const runTransaction = (module, work) => platform.runTransaction({ workspaceId, module }, work);

  /** Starts a session without the cost of a password check. */
  async function signIn(userId) {
    const { user, refreshToken } = await startSession(platform, workspaceId, userId);
    return createPerson(server, user, createTokenStore(refreshToken));
  }

  async function addPerson(name, fields = {}) {
    const newUser = {
      id: createId(),
      name,
      email: `${name.split(' ')[0].toLowerCase()}@${domain}`,
      ...fields,
    };
    const hash = await passwordHash;
    await runTransaction(ORGANISATION, (transaction) => insertUser(transaction, newUser, hash));

    return signIn(newUser.id);
  }

  /** Adds a person whose only role gives `rights`, and the write level in every other module. */
  async function addPersonWithRights(name, rights) {
    const role = { id: createId(), name: `Role of ${name}`, defaultLevel: 'write', rights };
    await runTransaction(ORGANISATION, (transaction) => transaction.write([insertRow(roleKind, role)]));
    return addPerson(name, { roleIds: [role.id] });
  }

  const [administrator] = await readRows({ platform, workspaceId }, (rows) => rows.list(userKind));

  return {
    id: workspaceId,
    domain,
    runTransaction,
    addPerson,
    addPersonWithRights,
    administrator: await signIn(administrator.id),
    maya: await addPerson('Maya Okafor'),
    jonas: await addPerson('Jonas Lind'),
    priya: await addPerson('Priya Raman'),
  };
}
