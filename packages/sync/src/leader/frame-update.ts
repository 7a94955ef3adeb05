import { subtractItems } from '@atrium/domain/engine/collections';
import type { Frame, PageRequest } from '@atrium/domain/engine/protocol';
import type { CompleteQuery } from '@atrium/domain/engine/query';
import type { Registry } from '@atrium/domain/engine/registry';

import { dropCoverage, findPartition, getCoverageKey } from '../store/coverage.ts';
import { settleEntries } from '../store/outbox.ts';
import { type Coverage, type DeviceState, getPosition, type Update } from '../store/state.ts';

export type SentPageRequest = Omit<PageRequest, 'query'> & { readonly query: CompleteQuery };

function listClearedKinds(registry: Registry, { access, staleKinds = [] }: Frame): string[] {
  const isUnreadable = (module: string): boolean =>
    access !== undefined && (access.rights[module] ?? 'none') === 'none';

  return registry.kinds
    .filter((kind) => staleKinds.includes(kind.name) || isUnreadable(kind.module))
    .map((kind) => kind.name);
}

/** The server sends the rows that a new key reveals only for kinds that sync whole. */
function canKeysRevealRows(registry: Registry, coverage: Coverage, gainedKeys: readonly string[]): boolean {
  const kind = registry.getKind(coverage.kind);
  if (!kind.paging) return false;

  const partition = findPartition(kind, coverage.query.where);
  return gainedKeys.some(
    (key) => partition === undefined || (kind.paging?.dependsOnKey?.(partition, key) ?? true),
  );
}

function planCoverage(
  registry: Registry,
  state: DeviceState,
  frame: Frame,
  request: SentPageRequest | undefined,
): Record<string, Coverage | null> {
  const clearedKinds = listClearedKinds(registry, frame);
  const gainedKeys = frame.access ? subtractItems(frame.access.keys, state.device.access?.keys ?? []) : [];
  const patch =
    clearedKinds.length + gainedKeys.length > 0
      ? dropCoverage(
          state,
          (coverage) =>
            clearedKinds.includes(coverage.kind) || canKeysRevealRows(registry, coverage, gainedKeys),
        )
      : {};
  if (!frame.page || !request) return patch;

  // A page extends the coverage only if the pages before it are still covered.
  const key = getCoverageKey(request.kind, request.query);
  const coveredUpTo = key in patch ? undefined : state.coverage[key]?.next;
  if (request.after?.[1] === coveredUpTo?.[1]) {
    patch[key] = { kind: request.kind, query: request.query, next: frame.page.next };
  }
  return patch;
}

/** Translates a frame into one atomic update of rows, cursor, coverage and outbox. */
export function planFrameUpdate(
  registry: Registry,
  state: DeviceState,
  frame: Frame,
  request: SentPageRequest | undefined,
): Update {
  const { cursor, access, acknowledgement } = frame;
  const { acknowledgedNumber, revision } = getPosition(state);
  const lostKeys = access ? subtractItems(state.device.access?.keys ?? [], access.keys) : [];
  const position = {
    cursor,
    acknowledgedNumber: Math.max(acknowledgedNumber, acknowledgement?.number ?? 0),
    revision: revision + 1,
  };

  return {
    clearedKinds: listClearedKinds(registry, frame),
    eviction: access && lostKeys.length > 0 ? { lostKeys, heldKeys: access.keys } : undefined,
    removals: frame.removals,
    // A newer server can send kinds that this app does not know. They are paged after its update.
    records: [...frame.records, ...(frame.page?.records ?? [])].filter((record) =>
      registry.hasKind(record.kind),
    ),
    patch: {
      device: access ? { position, access } : { position },
      coverage: planCoverage(registry, state, frame, request),
      outbox: acknowledgement ? settleEntries(state.outbox, acknowledgement) : {},
    },
  };
}
