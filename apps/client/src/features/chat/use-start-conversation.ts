import { createConversation, getPairId } from '@atrium/domain/chat/conversation-commands';
import { conversationKind } from '@atrium/domain/chat/rows';
import { createId } from '@atrium/domain/engine/ids';
import { router } from 'expo-router';

import { useDispatch } from '#platform/data/client.ts';
import { useRows } from '#platform/data/rows.ts';
import { useUserId } from '#platform/data/viewer.ts';

import type { GroupSettings } from './groups/group-fields.tsx';

type StartConversation = (memberIds: string[], group?: GroupSettings) => Promise<boolean>;

/** Without `group`, it opens the direct conversation with one person, or with oneself. Resolves to whether it opened. */
export function useStartConversation(): StartConversation {
  const dispatch = useDispatch();
  const userId = useUserId();
  const { rows: directConversations } = useRows(conversationKind, { where: { type: 'direct' } });

  return async (memberIds, group) => {
    const type = group ? 'group' : 'direct';
    const id = type === 'group' ? createId() : getPairId([userId, ...memberIds]);
    const existing = directConversations.find((conversation) => conversation.pairId === id);
    if (!existing && !(await dispatch(createConversation, { id, type, memberIds, ...group }))) return false;

    router.navigate(`/chat/${existing?.id ?? id}`);
    return true;
  };
}
