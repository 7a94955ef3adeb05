import type { DomainModule } from '../engine/registry.ts';
import { addMember, createConversation, removeMember } from './conversation-commands.ts';
import { markRead, sendMessage } from './message-commands.ts';
import { CHAT, conversationKind, memberKind, messageKind, readMarkerKind } from './rows.ts';

export const chatDomain: DomainModule = {
  name: CHAT,
  kinds: [conversationKind, memberKind, readMarkerKind, messageKind],
  commands: [createConversation, addMember, removeMember, sendMessage, markRead],
};
