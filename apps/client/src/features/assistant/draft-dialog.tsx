import { createId } from '@atrium/domain/engine/ids';
import Sparkles from '@lucide/icons/icons/sparkles';
import { type ReactNode, useState } from 'react';

import type { SlotProps } from '#platform/slot-props.ts';
import { Button } from '#ui/button.tsx';
import { Dialog } from '#ui/dialog.tsx';
import { EmptyState } from '#ui/empty-state.tsx';
import { Column } from '#ui/stack.tsx';

import { ChatPanel } from './chat-panel.tsx';
import { t } from './translations.ts';
import { useAssistantChat } from './use-assistant-chat.ts';

const SUGGESTIONS = [
  { question: t('draftReply'), mode: 'draft' },
  { question: t('summarise'), mode: 'answer' },
] as const;

export function DraftDialog({
  context,
  onInsert,
  onClose,
}: SlotProps['composer.tools'] & { onClose: () => void }): ReactNode {
  const [chatId] = useState(createId);
  const chat = useAssistantChat(chatId, context);

  function insertText(text: string): void {
    onClose();
    onInsert(text);
  }

  return (
    <Dialog title={t('assistant')} layout="list" onClose={onClose}>
      <ChatPanel
        chat={chat}
        draftKey={`assistant/${context?.id ?? 'new'}`}
        initialMode="draft"
        onInsert={insertText}
        onOpenSource={onClose}
      >
        <EmptyState
          icon={Sparkles}
          title={t('draftTitle')}
          message={t('draftMessage')}
          action={
            context && (
              <Column gap={8}>
                {SUGGESTIONS.map(({ question, mode }) => (
                  <Button
                    key={mode}
                    label={question}
                    isDisabled={chat.isBusy}
                    onPress={() => void chat.askQuestion(question, mode)}
                  />
                ))}
              </Column>
            )
          }
        />
      </ChatPanel>
    </Dialog>
  );
}
