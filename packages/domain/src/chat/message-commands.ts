import { z } from 'zod';

import { attachmentsField } from '../attachments/attachment.ts';
import { defineCommand } from '../engine/command.ts';
import { newId } from '../engine/fields.ts';
import { deriveId } from '../engine/ids.ts';
import { createFieldError, ProblemError } from '../engine/problem.ts';
import { requireEditable, requireReadable } from '../engine/references.ts';
import type { RowReader } from '../engine/row-reader.ts';
import { deleteRow, insertRow, raiseEvent, updateRow, type Write } from '../engine/writes.ts';
import { userKind } from '../organisation/rows.ts';
import { messageSent } from './events.ts';
import { getActiveConversation } from './membership.ts';
import {
  hasEveryoneMention,
  indexAliases,
  listAtSignIndexes,
  listMentionedIds,
  MAX_MENTION_COUNT,
} from './mentions.ts';
import { getMessagePreview } from './preview.ts';
import {
  CHAT,
  conversationKind,
  getEmojiKey,
  getMemberId,
  memberKind,
  type Message,
  messageBodyField,
  messageKind,
  reactionKind,
  readMarkerKind,
} from './rows.ts';
import { getThreadParent, planThreadUpdate } from './threads.ts';

const MAX_REACTIONS_PER_PERSON = 25;

const mentionsInput = z
  .array(requireReadable(userKind))
  .max(MAX_MENTION_COUNT, `Mention at most ${MAX_MENTION_COUNT} people, or use @all.`)
  .optional()
  .describe('Without it, the names typed after an @ in `body` decide.');

const sendInput = z.strictObject({
  id: newId,
  conversationId: requireEditable(conversationKind),
  parentId: requireReadable(messageKind).nullable().default(null),
  body: messageBodyField.default(''),
  mentions: mentionsInput,
  attachments: attachmentsField.default([]),
});

/** Only members can be mentioned. Their list is read only for typed names that the sender has not resolved. */
function resolveMentions(
  rows: RowReader,
  conversationId: string,
  { body, mentions }: { body: string; mentions?: string[] | undefined },
): string[] {
  if (mentions) {
    return [...new Set(mentions)].filter((userId) =>
      rows.find(memberKind, getMemberId(conversationId, userId)),
    );
  }
  if (listAtSignIndexes(body).length === 0) return [];

  const members = rows
    .list(memberKind, { conversationId })
    .flatMap(({ userId }) => rows.find(userKind, userId) ?? []);
  return listMentionedIds(body, indexAliases(members));
}

function assertContent({ body, attachments }: Pick<Message, 'body' | 'attachments'>): void {
  if (body === '' && attachments.length === 0) {
    throw createFieldError('invalid_input', 'body', 'Write a message.');
  }
}

function getChangeableMessage(rows: RowReader, id: string): Message {
  const message = rows.get(messageKind, id);
  getActiveConversation(rows, message.conversationId);
  if (message.deletedAt) throw new ProblemError('conflict', 'This message was deleted.');
  return message;
}

export function createMessage(
  { id, conversationId, parentId, body, attachments }: z.output<typeof sendInput>,
  {
    sequence,
    authorId,
    mentions,
    createdAt,
  }: Pick<Message, 'sequence' | 'authorId' | 'mentions' | 'createdAt'>,
): Message {
  return {
    id,
    conversationId,
    parentId,
    sequence,
    authorId,
    body,
    mentions,
    mentionsAll: hasEveryoneMention(body),
    attachments,
    isPinned: false,
    replyCount: 0,
    replierIds: [],
    lastReplyAt: null,
    createdAt,
    editedAt: null,
    deletedAt: null,
  };
}

export function planConversationUpdate(message: Message): Write[] {
  const { conversationId, authorId, sequence } = message;

  return [
    updateRow(readMarkerKind, getMemberId(conversationId, authorId), { sequence }),
    updateRow(conversationKind, conversationId, {
      lastSequence: sequence,
      mentionAllSequence: message.mentionsAll ? sequence : undefined,
      lastMessageAt: message.createdAt,
      lastAuthorId: authorId,
      lastMessagePreview: getMessagePreview(message),
    }),
  ];
}

/** A device holds only its own user's marker, so there the others are not found. */
function planMentionMarks(rows: RowReader, { conversationId, mentions, sequence }: Message): Write[] {
  return mentions
    .flatMap((userId) => rows.find(readMarkerKind, getMemberId(conversationId, userId)) ?? [])
    .map((marker) => updateRow(readMarkerKind, marker.id, { mentionSequence: sequence }));
}

