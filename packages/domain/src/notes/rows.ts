import { z } from 'zod';

import { createTextField, idField, timestampField } from '../engine/fields.ts';
import { defineKind, type RowOf } from '../engine/kind.ts';
import { getSharedAccess, sharingFields } from '../sharing/shares.ts';
import { positionField } from './positions.ts';

export const NOTES = 'notes';
export const MAX_BLOCK_COUNT = 10_000;
export const MAX_TITLE_LENGTH = 200;
export const MAX_BLOCK_LENGTH = 50_000;

export const noteTitleField = createTextField(MAX_TITLE_LENGTH);

export const blockFields = {
  type: z
    .enum([
      'paragraph',
      'heading1',
      'heading2',
      'heading3',
      'bullet',
      'numbered',
      'checklist',
      'quote',
      'code',
    ])
    .default('paragraph'),
  text: z.string().max(MAX_BLOCK_LENGTH, 'A paragraph can have at most 50,000 characters.'),
  isChecked: z.boolean().default(false),
  position: positionField,
};

export const noteKind = defineKind({
  name: 'note',
  collection: 'notes',
  module: NOTES,
  schema: z.object({
    id: idField,
    title: noteTitleField,
    ...sharingFields,
    blockCount: z.int().max(MAX_BLOCK_COUNT, 'A note can have at most 10,000 paragraphs.'),
    updatedAt: timestampField,
  }),
  keyTypes: ['user', 'team'],
  getAccess: (note) => getSharedAccess(note),
  getSearchText: (note) => ({ title: note.title }),
  getSearchFacets: ({ id, ownerId, updatedAt }) => ({ at: updatedAt, relatedIds: [ownerId], threadId: id }),
});

export const noteBlockKind = defineKind({
  name: 'noteBlock',
  collection: 'noteBlocks',
  module: NOTES,
  schema: z.object({
    id: idField,
    noteId: idField,
    ...blockFields,
    updatedAt: timestampField,
    byId: idField,
  }),
  parent: { kind: noteKind.name, field: 'noteId' },
  paging: { partitionBy: 'noteId', orderBy: 'position', cacheLimit: MAX_BLOCK_COUNT },
  getAccess: (_block, getParentAccess) => getParentAccess(),
  getSearchText: (block) => (block.text ? { title: block.text } : undefined),
  getSearchFacets: ({ noteId, updatedAt }) => ({ at: updatedAt, relatedIds: [noteId], threadId: noteId }),
});

/** The content that a block had before it was overwritten or deleted. Only the note's editors read it. */
export const noteRevisionKind = defineKind({
  name: 'noteRevision',
  collection: 'noteRevisions',
  module: NOTES,
  schema: z.object({
    id: idField,
    noteId: idField,
    ...blockFields,
    authorId: idField,
    replacedById: idField,
    /** `conflict` means that the replacing user had not seen this text. */
    reason: z.enum(['edit', 'deletion', 'conflict']),
    /** A conflict that its author has not dismissed yet. */
    isUnread: z.boolean(),
    at: timestampField,
  }),
  parent: { kind: noteKind.name, field: 'noteId' },
  paging: { partitionBy: 'noteId', orderBy: 'at', cacheLimit: 200 },
  getAccess(_revision, getParentAccess) {
    const { editors } = getParentAccess();
    return { audience: editors, editors };
  },
});

export type Note = RowOf<typeof noteKind>;
export type NoteBlock = RowOf<typeof noteBlockKind>;
export type NoteRevision = RowOf<typeof noteRevisionKind>;
export type BlockType = NoteBlock['type'];
export type BlockContent = Pick<NoteBlock, 'type' | 'text' | 'isChecked'>;
