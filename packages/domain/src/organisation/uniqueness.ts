import type { RowKind } from '../engine/kind.ts';
import { createFieldError } from '../engine/problem.ts';
import type { RowReader } from '../engine/row-reader.ts';
import { type User, userKind } from './rows.ts';

const UNIQUE_USER_FIELDS = [
  ['email', 'Someone in this workspace already has this e-mail address.'],
  ['phoneExtension', 'Someone in this workspace already has this extension.'],
  ['businessNumber', 'Someone in this workspace already has this number.'],
] as const;

/** `ownId` names the user who is being updated, and whose stored values are no conflict. */
export function assertUniqueUserFields(rows: RowReader, fields: Partial<User>, ownId?: string): void {
  // Every field is looked up before the first refusal, so that a lazy source loads them together.
  const [conflict] = UNIQUE_USER_FIELDS.filter(
    ([field]) =>
      fields[field] && rows.list(userKind, { [field]: fields[field] }).some(({ id }) => id !== ownId),
  );
  if (!conflict) return;

  const [field, message] = conflict;
  throw createFieldError('conflict', field, message);
}

/** Compares without letter case. */
export function assertUniqueName<TRow extends { id: string; name: string }>(
  rows: RowReader,
  kind: RowKind<TRow>,
  { id, name }: { id: string; name?: string },
): void {
  if (rows.list(kind).some((row) => row.id !== id && row.name.toLowerCase() === name?.toLowerCase())) {
    throw createFieldError('conflict', 'name', 'This name is already in use.');
  }
}
