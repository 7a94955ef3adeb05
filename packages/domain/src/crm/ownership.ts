import { hasLevel, type Viewer } from '../engine/access.ts';
import { ProblemError } from '../engine/problem.ts';
import { CRM } from './rows.ts';

/** Tells whether `viewer` may delete a row of `ownerId`, or change its owner or privacy. */
export function hasOwnerRights(viewer: Viewer, ownerId: string): boolean {
  return hasLevel(viewer, CRM, ownerId === viewer.userId ? 'write' : 'admin');
}

export function assertOwnerRights(viewer: Viewer, ownerId: string, refusal: string): void {
  if (!hasOwnerRights(viewer, ownerId)) throw new ProblemError('no_access', refusal);
}
