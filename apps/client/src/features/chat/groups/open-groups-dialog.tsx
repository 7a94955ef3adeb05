import { joinConversation } from '@atrium/domain/chat/requests';
import { conversationKind, openGroupKind } from '@atrium/domain/chat/rows';
import type { RowOf } from '@atrium/domain/engine/kind';
import { matchesFilterText } from '@atrium/domain/search/fold';
import Globe from '@lucide/icons/icons/globe';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { useClient } from '#platform/data/client.ts';
import { useRow, useRows } from '#platform/data/rows.ts';
import { describeError } from '#platform/errors.ts';
import { EmptyResult } from '#platform/shell/unavailable.tsx';
import { IconTile } from '#ui/avatar.tsx';
import { Button } from '#ui/button.tsx';
import { Dialog } from '#ui/dialog.tsx';
import { EmptyState } from '#ui/empty-state.tsx';
import { compareText } from '#ui/format.ts';
import { List } from '#ui/list.tsx';
import { SearchField } from '#ui/search-field.tsx';
import { Column } from '#ui/stack.tsx';
import { GUTTER } from '#ui/tokens.ts';

import { t } from '../translations.ts';
import { ActionRow } from './action-row.tsx';

function OpenGroupRow({
  group,
  onClose,
}: {
  group: RowOf<typeof openGroupKind>;
  onClose: () => void;
}): ReactNode {
  const { id, title, memberCount } = group;
  const { api } = useClient();
  const isMember = useRow(conversationKind, id).row !== undefined;
  const [request, setRequest] = useState<{ isBusy?: boolean; error?: string }>({});

  function joinGroup(): void {
    setRequest({ isBusy: true });
    api.sendRequest(joinConversation, { id }).then(
      () => setRequest({}),
      (error: unknown) => setRequest({ error: describeError(error) }),
    );
  }

  function openGroup(): void {
    onClose();
    router.navigate(`/chat/${id}`);
  }

  return (
    <ActionRow
      leading={<IconTile glyph={Globe} />}
      title={title}
      detail={t('memberCount', { count: memberCount })}
      error={request.error}
    >
      {isMember ? (
        <Button label={t('open')} aria-label={t('openNamedGroup', { title })} onPress={openGroup} />
      ) : (
        <Button
          variant="primary"
          label={t('join')}
          aria-label={t('joinGroup', { title })}
          isBusy={request.isBusy}
          onPress={joinGroup}
        />
      )}
    </ActionRow>
  );
}

export function OpenGroupsDialog({ onClose }: { onClose: () => void }): ReactNode {
  const [filterText, setFilterText] = useState('');
  const { rows, ...result } = useRows(openGroupKind);
  const groups = rows
    .filter((group) => matchesFilterText(group.title, filterText))
    .sort((left, right) => compareText(left.title, right.title));

  return (
    <Dialog title={t('openGroups')} layout="list" onClose={onClose}>
      <Column padding={GUTTER}>
        <SearchField label={t('searchGroups')} value={filterText} onChangeText={setFilterText} />
      </Column>
      {groups.length > 0 ? (
        <List
          data={groups}
          estimatedItemSize={60}
          renderItem={({ item }) => <OpenGroupRow group={item} onClose={onClose} />}
        />
      ) : (
        <EmptyResult result={result}>
          <EmptyState icon={Globe} title={t('noOpenGroupsTitle')} message={t('noOpenGroupsMessage')} />
        </EmptyResult>
      )}
    </Dialog>
  );
}
