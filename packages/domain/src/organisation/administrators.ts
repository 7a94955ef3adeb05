import { ProblemError } from '../engine/problem.ts';
import type { RowReader } from '../engine/row-reader.ts';
import { isActiveAdministrator, isAdministratorRole } from './roles.ts';
import { type Role, roleKind, type User, userKind } from './rows.ts';

/** Refuses if the workspace would have no active administrator once the changed `user` or `role` is stored. */
export function assertAdministratorRemains(rows: RowReader, changed: { user?: User; role?: Role }): void {
  const roles = rows
    .list(roleKind)
    .map((role) => (role.id === changed.role?.id ? changed.role : role))
    .filter(isAdministratorRole);
  const users = roles
    .flatMap((role) => rows.list(userKind, { roleIds: role.id }))
    .filter((user) => user.id !== changed.user?.id)
    .concat(changed.user ?? []);

  if (!users.some((user) => isActiveAdministrator(user, roles))) {
    throw new ProblemError('conflict', 'The workspace needs at least one administrator.');
  }
}
