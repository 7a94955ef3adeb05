import { z } from 'zod';

import { defineCommand } from '../engine/command.ts';
import { toPatchShape } from '../engine/crud.ts';
import { newId } from '../engine/fields.ts';
import { ProblemError } from '../engine/problem.ts';
import { requireEditable } from '../engine/references.ts';
import { deleteRow, insertRow, updateRow } from '../engine/writes.ts';
import { assertAdministratorRemains } from './administrators.ts';
import { isAdministratorRole, isBuiltInRole } from './roles.ts';
import { ORGANISATION, roleFields, roleKind, userKind } from './rows.ts';
import { assertUniqueName } from './uniqueness.ts';

export const roleCommands = {
  create: defineCommand({
    name: 'role.create',
    summary: 'Creates a role.',
    module: ORGANISATION,
    level: 'admin',
    input: z.strictObject({ id: newId, ...roleFields }),
    apply: ({ input, rows }) => {
      assertUniqueName(rows, roleKind, input);
      return [insertRow(roleKind, input)];
    },
  }),

  update: defineCommand({
    name: 'role.update',
    summary: 'Changes a role. Modules that `rights` does not name keep their level.',
    module: ORGANISATION,
    level: 'admin',
    input: z.strictObject({ id: requireEditable(roleKind), ...toPatchShape(roleFields) }),
    apply: ({ input, rows }) => {
      const current = rows.get(roleKind, input.id);
      const role = { ...current, ...input, rights: { ...current.rights, ...input.rights } };
      // New accounts get the Member role, and `npm run admin` relies on the Administrator role.
      if (isBuiltInRole(role) && isAdministratorRole(role) !== isAdministratorRole(current)) {
        throw new ProblemError('conflict', 'Access to the console cannot be changed for a ready-made role.');
      }

      assertUniqueName(rows, roleKind, input);
      assertAdministratorRemains(rows, { role });
      return [updateRow(roleKind, role.id, role)];
    },
  }),

  delete: defineCommand({
    name: 'role.delete',
    summary: 'Deletes a role that no one holds.',
    module: ORGANISATION,
    level: 'admin',
    input: z.strictObject({ id: requireEditable(roleKind) }),
    apply: ({ input, rows }) => {
      if (isBuiltInRole(input)) throw new ProblemError('conflict', 'A ready-made role cannot be deleted.');
      if (rows.list(userKind, { roleIds: input.id }).length > 0) {
        throw new ProblemError('conflict', 'People still have this role. Give them another one first.');
      }
      return [deleteRow(roleKind, input.id)];
    },
  }),
};
