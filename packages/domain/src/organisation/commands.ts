import { z } from 'zod';

import { defineCommand } from '../engine/command.ts';
import { createFieldError, ProblemError } from '../engine/problem.ts';
import { requireEditable, requireReadable } from '../engine/references.ts';
import type { RowReader } from '../engine/row-reader.ts';
import { raiseEvent, updateRow } from '../engine/writes.ts';
import { userDisabled, userEnabled } from './events.ts';
import { isActiveAdministrator } from './roles.ts';
import { moduleNameField, ORGANISATION, roleKind, userKind, workspaceKind } from './rows.ts';

function assertOtherAdministratorExists(rows: RowReader, userId: string): void {
  const roles = rows.list(roleKind).filter((role) => role.rights[ORGANISATION] === 'admin');
  const holders = roles.flatMap((role) => rows.list(userKind, { roleIds: role.id }));

  if (!holders.some((user) => user.id !== userId && isActiveAdministrator(user, roles))) {
    throw new ProblemError('conflict', 'The workspace needs at least one administrator.');
  }
}

export const disableUser = defineCommand({
  name: 'user.disable',
  summary: 'Disables an account and ends its sessions. Its history stays.',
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
    assertOtherAdministratorExists(rows, input.id);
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
