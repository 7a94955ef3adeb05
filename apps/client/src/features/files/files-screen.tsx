import { FILES } from '@atrium/domain/files/rows';
import type { ReactNode } from 'react';

import { useHasLevel, useUserId } from '#platform/data/viewer.ts';
import { useRememberedView } from '#platform/shell/address-state.ts';
import { Screen } from '#platform/shell/screen.tsx';
import { SegmentedControl } from '#ui/segmented-control.tsx';
import { useTheme } from '#ui/theme.tsx';
import { Toolbar } from '#ui/toolbar.tsx';

import { AddButtons } from './add-buttons.tsx';
import { FolderContents } from './folder-contents.tsx';
import { ItemList, LayoutButton } from './item-list.tsx';
import { usePagedItems, useSharedItems } from './queries.ts';
import { t } from './translations.ts';

const VIEWS = ['mine', 'recent', 'shared', 'trash'] as const;
const VIEW_OPTIONS = VIEWS.map((value) => ({ value, label: t(value) }));

function RecentItems(): ReactNode {
  return (
    <ItemList view="recent" result={usePagedItems({ where: { isFolder: false, trashState: 'none' } })} />
  );
}

function SharedItems(): ReactNode {
  return <ItemList view="shared" result={useSharedItems()} />;
}

function TrashedItems(): ReactNode {
  const ownerId = useUserId();
  return <ItemList view="trash" result={usePagedItems({ where: { trashState: 'direct', ownerId } })} />;
}

export function FilesScreen(): ReactNode {
  const { isPhone } = useTheme();
  const [view, setView] = useRememberedView(FILES, VIEWS, 'mine');
  const canCreate = useHasLevel(FILES, 'write');

  return (
    <Screen
      title={t('files')}
      isLarge
      parentHref="/more"
      actions={
        <>
          <LayoutButton />
          {canCreate && view === 'mine' && <AddButtons folderId={null} />}
        </>
      }
    >
      <Toolbar>
        <SegmentedControl
          label={t('views')}
          options={VIEW_OPTIONS}
          value={view}
          isWide={isPhone}
          onChange={setView}
        />
      </Toolbar>
      {view === 'mine' && <FolderContents folderId={null} canEdit={canCreate} />}
      {view === 'recent' && <RecentItems />}
      {view === 'shared' && <SharedItems />}
      {view === 'trash' && <TrashedItems />}
    </Screen>
  );
}
