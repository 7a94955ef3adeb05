import { type ChatMessage, MAX_CHAT_LENGTH } from '@atrium/domain/meetings/protocol';
import MessageSquare from '@lucide/icons/icons/message-square';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Composer } from '#ui/composer/composer.tsx';
import { EmptyState } from '#ui/empty-state.tsx';
import { formatTime } from '#ui/format.ts';
import { List } from '#ui/list.tsx';
import { Column, Row } from '#ui/stack.tsx';
import { Text } from '#ui/text.tsx';
import { GUTTER } from '#ui/tokens.ts';

import { t } from '../translations.ts';
import { useMeetingSession, useMeetingState } from './session-context.ts';

function MessageRow({ message }: { message: ChatMessage }): ReactNode {
  return (
    <Column style={styles.message}>
      <Row gap={8}>
        <Text weight={600} numberOfLines={1} style={styles.name}>
          {t(message.isGuest ? 'guestLabel' : 'memberLabel', { name: message.name })}
        </Text>
        <Text variant="caption" color="text3">
          {formatTime(message.sentAt)}
        </Text>
      </Row>
      <Text selectable>{message.text}</Text>
    </Column>
  );
}

export function ChatPanel(): ReactNode {
  const session = useMeetingSession();
  const messages = useMeetingState((state) => state.messages);
  const draft = useMeetingState((state) => state.chatDraft);
  const isJoined = useMeetingState(({ connection }) => connection === 'joined');
  const isTooLong = draft.length > MAX_CHAT_LENGTH;

  return (
    <Column isFlexible>
      {messages.length > 0 ? (
        <List
          data={messages}
          estimatedItemSize={56}
          alignItemsAtEnd
          initialScrollAtEnd
          maintainScrollAtEnd
          renderItem={({ item }) => <MessageRow message={item} />}
        />
      ) : (
        <EmptyState icon={MessageSquare} title={t('chatEmptyTitle')} message={t('chatEmptyMessage')} />
      )}
      {isTooLong && (
        <Text role="alert" variant="caption" color="danger" style={styles.message}>
          {t('chatTooLong', { count: MAX_CHAT_LENGTH })}
        </Text>
      )}
      <Composer
        label={t('messageEveryone')}
        placeholder={t('messageEveryone')}
        value={draft}
        canSend={isJoined && !isTooLong && draft.trim() !== ''}
        onChangeText={(text) => session.setChatDraft(text)}
        onSend={() => session.sendChatDraft()}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  message: { paddingHorizontal: GUTTER, paddingVertical: 6 },
  name: { flexShrink: 1 },
});
