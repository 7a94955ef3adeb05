import { newPasswordField } from '@atrium/domain/auth/protocol';
import { emailField } from '@atrium/domain/engine/fields';
import { createId } from '@atrium/domain/engine/ids';
import { parseInput } from '@atrium/domain/engine/input';
import { createFieldError } from '@atrium/domain/engine/problem';
import { listSwitchableModules } from '@atrium/domain/engine/registry';
import { insertRow } from '@atrium/domain/engine/writes';
import { getBuiltInRoleId, listBuiltInRoles } from '@atrium/domain/organisation/roles';
import {
  domainField,
  ORGANISATION,
  personNameField,
  roleKind,
  workspaceKind,
  workspaceNameField,
} from '@atrium/domain/organisation/rows';
import { z } from 'zod';

import { hashPassword } from '../auth/passwords.ts';
import { type Connection, queryBuilder } from '../db/connection.ts';
import type { Platform } from '../platform.ts';
import { insertUser } from './users.ts';

const DEFAULT_REGION = { country: 'US', currency: 'USD', timeZone: 'UTC' };

const newWorkspaceSchema = z.object({
  domain: domainField,
  name: workspaceNameField,
  administratorName: personNameField.default('Administrator'),
  email: emailField,
  password: newPasswordField,
});

export async function findWorkspaceId(connection: Connection, domain: string): Promise<string | undefined> {
  const [tenant] = await connection.query(
    queryBuilder.selectFrom('tenants').select('id').where('domain', '=', domain),
  );
  return tenant?.id;
}

/** Creates a workspace with every module on, the built-in roles and its first administrator. Returns its id. */
export async function createWorkspace(
  platform: Platform,
  input: z.input<typeof newWorkspaceSchema>,
): Promise<string> {
  const { domain, name, administratorName, email, password } = parseInput(newWorkspaceSchema, input);
  const passwordHash = await hashPassword(password);
  const workspaceId = createId();

  await platform.runTransaction({ workspaceId, module: ORGANISATION }, async (transaction) => {
    if (await findWorkspaceId(transaction, domain)) {
      throw createFieldError('conflict', 'domain', `A workspace with the domain ${domain} already exists.`);
    }

    await transaction.query(queryBuilder.insertInto('tenants').values({ id: workspaceId, domain }));
    await transaction.query(queryBuilder.insertInto('logHeads').values({ sequence: 0, id: createId() }));
    await transaction.write([
      insertRow(workspaceKind, {
        id: workspaceId,
        name,
        domain,
        ...DEFAULT_REGION,
        enabledModules: listSwitchableModules(platform.registry),
      }),
      ...listBuiltInRoles(workspaceId).map((role) => insertRow(roleKind, role)),
    ]);

    const roleIds = [getBuiltInRoleId(workspaceId, 'administrator')];
    await insertUser(transaction, { id: createId(), name: administratorName, email, roleIds }, passwordHash);
  });
  return workspaceId;
}
