import type { Message } from '@atrium/domain/chat/rows';
import ArrowDown from '@lucide/icons/icons/arrow-down';
import MessageCircle from '@lucide/icons/icons/message-circle';
import { type ReactElement, type ReactNode, type Ref, useImperativeHandle, useRef, useState } from 'react';
import { type NativeScrollEvent, StyleSheet } from 'react-native';

import { useUserId } from '#platform/data/viewer.ts';
import { EmptyResult } from '#platform/shell/unavailable.tsx';
import { EmptyState } from '#ui/empty-state.tsx';
import { List, type ListHandle } from '#ui/list.tsx';
import { ScrollView } from '#ui/scroll-view.tsx';
import { Column } from '#ui/stack.tsx';

import { MessageActionsProvider } from '../message/message-actions-provider.tsx';
import { MessageRow } from '../message/message-row.tsx';
import { t } from '../translations.ts';
import { FloatingButton } from './floating-button.tsx';
import type { TimelineScope } from './timeline.ts';
import type { Anchor } from './use-anchor.ts';
import { useMessageWindow } from './use-message-window.ts';
import { type ReadPosition, useReadState } from './use-read-state.ts';
import { useTimeline } from './use-timeline.ts';

/** The share of the viewport that lies above the anchor. */
const ANCHOR_VIEW_POSITION = 0.25;

export interface MessageListHandle {
  showLatest(): void;
  findLastOwnMessage(): Message | undefined;
}

interface MessageListProps {
  ref: Ref<MessageListHandle>;
  scope: TimelineScope;
  position: ReadPosition;
  anchor: Anchor;
  canWrite: boolean;
  header: ReactElement | undefined;
  /** Replaces this list with one that is anchored at the end. */
  onMoveToEnd: () => void;
}

export function MessageList({
  ref,
  scope,
  position,
  anchor,
  canWrite,
  header,
  onMoveToEnd,
}: MessageListProps): ReactNode {
  const userId = useUserId();
  const listRef = useRef<ListHandle>(null);
  const { messages, isReady, hasNewer, loadOlder, loadNewer, ...result } = useMessageWindow(
    scope,
    position.lastSequence,
    anchor.sequence,
  );
  const items = useTimeline(scope, messages, position.lastSequence);
  const isShown = isReady && items.length > 0;
  const isViewingOldMessages = anchor.isLinked && hasNewer;
  const { unreadDividerSequence, markUnreadFrom } = useReadState(
    scope,
    position,
    isShown && !isViewingOldMessages,
  );
  const [isFarFromEnd, setIsFarFromEnd] = useState(false);
  // Following the end any earlier would skip each newer page as it loads.
  const [hasReachedEnd, setHasReachedEnd] = useState(!hasNewer);
  const [initialIndex, setInitialIndex] = useState<number>();
  if (isShown && initialIndex === undefined) {
    setInitialIndex(items.findIndex((item) => item.message.sequence === anchor.sequence));
  }

  function showLatest(): void {
    if (hasNewer) onMoveToEnd();
    else listRef.current?.scrollToEnd();
  }

  function handleEndReached(): void {
    if (hasNewer) loadNewer();
    else setHasReachedEnd(true);
  }

  // LegendList reports one edge per gesture, so it misses the start after a fling from the end.
  function handleScroll({
    contentOffset,
    contentSize,
    layoutMeasurement: { height },
  }: NativeScrollEvent): void {
    const distanceFromEnd = contentSize.height - contentOffset.y - height;
    setIsFarFromEnd(distanceFromEnd > height);
    if (contentOffset.y < height) loadOlder();
    if (distanceFromEnd < height) handleEndReached();
  }

  useImperativeHandle(ref, () => ({
    showLatest,
    findLastOwnMessage: () =>
      messages.findLast((message) => message.authorId === userId && !message.deletedAt),
  }));

  const initialScrollProps =
    initialIndex === undefined || initialIndex === -1
      ? { initialScrollAtEnd: true }
      : {
          initialScrollIndex: {
            index: initialIndex,
            viewPosition: ANCHOR_VIEW_POSITION,
            viewPositionFallback: 'start' as const,
          },
        };

  return (
    <MessageActionsProvider scope={scope} canWrite={canWrite} onMarkUnread={markUnreadFrom}>
      <Column isFlexible role="log" aria-label={t(scope.parentId ? 'replies' : 'messages')}>
        {isShown ? (
          <List
            ref={listRef}
            data={items}
            extraData={unreadDividerSequence}
            estimatedItemSize={56}
            {...initialScrollProps}
            alignItemsAtEnd={!header}
            maintainScrollAtEnd={hasReachedEnd}
            maintainVisibleContentPosition
            keyboardDismissMode="interactive"
            contentContainerStyle={styles.content}
            ListHeaderComponent={header}
            renderItem={({ item }) => (
              <MessageRow
                {...item}
                isFirstUnread={item.message.sequence === unreadDividerSequence}
                isLinked={anchor.isLinked && item.message.sequence === anchor.sequence}
              />
            )}
            onScroll={(event) => handleScroll(event.nativeEvent)}
            onStartReached={loadOlder}
            onEndReached={handleEndReached}
          />
        ) : (
          <ScrollView contentContainerStyle={[styles.content, styles.grown]}>
            {header}
            <EmptyResult result={result}>
              {!header && (
                <EmptyState icon={MessageCircle} title={t('noMessages')} message={t('noMessagesHint')} />
              )}
            </EmptyResult>
          </ScrollView>
        )}
        {isShown && (hasNewer || isFarFromEnd) && (
          <FloatingButton edge="bottom" icon={ArrowDown} label={t('jumpToLatest')} onPress={showLatest} />
        )}
      </Column>
    </MessageActionsProvider>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 8 },
  grown: { flexGrow: 1 },
});
