import { markRead, markUnread } from '@atrium/domain/chat/read-commands';
import { useEffect, useState } from 'react';

import { useDispatch } from '#platform/data/client.ts';
import { useIsOnScreen } from '#platform/shell/use-is-on-screen.ts';

import type { TimelineScope } from './timeline.ts';

export interface ReadPosition {
  readonly lastSequence: number;
  readonly unreadCount: number;
}

interface ReadState {
  /** The message under the New line. It stays there after it has been read. */
  readonly unreadDividerSequence: number | undefined;
  readonly markUnreadFrom: (sequence: number) => void;
}

export function getFirstUnreadSequence({ lastSequence, unreadCount }: ReadPosition): number | undefined {
  return unreadCount > 0 ? lastSequence - unreadCount + 1 : undefined;
}

/** Marks the timeline as read for as long as the person can see it, unless they have marked it unread. */
export function useReadState(
  { conversationId: id, parentId }: TimelineScope,
  position: ReadPosition,
  areMessagesShown: boolean,
): ReadState {
  const { lastSequence, unreadCount } = position;
  const dispatch = useDispatch();
  const isVisible = useIsOnScreen() && areMessagesShown;
  const firstUnreadSequence = getFirstUnreadSequence(position);
  const [unreadDividerSequence, setUnreadDividerSequence] = useState(firstUnreadSequence);
  const [isMarkedUnread, setIsMarkedUnread] = useState(false);
  if (!isVisible && unreadCount > 0 && unreadDividerSequence !== firstUnreadSequence) {
    setUnreadDividerSequence(firstUnreadSequence);
  }

  const shouldMark = isVisible && unreadCount > 0 && !isMarkedUnread;
  useEffect(() => {
    if (shouldMark) void dispatch(markRead, { id, parentId, sequence: lastSequence });
  }, [dispatch, shouldMark, id, parentId, lastSequence]);

  function markUnreadFrom(sequence: number): void {
    setIsMarkedUnread(true);
    setUnreadDividerSequence(sequence);
    void dispatch(markUnread, { id, parentId, sequence });
  }

  return { unreadDividerSequence, markUnreadFrom };
}
