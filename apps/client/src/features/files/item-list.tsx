import Folder from '@lucide/icons/icons/folder';
import LayoutGrid from '@lucide/icons/icons/layout-grid';
import LayoutList from '@lucide/icons/icons/layout-list';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useLocalValue } from '#platform/data/client.ts';
import { EmptyResult } from '#platform/shell/unavailable.tsx';
import { IconButton } from '#ui/button.tsx';
import { EmptyState } from '#ui/empty-state.tsx';
import { List } from '#ui/list.tsx';
import { useTheme } from '#ui/theme.tsx';

import { ItemRow, ItemTile } from './item-views.tsx';
import type { ItemResult } from './queries.ts';
import { t } from './translations.ts';

const IS_GRID_KEY = 'files/isGrid';
const GRID_COLUMN_COUNTS = { phone: 2, tablet: 4, desktop: 6 };

export function LayoutButton(): ReactNode {
  const [isGrid, setIsGrid] = useLocalValue<boolean>(IS_GRID_KEY);

  return (
    <IconButton
      icon={isGrid ? LayoutList : LayoutGrid}
      label={t(isGrid ? 'showList' : 'showThumbnails')}
      onPress={() => setIsGrid(!isGrid)}
    />
  );
}

interface ItemListProps {
  view: 'folder' | 'recent' | 'shared' | 'trash';
  result: ItemResult;
  emptyAction?: ReactNode;
}

export function ItemList({ view, result, emptyAction }: ItemListProps): ReactNode {
  const { layout } = useTheme();
  const [isGrid] = useLocalValue<boolean>(IS_GRID_KEY);
  const columnCount = isGrid ? GRID_COLUMN_COUNTS[layout] : 1;

  return result.rows.length > 0 ? (
    <List
      key={columnCount}
      data={result.rows}
      numColumns={columnCount}
      estimatedItemSize={isGrid ? 190 : 60}
      contentContainerStyle={isGrid ? styles.grid : undefined}
      onEndReached={result.loadMore}
      onEndReachedThreshold={2}
      renderItem={({ item }) => (isGrid ? <ItemTile item={item} /> : <ItemRow item={item} />)}
    />
  ) : (
    <EmptyResult result={result}>
      <EmptyState
        icon={Folder}
        title={t(`${view}EmptyTitle`)}
        message={t(`${view}EmptyMessage`)}
        action={emptyAction}
      />
    </EmptyResult>
  );
}

const styles = StyleSheet.create({ grid: { padding: 8 } });
