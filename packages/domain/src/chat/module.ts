import type { DomainModule } from '../engine/registry.ts';
import {
  addMember,
  createConversation,
  leaveConversation,
  removeMember,
  setNotificationLevel,
  updateConversation,
} from './conversation-commands.ts';
import { deleteMessage, editMessage, sendMessage, setPinned, setReaction } from './message-commands.ts';
import { markRead, markUnread } from './read-commands.ts';
import {
  CHAT,
  conversationKind,
  memberKind,
  messageKind,
  openGroupKind,
  reactionKind,
  readMarkerKind,
  threadMarkerKind,
} from './rows.ts';
import { typingSignal } from './signals.ts';

export const chatDomain: DomainModule = {
  name: CHAT,
  kinds: [
    conversationKind,
    openGroupKind,
    memberKind,
    readMarkerKind,
    threadMarkerKind,
    messageKind,
    reactionKind,
  ],
  commands: [
    createConversation,
    updateConversation,
    addMember,
    removeMember,
    leaveConversation,
    setNotificationLevel,
    markRead,
    markUnread,
    sendMessage,
    editMessage,
    deleteMessage,
    setPinned,
    setReaction,
  ],
  signals: [typingSignal],
};
