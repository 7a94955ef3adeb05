import type { Message } from '@atrium/domain/chat/rows';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { UserAvatar } from '#platform/people/user-avatar.tsx';
import { CountBadge } from '#ui/badge.tsx';
import { countDaysBetween, formatRecentTime } from '#ui/format.ts';
import { Row } from '#ui/stack.tsx';
import { Text } from '#ui/text.tsx';
import { RADIUS } from '#ui/tokens.ts';
import { Touchable } from '#ui/touchable.tsx';

import { useOpenThread } from '../hrefs.ts';
import { useUnreadReplyCount } from '../list/use-conversations.ts';
import { t } from '../translations.ts';

export function ThreadSummary({ message }: { message: Message }): ReactNode {
  const { id, conversationId, replierIds, replyCount } = message;
  const lastReplyAt = message.lastReplyAt ?? message.createdAt;
  const openThread = useOpenThread(conversationId);

  return (
    <Touchable hitSlop={10} style={styles.summary} onPress={() => openThread(id)}>
      <Row gap={2}>
        {replierIds.map((userId) => (
          <UserAvatar key={userId} userId={userId} size={20} />
        ))}
      </Row>
      <Text variant="label" weight={600} color="accent">
        {t('replyCount', { count: replyCount })}
      </Text>
      <CountBadge count={useUnreadReplyCount(id)} />
      <Text variant="caption" color="text3">
        {t(countDaysBetween(lastReplyAt) === 0 ? 'lastReplyTime' : 'lastReplyDay', {
          time: formatRecentTime(lastReplyAt),
        })}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    columnGap: 8,
    paddingVertical: 2,
    paddingEnd: 8,
    borderRadius: RADIUS.card,
  },
});
