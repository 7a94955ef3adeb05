import { CHAT } from '@atrium/domain/chat/rows';
import MessageCircle from '@lucide/icons/icons/message-circle';
import { type ReactNode, useState } from 'react';

import { DRAFT_PREFIX, useClient } from '#platform/data/client.ts';
import { useHasLevel } from '#platform/data/viewer.ts';
import type { SlotProps } from '#platform/slot-props.ts';
import { Button } from '#ui/button.tsx';
import { Dialog } from '#ui/dialog.tsx';
import { List } from '#ui/list.tsx';

import { ConversationRow } from './list/conversation-row.tsx';
import { useConversations } from './list/use-conversations.ts';
import { getScopeKey } from './timeline/timeline.ts';
import { t } from './translations.ts';

export function InsertDraftButton({ text }: SlotProps['draft.targets']): ReactNode {
  const client = useClient();
  const summaries = useConversations().summaries.filter(({ conversation }) => !conversation.isArchived);
  const [isPicking, setIsPicking] = useState(false);
  if (!useHasLevel(CHAT, 'write') || summaries.length === 0) return null;

  function appendToDraft(conversationId: string): void {
    const key = `${DRAFT_PREFIX}${getScopeKey({ conversationId, parentId: null })}`;
    const draft = client.replica.state.values[key] as string | undefined;
    client.setLocalValue(key, draft ? `${draft}\n${text}` : text);
    setIsPicking(false);
  }

  return (
    <>
      <Button icon={MessageCircle} label={t('insertDraft')} onPress={() => setIsPicking(true)} />
      {isPicking && (
        <Dialog title={t('insertDraft')} layout="list" onClose={() => setIsPicking(false)}>
          <List
            data={summaries}
            estimatedItemSize={64}
            renderItem={({ item }) => <ConversationRow {...item} isSelected={false} onOpen={appendToDraft} />}
          />
        </Dialog>
      )}
    </>
  );
}
