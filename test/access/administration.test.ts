import { listAuditActions, listAuditEntries } from '@atrium/domain/audit/requests';
import {
  deleteConnection,
  getConnection,
  saveConnection,
  testConnection,
} from '@atrium/domain/connections/requests';
/** Who may call the operations at the `admin` level. */
import { createId } from '@atrium/domain/engine/ids';
import {
  disableUser,
  enableUser,
  setModuleEnabled,
  updateUser,
  updateWorkspace,
} from '@atrium/domain/organisation/commands';
import { customFieldCommands } from '@atrium/domain/organisation/custom-field-commands';
import { createUser, endUserSessions } from '@atrium/domain/organisation/requests';
import { roleCommands } from '@atrium/domain/organisation/role-commands';
import { teamCommands } from '@atrium/domain/organisation/team-commands';
import { test } from 'vitest';

import { startTestServer } from '../support/server.ts';
import { expectRefusal } from '../support/verify-command.ts';

const server = await startTestServer();
const workspace = await server.createWorkspace();
const { administrator, maya } = workspace;
const { administrator: foreignAdministrator } = await server.createWorkspace();
const moduleAdministrator = await workspace.addPersonWithRights('Omar Aziz', {
  chat: 'admin',
  tasks: 'admin',
  crm: 'admin',
});

const newField = { entity: 'contact', key: 'region', label: 'Region', type: 'text' };
const fieldId = await administrator.createRow(customFieldCommands.create, newField);
const roleId = await administrator.createRow(roleCommands.create, { name: 'Guest' });
const teamId = await administrator.createRow(teamCommands.create, { name: 'Sales', memberIds: [maya.id] });

const callsWithIds = [
  [
    createUser,
    { id: createId(), name: 'New', email: 'new@larkspur.example', roleIds: administrator.roleIds },
  ],
  [updateUser, { id: moduleAdministrator.id, roleIds: administrator.roleIds }],
  [updateUser, { id: foreignAdministrator.id, roleIds: administrator.roleIds }],
  [disableUser, { id: maya.id }],
  [disableUser, { id: foreignAdministrator.id, successorId: maya.id }],
  [enableUser, { id: maya.id }],
  [endUserSessions, { id: maya.id }],
  [roleCommands.update, { id: moduleAdministrator.roleIds[0], rights: { organisation: 'admin' } }],
  [roleCommands.delete, { id: roleId }],
  [teamCommands.create, { id: createId(), name: 'New', memberIds: [maya.id] }],
  [teamCommands.update, { id: teamId, name: 'New' }],
  [teamCommands.addMembers, { id: teamId, userIds: [moduleAdministrator.id] }],
  [teamCommands.removeMember, { id: teamId, userId: maya.id }],
  [teamCommands.delete, { id: teamId }],
  [customFieldCommands.update, { id: fieldId, isArchived: true }],
].map(([{ name }, input]) => ({ name, input }));

const callsWithoutIds = [
  [updateWorkspace, { name: 'New' }],
  [setModuleEnabled, { module: 'chat', isEnabled: false }],
  [roleCommands.create, { id: createId(), name: 'New' }],
  [customFieldCommands.create, { ...newField, id: createId(), entity: 'company' }],
  [listAuditEntries, {}],
  [listAuditActions, {}],
  [getConnection, { name: 'mailer' }],
  [saveConnection, { name: 'mailer', settings: {} }],
  [testConnection, { name: 'mailer' }],
  [deleteConnection, { name: 'mailer' }],
].map(([{ name }, input]) => ({ name, input }));

const sendCall = (person, { name, input }) =>
  person.api.fetchAuthorized(`/commands/${name}`, { body: input });

test.each([...callsWithIds, ...callsWithoutIds])(
  '$name is refused to the admin of a module',
  async (call) => {
    await expectRefusal(sendCall(moduleAdministrator, call), 'no_access');
  },
);

test.each(callsWithIds)('$name refuses the ids of another workspace', async (call) => {
  await expectRefusal(sendCall(foreignAdministrator, call), 'no_access');
});
