import { z } from 'zod';

import { attachmentsField } from '../attachments/attachment.ts';
import { getUserKey, restrictToUsers, WORKSPACE_KEY } from '../engine/access.ts';
import { createTextField, idField, timestampField } from '../engine/fields.ts';
import { deriveId } from '../engine/ids.ts';
import { defineKind, type RowOf } from '../engine/kind.ts';

export const CHAT = 'chat';

export const conversationTypeField = z.enum(['direct', 'group']);
export const conversationTitleField = createTextField(200);
export const messageBodyField = createTextField(40_000);
export const notificationLevelField = z.enum(['all', 'mentions', 'none']);

/** Leaves out U+FE0F, which some keyboards add to an emoji and others do not. */
export function getEmojiKey(emoji: string): string {
  return emoji.replaceAll('\uFE0F', '');
}

export function getConversationKey(conversationId: string): string {
  return `conversation:${conversationId}`;
}

/** The id of a user's member row in a conversation, and of their read marker. */
export function getMemberId(conversationId: string, userId: string): string {
  return deriveId('member', conversationId, userId);
}

export function getThreadMarkerId(parentId: string, userId: string): string {
  return deriveId('threadMarker', parentId, userId);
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
    /** Anyone in the workspace can find the group and join it. */
    isOpen: z.boolean(),
    /** An archived group can be read, and takes no writes. */
    isArchived: z.boolean(),
    /** The `sequence` of the newest message outside threads. Unread counts are its distance from a read marker. */
    lastSequence: z.int(),
    /** The `sequence` of the newest message with @all, kept here so that it costs no write per member. */
    mentionAllSequence: z.int(),
    lastMessageAt: timestampField,
    lastAuthorId: idField.nullable(),
    /** Empty when the newest message was deleted. */
    lastMessagePreview: z.string(),
  }),
  getAccess: ({ id }) => ({ audience: [getConversationKey(id)], editors: [getConversationKey(id)] }),
  getSearchText: ({ title }) => (title ? { title } : undefined),
});

/** What non-members see of an open group. It has the conversation's id. */
export const openGroupKind = defineKind({
  name: 'openGroup',
  collection: 'openGroups',
  module: CHAT,
  schema: z.object({ id: idField, title: conversationTitleField, memberCount: z.int() }),
  getAccess: () => ({ audience: [WORKSPACE_KEY], editors: [] }),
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
  schema: z.object({
    id: idField,
    conversationId: idField,
    userId: idField,
    sequence: z.int(),
    /** The `sequence` of the newest message that mentions the user by name. */
    mentionSequence: z.int(),
    notificationLevel: notificationLevelField,
  }),
  parent: { kind: memberKind.name, field: 'id' },
  keyTypes: ['user'],
  getAccess: (marker) => restrictToUsers(marker.userId),
});

/** Exists for each member who started a thread, replied in it or was mentioned in it. */
export const threadMarkerKind = defineKind({
  name: 'threadMarker',
  collection: 'threadMarkers',
  module: CHAT,
  schema: z.object({
    id: idField,
    conversationId: idField,
    parentId: idField,
    userId: idField,
    memberId: idField,
    unreadCount: z.int(),
    hasUnreadMention: z.boolean(),
    lastReplyAt: timestampField,
  }),
  parent: { kind: memberKind.name, field: 'memberId' },
  paging: { partitionBy: 'userId', orderBy: 'lastReplyAt', cacheLimit: 1000, dependsOnKey: () => false },
  getAccess: (marker) => restrictToUsers(marker.userId),
});

export const messageKind = defineKind({
  name: 'message',
  collection: 'messages',
  module: CHAT,
  schema: z.object({
    id: idField,
    conversationId: idField,
    /** For a reply, the message that started its thread. */
    parentId: idField.nullable(),
    /** Counts from 1 without gaps, in commit order: within the thread for a reply, otherwise within the conversation. */
    sequence: z.int(),
    authorId: idField,
    body: messageBodyField,
    mentions: z.array(idField),
    mentionsAll: z.boolean(),
    attachments: attachmentsField,
    isPinned: z.boolean(),
    replyCount: z.int(),
    /** The first few people who replied. */
    replierIds: z.array(idField),
    lastReplyAt: timestampField.nullable(),
    createdAt: timestampField,
    editedAt: timestampField.nullable(),
    /** A deleted message keeps its row, without content, so that its thread and the sequence stay whole. */
    deletedAt: timestampField.nullable(),
  }),
  parent: { kind: conversationKind.name, field: 'conversationId' },
  paging: { ...pagingByConversation, orderBy: 'sequence', cacheLimit: 500 },
  getAccess: (message, getParentAccess) => ({
    audience: getParentAccess().audience,
    editors: [getUserKey(message.authorId)],
  }),
  getAttachments: (message) => message.attachments,
  getSearchFacets: ({ createdAt, authorId, conversationId, parentId }) => ({
    at: createdAt,
    relatedIds: [authorId, conversationId],
    threadId: parentId,
  }),
  getSearchText({ body, attachments, deletedAt }) {
    if (deletedAt) return undefined;

    const fileNames = attachments.map((attachment) => attachment.name).join(', ');
    return body ? { title: body, body: fileNames } : { title: fileNames };
  },
});

export const reactionKind = defineKind({
  name: 'reaction',
  collection: 'reactions',
  module: CHAT,
  schema: z.object({
    id: idField,
    conversationId: idField,
    messageId: idField,
    userId: idField,
    emoji: z.string(),
    createdAt: timestampField,
  }),
  parent: { kind: messageKind.name, field: 'messageId' },
  paging: { ...pagingByConversation, orderBy: 'createdAt', cacheLimit: 10_000, loadsWithParent: true },
  getAccess: (reaction, getParentAccess) => ({
    audience: getParentAccess().audience,
    editors: [getUserKey(reaction.userId)],
  }),
});

export type Conversation = RowOf<typeof conversationKind>;
export type ReadMarker = RowOf<typeof readMarkerKind>;
export type ThreadMarker = RowOf<typeof threadMarkerKind>;
export type Reaction = RowOf<typeof reactionKind>;
export type Message = RowOf<typeof messageKind>;
