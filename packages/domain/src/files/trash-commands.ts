import { z } from 'zod';

import { defineCommand } from '../engine/command.ts';
import { ProblemError } from '../engine/problem.ts';
import { requireEditable } from '../engine/references.ts';
import type { RowReader } from '../engine/row-reader.ts';
import { deleteRow, updateRow, type Write } from '../engine/writes.ts';
import { type FileItem, fileKind, FILES } from './rows.ts';
import { getUntrashedItem, listSubtreeLevels } from './tree.ts';

const itemInput = z.strictObject({ id: requireEditable(fileKind) });

/** Skips items that were trashed on their own, since they are also restored on their own. */
function setContentsState(rows: RowReader, root: FileItem, trashState: FileItem['trashState']): Write[] {
  return listSubtreeLevels(rows, root, (item) => item.trashState !== 'direct')
    .slice(1)
    .flat()
    .map(({ id }) => updateRow(fileKind, id, { trashState }));
}

function getTrashedItem(rows: RowReader, id: string): FileItem {
  const item = rows.get(fileKind, id);
  if (item.trashState !== 'direct') {
    throw new ProblemError('conflict', `${item.name} is not listed in the trash.`);
  }
  return item;
}

export const trashFile = defineCommand({
  name: 'file.trash',
  summary: "Moves a file or folder to its owner's trash, where no one else can read it.",
  module: FILES,
  input: itemInput,
  apply: ({ input: { id }, rows }) => [
    updateRow(fileKind, id, { trashState: 'direct' }),
    ...setContentsState(rows, getUntrashedItem(rows, id), 'inherited'),
  ],
});

export const restoreFile = defineCommand({
  name: 'file.restore',
  summary: 'Restores a trashed item to its folder or, if that is in the trash, to the top level.',
  module: FILES,
  input: itemInput,
  apply({ input: { id }, rows }) {
    const item = getTrashedItem(rows, id);
    const folder = item.folderId === null ? undefined : rows.find(fileKind, item.folderId);
    const folderId = folder && folder.trashState !== 'none' ? null : item.folderId;

    return [
      updateRow(fileKind, id, { trashState: 'none', folderId }),
      ...setContentsState(rows, item, 'none'),
    ];
  },
});

export const deleteFile = defineCommand({
  name: 'file.delete',
  summary: 'Permanently deletes a trashed item with its contents and versions.',
  module: FILES,
  input: itemInput,
  apply({ input: { id }, rows }) {
    const descendants = listSubtreeLevels(rows, getTrashedItem(rows, id)).slice(1).flat();
    const separatelyTrashed = descendants.filter((item) => item.trashState === 'direct');

    return [
      ...separatelyTrashed.map((item) => updateRow(fileKind, item.id, { folderId: null })),
      deleteRow(fileKind, id),
    ];
  },
});
