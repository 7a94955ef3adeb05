import type { Conversation } from '@atrium/domain/chat/rows';
import AtSign from '@lucide/icons/icons/at-sign';
import BellOff from '@lucide/icons/icons/bell-off';
import Globe from '@lucide/icons/icons/globe';
import Users from '@lucide/icons/icons/users';
import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { useClient } from '#platform/data/client.ts';
import { useUserId } from '#platform/data/viewer.ts';
import { getFirstName, useUserName } from '#platform/people/directory.ts';
import { UserAvatar } from '#platform/people/user-avatar.tsx';
import { IconTile } from '#ui/avatar.tsx';
import { CountBadge } from '#ui/badge.tsx';
import { formatRecentTime } from '#ui/format.ts';
import { type Glyph, Icon } from '#ui/icon.tsx';
import { ListRow } from '#ui/list-row.tsx';
import { Row } from '#ui/stack.tsx';
import type { ColorName } from '#ui/tokens.ts';

import { preloadConversation } from '../prefetch-messages.ts';
import { t } from '../translations.ts';
import { useConversationTitle } from '../use-conversation-title.ts';
import type { ConversationSummary } from './use-conversations.ts';

function usePreview({ type, lastAuthorId, lastMessagePreview: text }: Conversation): string {
  const userId = useUserId();
  const authorName = useUserName(lastAuthorId ?? userId);

  if (lastAuthorId === null) return t('noMessages');
  if (text === '') return t('messageDeleted');
  if (lastAuthorId === userId) return t('ownPreview', { text });
  return type === 'direct' ? text : t('authorPreview', { author: getFirstName(authorName), text });
}

function StatusMark({ label, glyph, color }: { label: string; glyph: Glyph; color: ColorName }): ReactNode {
  return (
    <View accessible role="img" aria-label={label}>
      <Icon glyph={glyph} size={16} color={color} />
    </View>
  );
}

interface ConversationRowProps extends ConversationSummary {
  isSelected: boolean;
  onOpen?: (conversationId: string) => void;
}

export const ConversationRow = memo(function ConversationRow({
  conversation,
  unreadCount,
  badgeCount,
  hasMention,
  notificationLevel,
  isSelected,
  onOpen,
}: ConversationRowProps): ReactNode {
  const userId = useUserId();
  const client = useClient();
  const title = useConversationTitle(conversation);
  const preview = usePreview(conversation);
  const otherUserId = conversation.previewMemberIds.find((id) => id !== userId) ?? userId;

  function preloadMessages(): void {
    preloadConversation(client, conversation.id);
  }

  function openConversation(): void {
    onOpen?.(conversation.id);
    router.navigate(`/chat/${conversation.id}`);
  }

  return (
    <ListRow
      role="link"
      leading={
        conversation.type === 'direct' ? (
          <UserAvatar userId={otherUserId} showPresence />
        ) : (
          <IconTile glyph={conversation.isOpen ? Globe : Users} isSelected={isSelected} />
        )
      }
      title={title}
      preview={preview}
      time={formatRecentTime(conversation.lastMessageAt)}
      badge={
        <Row gap={4}>
          {notificationLevel !== 'all' && (
            <StatusMark label={t(`notify_${notificationLevel}`)} glyph={BellOff} color="text3" />
          )}
          {hasMention && <StatusMark label={t('mentioned')} glyph={AtSign} color="accent" />}
          <CountBadge count={unreadCount} isQuiet={badgeCount === 0} />
        </Row>
      }
      isUnread={badgeCount > 0}
      isSelected={isSelected}
      hasDivider
      onHoverIn={preloadMessages}
      onPressIn={preloadMessages}
      onPress={openConversation}
    />
  );
});
