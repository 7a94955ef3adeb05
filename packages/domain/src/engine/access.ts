import { ProblemError } from './problem.ts';

export const ACCESS_LEVELS = ['none', 'read', 'write', 'admin'] as const;

export type AccessLevel = (typeof ACCESS_LEVELS)[number];

/** The access level per enabled module. A disabled module has no entry. */
export type Rights = Readonly<Record<string, AccessLevel>>;

/** The keys that may read (`audience`) and edit (`editors`) a row. */
export interface RowAccess {
  readonly audience: readonly string[];
  readonly editors: readonly string[];
}

/** A signed-in user with everything needed to decide access. */
export interface Viewer {
  readonly userId: string;
  readonly workspaceId: string;
  readonly keys: ReadonlySet<string>;
  readonly rights: Rights;
}

export const WORKSPACE_KEY = 'workspace';

export function getUserKey(userId: string): string {
  return `user:${userId}`;
}

/** Such as `user` for `user:ID`. */
export function getKeyType(key: string): string {
  return key.split(':', 1)[0] ?? key;
}

export function getAdminKey(module: string): string {
  return `right:${module}.admin`;
}

export function listAdminKeys(rights: Rights): string[] {
  return Object.keys(rights)
    .filter((module) => rights[module] === 'admin')
    .map(getAdminKey);
}

/** Lets exactly these users read and edit. */
export function restrictToUsers(...userIds: string[]): RowAccess {
  const keys = [...new Set(userIds)].map(getUserKey);
  return { audience: keys, editors: keys };
}

export function hasLevel(viewer: Viewer, module: string, level: AccessLevel): boolean {
  return ACCESS_LEVELS.indexOf(viewer.rights[module] ?? 'none') >= ACCESS_LEVELS.indexOf(level);
}

export function assertLevel(viewer: Viewer, module: string, level: AccessLevel): void {
  if (viewer.rights[module] === undefined) {
    throw new ProblemError('module_disabled', 'Not available in your workspace.');
  }
  if (!hasLevel(viewer, module, level)) {
    throw new ProblemError('no_access', 'No access. Your role does not allow this.');
  }
}

export function holdsAnyKey(viewer: Viewer, keys: readonly string[]): boolean {
  return keys.some((key) => viewer.keys.has(key));
}

export function canRead(viewer: Viewer, module: string, access: RowAccess): boolean {
  return hasLevel(viewer, module, 'read') && holdsAnyKey(viewer, access.audience);
}

export function canEdit(viewer: Viewer, module: string, access: RowAccess): boolean {
  return (
    canRead(viewer, module, access) &&
    hasLevel(viewer, module, 'write') &&
    holdsAnyKey(viewer, access.editors)
  );
}

export function areKeysEqual(left: readonly string[], right: readonly string[]): boolean {
  return left.length === right.length && left.every((key, index) => key === right[index]);
}
