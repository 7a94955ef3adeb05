import type { Conversation } from '@atrium/domain/chat/rows';
import { router } from 'expo-router';
import Users from 'lucide-react-native/icons/users';
import { memo, type ReactNode } from 'react';

import { useUserId } from '#platform/data/viewer.ts';
import { getFirstName, useUserName } from '#platform/people/directory.ts';
import { UserAvatar } from '#platform/people/user-avatar.tsx';
import { IconTile } from '#ui/avatar.tsx';
import { CountBadge } from '#ui/badge.tsx';
import { formatRecentTime } from '#ui/format.ts';
import { ListRow } from '#ui/list-row.tsx';

import { t } from './translations.ts';
import { useConversationTitle } from './use-conversation-title.ts';

function usePreview({ type, lastAuthorId, lastMessagePreview: text }: Conversation): string {
  const userId = useUserId();
  const authorName = useUserName(lastAuthorId ?? userId);

  if (lastAuthorId === null) return t('noMessages');
  if (lastAuthorId === userId) return t('ownPreview', { text });
  return type === 'direct' ? text : t('authorPreview', { author: getFirstName(authorName), text });
}

interface ConversationRowProps {
  conversation: Conversation;
  unreadCount: number;
  isSelected: boolean;
}

export const ConversationRow = memo(function ConversationRow({
  conversation,
  unreadCount,
  isSelected,
}: ConversationRowProps): ReactNode {
  const userId = useUserId();
  const title = useConversationTitle(conversation);
  const preview = usePreview(conversation);
  const otherUserId = conversation.previewMemberIds.find((id) => id !== userId) ?? userId;

  return (
    <ListRow
      role="link"
      leading={
        conversation.type === 'direct' ? (
          <UserAvatar userId={otherUserId} />
        ) : (
          <IconTile glyph={Users} isSelected={isSelected} />
        )
      }
      title={title}
      preview={preview}
      time={formatRecentTime(conversation.lastMessageAt)}
      badge={<CountBadge count={unreadCount} />}
      isUnread={unreadCount > 0}
      isSelected={isSelected}
      hasDivider
      onPress={() => router.navigate(`/chat/${conversation.id}`)}
    />
  );
});
