import { z } from 'zod';

import { attachmentSchema } from '../attachments/attachment.ts';
import { restrictToUsers } from '../engine/access.ts';
import { createRequiredTextField, idField, timestampField } from '../engine/fields.ts';
import { defineKind, type RowOf } from '../engine/kind.ts';
import { getSharedAccess, sharingFields } from '../sharing/shares.ts';

export const FILES = 'files';

/** NFC, because macOS reports decomposed names for files that other systems report composed. */
export const fileNameField = createRequiredTextField(255, 'Enter a name.').normalize('NFC');

/** A file or a folder. Everything in a folder has the folder's owner. */
export const fileKind = defineKind({
  name: 'file',
  collection: 'files',
  module: FILES,
  schema: z.object({
    id: idField,
    folderId: idField.nullable(),
    name: fileNameField,
    sortKey: z.string(),
    isFolder: z.boolean(),
    ...sharingFields,
    /** The content of the latest version. */
    attachment: attachmentSchema.nullable(),
    versionCount: z.int(),
    /** `inherited` marks the contents of a trashed folder. */
    trashState: z.enum(['none', 'direct', 'inherited']),
    updatedAt: timestampField,
  }),
  parent: { kind: 'file', field: 'folderId' },
  paging: { partitionBy: 'folderId', orderBy: 'updatedAt', cacheLimit: 2000 },
  getAccess: (file, getParentAccess) =>
    file.trashState === 'none' ? getSharedAccess(file, getParentAccess()) : restrictToUsers(file.ownerId),
  getSearchText: (file) => (file.trashState === 'none' ? { title: file.name } : undefined),
  getSearchFacets: ({ ownerId, folderId, updatedAt }) => ({ at: updatedAt, relatedIds: [ownerId, folderId] }),
  getAttachments: (file) => (file.attachment ? [file.attachment] : []),
});

export const fileVersionKind = defineKind({
  name: 'fileVersion',
  collection: 'fileVersions',
  module: FILES,
  schema: z.object({
    id: idField,
    fileId: idField,
    n: z.int(),
    storageKey: z.string(),
    size: z.int(),
    at: timestampField,
    byId: idField,
    attachment: attachmentSchema,
  }),
  parent: { kind: fileKind.name, field: 'fileId' },
  paging: { partitionBy: 'fileId', orderBy: 'n', cacheLimit: 50 },
  getAccess: (_version, getParentAccess) => getParentAccess(),
  getAttachments: (version) => [version.attachment],
});

export type FileItem = RowOf<typeof fileKind>;
export type FileVersion = RowOf<typeof fileVersionKind>;
