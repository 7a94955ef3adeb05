import { listAddedAttachments } from '@atrium/domain/attachments/changes';
import type { RowChange } from '@atrium/domain/engine/change-set';
import type { Command } from '@atrium/domain/engine/command';
import { listIdsAtPath } from '@atrium/domain/engine/references';

import { listPendingEntries } from './outbox.ts';
import type { DeviceState, OutboxEntry, StatePatch } from './state.ts';

/** Builds the patch that queues `entry`, and hands it the local files that its `changes` attach. */
export function planEnqueue(
  state: DeviceState,
  command: Command,
  entry: OutboxEntry,
  changes: readonly RowChange[],
): StatePatch {
  if (Object.keys(state.files).length === 0) return { outbox: { [entry.id]: entry } };

  const uploads = changes
    .flatMap(listAddedAttachments)
    .filter(({ id }) => id in state.files)
    .map(({ id, size }) => ({ id, size }));
  const rowIds = [
    ...changes.map((change) => change.id),
    ...command.references.flatMap(({ path }) => listIdsAtPath(entry.input, path)),
  ];

  return {
    outbox: { [entry.id]: { ...entry, uploads, rowIds } },
    files: Object.fromEntries(uploads.map(({ id }) => [id, 'released'])),
  };
}

/** The pending entries that wait neither for an upload, nor for an earlier waiting entry that shares a row with them. */
export function listSendableEntries(
  outbox: DeviceState['outbox'],
  isUploaded: (attachmentId: string) => boolean,
): OutboxEntry[] {
  const blockedRowIds = new Set<string>();

  return listPendingEntries(outbox).filter(({ number, uploads = [], rowIds = [] }) => {
    if (number !== undefined) return true;
    if (uploads.every(({ id }) => isUploaded(id)) && !rowIds.some((id) => blockedRowIds.has(id))) return true;

    for (const id of rowIds) blockedRowIds.add(id);
    return false;
  });
}

/** The entries that have not been sent yet, and can therefore still be stopped. */
export function listUnsentEntries(outbox: DeviceState['outbox']): OutboxEntry[] {
  return listPendingEntries(outbox).filter((entry) => entry.number === undefined);
}

export function hasUpload(entry: OutboxEntry, attachmentId: string): boolean {
  return entry.uploads?.some(({ id }) => id === attachmentId) ?? false;
}
