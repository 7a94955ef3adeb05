import { setReaction } from '@atrium/domain/chat/message-commands';
import { createContext, use } from 'react';
import type { LayoutRectangle } from 'react-native';

import { useDispatch } from '#platform/data/client.ts';
import { useUserId } from '#platform/data/viewer.ts';

import { findReactionGroup, type TimelineItem } from '../timeline/timeline.ts';

export interface MessageOverlay {
  readonly type: 'menu' | 'emoji' | 'reactions' | 'delete';
  readonly item: TimelineItem;
  readonly anchor?: LayoutRectangle;
}

interface MessageActions {
  readonly canWrite: boolean;
  readonly isInThread: boolean;
  readonly showOverlay: (overlay: MessageOverlay | undefined) => void;
}

export const MessageActionsContext = createContext<MessageActions | undefined>(undefined);

export function useMessageActions(): MessageActions {
  const actions = use(MessageActionsContext);
  if (!actions) throw new Error('useMessageActions requires a MessageActionsProvider');
  return actions;
}

export function useToggleReaction(): (item: TimelineItem, emoji: string) => void {
  const dispatch = useDispatch();
  const userId = useUserId();

  return ({ id, reactions }, emoji) => {
    const isOn = !findReactionGroup(reactions, emoji)?.userIds.includes(userId);
    void dispatch(setReaction, { id, emoji, isOn });
  };
}
