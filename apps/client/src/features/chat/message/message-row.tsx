import type { Message } from '@atrium/domain/chat/rows';
import { isMentioned } from '@atrium/domain/chat/unread';
import Pin from '@lucide/icons/icons/pin';
import { memo, type ReactNode } from 'react';
import { Platform, Pressable, View, type StyleProp, type ViewProps, type ViewStyle } from 'react-native';

import { AttachmentList } from '#platform/attachments/attachment-list.tsx';
import { useUserId } from '#platform/data/viewer.ts';
import { useUserName } from '#platform/people/directory.ts';
import { UserAvatar } from '#platform/people/user-avatar.tsx';
import { Badge } from '#ui/badge.tsx';
import { Divider } from '#ui/divider.tsx';
import { formatDay, formatTime } from '#ui/format.ts';
import { Row } from '#ui/stack.tsx';
import { Text } from '#ui/text.tsx';
import { createStyleHook, useTheme } from '#ui/theme.tsx';
import { GUTTER } from '#ui/tokens.ts';

import type { TimelineItem } from '../timeline/timeline.ts';
import { t } from '../translations.ts';
import { useMessageActions } from './message-actions.ts';
import { MessageBody } from './message-body.tsx';
import { MessageStatus } from './message-status.tsx';
import { MessageToolbar } from './message-toolbar.tsx';
import { ReactionBar } from './reactions.tsx';
import { ThreadSummary } from './thread-summary.tsx';
import { useIsHoveredOrFocused } from './use-is-hovered-or-focused.ts';

const AVATAR_SIZE = 36;
const TEXT_INDENT = AVATAR_SIZE + 10;

function MessageHeading({ message }: { message: Message }): ReactNode {
  const styles = useStyles();

  return (
    <Row gap={8}>
      <Text weight={600} numberOfLines={1} style={styles.author}>
        {useUserName(message.authorId)}
      </Text>
      <Text variant="caption" color="text3">
        {formatTime(message.createdAt)}
      </Text>
      {message.isPinned && <Badge icon={Pin} label={t('pinned')} />}
    </Row>
  );
}

/** A phone's screen reader announces no long press, so the space beside a message is its menu button. */
function getMenuButtonProps(openMenu: () => void): ViewProps {
  if (Platform.OS === 'web') return {};

  return {
    accessible: true,
    role: 'button',
    'aria-label': t('messageOptions'),
    accessibilityActions: [{ name: 'activate' }],
    onAccessibilityAction: openMenu,
    onAccessibilityTap: openMenu,
  };
}

interface MessageRowProps extends TimelineItem {
  isFirstUnread?: boolean;
  /** A link led to this message. */
  isLinked?: boolean;
}

export const MessageRow = memo(function MessageRow({
  isFirstUnread,
  isLinked,
  ...item
}: MessageRowProps): ReactNode {
  const { message, reactions, status, entryId, startsDay, startsRun } = item;
  const styles = useStyles();
  const { isInThread, showOverlay } = useMessageActions();
  const mentionsUser = isMentioned(message, useUserId());
  const [isActive, activityProps] = useIsHoveredOrFocused();
  const usesLongPress = useTheme().isPhone || Platform.OS !== 'web';
  const hasActions = status !== 'failed';
  const hasHeading = startsRun || isFirstUnread || message.isPinned;
  const handleLongPress =
    usesLongPress && hasActions ? (): void => showOverlay({ type: 'menu', item }) : undefined;

  const getRowStyle = (isHighlighted: boolean): StyleProp<ViewStyle> => [
    styles.row,
    hasHeading && styles.withHeading,
    isHighlighted && styles.active,
    mentionsUser && styles.mentioned,
    isLinked && styles.linked,
  ];

  const content = (
    <>
      {(hasHeading || handleLongPress) && (
        <View {...(handleLongPress && getMenuButtonProps(handleLongPress))} style={styles.gutter}>
          {hasHeading && <UserAvatar userId={message.authorId} size={AVATAR_SIZE} />}
        </View>
      )}
      {hasHeading && <MessageHeading message={message} />}
      <MessageBody message={message} isUnsent={entryId !== undefined} isSelectable={!usesLongPress} />
      <AttachmentList attachments={message.attachments} onLongPress={handleLongPress} />
      {reactions && <ReactionBar item={item} />}
      {message.replyCount > 0 && !isInThread && <ThreadSummary message={message} />}
      <MessageStatus status={status} entryId={entryId} />
    </>
  );

  return (
    <>
      {startsDay && <Divider label={formatDay(message.createdAt)} />}
      {isFirstUnread && <Divider label={t('new')} isAccented />}
      {usesLongPress ? (
        <Pressable
          role="article"
          accessible={false}
          tabIndex={Platform.OS === 'web' ? 0 : -1}
          style={({ pressed }) => getRowStyle(pressed)}
          // In a narrow browser window, Enter stands for the long press.
          onPress={({ type }) => type === 'keyup' && handleLongPress?.()}
          onLongPress={handleLongPress}
        >
          {content}
        </Pressable>
      ) : (
        <View role="article" tabIndex={0} style={getRowStyle(isActive)} {...activityProps}>
          {content}
          {isActive && hasActions && <MessageToolbar item={item} />}
        </View>
      )}
    </>
  );
});

const useStyles = createStyleHook(({ colors, isPhone }) => ({
  row: {
    gap: 2,
    paddingStart: (isPhone ? GUTTER : 20) + TEXT_INDENT,
    paddingEnd: isPhone ? GUTTER : 20,
    paddingVertical: 4,
    cursor: 'auto',
    outlineOffset: -2,
    userSelect: isPhone ? 'none' : 'auto',
  },
  withHeading: { paddingTop: 8 },
  active: { backgroundColor: colors.panel },
  mentioned: { backgroundColor: colors.accentSoft },
  linked: { backgroundColor: colors.warningSoft },
  gutter: { position: 'absolute', top: 8, bottom: 0, start: isPhone ? GUTTER : 20, width: AVATAR_SIZE },
  author: { flexShrink: 1 },
}));
