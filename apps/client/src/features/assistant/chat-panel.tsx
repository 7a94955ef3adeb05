import { ASSISTANT } from '@atrium/domain/assistant/rows';
import CircleAlert from '@lucide/icons/icons/circle-exclamation-point';
import CloudOff from '@lucide/icons/icons/cloud-off';
import Lock from '@lucide/icons/icons/lock';
import { type ReactNode, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useDraftText, useIsOffline } from '#platform/data/client.ts';
import { useHasLevel } from '#platform/data/viewer.ts';
import { Banner } from '#ui/banner.tsx';
import { Composer } from '#ui/composer/composer.tsx';
import { ScrollView } from '#ui/scroll-view.tsx';
import { SegmentedControl } from '#ui/segmented-control.tsx';
import { Column, Row } from '#ui/stack.tsx';
import { GUTTER } from '#ui/tokens.ts';

import { t } from './translations.ts';
import { type TurnHandlers, TurnView } from './turn-view.tsx';
import type { AssistantChat, Mode } from './use-assistant-chat.ts';

const MODE_OPTIONS = (['answer', 'draft'] as const).map((value) => ({ value, label: t(value) }));

interface QuestionComposerProps {
  chat: AssistantChat;
  draftKey: string;
  initialMode: Mode;
}

function QuestionComposer({ chat, draftKey, initialMode }: QuestionComposerProps): ReactNode {
  const [text, setText] = useDraftText(draftKey);
  const [mode, setMode] = useState(initialMode);
  const isOffline = useIsOffline();
  const canAsk = useHasLevel(ASSISTANT, 'write');
  if (!canAsk) return <Banner tone="accent" icon={Lock} title={t('readOnly')} />;

  async function submitQuestion(): Promise<void> {
    if (await chat.askQuestion(text, mode)) setText('');
  }

  return (
    <Column style={styles.column}>
      <Column gap={8} style={styles.controls}>
        {isOffline && <Banner tone="warning" icon={CloudOff} isInset title={t('offlineMessage')} />}
        {chat.error !== undefined && <Banner tone="danger" icon={CircleAlert} isInset title={chat.error} />}
        <Row>
          <SegmentedControl label={t('mode')} options={MODE_OPTIONS} value={mode} onChange={setMode} />
        </Row>
      </Column>
      <Composer
        label={t('question')}
        placeholder={t(`${mode}Placeholder`)}
        value={text}
        canSend={text.trim() !== '' && !chat.isBusy && !isOffline}
        onChangeText={setText}
        onSend={() => void submitQuestion()}
      />
    </Column>
  );
}

/** A chat's turns above its composer. `children` shows while it has none. */
export function ChatPanel({
  onInsert,
  onOpenSource,
  children,
  ...composerProps
}: QuestionComposerProps & TurnHandlers & { children: ReactNode }): ReactNode {
  const { turns, isBusy, askQuestion } = composerProps.chat;
  const scrollViewRef = useRef<ScrollView>(null);

  return (
    <>
      {turns.length === 0 ? (
        children
      ) : (
        <ScrollView
          ref={scrollViewRef}
          role="log"
          aria-label={t('assistant')}
          contentContainerStyle={[styles.column, styles.turns]}
          onContentSizeChange={() => scrollViewRef.current?.scrollToEnd({ animated: false })}
        >
          {turns.map((turn) => (
            <TurnView
              key={turn.id}
              turn={turn}
              onInsert={onInsert}
              onOpenSource={onOpenSource}
              onRetry={
                turn === turns.at(-1) && !isBusy
                  ? () => void askQuestion(turn.question, turn.mode)
                  : undefined
              }
            />
          ))}
        </ScrollView>
      )}
      <QuestionComposer {...composerProps} />
    </>
  );
}

const styles = StyleSheet.create({
  column: { width: '100%', maxWidth: 760, alignSelf: 'center' },
  turns: { gap: 24, padding: GUTTER },
  controls: { paddingHorizontal: GUTTER, paddingVertical: 8 },
});
