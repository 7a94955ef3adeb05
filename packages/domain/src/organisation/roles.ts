import { ACCESS_LEVELS, type AccessLevel, type Rights } from '../engine/access.ts';
import { deriveId, isDerivedId } from '../engine/ids.ts';
import type { DomainModule } from '../engine/registry.ts';
import { ORGANISATION, type Role, type User } from './rows.ts';

const BUILT_IN_ROLES = {
  member: { name: 'Member', defaultLevel: 'write', rights: {} },
  crmAdmin: { name: 'CRM admin', defaultLevel: 'write', rights: { crm: 'admin' } },
  administrator: { name: 'Administrator', defaultLevel: 'write', rights: { [ORGANISATION]: 'admin' } },
} as const satisfies Record<string, Omit<Role, 'id'>>;

export type BuiltInRole = keyof typeof BUILT_IN_ROLES;

export function getBuiltInRoleId(workspaceId: string, role: BuiltInRole): string {
  return deriveId('role', workspaceId, role);
}

export function isBuiltInRole(role: Pick<Role, 'id'>): boolean {
  return isDerivedId(role.id);
}

export function listBuiltInRoles(workspaceId: string): Role[] {
  return (Object.keys(BUILT_IN_ROLES) as BuiltInRole[]).map((role) => ({
    id: getBuiltInRoleId(workspaceId, role),
    ...BUILT_IN_ROLES[role],
  }));
}

export function getRoleLevel(role: Role, module: string): AccessLevel {
  return role.rights[module] ?? role.defaultLevel;
}

function getModuleLevel(module: DomainModule, roles: readonly Role[]): AccessLevel {
  const levels = roles.map((role) => getRoleLevel(role, module.name));
  if (module.isAlwaysOn) levels.push('write');

  return ACCESS_LEVELS.findLast((level) => levels.includes(level)) ?? 'none';
}

/** A user has, in each enabled module, the highest level that any of their roles gives. */
export function computeRights(
  modules: readonly DomainModule[],
  enabledModules: readonly string[],
  roles: readonly Role[],
): Rights {
  return Object.fromEntries(
    modules
      .filter((module) => module.isAlwaysOn === true || enabledModules.includes(module.name))
      .map((module) => [module.name, getModuleLevel(module, roles)]),
  );
}

export function isAdministratorRole(role: Role): boolean {
  return role.rights[ORGANISATION] === 'admin';
}

export function isActiveAdministrator(user: User, roles: readonly Role[]): boolean {
  return (
    !user.isDisabled && roles.some((role) => user.roleIds.includes(role.id) && isAdministratorRole(role))
  );
}
