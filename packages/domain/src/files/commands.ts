import { z } from 'zod';

import { type Attachment, attachmentSchema } from '../attachments/attachment.ts';
import { canEdit } from '../engine/access.ts';
import { type CommandContext, defineCommand } from '../engine/command.ts';
import { newId } from '../engine/fields.ts';
import { createFieldError, ProblemError } from '../engine/problem.ts';
import { requireEditable } from '../engine/references.ts';
import { insertRow, updateRow, type Write } from '../engine/writes.ts';
import { createPrivateSharing, defineShareCommand } from '../sharing/shares.ts';
import { type FileItem, fileKind, fileNameField, FILES, fileVersionKind } from './rows.ts';
import {
  assertFolderDepth,
  assertUniqueName,
  getSortKey,
  getUntrashedItem,
  listItemsByName,
  listPathIds,
  listSubtreeLevels,
  type Location,
  relocateSubtree,
  resolveLocation,
} from './tree.ts';

const folderIdField = requireEditable(fileKind).nullable();

function buildItem(
  location: Location,
  fields: Pick<FileItem, 'id' | 'name' | 'isFolder' | 'updatedAt'>,
): FileItem {
  return {
    ...fields,
    ...createPrivateSharing(location.ownerId),
    folderId: location.folderId,
    sortKey: getSortKey(fields.name, fields.isFolder),
    attachment: null,
    versionCount: 0,
    trashState: 'none',
  };
}

function appendVersion(
  file: FileItem,
  attachment: Attachment,
  { input, viewer, now }: CommandContext<{ id: string }>,
): Write[] {
  if (file.isFolder) throw new ProblemError('conflict', `${file.name} is the name of a folder.`);

  const n = file.versionCount + 1;
  const { storageKey, size } = attachment;
  return [
    updateRow(fileKind, file.id, { attachment, versionCount: n, updatedAt: now }),
    insertRow(fileVersionKind, {
      id: input.id,
      fileId: file.id,
      n,
      storageKey,
      size,
      at: now,
      byId: viewer.userId,
      attachment,
    }),
  ];
}

export const createFolder = defineCommand({
  name: 'file.createFolder',
  summary: 'Creates a folder.',
  module: FILES,
  input: z.strictObject({ id: newId, folderId: folderIdField.default(null), name: fileNameField }),
  apply({ input: { id, folderId, name }, rows, viewer, now }) {
    const location = resolveLocation(rows, folderId, viewer.userId);
    const folder = buildItem(location, { id, name, isFolder: true, updatedAt: now });
    assertUniqueName(rows, folder);
    assertFolderDepth(listPathIds(rows, folderId).length + 1);

    return [insertRow(fileKind, folder)];
  },
});

export const uploadFile = defineCommand({
  name: 'file.upload',
  summary: 'Creates a file, or adds a version to the file of the same name in that folder.',
  module: FILES,
  input: z.strictObject({ id: newId, folderId: folderIdField.default(null), attachment: attachmentSchema }),
  apply(context) {
    const { input, rows, viewer, now } = context;
    const location = resolveLocation(rows, input.folderId, viewer.userId);
    const name = input.attachment.name.normalize('NFC');

    const [existingFile] = listItemsByName(rows, location, name);
    if (existingFile) return appendVersion(existingFile, input.attachment, context);

    const file = buildItem(location, { id: input.id, name, isFolder: false, updatedAt: now });
    return [insertRow(fileKind, file), ...appendVersion(file, input.attachment, context)];
  },
});

export const addVersion = defineCommand({
  name: 'file.addVersion',
  summary: 'Adds a version to a file, which keeps its name.',
  module: FILES,
  input: z.strictObject({ id: newId, fileId: requireEditable(fileKind), attachment: attachmentSchema }),
  apply: (context) =>
    appendVersion(getUntrashedItem(context.rows, context.input.fileId), context.input.attachment, context),
});

export const restoreVersion = defineCommand({
  name: 'file.restoreVersion',
  summary: 'Adds a version with the content of an earlier one.',
  module: FILES,
  input: z.strictObject({ id: newId, versionId: requireEditable(fileVersionKind) }),
  apply(context) {
    const { fileId, attachment } = context.rows.get(fileVersionKind, context.input.versionId);
    return appendVersion(getUntrashedItem(context.rows, fileId), attachment, context);
  },
});

export const renameFile = defineCommand({
  name: 'file.rename',
  summary: 'Renames a file or folder.',
  module: FILES,
  input: z.strictObject({ id: requireEditable(fileKind), name: fileNameField }),
  apply({ input: { id, name }, rows }) {
    const item = getUntrashedItem(rows, id);
    assertUniqueName(rows, { ...item, name });

    return [updateRow(fileKind, id, { name, sortKey: getSortKey(name, item.isFolder) })];
  },
});

/** An editor can neither take an item from its owner, nor remove it from a folder that they cannot edit. */
function assertMovable(item: FileItem, target: Location, { rows, viewer }: CommandContext): void {
  if (item.ownerId === viewer.userId) return;

  const canEditSource =
    item.folderId !== null && canEdit(viewer, FILES, rows.getRecord(fileKind, item.folderId));
  if (!canEditSource || target.ownerId !== item.ownerId) {
    throw new ProblemError('no_access', 'Only its owner can move this item there.');
  }
}

export const moveFile = defineCommand({
  name: 'file.move',
  summary: 'Moves a file or folder. It takes the owner and the shares of its new folder.',
  module: FILES,
  input: z.strictObject({ id: requireEditable(fileKind), folderId: folderIdField }),
  apply(context) {
    const { input, rows, viewer } = context;
    const item = getUntrashedItem(rows, input.id);
    const target = resolveLocation(rows, input.folderId, viewer.userId);
    assertMovable(item, target, context);
    assertUniqueName(rows, { ...item, ...target });

    const pathIds = listPathIds(rows, input.folderId);
    if (pathIds.includes(item.id)) {
      throw createFieldError('invalid_input', 'folderId', 'A folder cannot be moved into itself.');
    }
    if (item.isFolder) {
      assertFolderDepth(pathIds.length + listSubtreeLevels(rows, item, (child) => child.isFolder).length);
    }
    return relocateSubtree(rows, item, target);
  },
});

export const shareFile = defineShareCommand(fileKind);
