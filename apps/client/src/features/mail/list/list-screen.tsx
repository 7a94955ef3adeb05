import { MAIL, type MailAccount } from '@atrium/domain/mail/rows';
import ListChecks from '@lucide/icons/icons/list-checks';
import MailSearch from '@lucide/icons/icons/mail-search';
import X from '@lucide/icons/icons/x';
import { type ReactNode, useState } from 'react';

import { useHasLevel } from '#platform/data/viewer.ts';
import { useHotkeys } from '#platform/hotkeys/use-hotkeys.ts';
import { Screen } from '#platform/shell/screen.tsx';
import { useBackButton } from '#platform/shell/use-back-button.ts';
import { Button, IconButton } from '#ui/button.tsx';
import { Row } from '#ui/stack.tsx';
import { createStyleHook, useTheme } from '#ui/theme.tsx';

import { RefusalBanner } from '../account/refusal-banner.tsx';
import { SyncBanner } from '../account/sync-banner.tsx';
import { ActionButtons } from '../actions/action-buttons.tsx';
import { ComposeButton } from '../compose/compose-buttons.tsx';
import { getFolderName } from '../folders.ts';
import { useMailView } from '../mail-view.ts';
import { t } from '../translations.ts';
import { FolderMenu } from './folder-menu.tsx';
import { SearchForm } from './search-form.tsx';
import { ThreadList } from './thread-list.tsx';

function FolderScreen({ account }: { account: MailAccount }): ReactNode {
  const styles = useStyles();
  const { isPhone, layout } = useTheme();
  const hasFolderPane = layout === 'desktop';
  const canWrite = useHasLevel(MAIL, 'write');
  const { folder, threads, setSearch } = useMailView();
  const [checkedIds, setCheckedIds] = useState<ReadonlySet<string>>();
  const checkedThreads = threads.filter(({ id }) => checkedIds?.has(id));
  const folderName = folder ? getFolderName(folder) : t('mail');

  const startSearch = (): void => setSearch({ q: '' });
  const endSelection = (): void => setCheckedIds(undefined);

  function toggleThread(id: string): void {
    const newIds = new Set(checkedIds);
    if (!newIds.delete(id)) newIds.add(id);
    setCheckedIds(newIds);
  }

  useBackButton(checkedIds && endSelection);
  useHotkeys([
    { keys: ['/'], label: t('search'), run: startSearch },
    checkedIds && { keys: ['Escape'], label: t('endSelection'), run: endSelection },
  ]);

  const selectionActions = (
    <>
      <Button
        variant="quiet"
        label={t('selectAll')}
        onPress={() => setCheckedIds(new Set(threads.map(({ id }) => id)))}
      />
      <IconButton icon={X} label={t('endSelection')} onPress={endSelection} />
    </>
  );
  const folderActions = (
    <>
      <IconButton icon={MailSearch} label={t('search')} onPress={startSearch} />
      {canWrite && !isPhone && (
        <IconButton icon={ListChecks} label={t('select')} onPress={() => setCheckedIds(new Set())} />
      )}
      {!hasFolderPane && <FolderMenu account={account} />}
      {!hasFolderPane && <ComposeButton variant="quiet" isIconOnly />}
    </>
  );

  return (
    <Screen
      title={checkedIds ? t('selectedCount', { count: checkedThreads.length }) : folderName}
      subtitle={
        hasFolderPane && folder?.unreadCount ? t('unreadCount', { count: folder.unreadCount }) : undefined
      }
      isLarge={!hasFolderPane && !checkedIds}
      actions={checkedIds ? selectionActions : folderActions}
    >
      <SyncBanner account={account} />
      {account.refusal !== null && <RefusalBanner refusal={account.refusal} />}
      <ThreadList checkedIds={checkedIds} onToggle={canWrite ? toggleThread : undefined} />
      {checkedThreads.length > 0 && (
        <Row justify="space-around" padding={6} style={styles.actions}>
          <ActionButtons
            messages={checkedThreads.flatMap(({ messages }) => messages)}
            onRemoved={endSelection}
          />
        </Row>
      )}
    </Screen>
  );
}

export function ListScreen({ account }: { account: MailAccount }): ReactNode {
  const { folder, search, setSearch } = useMailView();
  const endSearch = (): void => setSearch(undefined);
  useBackButton(search && endSearch);
  if (!search) return <FolderScreen key={folder?.id} account={account} />;

  return (
    <Screen
      title={t('searchTitle')}
      actions={<IconButton icon={X} label={t('closeSearch')} onPress={endSearch} />}
    >
      <SearchForm search={search} onChange={setSearch} />
      <ThreadList />
    </Screen>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  actions: { borderTopWidth: 1, borderColor: colors.line },
}));
