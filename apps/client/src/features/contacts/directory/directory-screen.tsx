import { CONTACTS } from '@atrium/domain/contacts/rows';
import Plus from '@lucide/icons/icons/plus';
import Search from '@lucide/icons/icons/search';
import { router, usePathname } from 'expo-router';
import { type ReactNode, useMemo } from 'react';

import { useHasLevel } from '#platform/data/viewer.ts';
import { Screen } from '#platform/shell/screen.tsx';
import { EmptyResult } from '#platform/shell/unavailable.tsx';
import { Button, HeaderButton } from '#ui/button.tsx';
import { EmptyState } from '#ui/empty-state.tsx';
import { IncrementalList } from '#ui/incremental-list.tsx';
import { useTheme } from '#ui/theme.tsx';

import { useFavouriteIds } from '../favourites.tsx';
import { companyLink, contactLink, teamLink } from '../links.ts';
import { t } from '../translations.ts';
import { DirectoryMenu } from './directory-menu.tsx';
import { DirectoryRow } from './directory-row.tsx';
import { DirectoryToolbar } from './directory-toolbar.tsx';
import { useDirectoryFilter } from './use-directory-filter.ts';
import { useDirectory } from './use-directory.ts';

const VIEWS = {
  people: {
    icon: contactLink.icon,
    createButton: { label: t('newContact'), onPress: (): void => router.navigate('/contacts/new') },
  },
  companies: {
    icon: companyLink.icon,
    createButton: { label: t('newCompany'), onPress: (): void => router.navigate('/contacts/companies/new') },
  },
  teams: { icon: teamLink.icon, createButton: undefined },
};

export function DirectoryScreen(): ReactNode {
  const hasColumns = useTheme().layout === 'desktop';
  const selectedId = usePathname().split('/').at(-1);
  const canWrite = useHasLevel(CONTACTS, 'write');
  const favouriteIds = useFavouriteIds();
  const { typedFilter, filter, setFilter } = useDirectoryFilter();
  const { items, ...loadState } = useDirectory(filter, favouriteIds);
  const rowState = useMemo(
    () => ({ selectedId, favouriteIds, hasColumns }),
    [selectedId, favouriteIds, hasColumns],
  );

  const { view, scope } = filter;
  const isFiltered = filter.query.trim() !== '';
  const createButton = canWrite ? VIEWS[view].createButton : undefined;
  const countText = t(`${view}Count`, { count: items.length });
  const subtitle = loadState.isComplete ? countText : t('partialCount', { countText });
  const hasItems = loadState.isLoaded && items.length > 0;
  const hasOnlyColleagues =
    loadState.isComplete && !isFiltered && scope === 'everyone' && items.every((item) => 'roleIds' in item);

  const emptyState = isFiltered ? (
    <EmptyState icon={Search} title={t('noMatchTitle')} message={t('noMatchMessage')} />
  ) : (
    <EmptyState
      icon={VIEWS[view].icon}
      title={t(`${view}EmptyTitle`)}
      message={t(`${view}EmptyMessage`)}
      action={createButton && <Button {...createButton} variant="primary" icon={Plus} isLarge />}
    />
  );

  return (
    <Screen
      title={t('contacts')}
      subtitle={hasItems ? subtitle : undefined}
      isLarge
      parentHref="/more"
      actions={
        <>
          <DirectoryMenu view={view} canWrite={canWrite} />
          {createButton && <HeaderButton {...createButton} variant="primary" icon={Plus} />}
        </>
      }
    >
      <DirectoryToolbar filter={typedFilter} onChange={setFilter} />
      {hasItems ? (
        <IncrementalList
          data={items}
          resetKey={JSON.stringify(filter)}
          extraData={rowState}
          estimatedItemSize={56}
          ListFooterComponent={hasOnlyColleagues ? emptyState : undefined}
          renderItem={({ item }) => (
            <DirectoryRow
              item={item}
              isSelected={item.id === selectedId}
              isFavourite={favouriteIds.has(item.id)}
              hasColumns={hasColumns}
              hasDivider
            />
          )}
        />
      ) : (
        <EmptyResult result={loadState}>{emptyState}</EmptyResult>
      )}
    </Screen>
  );
}
