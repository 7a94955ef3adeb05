import { createId } from '@atrium/domain/engine/ids';
import { getDeviceTimeZone } from '@atrium/domain/engine/wall-clock';
import { updateUser, updateWorkspace } from '@atrium/domain/organisation/commands';
import { customFieldCommands } from '@atrium/domain/organisation/custom-field-commands';
import { createUser } from '@atrium/domain/organisation/requests';
import { roleCommands } from '@atrium/domain/organisation/role-commands';
import { getBuiltInRoleId } from '@atrium/domain/organisation/roles';
import { teamCommands } from '@atrium/domain/organisation/team-commands';
import { uniq } from 'es-toolkit';
import type { z } from 'zod';

import type { DemoContext, DemoUser, TeamKey } from '../context.ts';
import { COMPANIES } from '../customers.ts';
import { getEmail, PEOPLE, PERSON_KEYS, type PersonKey } from '../people.ts';

const TEAMS: [key: TeamKey, name: string, members: PersonKey[]][] = [
  ['sales', 'Sales', ['maya', 'priya', 'tomas', 'jonas']],
  ['support', 'Support', ['sam', 'yuki', 'maya']],
  ['operations', 'Operations', ['elena', 'jonas', 'noor', 'ravi']],
];

const INDUSTRIES = uniq(Object.values(COMPANIES).map((company) => company.industry));

const CUSTOM_FIELDS: Omit<z.input<typeof customFieldCommands.create.input>, 'id'>[] = [
  { entity: 'contact', key: 'language', label: 'Preferred language', type: 'text' },
  { entity: 'company', key: 'industry', label: 'Industry', type: 'select', options: INDUSTRIES },
  {
    entity: 'opportunity',
    key: 'region',
    label: 'Region',
    type: 'select',
    options: ['North coast', 'Inland'],
  },
  { entity: 'opportunity', key: 'sites', label: 'Sites', type: 'number' },
  { entity: 'opportunity', key: 'pilotStart', label: 'Pilot start', type: 'date' },
  { entity: 'ticket', key: 'serialNumber', label: 'Serial number', type: 'text' },
];

/** Creates every account but Noor's, who is the `administrator`. */
export async function createAccounts(
  administrator: DemoUser,
  workspaceId: string,
  password: string,
): Promise<void> {
  const { api } = administrator;
  const roleIdsByPerson: Partial<Record<PersonKey, string[]>> = {
    priya: [getBuiltInRoleId(workspaceId, 'crmAdmin')],
    ravi: [await administrator.createRow(roleCommands.create, { name: 'Read only', defaultLevel: 'read' })],
  };

  await api.sendCommand(updateWorkspace, { timeZone: getDeviceTimeZone() });
  await api.sendCommand(updateUser, { id: administrator.id, ...PEOPLE.noor });
  for (const person of PERSON_KEYS.filter((key) => key !== 'noor')) {
    await api.sendRequest(createUser, {
      ...PEOPLE[person],
      id: createId(),
      email: getEmail(person),
      password,
      roleIds: roleIdsByPerson[person],
    });
  }
}

export async function seedOrganisation({ users, getId }: DemoContext): Promise<void> {
  for (const [key, name, members] of TEAMS) {
    const memberIds = members.map((person) => users[person].id);
    await users.noor.api.sendCommand(teamCommands.create, { id: getId(key), name, memberIds });
  }
  for (const field of CUSTOM_FIELDS) await users.noor.createRow(customFieldCommands.create, field);
}
