import { ASSISTANT } from '@atrium/domain/assistant/rows';
import { createId } from '@atrium/domain/engine/ids';
import Sparkles from '@lucide/icons/icons/sparkles';
import SquarePen from '@lucide/icons/icons/square-pen';
import { type ReactNode, useState } from 'react';

import { useHasLevel } from '#platform/data/viewer.ts';
import { useInitialParameter, useMirroredParameter } from '#platform/shell/address-state.ts';
import { Screen } from '#platform/shell/screen.tsx';
import { Button, HeaderButton } from '#ui/button.tsx';
import { EmptyState } from '#ui/empty-state.tsx';
import { KeyboardAvoidingArea } from '#ui/keyboard.ts';

import { ChatMenu } from './chat-menu.tsx';
import { ChatPanel } from './chat-panel.tsx';
import { t } from './translations.ts';
import { useAssistantChat } from './use-assistant-chat.ts';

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
