import { type Conversation, conversationKind } from '@atrium/domain/chat/rows';
import type { LegendListRef } from '@legendapp/list/react-native';
import { useLocalSearchParams } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { type ReactNode, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRow } from '#platform/data/rows.ts';
import { Screen } from '#platform/shell/screen.tsx';
import { EmptyResult, MissingRow } from '#platform/shell/unavailable.tsx';
import { EmptyState } from '#ui/empty-state.tsx';
import { KeyboardAvoidingArea } from '#ui/keyboard.ts';
import { List } from '#ui/list.tsx';

import { MessageComposer } from './message-composer.tsx';
import { MessageRow } from './message-row.tsx';
import { t } from './translations.ts';
import { useConversationTitle } from './use-conversation-title.ts';
import { useMarkRead } from './use-mark-read.ts';
import { useTimeline } from './use-timeline.ts';

function ConversationView({ conversation }: { conversation: Conversation }): ReactNode {
  const title = useConversationTitle(conversation);
  const listRef = useRef<LegendListRef>(null);
  const { items, loadOlder, ...result } = useTimeline(conversation.id);
  useMarkRead(conversation, items.length > 0);

  return (
    <Screen
      title={title}
      subtitle={
        conversation.type === 'group' ? t('memberCount', { count: conversation.memberCount }) : undefined
      }
      parentHref="/chat"
    >
      <KeyboardAvoidingArea style={styles.fill}>
        <View role="log" aria-label={t('messages')} style={styles.fill}>
          {items.length > 0 && result.isLoaded ? (
            <List
              ref={listRef}
              data={items}
              estimatedItemSize={48}
              alignItemsAtEnd
              initialScrollAtEnd
              maintainScrollAtEnd
              maintainVisibleContentPosition
              keyboardDismissMode="interactive"
              contentContainerStyle={styles.messages}
              renderItem={({ item }) => <MessageRow {...item} />}
              onStartReached={loadOlder}
            />
          ) : (
            <EmptyResult
              result={{ ...result, isComplete: result.isComplete || conversation.lastSequence === 0 }}
            >
              <EmptyState icon={MessageCircle} title={t('noMessages')} message={t('noMessagesHint')} />
            </EmptyResult>
          )}
        </View>
        <MessageComposer
          conversationId={conversation.id}
          title={title}
          onSent={() => void listRef.current?.scrollToEnd({ animated: false })}
        />
      </KeyboardAvoidingArea>
    </Screen>
  );
}

export function ConversationScreen(): ReactNode {
  const { conversationId } = useLocalSearchParams<{ conversationId: string }>();
  const { row: conversation, ...result } = useRow(conversationKind, conversationId);
  if (conversation) return <ConversationView key={conversation.id} conversation={conversation} />;

  return (
    <Screen title={t('chat')} parentHref="/chat">
      <MissingRow result={result} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  messages: { paddingVertical: 12 },
});
