import { markRead } from '@atrium/domain/chat/read-commands';
import { type Conversation, readMarkerKind } from '@atrium/domain/chat/rows';
import { countUnreadMessages } from '@atrium/domain/chat/unread';
import { useEffect } from 'react';

import { useDispatch } from '#platform/data/client.ts';
import { useRows } from '#platform/data/rows.ts';
import { useIsOnScreen } from '#platform/shell/use-is-on-screen.ts';

/** Marks the conversation as read for as long as the person can see its messages. */
export function useMarkRead(conversation: Conversation, areMessagesShown: boolean): void {
  const { id, lastSequence } = conversation;
  const dispatch = useDispatch();
  const [marker] = useRows(readMarkerKind, { where: { conversationId: id } }).rows;
  const shouldMark = useIsOnScreen() && areMessagesShown && countUnreadMessages(conversation, marker) > 0;

  useEffect(() => {
    if (shouldMark) void dispatch(markRead, { id, sequence: lastSequence });
  }, [dispatch, shouldMark, id, lastSequence]);
}
