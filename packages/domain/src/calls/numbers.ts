import { hasLevel, type Viewer } from '../engine/access.ts';
import type { RowReader } from '../engine/row-reader.ts';
import { type User, userKind } from '../organisation/rows.ts';
import { CALLS } from './rows.ts';

/** The `read` level reaches colleagues and emergency numbers only. */
export function canCallOutside(viewer: Viewer): boolean {
  return hasLevel(viewer, CALLS, 'write');
}

/** The extension comes first. A user without any number has no line. */
export function listUserNumbers(user: Pick<User, 'phoneExtension' | 'businessNumber'>): string[] {
  return [user.phoneExtension, user.businessNumber].filter((number) => number !== null);
}

export function findUserByNumber(rows: RowReader, number: string): User | undefined {
  return rows.list(
    userKind,
    number.startsWith('+') ? { businessNumber: number } : { phoneExtension: number },
  )[0];
}
