import { deleteAssistantChat } from '@atrium/domain/assistant/commands';
import { ASSISTANT } from '@atrium/domain/assistant/rows';
import { createId } from '@atrium/domain/engine/ids';
import Clock from '@lucide/icons/icons/clock';
import Sparkles from '@lucide/icons/icons/sparkles';
import SquarePen from '@lucide/icons/icons/square-pen';
import Trash from '@lucide/icons/icons/trash';
import { type ReactNode, useState } from 'react';

import { useDispatch } from '#platform/data/client.ts';
import { useHasLevel } from '#platform/data/viewer.ts';
import { useInitialParameter, useMirroredParameter } from '#platform/shell/address-state.ts';
import { Screen } from '#platform/shell/screen.tsx';
import { Button, HeaderButton } from '#ui/button.tsx';
import { ConfirmDialog } from '#ui/confirm-dialog.tsx';
import { EmptyState } from '#ui/empty-state.tsx';
import { KeyboardAvoidingArea } from '#ui/keyboard.ts';
import { Menu, type MenuItem } from '#ui/menu.tsx';

import { ChatPanel } from './chat-panel.tsx';
import { t } from './translations.ts';
import { useAssistantChat, useRecentTurns } from './use-assistant-chat.ts';

interface ChatMenuProps {
  chatId: string;
  canDelete: boolean;
  onSelect: (chatId: string) => void;
}

function ChatMenu({ chatId, canDelete, onSelect }: ChatMenuProps): ReactNode {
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

export function AssistantScreen(): ReactNode {
  const [chatId, setChatId] = useState(useInitialParameter('chat') ?? createId);
  const chat = useAssistantChat(chatId);
  const canAsk = useHasLevel(ASSISTANT, 'write');
  const hasTurns = chat.turns.length > 0;
  useMirroredParameter('chat', hasTurns ? chatId : undefined);

  return (
    <Screen
      title={t('assistant')}
      isLarge
      parentHref="/more"
      actions={
        <>
          <ChatMenu chatId={chatId} canDelete={canAsk && hasTurns} onSelect={setChatId} />
          {hasTurns && (
            <HeaderButton icon={SquarePen} label={t('newChat')} onPress={() => setChatId(createId())} />
          )}
        </>
      }
    >
      <KeyboardAvoidingArea style={{ flex: 1 }}>
        <ChatPanel chat={chat} draftKey="assistant" initialMode="answer">
          <EmptyState
            icon={Sparkles}
            title={t('emptyTitle')}
            message={t('emptyMessage')}
            action={
              canAsk && (
                <Button
                  variant="primary"
                  isLarge
                  label={t('exampleQuestion')}
                  isBusy={chat.isBusy}
                  onPress={() => void chat.askQuestion(t('exampleQuestion'), 'answer')}
                />
              )
            }
          />
        </ChatPanel>
      </KeyboardAvoidingArea>
    </Screen>
  );
}
