import { LegendList, type LegendListProps, type LegendListRef } from '@legendapp/list/react-native';
import type { ReactNode, Ref } from 'react';
import { StyleSheet } from 'react-native';

type ListProps<TItem> = LegendListProps<TItem> & { ref?: Ref<LegendListRef> };

function getItemId(item: { id: string }): string {
  return item.id;
}

/** A virtualised list that fills its pane. Rows render again only when their item or `extraData` changes. */
export function List<TItem extends { id: string }>(props: ListProps<TItem>): ReactNode {
  return (
    <LegendList
      keyExtractor={getItemId}
      recycleItems={false}
      keyboardShouldPersistTaps="handled"
      style={styles.list}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, minHeight: 0 },
});
