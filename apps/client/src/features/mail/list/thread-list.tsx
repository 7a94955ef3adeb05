import { MAX_SEARCH_RESULT_COUNT } from '@atrium/domain/mail/requests';
import type { LegendListRef } from '@legendapp/list/react-native';
import { router, useGlobalSearchParams } from 'expo-router';
import MailSearch from 'lucide-react-native/icons/mail-search';
import { type ReactNode, useRef } from 'react';

import { EmptyResult } from '#platform/shell/unavailable.tsx';
import { Banner } from '#ui/banner.tsx';
import { EmptyState } from '#ui/empty-state.tsx';
import { List } from '#ui/list.tsx';

import { useMessageActions } from '../actions/use-message-actions.tsx';
import { useShortcuts } from '../actions/use-shortcuts.ts';
import { ComposeButton } from '../compose/compose-buttons.tsx';
import { getFolderIcon, getFolderName } from '../folders.ts';
import { getMessageHref } from '../hrefs.ts';
import { type Thread, useMailView } from '../mail-view.ts';
import { t } from '../translations.ts';
import { SwipeableRow } from './swipeable-row.tsx';
import { ThreadRow } from './thread-row.tsx';

interface ThreadListProps {
  /** It is set while threads are being selected. */
  checkedIds?: ReadonlySet<string> | undefined;
  /** Without it, threads can only be opened. */
  onToggle?: ((threadId: string) => void) | undefined;
}

function EmptyList(): ReactNode {
  const { folder, search, result } = useMailView();
  if (result.errorMessage) {
    return <EmptyState icon={MailSearch} title={t('searchFailed')} message={result.errorMessage} />;
  }
  if (search || !folder) {
    return <EmptyState icon={MailSearch} title={t('noResultsTitle')} message={t('noResultsMessage')} />;
  }

  return (
    <EmptyState
      icon={getFolderIcon(folder)}
      title={t('emptyTitle', { name: getFolderName(folder) })}
      message={t('emptyMessage')}
      action={<ComposeButton isLarge />}
    />
  );
}

function openThread({ latest }: Thread): void {
  router.navigate(getMessageHref(latest));
}

export function ThreadList({ checkedIds, onToggle }: ThreadListProps): ReactNode {
  const { search, threads, result, loadMore } = useMailView();
  const { messageId, draftId } = useGlobalSearchParams<{ messageId?: string; draftId?: string }>();
  const { moveToRole, confirmation } = useMessageActions();
  const listRef = useRef<LegendListRef>(null);
  const openIndex = threads.findIndex(({ messages }) =>
    messages.some(({ id }) => id === (draftId ?? messageId)),
  );
  const openId = threads[openIndex]?.id;

  function openThreadAt(index: number): void {
    const thread = threads[index];
    if (!thread) return;

    openThread(thread);
    void listRef.current?.scrollIndexIntoView({ index, animated: false });
  }

  useShortcuts({
    j: () => openThreadAt(openIndex + 1),
    k: () => openThreadAt(openIndex - 1),
    ...(openId && onToggle && { x: () => onToggle(openId) }),
  });

  if (threads.length === 0) {
    return (
      <EmptyResult result={result}>
        <EmptyList />
      </EmptyResult>
    );
  }

  return (
    <>
      <List
        ref={listRef}
        data={threads}
        extraData={[openId, checkedIds]}
        estimatedItemSize={79}
        onEndReached={loadMore}
        renderItem={({ item: thread }) => (
          <SwipeableRow
            isEnabled={onToggle !== undefined && !checkedIds}
            onSwipe={(role) => moveToRole(thread.messages, role)}
          >
            <ThreadRow
              thread={thread}
              isOpen={thread.id === openId}
              isChecked={checkedIds?.has(thread.id)}
              onPress={() => (checkedIds ? onToggle?.(thread.id) : openThread(thread))}
              onLongPress={onToggle && (() => onToggle(thread.id))}
            />
          </SwipeableRow>
        )}
      />
      {search && result.rows.length === MAX_SEARCH_RESULT_COUNT && (
        <Banner tone="accent" icon={MailSearch} title={t('resultLimit')} />
      )}
      {confirmation}
    </>
  );
}
