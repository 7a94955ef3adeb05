import { z } from 'zod';

import { type CommandContext, defineCommand } from '../engine/command.ts';
import { deriveId, isDerivedId } from '../engine/ids.ts';
import { createFieldError, ProblemError } from '../engine/problem.ts';
import { requireEditable, requireReadable, uncheckedId } from '../engine/references.ts';
import type { RowReader } from '../engine/row-reader.ts';
import { deleteRow, insertRow, updateRow, type Write } from '../engine/writes.ts';
import { userKind } from '../organisation/rows.ts';
import {
  CHAT,
  type Conversation,
  conversationKind,
  conversationTitleField,
  conversationTypeField,
  getMemberId,
  memberKind,
  readMarkerKind,
} from './rows.ts';

const MAX_MEMBER_COUNT = 10_000;
const PREVIEW_MEMBER_COUNT = 4;

/** Devices use it as the conversation's id, so two people who both start offline create the same row. */
export function getPairId(userIds: readonly string[]): string {
  return deriveId('direct', ...[...new Set(userIds)].sort());
}

function insertMember(conversation: Conversation, userId: string, now: string): Write[] {
  const membership = { id: getMemberId(conversation.id, userId), conversationId: conversation.id, userId };

  return [
    insertRow(memberKind, { ...membership, joinedAt: now }),
    insertRow(readMarkerKind, { ...membership, sequence: conversation.lastSequence }),
  ];
}

function getGroup(rows: RowReader, id: string): Conversation {
  const conversation = rows.get(conversationKind, id);
  if (conversation.type === 'direct') {
    throw new ProblemError('conflict', 'The members of a direct conversation cannot change.');
  }
  return conversation;
}

const creationInput = z.strictObject({
  id: uncheckedId,
  type: conversationTypeField,
  memberIds: z.array(requireReadable(userKind)).max(MAX_MEMBER_COUNT - 1),
  title: conversationTitleField.nullish(),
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
    lastSequence: 0,
    lastMessageAt: now,
    lastAuthorId: null,
    lastMessagePreview: '',
  };
  return [
    insertRow(conversationKind, conversation),
    ...memberIds.flatMap((userId) => insertMember(conversation, userId, now)),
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
  apply: ({ input, rows, now }) => {
    const group = getGroup(rows, input.id);
    if (rows.find(memberKind, getMemberId(group.id, input.userId))) return [];
    if (group.memberCount >= MAX_MEMBER_COUNT) {
      throw new ProblemError('conflict', `A group can have at most ${MAX_MEMBER_COUNT} members.`);
    }

    return [
      updateRow(conversationKind, group.id, {
        memberCount: group.memberCount + 1,
        previewMemberIds: [...group.previewMemberIds, input.userId].slice(0, PREVIEW_MEMBER_COUNT),
      }),
      ...insertMember(group, input.userId, now),
    ];
  },
});

function listPreviewMembersWithout(rows: RowReader, group: Conversation, userId: string): string[] {
  if (!group.previewMemberIds.includes(userId)) return group.previewMemberIds;

  const memberIds = rows.list(memberKind, { conversationId: group.id }).map((member) => member.userId);
  const candidateIds = new Set([...group.previewMemberIds, ...memberIds]);
  candidateIds.delete(userId);
  return [...candidateIds].slice(0, PREVIEW_MEMBER_COUNT);
}

export const removeMember = defineCommand({
  name: 'conversation.removeMember',
  summary: 'Removes a person from a group, and the group from their devices.',
  module: CHAT,
  input: membershipInput,
  apply: ({ input, rows }) => {
    const group = getGroup(rows, input.id);
    const member = rows.find(memberKind, getMemberId(group.id, input.userId));
    if (!member) return [];

    return [
      updateRow(conversationKind, group.id, {
        memberCount: group.memberCount - 1,
        previewMemberIds: listPreviewMembersWithout(rows, group, input.userId),
      }),
      deleteRow(memberKind, member.id),
    ];
  },
});
