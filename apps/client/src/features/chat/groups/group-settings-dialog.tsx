import { updateConversation } from '@atrium/domain/chat/conversation-commands';
import type { Conversation } from '@atrium/domain/chat/rows';
import { type ReactNode, useState } from 'react';

import { useDispatch } from '#platform/data/client.ts';
import { Button } from '#ui/button.tsx';
import { Dialog } from '#ui/dialog.tsx';

import { t } from '../translations.ts';
import { GroupFields, isNameMissing } from './group-fields.tsx';

export function GroupSettingsDialog({
  group,
  onClose,
}: {
  group: Conversation;
  onClose: () => void;
}): ReactNode {
  const dispatch = useDispatch();
  const [initialSettings] = useState({ title: group.title ?? '', isOpen: group.isOpen });
  const [settings, setSettings] = useState(initialSettings);

  // Only changed fields are sent, so that a rename cannot reopen a group that someone closed meanwhile.
  async function saveSettings(): Promise<void> {
    const title = settings.title === initialSettings.title ? undefined : settings.title;
    const isOpen = settings.isOpen === initialSettings.isOpen ? undefined : settings.isOpen;
    if (await dispatch(updateConversation, { id: group.id, title, isOpen })) onClose();
  }

  return (
    <Dialog
      title={t('groupSettings')}
      hasUnsavedInput={settings.title !== initialSettings.title}
      onClose={onClose}
      footer={
        <Button
          variant="primary"
          isLarge
          label={t('save')}
          isDisabled={isNameMissing(settings)}
          onPress={() => void saveSettings()}
        />
      }
    >
      <GroupFields value={settings} onChange={setSettings} />
    </Dialog>
  );
}
