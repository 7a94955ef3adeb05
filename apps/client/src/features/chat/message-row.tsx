import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { useUserName } from '#platform/people/directory.ts';
import { UserAvatar } from '#platform/people/user-avatar.tsx';
import { Divider } from '#ui/divider.tsx';
import { formatDay, formatTime } from '#ui/format.ts';
import { Column, Row } from '#ui/stack.tsx';
import { Text } from '#ui/text.tsx';
import { createStyleHook } from '#ui/theme.tsx';
import { GUTTER } from '#ui/tokens.ts';

import { MessageStatus } from './message-status.tsx';
import type { TimelineItem } from './timeline.ts';

const AVATAR_SIZE = 36;

export const MessageRow = memo(function MessageRow({
  message,
  status,
  entryId,
  startsDay,
  startsRun,
}: TimelineItem): ReactNode {
  const styles = useStyles();
  const authorName = useUserName(message.authorId);

  return (
    <View>
      {startsDay && <Divider label={formatDay(message.createdAt)} />}
      <Row role="article" gap={10} align="flex-start" style={[styles.row, startsRun && styles.firstOfRun]}>
        <View style={styles.gutter}>
          {startsRun && <UserAvatar userId={message.authorId} size={AVATAR_SIZE} />}
        </View>
        <Column isFlexible gap={2}>
          {startsRun && (
            <Row gap={8} align="baseline">
              <Text weight={600} numberOfLines={1} style={styles.author}>
                {authorName}
              </Text>
              <Text variant="caption" color="text3">
                {formatTime(message.createdAt)}
              </Text>
            </Row>
          )}
          <Text selectable color={entryId === undefined ? 'text' : 'text2'}>
            {message.body}
          </Text>
          <MessageStatus status={status} entryId={entryId} />
        </Column>
      </Row>
    </View>
  );
});

const useStyles = createStyleHook(({ isPhone }) => ({
  row: { paddingHorizontal: isPhone ? GUTTER : 20, paddingVertical: 1 },
  firstOfRun: { paddingTop: 10 },
  gutter: { width: AVATAR_SIZE },
  author: { flexShrink: 1 },
}));
