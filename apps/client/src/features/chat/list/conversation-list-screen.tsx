import { CHAT } from '@atrium/domain/chat/rows';
import Archive from '@lucide/icons/icons/archive';
import CheckCheck from '@lucide/icons/icons/check-check';
import Globe from '@lucide/icons/icons/globe';
import MessageCircle from '@lucide/icons/icons/message-circle';
import NotebookPen from '@lucide/icons/icons/notebook-pen';
import SquarePen from '@lucide/icons/icons/square-pen';
import Users from '@lucide/icons/icons/users';
import { router, useGlobalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { useHasLevel } from '#platform/data/viewer.ts';
import { useAddressChoice } from '#platform/shell/address-state.ts';
import { Screen } from '#platform/shell/screen.tsx';
import { EmptyResult } from '#platform/shell/unavailable.tsx';
import { Banner } from '#ui/banner.tsx';
import { Button, HeaderButton } from '#ui/button.tsx';
import { EmptyState } from '#ui/empty-state.tsx';
import { List } from '#ui/list.tsx';
import { MenuButton, type MenuItem } from '#ui/menu.tsx';
import { SegmentedControl } from '#ui/segmented-control.tsx';
import { Column } from '#ui/stack.tsx';
import { useTheme } from '#ui/theme.tsx';
import { GUTTER } from '#ui/tokens.ts';

import { getChatComponent } from '../lazy.ts';
import { t } from '../translations.ts';
import { useStartConversation } from '../use-start-conversation.ts';
import { ConversationRow } from './conversation-row.tsx';
import { type ConversationSummary, useConversations } from './use-conversations.ts';

const NewConversationDialog = getChatComponent('NewConversationDialog');
const OpenGroupsDialog = getChatComponent('OpenGroupsDialog');

const FILTERS = ['all', 'unread', 'mentions', 'archived'] as const;

type Filter = (typeof FILTERS)[number];

const FILTER_OPTIONS = (['all', 'unread', 'mentions'] as const).map((value) => ({ value, label: t(value) }));

/** The selected conversation stays in the list after it has been read. */
function matchesFilter(
  { conversation, unreadCount, hasMention }: ConversationSummary,
  filter: Filter,
  isSelected: boolean,
): boolean {
  if (conversation.isArchived || filter === 'archived') {
    return conversation.isArchived && filter === 'archived';
  }
  return isSelected || { all: true, unread: unreadCount > 0, mentions: hasMention }[filter];
}

function EmptyList({ filter, action }: { filter: Filter; action: ReactNode }): ReactNode {
  if (filter === 'all') {
    return (
      <EmptyState icon={MessageCircle} title={t('emptyTitle')} message={t('emptyMessage')} action={action} />
    );
  }
  if (filter === 'archived') {
    return <EmptyState icon={Archive} title={t('noArchivedTitle')} message={t('noArchivedMessage')} />;
  }

  return (
    <EmptyState
      icon={CheckCheck}
      title={t('noUnreadTitle')}
      message={t(filter === 'unread' ? 'noUnreadMessage' : 'noMentionsMessage')}
    />
  );
}

export function ConversationListScreen(): ReactNode {
  const { isPhone } = useTheme();
  const { conversationId, create } = useGlobalSearchParams<{ conversationId?: string; create?: string }>();
  const selectedId = isPhone ? undefined : conversationId;
  const canCreate = useHasLevel(CHAT, 'write');
  const startConversation = useStartConversation();
  const [filter, setFilter] = useAddressChoice('filter', FILTERS);
  const [chosenDialog, setDialog] = useState<'conversation' | 'group' | 'openGroups'>();
  const dialog = create === 'conversation' ? create : chosenDialog;
  const { summaries, ...result } = useConversations();

  const shownSummaries = summaries.filter((summary) =>
    matchesFilter(summary, filter, summary.id === selectedId),
  );
  const closeDialog = (): void => {
    setDialog(undefined);
    if (create) router.setParams({ create: undefined });
  };
  const newButtonProps = { icon: SquarePen, onPress: (): void => setDialog('conversation') };
  const creationItems: MenuItem[] = [
    { label: t('newGroup'), icon: Users, onSelect: () => setDialog('group') },
    { label: t('notesToSelf'), icon: NotebookPen, onSelect: () => void startConversation([]) },
  ];
  const menuItems: MenuItem[] = [
    ...(canCreate ? creationItems : []),
    { label: t('openGroups'), icon: Globe, onSelect: () => setDialog('openGroups') },
    { label: t('archived'), icon: Archive, onSelect: () => setFilter('archived') },
  ];

  return (
    <Screen
      title={t('chat')}
      isLarge
      actions={
        <>
          <MenuButton label={t('listOptions')} items={menuItems} />
          {canCreate && <HeaderButton {...newButtonProps} label={t('new')} />}
        </>
      }
    >
      {filter === 'archived' && (
        <Banner
          tone="accent"
          icon={Archive}
          title={t('archived')}
          action={<Button variant="link" label={t('showAll')} onPress={() => setFilter('all')} />}
        />
      )}
      {filter !== 'archived' && summaries.length > 0 && (
        <Column style={{ paddingVertical: 8, paddingHorizontal: isPhone ? GUTTER : 8 }}>
          <SegmentedControl
            label={t('filter')}
            options={FILTER_OPTIONS}
            value={filter}
            onChange={setFilter}
          />
        </Column>
      )}
      {shownSummaries.length > 0 ? (
        <List
          data={shownSummaries}
          extraData={selectedId}
          estimatedItemSize={isPhone ? 71 : 55}
          renderItem={({ item }) => <ConversationRow {...item} isSelected={item.id === selectedId} />}
        />
      ) : (
        <EmptyResult result={result}>
          <EmptyList
            filter={filter}
            action={
              canCreate && (
                <Button {...newButtonProps} variant="primary" isLarge label={t('newConversation')} />
              )
            }
          />
        </EmptyResult>
      )}
      {(dialog === 'conversation' || dialog === 'group') && (
        <NewConversationDialog isAlwaysGroup={dialog === 'group'} onClose={closeDialog} />
      )}
      {dialog === 'openGroups' && <OpenGroupsDialog onClose={closeDialog} />}
    </Screen>
  );
}
