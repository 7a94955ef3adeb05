import type { Message } from '@atrium/domain/chat/rows';
import { router } from 'expo-router';
import { useCallback } from 'react';

import { useTheme } from '#ui/theme.tsx';

/** `message` and `reply` are sequences, and `thread` is the id of the thread's first message. */
export type ConversationParameters = {
  conversationId: string;
  message?: string;
  thread?: string;
  reply?: string;
};

export function getMessageHref({ conversationId, parentId, sequence }: Message): string {
  return `/chat/${conversationId}?${parentId ? `thread=${parentId}&reply` : 'message'}=${sequence}`;
}

/** A thread is a screen of its own on phones, and a pane beside the conversation elsewhere. */
export function useOpenThread(conversationId: string): (parentId: string) => void {
  const { isPhone } = useTheme();

  return useCallback(
    (parentId) => {
      if (isPhone) router.push(`/chat/${conversationId}?thread=${parentId}`);
      else router.setParams({ thread: parentId, reply: undefined });
    },
    [isPhone, conversationId],
  );
}
