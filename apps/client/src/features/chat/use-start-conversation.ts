import { createConversation, getPairId } from '@atrium/domain/chat/conversation-commands';
import { conversationKind } from '@atrium/domain/chat/rows';
import { createId } from '@atrium/domain/engine/ids';
import { router } from 'expo-router';

import { useDispatch } from '#platform/data/client.ts';
import { useRows } from '#platform/data/rows.ts';
import { useUserId } from '#platform/data/viewer.ts';

type StartConversation = (memberIds: string[], title?: string) => Promise<boolean>;

/** One person opens the direct conversation with them, and several make a new group. Resolves to whether it opened. */
export function useStartConversation(): StartConversation {
  const dispatch = useDispatch();
  const userId = useUserId();
  const { rows: directConversations } = useRows(conversationKind, { where: { type: 'direct' } });

  return async (memberIds, title) => {
    const type = memberIds.length > 1 ? 'group' : 'direct';
    const id = type === 'group' ? createId() : getPairId([userId, ...memberIds]);
    const existing = directConversations.find((conversation) => conversation.pairId === id);
    if (!existing && !(await dispatch(createConversation, { id, type, memberIds, title }))) return false;

    router.navigate(`/chat/${existing?.id ?? id}`);
    return true;
  };
}
