import type { DomainEvent } from './event.ts';
import type { Row, RowKind } from './kind.ts';

export interface RaisedEvent {
  readonly type: 'event';
  readonly name: string;
  readonly payload: unknown;
}

export type Write =
  | { readonly type: 'insert' | 'upsert'; readonly kind: RowKind; readonly row: Row }
  | { readonly type: 'update'; readonly kind: RowKind; readonly id: string; readonly fields: object }
  | { readonly type: 'delete'; readonly kind: RowKind; readonly id: string }
  | RaisedEvent;

/** The server refuses the command with `conflict` if the id is taken. */
export function insertRow<TRow extends Row>(kind: RowKind<TRow>, row: NoInfer<TRow>): Write {
  return { type: 'insert', kind, row };
}

/** Replaces any row with this id, so use it only with an id derived from checked ids. */
export function upsertRow<TRow extends Row>(kind: RowKind<TRow>, row: NoInfer<TRow>): Write {
  return { type: 'upsert', kind, row };
}

/** Fields that are `undefined` keep their value. */
export function updateRow<TRow extends Row>(
  kind: RowKind<TRow>,
  id: string,
  fields: Partial<NoInfer<TRow>>,
): Write {
  return { type: 'update', kind, id, fields };
}

/** Also deletes the row's children. Does nothing if the row does not exist. */
export function deleteRow(kind: RowKind, id: string): Write {
  return { type: 'delete', kind, id };
}

export function raiseEvent<TPayload>(event: DomainEvent<TPayload>, payload: NoInfer<TPayload>): Write {
  return { type: 'event', name: event.name, payload };
}
