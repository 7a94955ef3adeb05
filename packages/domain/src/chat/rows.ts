import { z } from 'zod';

import { getUserKey, restrictToUsers } from '../engine/access.ts';
import { createRequiredTextField, createTextField, idField, timestampField } from '../engine/fields.ts';
import { deriveId } from '../engine/ids.ts';
import { defineKind, type RowOf } from '../engine/kind.ts';

export const CHAT = 'chat';

export const conversationTypeField = z.enum(['direct', 'group']);
export const conversationTitleField = createTextField(200);
export const messageBodyField = createRequiredTextField(40_000, 'Write a message.');

export function getConversationKey(conversationId: string): string {
  return `conversation:${conversationId}`;
}

/** The id of a user's member row in a conversation, and of their read marker. */
export function getMemberId(conversationId: string, userId: string): string {
  return deriveId('member', conversationId, userId);
}

export const conversationKind = defineKind({
  name: 'conversation',
  collection: 'conversations',
  module: CHAT,
  schema: z.object({
    id: idField,
    type: conversationTypeField,
    title: conversationTitleField.nullable(),
    /** Derived from the members of a direct conversation, which makes it unique per pair. */
    pairId: idField.nullable(),
    /** The first few members, enough to name a conversation that has no title. */
    previewMemberIds: z.array(idField),
    memberCount: z.int(),
    /** The `sequence` of the newest message. Unread counts are its distance from a read marker. */
    lastSequence: z.int(),
    lastMessageAt: timestampField,
    lastAuthorId: idField.nullable(),
    lastMessagePreview: z.string(),
  }),
  getAccess: ({ id }) => ({ audience: [getConversationKey(id)], editors: [getConversationKey(id)] }),
  getSearchText: ({ title }) => (title ? { title } : undefined),
});

const pagingByConversation = {
  partitionBy: 'conversationId',
  dependsOnKey: (conversationId: string, key: string): boolean => key === getConversationKey(conversationId),
} as const;

export const memberKind = defineKind({
  name: 'conversationMember',
  collection: 'conversationMembers',
  module: CHAT,
  schema: z.object({ id: idField, conversationId: idField, userId: idField, joinedAt: timestampField }),
  parent: { kind: conversationKind.name, field: 'conversationId' },
  paging: { ...pagingByConversation, orderBy: 'joinedAt', cacheLimit: 10_000 },
  getAccess: (_member, getParentAccess) => getParentAccess(),
  getKeyGrant: ({ userId, conversationId }) => ({ userId, key: getConversationKey(conversationId) }),
});

export const readMarkerKind = defineKind({
  name: 'readMarker',
  collection: 'readMarkers',
  module: CHAT,
  schema: z.object({ id: idField, conversationId: idField, userId: idField, sequence: z.int() }),
  parent: { kind: memberKind.name, field: 'id' },
  getAccess: (marker) => restrictToUsers(marker.userId),
});

export const messageKind = defineKind({
  name: 'message',
  collection: 'messages',
  module: CHAT,
  schema: z.object({
    id: idField,
    conversationId: idField,
    /** Counts from 1 within the conversation, in the order in which the server accepted the messages. */
    sequence: z.int(),
    authorId: idField,
    body: messageBodyField,
    createdAt: timestampField,
  }),
  parent: { kind: conversationKind.name, field: 'conversationId' },
  paging: { ...pagingByConversation, orderBy: 'sequence', cacheLimit: 500 },
  getAccess: (message, getParentAccess) => ({
    audience: getParentAccess().audience,
    editors: [getUserKey(message.authorId)],
  }),
  getSearchText: (message) => ({ title: message.body }),
});

export type Conversation = RowOf<typeof conversationKind>;
export type ReadMarker = RowOf<typeof readMarkerKind>;
export type Message = RowOf<typeof messageKind>;
