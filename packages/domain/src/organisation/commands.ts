import { z } from 'zod';

import { defineCommand } from '../engine/command.ts';
import { toPatchShape } from '../engine/crud.ts';
import { createFieldError } from '../engine/problem.ts';
import { requireEditable, requireReadable } from '../engine/references.ts';
import { raiseEvent, updateRow } from '../engine/writes.ts';
import { assertAdministratorRemains } from './administrators.ts';
import { userDisabled, userEnabled } from './events.ts';
import {
  moduleNameField,
  ORGANISATION,
  roleKind,
  userFields,
  userKind,
  workspaceFields,
  workspaceKind,
} from './rows.ts';
import { assertUniqueUserFields } from './uniqueness.ts';

export const roleIdsField = z.array(requireReadable(roleKind)).max(50);

export const updateUser = defineCommand({
  name: 'user.update',
  summary: 'Changes the given fields of an account.',
  module: ORGANISATION,
  level: 'admin',
  input: z.strictObject({
    id: requireEditable(userKind),
    ...toPatchShape({ ...userFields, roleIds: roleIdsField }),
  }),
  apply: ({ input, rows }) => {
    assertUniqueUserFields(rows, input, input.id);
    if (input.roleIds) {
      assertAdministratorRemains(rows, { user: { ...rows.get(userKind, input.id), roleIds: input.roleIds } });
    }
    return [updateRow(userKind, input.id, input)];
  },
});

export const disableUser = defineCommand({
  name: 'user.disable',
  summary:
    'Disables an account and ends its sessions. Its history stays, and `successorId` takes over its open work.',
  module: ORGANISATION,
  level: 'admin',
  input: z.strictObject({
    id: requireEditable(userKind),
    successorId: requireReadable(userKind).nullable().default(null),
  }),
  apply: ({ input, rows }) => {
    const { successorId } = input;
    if (successorId !== null && (successorId === input.id || rows.get(userKind, successorId).isDisabled)) {
      throw createFieldError('invalid_input', 'successorId', 'Choose a colleague whose account is active.');
    }
    assertAdministratorRemains(rows, { user: { ...rows.get(userKind, input.id), isDisabled: true } });
    return [
      updateRow(userKind, input.id, { isDisabled: true }),
      raiseEvent(userDisabled, { userId: input.id, successorId }),
    ];
  },
});

export const enableUser = defineCommand({
  name: 'user.enable',
  summary: 'Lets a disabled account sign in again.',
  module: ORGANISATION,
  level: 'admin',
  input: z.strictObject({ id: requireEditable(userKind) }),
  apply: ({ input }) => [
    updateRow(userKind, input.id, { isDisabled: false }),
    raiseEvent(userEnabled, { userId: input.id }),
  ],
});

export const updateWorkspace = defineCommand({
  name: 'workspace.update',
  summary: 'Changes the given fields of the workspace.',
  module: ORGANISATION,
  level: 'admin',
  input: z.strictObject(toPatchShape(workspaceFields)),
  apply: ({ input, viewer }) => [updateRow(workspaceKind, viewer.workspaceId, input)],
});

export const setModuleEnabled = defineCommand({
  name: 'workspace.setModuleEnabled',
  summary: 'Switches a module on or off for the whole workspace. Its data stays.',
  module: ORGANISATION,
  level: 'admin',
  input: z.strictObject({ module: moduleNameField, isEnabled: z.boolean() }),
  apply: ({ input, rows, viewer }) => {
    const workspace = rows.get(workspaceKind, viewer.workspaceId);
    const otherModules = workspace.enabledModules.filter((module) => module !== input.module);
    const enabledModules = input.isEnabled ? [...otherModules, input.module] : otherModules;

    return [updateRow(workspaceKind, workspace.id, { enabledModules })];
  },
});
