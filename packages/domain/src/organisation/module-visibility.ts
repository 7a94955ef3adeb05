import type { DomainModule } from '../engine/registry.ts';
import { computeRights } from './roles.ts';
import type { Role, User } from './rows.ts';

export interface ModuleVisibility {
  /** The names of the roles that may read the module. */
  readonly roleNames: readonly string[];
  readonly readerCount: number;
  readonly userCount: number;
}

/** Who sees `module` while it is enabled. Disabled users are not counted. */
export function computeModuleVisibility(
  module: DomainModule,
  roles: readonly Role[],
  users: readonly User[],
): ModuleVisibility {
  const readerRoles = roles.filter(
    (role) => computeRights([module], [module.name], [role])[module.name] !== 'none',
  );
  const activeUsers = users.filter((user) => !user.isDisabled);
  const readers = activeUsers.filter((user) => readerRoles.some((role) => user.roleIds.includes(role.id)));

  return {
    roleNames: readerRoles.map((role) => role.name),
    readerCount: readers.length,
    userCount: activeUsers.length,
  };
}
