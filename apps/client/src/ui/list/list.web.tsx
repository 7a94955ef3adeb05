import { type CSSProperties, memo, type ReactNode, useImperativeHandle, useRef, useState } from 'react';
import { type LayoutChangeEvent, ScrollView, StyleSheet, View, type ViewStyle } from 'react-native';

import type { RowVirtualizer } from './observers.web.ts';
import type { ListHandle, ListProps } from './types.ts';
import { useRowVirtualizer } from './use-row-virtualizer.web.ts';

const ROW_STYLE: CSSProperties = { position: 'absolute', insetInline: 0, display: 'grid' };

interface CellProps<TItem> extends Pick<ListProps<TItem>, 'renderItem' | 'extraData' | 'itemsAreEqual'> {
  item: TItem;
  index: number;
}

function Cell<TItem>({ item, index, renderItem }: CellProps<TItem>): ReactNode {
  return renderItem({ item, index });
}

function areCellsEqual<TItem>(previous: CellProps<TItem>, next: CellProps<TItem>): boolean {
  const { itemsAreEqual = Object.is } = next;
  return previous.extraData === next.extraData && itemsAreEqual(previous.item, next.item);
}

const MemoizedCell = memo(Cell, areCellsEqual) as typeof Cell;

function createHandle(virtualizer: RowVirtualizer): ListHandle {
  return {
    getMetrics: () => ({
      itemCount: virtualizer.options.count,
      firstVisibleIndex: virtualizer.range?.startIndex ?? -1,
      lastVisibleIndex: virtualizer.range?.endIndex ?? -1,
      scrollOffset: virtualizer.scrollOffset ?? 0,
      viewportHeight: virtualizer.scrollRect?.height ?? 0,
      contentHeight: virtualizer.getTotalSize(),
    }),
    getItemLayout(index) {
      const { start = 0, size = 0 } = virtualizer.measurementsCache[index] ?? {};
      return { top: start - virtualizer.options.scrollMargin, height: size };
    },
    scrollToOffset: (offset) => virtualizer.scrollToOffset(offset),
    scrollToEnd: () => virtualizer.scrollToEnd(),
    scrollIndexIntoView: (index) => virtualizer.scrollToIndex(index),
  };
}

/**
 * A virtualised list that fills its pane. In a browser, LegendList shows its first rows only after three frames,
 * and is 40 kB larger than TanStack Virtual.
 */
export function List<TItem extends { id: string }>({ ref, ...props }: ListProps<TItem>): ReactNode {
  const { numColumns = 1, renderItem, extraData, itemsAreEqual } = props;
  const scrollViewRef = useRef<ScrollView>(null);
  const [headerBottom, setHeaderBottom] = useState(0);
  // A hidden element cannot scroll, so a list that maintains its position takes new data once it is shown again.
  const [dataWhenHidden, setDataWhenHidden] = useState<readonly TItem[]>();
  const data = dataWhenHidden ?? props.data;

  const virtualizer = useRowVirtualizer({
    ...props,
    data,
    headerBottom,
    getScrollElement: () => scrollViewRef.current?.getScrollableNode() as HTMLElement | null,
  });
  useImperativeHandle(ref, () => createHandle(virtualizer), [virtualizer]);

  function handleLayout(event: LayoutChangeEvent): void {
    const isHidden = event.nativeEvent.layout.width === 0;
    setDataWhenHidden(isHidden && virtualizer.options.anchorTo === 'end' ? data : undefined);
    if (!isHidden) props.onLayout?.(event);
  }

  function handleHeaderLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (layout.width > 0) setHeaderBottom(layout.y + layout.height);
  }

  function renderCells(rowIndex: number): ReactNode {
    const firstIndex = rowIndex * numColumns;

    return data
      .slice(firstIndex, firstIndex + numColumns)
      .map((item, columnIndex) => (
        <MemoizedCell
          key={item.id}
          item={item}
          index={firstIndex + columnIndex}
          renderItem={renderItem}
          extraData={extraData}
          itemsAreEqual={itemsAreEqual}
        />
      ));
  }

  const gridTemplateColumns = `repeat(${numColumns}, minmax(0, 1fr))`;
  return (
    <ScrollView
      ref={scrollViewRef}
      style={styles.list}
      contentContainerStyle={[props.alignItemsAtEnd && styles.alignedAtEnd, props.contentContainerStyle]}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={props.onScroll}
      onLayout={handleLayout}
    >
      <View onLayout={handleHeaderLayout}>{props.ListHeaderComponent}</View>
      <div style={{ position: 'relative', height: virtualizer.getTotalSize() }}>
        {virtualizer.getVirtualItems().map(({ key, index, start }) => (
          <div
            key={key}
            ref={virtualizer.measureElement}
            data-index={index}
            data-list-row
            style={{ ...ROW_STYLE, gridTemplateColumns, top: start - headerBottom }}
          >
            {renderCells(index)}
          </div>
        ))}
      </div>
      {props.ListFooterComponent}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The virtualizer corrects the scroll offset, which the browser's scroll anchoring would do a second time.
  list: { flex: 1, minHeight: 0, overflowAnchor: 'none' } as ViewStyle,
  alignedAtEnd: { flexGrow: 1, justifyContent: 'flex-end' },
});
