import { conversationTitleField } from '@atrium/domain/chat/rows';
import { type ReactNode, useState } from 'react';

import { useUserId } from '#platform/data/viewer.ts';
import { PeopleList } from '#platform/people/people-list.tsx';
import { Button } from '#ui/button.tsx';
import { Dialog } from '#ui/dialog.tsx';
import { Column } from '#ui/stack.tsx';
import { TextField } from '#ui/text-field.tsx';
import { GUTTER } from '#ui/tokens.ts';

import { t } from './translations.ts';
import { useStartConversation } from './use-start-conversation.ts';

export function NewConversationDialog({ onClose }: { onClose: () => void }): ReactNode {
  const userId = useUserId();
  const startConversation = useStartConversation();
  const [memberIds, setMemberIds] = useState<string[]>([]);
  const [title, setTitle] = useState('');
  const isGroup = memberIds.length > 1;

  function toggleMember(memberId: string): void {
    setMemberIds((ids) =>
      ids.includes(memberId) ? ids.filter((id) => id !== memberId) : [...ids, memberId],
    );
  }

  async function submitChoice(): Promise<void> {
    if (await startConversation(memberIds, title)) onClose();
  }

  return (
    <Dialog
      title={t('newConversation')}
      layout="list"
      onClose={onClose}
      footer={
        <Button
          variant="primary"
          isLarge
          label={isGroup ? t('startGroup', { count: memberIds.length + 1 }) : t('startDirect')}
          isDisabled={memberIds.length === 0}
          onPress={() => void submitChoice()}
        />
      }
    >
      <PeopleList selectedIds={memberIds} excludedIds={[userId]} onToggle={toggleMember} />
      {isGroup && (
        <Column padding={GUTTER}>
          <TextField
            label={t('groupName')}
            maxLength={conversationTitleField.maxLength ?? undefined}
            value={title}
            onChangeText={setTitle}
          />
        </Column>
      )}
    </Dialog>
  );
}
