import { createConversation, getPairId } from '@atrium/domain/chat/conversation-commands';
import { sendMessage, setPinned, setReaction } from '@atrium/domain/chat/message-commands';
import { markRead } from '@atrium/domain/chat/read-commands';
import { createId } from '@atrium/domain/engine/ids';

import type { DemoContext } from '../context.ts';
import { listConversations, type MessageEntry } from './conversations.ts';

async function postMessage(
  context: DemoContext,
  target: { conversationId: string; parentId?: string },
  [sentAt, person, body, { file, reactions = {}, replies = [], isPinned } = {}]: MessageEntry,
): Promise<void> {
  const author = context.users[person];

  context.clock.setTime(sentAt);
  const attachments = file ? [await author.storeFile(file)] : [];
  const id = await author.createRow(sendMessage, { ...target, body, attachments });

  if (isPinned) await author.api.sendCommand(setPinned, { id, isPinned });
  for (const [emoji, reactors] of Object.entries(reactions)) {
    for (const reactor of reactors) {
      await context.users[reactor].api.sendCommand(setReaction, { id, emoji, isOn: true });
    }
  }
  for (const reply of replies) await postMessage(context, { ...target, parentId: id }, reply);
}

export async function seedChat(context: DemoContext): Promise<void> {
  const { users, clock } = context;

  for (const { title, members, isOpen, unreadCount = 0, messages } of await listConversations()) {
    const memberIds = members.map((person) => users[person].id);
    const id = title ? createId() : getPairId(memberIds);
    const type = title ? 'group' : 'direct';

    clock.reset();
    await users[members[0]].api.sendCommand(createConversation, { id, type, title, isOpen, memberIds });
    for (const message of messages) await postMessage(context, { conversationId: id }, message);

    const sequence = messages.length - unreadCount;
    await Promise.all(members.map((person) => users[person].api.sendCommand(markRead, { id, sequence })));
  }
}
