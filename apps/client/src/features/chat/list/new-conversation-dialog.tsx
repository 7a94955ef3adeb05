import { type ReactNode, useState } from 'react';

import { useUserId } from '#platform/data/viewer.ts';
import { PeopleList } from '#platform/people/people-list.tsx';
import { Button } from '#ui/button.tsx';
import { Dialog } from '#ui/dialog.tsx';
import { Column } from '#ui/stack.tsx';
import { GUTTER } from '#ui/tokens.ts';

import { GroupFields, isNameMissing } from '../groups/group-fields.tsx';
import { t } from '../translations.ts';
import { useSelection } from '../use-selection.ts';
import { useStartConversation } from '../use-start-conversation.ts';

export function NewConversationDialog({
  isAlwaysGroup,
  onClose,
}: {
  isAlwaysGroup: boolean;
  onClose: () => void;
}): ReactNode {
  const userId = useUserId();
  const startConversation = useStartConversation();
  const [memberIds, toggleMember] = useSelection();
  const [settings, setSettings] = useState({ title: '', isOpen: false });
  const isGroup = isAlwaysGroup || memberIds.length > 1;

  async function submitChoice(): Promise<void> {
    if (await startConversation(memberIds, isGroup ? settings : undefined)) onClose();
  }

  return (
    <Dialog
      title={t('newConversation')}
      layout="list"
      hasUnsavedInput={settings.title !== ''}
      onClose={onClose}
      footer={
        <Button
          variant="primary"
          isLarge
          label={isGroup ? t('startGroup', { count: memberIds.length + 1 }) : t('startDirect')}
          isDisabled={isGroup ? isNameMissing(settings) : memberIds.length === 0}
          onPress={() => void submitChoice()}
        />
      }
    >
      <PeopleList selectedIds={memberIds} excludedIds={[userId]} onToggle={toggleMember} />
      {isGroup && (
        <Column gap={12} padding={GUTTER}>
          <GroupFields value={settings} onChange={setSettings} />
        </Column>
      )}
    </Dialog>
  );
}
