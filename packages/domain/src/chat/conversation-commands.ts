import { z } from 'zod';

import { type CommandContext, defineCommand } from '../engine/command.ts';
import { uncheckedId } from '../engine/fields.ts';
import { deriveId, isDerivedId } from '../engine/ids.ts';
import { createFieldError, ProblemError } from '../engine/problem.ts';
import { requireEditable, requireReadable } from '../engine/references.ts';
import { insertRow, updateRow, type Write } from '../engine/writes.ts';
import { userKind } from '../organisation/rows.ts';
import {
  getGroup,
  MAX_MEMBER_COUNT,
  planGroupUpdate,
  planListing,
  planMemberAddition,
  planMemberRemoval,
  planMembership,
  PREVIEW_MEMBER_COUNT,
} from './membership.ts';
import {
  CHAT,
  type Conversation,
  conversationKind,
  conversationTitleField,
  conversationTypeField,
  getMemberId,
  notificationLevelField,
  readMarkerKind,
} from './rows.ts';

/** Devices use it as the conversation's id, so two people who both start offline create the same row. */
export function getPairId(userIds: readonly string[]): string {
  return deriveId('direct', ...[...new Set(userIds)].sort());
}

const creationInput = z.strictObject({
  id: uncheckedId,
  type: conversationTypeField,
  memberIds: z.array(requireReadable(userKind)).max(MAX_MEMBER_COUNT - 1),
  title: conversationTitleField.nullish(),
  isOpen: z.boolean().default(false),
});

function applyCreation({
  input,
  viewer,
  rows,
  now,
}: CommandContext<z.output<typeof creationInput>>): Write[] {
  const memberIds = [...new Set([viewer.userId, ...input.memberIds])];
  const pairId = input.type === 'direct' ? getPairId(memberIds) : null;

  if (isDerivedId(input.id) && input.id !== pairId) {
    throw createFieldError('invalid_input', 'id', 'Use a random UUID (version 4 or 7).');
  }
  if (pairId && memberIds.length > 2) {
    throw createFieldError('invalid_input', 'memberIds', 'A direct conversation has at most two members.');
  }

  const [existing] = pairId ? rows.list(conversationKind, { pairId }) : [];
  if (existing?.id === input.id) return [];
  if (existing) throw new ProblemError('conflict', 'You already have a conversation with this person.');

  const conversation: Conversation = {
    id: input.id,
    type: input.type,
    title: input.title && !pairId ? input.title : null,
    pairId,
    previewMemberIds: memberIds.slice(0, PREVIEW_MEMBER_COUNT),
    memberCount: memberIds.length,
    isOpen: input.isOpen && !pairId,
    isArchived: false,
    lastSequence: 0,
    mentionAllSequence: 0,
    lastMessageAt: now,
    lastAuthorId: null,
    lastMessagePreview: '',
  };
  return [
    insertRow(conversationKind, conversation),
    ...planListing(conversation),
    ...memberIds.flatMap((userId) => planMembership(conversation, userId, now)),
  ];
}

export const createConversation = defineCommand({
  name: 'conversation.create',
  summary: 'Starts a direct or group conversation. The caller is always a member.',
  module: CHAT,
  input: creationInput,
  apply: applyCreation,
});

const membershipInput = z.strictObject({
  id: requireEditable(conversationKind),
  userId: requireReadable(userKind),
});

export const addMember = defineCommand({
  name: 'conversation.addMember',
  summary: 'Adds a person to a group. They can read its history.',
  module: CHAT,
  input: membershipInput,
  apply: ({ input, rows, now }) => planMemberAddition(rows, input.id, input.userId, now),
});

export const removeMember = defineCommand({
  name: 'conversation.removeMember',
  summary: 'Removes a person from a group, and the group from their devices.',
  module: CHAT,
  input: membershipInput,
  apply: ({ input, rows }) => planMemberRemoval(rows, input.id, input.userId),
});

export const leaveConversation = defineCommand({
  name: 'conversation.leave',
  summary: 'Removes the caller from a group.',
  module: CHAT,
  level: 'read',
  input: z.strictObject({ id: requireReadable(conversationKind) }),
  apply: ({ input, rows, viewer }) => planMemberRemoval(rows, input.id, viewer.userId),
});

export const updateConversation = defineCommand({
  name: 'conversation.update',
  summary: 'Renames a group, opens it to the workspace or closes it, and archives or restores it.',
  module: CHAT,
  input: z.strictObject({
    id: requireEditable(conversationKind),
    title: conversationTitleField.nullish(),
    isOpen: z.boolean().optional(),
    isArchived: z.boolean().optional(),
  }),
  apply: ({ input, rows }) => {
    const group = getGroup(rows, input.id);
    const { title = group.title, isOpen = group.isOpen, isArchived = group.isArchived } = input;

    return planGroupUpdate(group, { title: title || null, isOpen, isArchived });
  },
});

export const setNotificationLevel = defineCommand({
  name: 'conversation.setNotificationLevel',
  summary: 'Chooses whether the caller is notified of all messages, of mentions only, or of none.',
  module: CHAT,
  level: 'read',
  input: z.strictObject({ id: requireReadable(conversationKind), notificationLevel: notificationLevelField }),
  getBatchKey: (input) => input.id,
  apply: ({ input: { id, notificationLevel }, viewer }) => [
    updateRow(readMarkerKind, getMemberId(id, viewer.userId), { notificationLevel }),
  ],
});
