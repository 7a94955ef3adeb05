import { deleteAssistantChat } from '@atrium/domain/assistant/commands';
import Clock from '@lucide/icons/icons/clock';
import Trash from '@lucide/icons/icons/trash';
import { type ReactNode, useState } from 'react';

import { useDispatch } from '#platform/data/client.ts';
import { HeaderButton } from '#ui/button.tsx';
import { ConfirmDialog } from '#ui/confirm-dialog.tsx';
import { Menu, type MenuItem } from '#ui/menu.tsx';

import { t } from './translations.ts';
import { useRecentTurns } from './use-assistant-chat.ts';

interface ChatMenuProps {
  chatId: string;
  canDelete: boolean;
  onSelect: (chatId: string) => void;
}

export function ChatMenu({ chatId, canDelete, onSelect }: ChatMenuProps): ReactNode {
  const dispatch = useDispatch();
  const [isDeleting, setIsDeleting] = useState(false);
  // The turns come newest first, so each chat ends up with its first question.
  const titlesByChatId = new Map(useRecentTurns().rows.map((turn) => [turn.chatId, turn.question]));
  if (titlesByChatId.size === 0) return null;

  const items: MenuItem[] = Array.from(titlesByChatId, ([id, label]) => ({
    label,
    isChecked: id === chatId,
    onSelect: () => onSelect(id),
  }));
  if (canDelete) {
    items.unshift({
      label: t('deleteChat'),
      icon: Trash,
      isDestructive: true,
      onSelect: () => setIsDeleting(true),
    });
  }

  return (
    <>
      <Menu
        label={t('chats')}
        items={items}
        renderTrigger={(trigger) => <HeaderButton {...trigger} icon={Clock} label={t('chats')} />}
      />
      {isDeleting && (
        <ConfirmDialog
          title={t('deleteTitle')}
          message={t('deleteMessage')}
          confirmLabel={t('delete')}
          onConfirm={() => void dispatch(deleteAssistantChat, { chatId })}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </>
  );
}