export const sendMessage = defineCommand({
  name: 'message.send',
  summary: 'Sends a message to a conversation or, with `parentId`, a reply to a thread.',
  module: CHAT,
  input: sendInput,
  getBatchKey: (input) => input.conversationId,
  apply: ({ input, rows, viewer, now }) => {
    assertContent(input);
    const conversation = getActiveConversation(rows, input.conversationId);
    const parent = input.parentId ? getThreadParent(rows, conversation.id, input.parentId) : undefined;
    const message = createMessage(input, {
      sequence: (parent?.replyCount ?? conversation.lastSequence) + 1,
      authorId: viewer.userId,
      mentions: resolveMentions(rows, conversation.id, input),
      createdAt: now,
    });
    const updates = parent
      ? planThreadUpdate(rows, parent, message)
      : [...planConversationUpdate(message), ...planMentionMarks(rows, message)];

    const { id, conversationId, parentId, sequence } = message;
    return [
      insertRow(messageKind, message),
      ...updates,
      raiseEvent(messageSent, { id, conversationId, parentId, sequence }),
    ];
  },
});

/** Also rewrites the conversation's preview if it shows this message. */
function planContentChange(rows: RowReader, message: Message, fields: Partial<Message>): Write[] {
  const conversation = rows.get(conversationKind, message.conversationId);
  const messageUpdate = updateRow(messageKind, message.id, fields);
  if (message.parentId !== null || message.sequence !== conversation.lastSequence) return [messageUpdate];

  const lastMessagePreview = getMessagePreview({ ...message, ...fields });
  return [messageUpdate, updateRow(conversationKind, conversation.id, { lastMessagePreview })];
}

export const editMessage = defineCommand({
  name: 'message.edit',
  summary: "Replaces the text of one of the caller's messages.",
  module: CHAT,
  input: z.strictObject({
    id: requireEditable(messageKind),
    body: messageBodyField,
    mentions: mentionsInput,
  }),
  apply: ({ input, rows, now }) => {
    const { body } = input;
    const message = getChangeableMessage(rows, input.id);
    if (body === message.body) return [];
    assertContent({ body, attachments: message.attachments });

    return planContentChange(rows, message, {
      body,
      mentions: resolveMentions(rows, message.conversationId, input),
      mentionsAll: hasEveryoneMention(body),
      editedAt: now,
    });
  },
});

export const deleteMessage = defineCommand({
  name: 'message.delete',
  summary: "Erases the text, attachments and reactions of one of the caller's messages. Its replies stay.",
  module: CHAT,
  input: z.strictObject({ id: requireEditable(messageKind) }),
  apply: ({ input, rows, now }) => {
    const message = rows.get(messageKind, input.id);
    if (message.deletedAt) return [];

    const erasedFields = { body: '', mentions: [], mentionsAll: false, attachments: [], isPinned: false };
    return [
      ...planContentChange(rows, message, { ...erasedFields, deletedAt: now }),
      ...rows.list(reactionKind, { messageId: message.id }).map(({ id }) => deleteRow(reactionKind, id)),
    ];
  },
});

export const setPinned = defineCommand({
  name: 'message.setPinned',
  summary: 'Pins a message for every member of its conversation, or unpins it.',
  module: CHAT,
  input: z.strictObject({ id: requireReadable(messageKind), isPinned: z.boolean() }),
  apply: ({ input: { id, isPinned }, rows }) => [
    updateRow(messageKind, getChangeableMessage(rows, id).id, { isPinned }),
  ],
});

export const setReaction = defineCommand({
  name: 'message.setReaction',
  summary: "Adds or removes one of the caller's reactions to a message.",
  module: CHAT,
  input: z.strictObject({
    id: requireReadable(messageKind),
    emoji: z.emoji('Choose an emoji.').max(32),
    isOn: z.boolean(),
  }),
  getBatchKey: (input) => input.id,
  apply: ({ input: { id: messageId, emoji, isOn }, rows, viewer: { userId }, now }) => {
    const { conversationId } = getChangeableMessage(rows, messageId);
    const id = deriveId('reaction', messageId, userId, getEmojiKey(emoji));
    if (!isOn) return [deleteRow(reactionKind, id)];

    const ownReactions = rows.list(reactionKind, { messageId, userId });
    if (ownReactions.some((reaction) => reaction.id === id)) return [];
    if (ownReactions.length >= MAX_REACTIONS_PER_PERSON) {
      throw new ProblemError(
        'conflict',
        `You can add at most ${MAX_REACTIONS_PER_PERSON} reactions to a message.`,
      );
    }
    return [insertRow(reactionKind, { id, conversationId, messageId, userId, emoji, createdAt: now })];
  },
});
