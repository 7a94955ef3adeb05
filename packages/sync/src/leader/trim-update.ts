import type { RowRecord } from '@atrium/domain/engine/kind';
import { compareRows, completeQuery } from '@atrium/domain/engine/query';
import type { Registry } from '@atrium/domain/engine/registry';

import { dropCoverage, findPartition } from '../store/coverage.ts';
import { type DeviceState, getPosition, type Update } from '../store/state.ts';
import type { RecordScope } from '../store/storage.ts';

/** Cuts a partition that outgrew its cache limit to half of it, so that the next start need not cut again. */
export function planTrimUpdate(
  registry: Registry,
  state: DeviceState,
  scope: RecordScope,
  records: readonly RowRecord[],
): Update | undefined {
  const kind = registry.getKind(scope.kind);
  if (!kind.paging || scope.partition === undefined || records.length <= kind.paging.cacheLimit) {
    return undefined;
  }

  const newestFirst = completeQuery(kind, {});
  const oldRows = records
    .map((record) => record.row)
    .sort((left, right) => compareRows(left, right, newestFirst))
    .slice(Math.floor(kind.paging.cacheLimit / 2));

  const pagedKind = kind.paging.loadsWithParent && kind.parent ? registry.getKind(kind.parent.kind) : kind;
  const coverage = dropCoverage(
    state,
    ({ kind: coveredKind, query }) =>
      coveredKind === pagedKind.name &&
      (pagedKind !== kind || (findPartition(kind, query.where) ?? scope.partition) === scope.partition),
  );

  const position = getPosition(state);
  return {
    removals: oldRows.map((row) => ({ kind: kind.name, id: row.id })),
    patch: { coverage, device: { position: { ...position, revision: position.revision + 1 } } },
  };
}
