import { z } from 'zod';

import { newPasswordField } from '../auth/protocol.ts';
import { newId } from '../engine/fields.ts';
import { requireEditable } from '../engine/references.ts';
import { defineRequest } from '../engine/request.ts';
import { roleIdsField } from './commands.ts';
import { moduleNameField, ORGANISATION, userFields, userKind, userSchema } from './rows.ts';

export const createUser = defineRequest({
  name: 'user.create',
  summary: 'Creates an account. Without `roleIds` it gets the Member role.',
  module: ORGANISATION,
  level: 'admin',
  input: z.strictObject({
    id: newId,
    ...userFields,
    password: newPasswordField.optional().describe('Without it, the person needs an invitation.'),
    mustChangePassword: z.boolean().optional(),
    roleIds: roleIdsField.optional(),
  }),
  output: userSchema,
});

export const endUserSessions = defineRequest({
  name: 'user.endSessions',
  summary: 'Signs a person out everywhere and clears their devices. They can sign in again.',
  module: ORGANISATION,
  level: 'admin',
  input: z.strictObject({ id: requireEditable(userKind) }),
  output: z.object({}),
});

export const getServerAddress = defineRequest({
  name: 'server.getAddress',
  summary: 'Returns the address that the server puts in links.',
  module: ORGANISATION,
  level: 'read',
  input: z.strictObject({}),
  output: z.object({ publicUrl: z.string() }),
});

export const listModules = defineRequest({
  name: 'workspace.listModules',
  summary: 'Lists the modules that this server can switch on.',
  module: ORGANISATION,
  level: 'read',
  input: z.strictObject({}),
  output: z.object({ modules: z.array(moduleNameField) }),
});
