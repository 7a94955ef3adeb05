import type { DomainModule } from '../engine/registry.ts';
import { disableUser, enableUser, setModuleEnabled } from './commands.ts';
import { ORGANISATION, roleKind, userKind, workspaceKind } from './rows.ts';

export const organisationDomain: DomainModule = {
  name: ORGANISATION,
  isAlwaysOn: true,
  kinds: [workspaceKind, roleKind, userKind],
  commands: [disableUser, enableUser, setModuleEnabled],
};
