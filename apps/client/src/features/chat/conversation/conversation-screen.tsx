import {
  type Conversation,
  conversationKind,
  type ReadMarker,
  readMarkerKind,
} from '@atrium/domain/chat/rows';
import { countUnreadMessages } from '@atrium/domain/chat/unread';
import MessagesSquare from '@lucide/icons/icons/messages-square';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { useRow, useRows } from '#platform/data/rows.ts';
import { useUserId } from '#platform/data/viewer.ts';
import { useHotkeys } from '#platform/hotkeys/use-hotkeys.ts';
import { getPresenceLabel } from '#platform/presence/presence-labels.ts';
import { usePresence } from '#platform/presence/use-presence.ts';
import { useShownRow } from '#platform/presence/use-shown-row.ts';
import { Screen } from '#platform/shell/screen.tsx';
import { MissingRow } from '#platform/shell/unavailable.tsx';
import { Slot } from '#platform/slot.tsx';
import { Column } from '#ui/stack.tsx';
import { useTheme } from '#ui/theme.tsx';

import { type ConversationParameters, useOpenThread } from '../hrefs.ts';
import { useUnreadThreads } from '../list/use-conversations.ts';
import { FloatingButton } from '../timeline/floating-button.tsx';
import { TimelineView } from '../timeline/timeline-view.tsx';
import { t } from '../translations.ts';
import { useConversationTitle } from '../use-conversation-title.ts';
import { ConversationMenu } from './conversation-menu.tsx';
import { ThreadPane } from './thread-pane.tsx';

function useSubtitle({ type, memberCount, previewMemberIds, isOpen }: Conversation): string | undefined {
  const userId = useUserId();
  const presence = usePresence(type === 'direct' ? previewMemberIds.find((id) => id !== userId) : undefined);
  if (type === 'direct') return memberCount === 1 ? t('onlyYouHint') : presence && getPresenceLabel(presence);

  const members = t('memberCount', { count: memberCount });
  return isOpen ? t('openSubtitle', { members }) : members;
}

/** Opens the newest thread with unread replies, whose parent message may not be loaded. */
function UnreadThreadsButton(): ReactNode {
  const { conversationId, thread } = useLocalSearchParams<ConversationParameters>();
  const openThread = useOpenThread(conversationId);
  const threads = useUnreadThreads().filter(
    (marker) => marker.conversationId === conversationId && marker.parentId !== thread,
  );
  const [newestThread] = threads;

  return (
    newestThread && (
      <FloatingButton
        edge="top"
        icon={MessagesSquare}
        label={t('unreadThreads', { count: threads.length })}
        onPress={() => openThread(newestThread.parentId)}
      />
    )
  );
}

const COMPOSER_HOTKEYS = [
  { keys: ['Enter'], label: t('sendMessage') },
  { keys: ['Shift+Enter'], label: t('startLine') },
  { keys: ['ArrowUp'], label: t('editLastMessage') },
];

function ConversationView({
  conversation,
  marker,
}: {
  conversation: Conversation;
  marker: ReadMarker;
}): ReactNode {
  const { isPhone } = useTheme();
  const title = useConversationTitle(conversation);
  const subtitle = useSubtitle(conversation);
  useShownRow(conversationKind, conversation.id);
  useHotkeys(COMPOSER_HOTKEYS);

  return (
    <Screen
      title={title}
      subtitle={subtitle}
      parentHref="/chat"
      actions={
        <>
          {!conversation.isArchived && <Slot name="conversation.actions" conversationId={conversation.id} />}
          <ConversationMenu conversation={conversation} marker={marker} />
        </>
      }
    >
      <Column isFlexible>
        <TimelineView
          conversation={conversation}
          parentId={null}
          lastSequence={conversation.lastSequence}
          unreadCount={countUnreadMessages(conversation, marker)}
          placeholder={isPhone ? t('message') : t('messageTo', { title })}
        />
        <UnreadThreadsButton />
      </Column>
    </Screen>
  );
}

export function ConversationScreen(): ReactNode {
  const { isPhone } = useTheme();
  const { conversationId, thread } = useLocalSearchParams<ConversationParameters>();
  const { row: conversation, ...conversationResult } = useRow(conversationKind, conversationId);
  const markerResult = useRows(readMarkerKind, { where: { conversationId } });
  const [marker] = markerResult.rows;

  if (!conversation || !marker) {
    return (
      <Screen title={t('chat')} parentHref="/chat">
        <MissingRow result={conversation ? markerResult : conversationResult} />
      </Screen>
    );
  }

  return (
    <>
      {!(isPhone && thread) && (
        <ConversationView key={conversation.id} conversation={conversation} marker={marker} />
      )}
      {thread ? <ThreadPane key={thread} conversation={conversation} parentId={thread} /> : null}
    </>
  );
}
