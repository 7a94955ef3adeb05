import { CHAT } from '@atrium/domain/chat/rows';
import { useGlobalSearchParams } from 'expo-router';
import CheckCheck from 'lucide-react-native/icons/check-check';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import SquarePen from 'lucide-react-native/icons/square-pen';
import { type ReactNode, useState } from 'react';

import { useHasLevel } from '#platform/data/viewer.ts';
import { Screen } from '#platform/shell/screen.tsx';
import { EmptyResult } from '#platform/shell/unavailable.tsx';
import { Button, HeaderButton } from '#ui/button.tsx';
import { EmptyState } from '#ui/empty-state.tsx';
import { List } from '#ui/list.tsx';
import { SegmentedControl } from '#ui/segmented-control.tsx';
import { Column } from '#ui/stack.tsx';
import { useTheme } from '#ui/theme.tsx';

import { ConversationRow } from './conversation-row.tsx';
import { NewConversationDialog } from './new-conversation-dialog.tsx';
import { t } from './translations.ts';
import { useConversations } from './use-conversations.ts';

const FILTERS = ['all', 'unread'] as const;
const FILTER_OPTIONS = FILTERS.map((value) => ({ value, label: t(value) }));

export function ConversationListScreen(): ReactNode {
  const { isPhone } = useTheme();
  const { conversationId } = useGlobalSearchParams<{ conversationId?: string }>();
  const selectedId = isPhone ? undefined : conversationId;
  const canCreate = useHasLevel(CHAT, 'write');
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('all');
  const [isCreating, setIsCreating] = useState(false);
  const { summaries, ...result } = useConversations();

  // The open conversation stays in the list after it has been read.
  const shownSummaries = summaries.filter(
    ({ id, unreadCount }) => filter === 'all' || unreadCount > 0 || id === selectedId,
  );
  const newButtonProps = { icon: SquarePen, onPress: (): void => setIsCreating(true) };

  return (
    <Screen
      title={t('chat')}
      isLarge
      actions={canCreate && <HeaderButton {...newButtonProps} label={t('new')} />}
    >
      {!isPhone && summaries.length > 0 && (
        <Column padding={8}>
          <SegmentedControl
            label={t('filter')}
            options={FILTER_OPTIONS}
            value={filter}
            onChange={setFilter}
          />
        </Column>
      )}
      {shownSummaries.length > 0 && (
        <List
          data={shownSummaries}
          extraData={selectedId}
          estimatedItemSize={isPhone ? 71 : 55}
          renderItem={({ item }) => (
            <ConversationRow
              conversation={item.conversation}
              unreadCount={item.unreadCount}
              isSelected={item.id === selectedId}
            />
          )}
        />
      )}
      {shownSummaries.length === 0 && summaries.length > 0 && (
        <EmptyState icon={CheckCheck} title={t('noUnreadTitle')} message={t('noUnreadMessage')} />
      )}
      {summaries.length === 0 && (
        <EmptyResult result={result}>
          <EmptyState
            icon={MessageCircle}
            title={t('emptyTitle')}
            message={t('emptyMessage')}
            action={
              canCreate && (
                <Button {...newButtonProps} variant="primary" isLarge label={t('newConversation')} />
              )
            }
          />
        </EmptyResult>
      )}
      {isCreating && <NewConversationDialog onClose={() => setIsCreating(false)} />}
    </Screen>
  );
}
