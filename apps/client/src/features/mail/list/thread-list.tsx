import { MAX_SEARCH_RESULT_COUNT } from '@atrium/domain/mail/requests';
import MailSearch from '@lucide/icons/icons/mail-search';
import { router, useGlobalSearchParams } from 'expo-router';
import { type ReactNode } from 'react';

import { useHotkeys } from '#platform/hotkeys/use-hotkeys.ts';
import { EmptyResult } from '#platform/shell/unavailable.tsx';
import { Banner } from '#ui/banner.tsx';
import { EmptyState } from '#ui/empty-state.tsx';
import { List } from '#ui/list.tsx';

import { useMessageActions } from '../actions/use-message-actions.tsx';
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

  const openId = threads.find(({ messages }) => messages.some(({ id }) => id === (draftId ?? messageId)))?.id;

  useHotkeys([
    openId !== undefined && onToggle && { keys: ['x'], label: t('select'), run: () => onToggle(openId) },
  ]);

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
