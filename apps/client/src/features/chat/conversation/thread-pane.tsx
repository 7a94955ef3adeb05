import { type Conversation, type Message, messageKind } from '@atrium/domain/chat/rows';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useRow, useRows } from '#platform/data/rows.ts';
import { useShownRow } from '#platform/presence/use-shown-row.ts';
import { Screen } from '#platform/shell/screen.tsx';
import { MissingRow } from '#platform/shell/unavailable.tsx';
import { Divider } from '#ui/divider.tsx';
import { countDaysBetween } from '#ui/format.ts';
import { Column, Row } from '#ui/stack.tsx';
import { Text } from '#ui/text.tsx';
import { useTheme } from '#ui/theme.tsx';
import { GUTTER } from '#ui/tokens.ts';

import { useUnreadReplyCount } from '../list/use-conversations.ts';
import { MessageRow } from '../message/message-row.tsx';
import { TimelineView } from '../timeline/timeline-view.tsx';
import { useReactionsByMessageId } from '../timeline/use-timeline.ts';
import { t } from '../translations.ts';
import { useConversationTitle } from '../use-conversation-title.ts';

function ThreadHeader({ parent }: { parent: Message }): ReactNode {
  const { conversationId, sequence } = parent;
  const reactions = useReactionsByMessageId(conversationId).get(parent.id);
  // An old parent can arrive by the feed, and earlier reactions come only with a page.
  useRows(messageKind, {
    where: { conversationId, parentId: null, sequence: { gte: sequence, lte: sequence } },
  });

  return (
    <>
      <MessageRow
        id={parent.id}
        message={parent}
        reactions={reactions}
        startsDay={countDaysBetween(parent.createdAt) > 0}
        startsRun
      />
      <Row gap={12} style={styles.count}>
        <Text variant="caption" weight={600} color="text3">
          {parent.replyCount > 0 ? t('replyCount', { count: parent.replyCount }) : t('noReplies')}
        </Text>
        <Column isFlexible>
          <Divider />
        </Column>
      </Row>
    </>
  );
}

export function ThreadPane({
  conversation,
  parentId,
}: {
  conversation: Conversation;
  parentId: string;
}): ReactNode {
  const { isPhone } = useTheme();
  const title = useConversationTitle(conversation);
  const { row: parent, ...result } = useRow(messageKind, parentId);
  const unreadCount = useUnreadReplyCount(parentId);
  useShownRow(messageKind, parentId);

  function closeThread(): void {
    if (isPhone && router.canDismiss()) router.dismiss();
    else router.setParams({ thread: undefined, reply: undefined });
  }

  return (
    <Screen title={t('thread')} subtitle={title} isDetailPane onLeave={closeThread}>
      {parent?.conversationId === conversation.id ? (
        <TimelineView
          conversation={conversation}
          parentId={parentId}
          lastSequence={parent.replyCount}
          unreadCount={unreadCount}
          placeholder={t('replyInThread')}
          header={<ThreadHeader parent={parent} />}
        />
      ) : (
        <MissingRow result={result} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  count: { paddingHorizontal: GUTTER, paddingTop: 12, paddingBottom: 4 },
});
