import type { DomainModule } from '../engine/registry.ts';
import { disableUser, enableUser, setModuleEnabled, updateUser, updateWorkspace } from './commands.ts';
import { customFieldCommands } from './custom-field-commands.ts';
import { customFieldKind } from './custom-field-rows.ts';
import { setAvatar, updateProfile } from './profile-commands.ts';
import { roleCommands } from './role-commands.ts';
import { ORGANISATION, roleKind, userKind, workspaceKind } from './rows.ts';
import { teamCommands } from './team-commands.ts';
import { teamKind, teamMemberKind } from './team-rows.ts';

export const organisationDomain: DomainModule = {
  name: ORGANISATION,
  isAlwaysOn: true,
  kinds: [workspaceKind, roleKind, userKind, teamKind, teamMemberKind, customFieldKind],
  commands: [
    setAvatar,
    ...Object.values(roleCommands),
    ...Object.values(teamCommands),
    ...Object.values(customFieldCommands),
    updateUser,
    disableUser,
    enableUser,
    updateProfile,
    updateWorkspace,
    setModuleEnabled,
  ],
};
