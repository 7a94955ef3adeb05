import type { Viewer } from '@atrium/domain/engine/access';
import { getRecordKey } from '@atrium/domain/engine/change-set';
import type { Row } from '@atrium/domain/engine/kind';
import type { Operation } from '@atrium/domain/engine/operation';
import { pickBy } from 'es-toolkit';

import type { StagedTransaction } from '../rows/transaction.ts';
import { recordAudit } from './record-audit.ts';

/** A request may hold secrets, so only its ids, names and flags are recorded. */
const AUDITED_REQUEST_FIELD = /^(id|name|email|\w+Ids?|is[A-Z]\w+)$/;

type AuditedInput = Record<string, unknown> & { id?: string };

interface AuditedCall {
  readonly operation: Operation;
  readonly input: unknown;
  readonly viewer: Viewer;
}

/** Finds the row that the input's `id` refers to, even if the operation deleted it. */
async function findTarget(
  transaction: StagedTransaction,
  operation: Operation,
  id: string,
): Promise<Row | undefined> {
  const kind = operation.references.find(({ path }) => path[0] === 'id')?.kind;
  if (!kind) return undefined;

  const change = transaction.changes.get(getRecordKey(kind.name, id));
  return change?.previous?.row ?? transaction.read((rows) => rows.find(kind, id));
}

/** Records the whole input. A command holds no secret, since devices store it in their outbox. */
export async function auditCommand(
  transaction: StagedTransaction,
  { operation, input, viewer }: AuditedCall,
): Promise<void> {
  const { id, ...details } = input as AuditedInput;
  const target = id === undefined ? undefined : await findTarget(transaction, operation, id);
  const names = [target?.name, target?.label, details.name, details.label];

  await recordAudit(transaction, {
    action: operation.name,
    actorId: viewer.userId,
    targetId: id,
    targetName: names.find((name) => typeof name === 'string'),
    details,
  });
}

export function auditRequest(transaction: StagedTransaction, call: AuditedCall): Promise<void> {
  const input = pickBy(call.input as AuditedInput, (_value, field) => AUDITED_REQUEST_FIELD.test(field));
  return auditCommand(transaction, { ...call, input });
}
