import { createFieldError, ProblemError } from '../engine/problem.ts';
import type { RowReader } from '../engine/row-reader.ts';
import { deleteRow, insertRow, updateRow, upsertRow, type Write } from '../engine/writes.ts';
import {
  type Conversation,
  conversationKind,
  getMemberId,
  memberKind,
  openGroupKind,
  readMarkerKind,
} from './rows.ts';

export const MAX_MEMBER_COUNT = 10_000;
export const PREVIEW_MEMBER_COUNT = 4;

export function getGroup(rows: RowReader, id: string): Conversation {
  const conversation = rows.get(conversationKind, id);
  if (conversation.type === 'direct') {
    throw new ProblemError('conflict', 'A direct conversation cannot be changed. Start a group instead.');
  }
  return conversation;
}

export function getActiveConversation(rows: RowReader, id: string): Conversation {
  const conversation = rows.get(conversationKind, id);
  if (conversation.isArchived) {
    throw new ProblemError('conflict', 'This group is archived. Restore it first.');
  }
  return conversation;
}

/** Shows an open group to the workspace for as long as it is not archived. */
export function planListing({ id, title, memberCount, isOpen, isArchived }: Conversation): Write[] {
  if (!isOpen || isArchived) return [deleteRow(openGroupKind, id)];
  if (!title) throw createFieldError('invalid_input', 'title', 'An open group needs a name.');

  return [upsertRow(openGroupKind, { id, title, memberCount })];
}

export function planGroupUpdate(group: Conversation, fields: Partial<Conversation>): Write[] {
  return [updateRow(conversationKind, group.id, fields), ...planListing({ ...group, ...fields })];
}

export function planMembership(conversation: Conversation, userId: string, now: string): Write[] {
  const membership = { id: getMemberId(conversation.id, userId), conversationId: conversation.id, userId };

  return [
    insertRow(memberKind, { ...membership, joinedAt: now }),
    insertRow(readMarkerKind, {
      ...membership,
      sequence: conversation.lastSequence,
      mentionSequence: 0,
      notificationLevel: 'all',
    }),
  ];
}

export function planMemberAddition(rows: RowReader, groupId: string, userId: string, now: string): Write[] {
  const group = getGroup(rows, groupId);
  if (rows.find(memberKind, getMemberId(groupId, userId))) return [];
  if (group.memberCount >= MAX_MEMBER_COUNT) {
    throw new ProblemError('conflict', `A group can have at most ${MAX_MEMBER_COUNT} members.`);
  }

  return [
    ...planGroupUpdate(group, {
      memberCount: group.memberCount + 1,
      previewMemberIds: [...group.previewMemberIds, userId].slice(0, PREVIEW_MEMBER_COUNT),
    }),
    ...planMembership(group, userId, now),
  ];
}

function listPreviewMembersWithout(rows: RowReader, group: Conversation, userId: string): string[] {
  if (!group.previewMemberIds.includes(userId)) return group.previewMemberIds;

  const memberIds = rows.list(memberKind, { conversationId: group.id }).map((member) => member.userId);
  const candidateIds = new Set([...group.previewMemberIds, ...memberIds]);
  candidateIds.delete(userId);
  return [...candidateIds].slice(0, PREVIEW_MEMBER_COUNT);
}

export function planMemberRemoval(rows: RowReader, groupId: string, userId: string): Write[] {
  const group = getGroup(rows, groupId);
  const member = rows.find(memberKind, getMemberId(groupId, userId));
  if (!member) return [];

  return [
    ...planGroupUpdate(group, {
      memberCount: group.memberCount - 1,
      previewMemberIds: listPreviewMembersWithout(rows, group, userId),
    }),
    deleteRow(memberKind, member.id),
  ];
}
