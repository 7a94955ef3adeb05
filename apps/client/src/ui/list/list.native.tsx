import { LegendList, type LegendListRef } from '@legendapp/list/react-native';
import { type ReactNode, useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';

import type { ListHandle, ListProps } from './types.ts';

function getItemId(item: { id: string }): string {
  return item.id;
}

function createHandle(list: LegendListRef): ListHandle {
  return {
    getMetrics() {
      const { data, start, end, scroll, scrollLength, contentLength } = list.getState();
      return {
        itemCount: data.length,
        firstVisibleIndex: start,
        lastVisibleIndex: end,
        scrollOffset: scroll,
        viewportHeight: scrollLength,
        contentHeight: contentLength,
      };
    },
    getItemLayout(index) {
      const state = list.getState();
      return { top: state.positionAtIndex(index), height: state.sizeAtIndex(index) || 0 };
    },
    scrollToOffset: (offset) => void list.scrollToOffset({ offset, animated: false }),
    scrollToEnd: () => void list.scrollToEnd({ animated: false }),
    scrollIndexIntoView: (index) => void list.scrollIndexIntoView({ index, animated: false }),
  };
}

/** A virtualised list that fills its pane. */
export function List<TItem extends { id: string }>({ ref, ...props }: ListProps<TItem>): ReactNode {
  const listRef = useRef<LegendListRef>(null);
  useImperativeHandle(ref, () => createHandle(listRef.current as LegendListRef), []);

  return (
    <LegendList
      {...props}
      ref={listRef}
      keyExtractor={getItemId}
      recycleItems={false}
      keyboardShouldPersistTaps="handled"
      style={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, minHeight: 0 },
});
