import { LegendList, type LegendListRef } from '@legendapp/list/react-native';
import { type ReactNode, useImperativeHandle, useRef } from 'react';
import { type LayoutChangeEvent, type ScrollView, StyleSheet } from 'react-native';

import { revealFocusedInput } from '../keyboard.ts';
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
export function List<TItem extends { id: string }>({ ref, onLayout, ...props }: ListProps<TItem>): ReactNode {
  const listRef = useRef<LegendListRef>(null);
  useImperativeHandle(ref, () => createHandle(listRef.current as LegendListRef), []);

  function handleLayout(event: LayoutChangeEvent): void {
    onLayout?.(event);
    revealFocusedInput(listRef.current?.getNativeScrollRef() as ScrollView | undefined);
  }

  return (
    <LegendList
      keyboardDismissMode="on-drag"
      {...props}
      ref={listRef}
      keyExtractor={getItemId}
      recycleItems={false}
      keyboardShouldPersistTaps="handled"
      style={styles.list}
      onLayout={handleLayout}
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, minHeight: 0 },
});
