import { defaultRangeExtractor, type Range, useVirtualizer } from '@tanstack/react-virtual';
import { useCallback, useDeferredValue, useEffect, useEffectEvent, useLayoutEffect } from 'react';
import { Dimensions } from 'react-native';

import {
  getDistanceToLastRow,
  measureRow,
  observeScrollOffset,
  observeViewport,
  type RowVirtualizer,
} from './observers.web.ts';
import type { ListProps } from './types.ts';

const OVERSCAN_PIXELS = 300;
/** A list within this distance of its end follows new items. */
const FOLLOW_DISTANCE_PIXELS = 64;
const DEFAULT_EDGE_THRESHOLD = 0.5;

/** Calls `onReached` when the edge comes near, and again if it is still near after `rowCount` changed. */
function useEdgeCallback(isNear: boolean, rowCount: number, onReached: (() => void) | undefined): void {
  const reportEdge = useEffectEvent(() => onReached?.());

  useEffect(() => {
    if (isNear) reportEdge();
  }, [isNear, rowCount]);
}

interface RowVirtualizerOptions<TItem> extends ListProps<TItem> {
  getScrollElement: () => HTMLElement | null;
  /** The offset of the first row in the scrolled content. */
  headerBottom: number;
}

/** A row holds `numColumns` items. */
export function useRowVirtualizer<TItem extends { id: string }>({
  getScrollElement,
  headerBottom,
  data,
  estimatedItemSize,
  numColumns = 1,
  alwaysRender,
  initialScrollAtEnd,
  initialScrollIndex,
  maintainScrollAtEnd,
  maintainVisibleContentPosition,
  onEndReachedThreshold = DEFAULT_EDGE_THRESHOLD,
  onEndReached,
  onStartReached,
}: RowVirtualizerOptions<TItem>): RowVirtualizer {
  const rowCount = Math.ceil(data.length / numColumns);
  const getRowKey = useCallback((index: number) => data[index * numColumns]?.id ?? index, [data, numColumns]);
  const listMountedIndexes = useCallback(
    (range: Range) => {
      const indexes = new Set(defaultRangeExtractor(range));
      for (const id of alwaysRender?.keys ?? []) {
        const itemIndex = data.findIndex((item) => item.id === id);
        if (itemIndex !== -1) indexes.add(Math.floor(itemIndex / numColumns));
      }
      return [...indexes].sort((left, right) => left - right);
    },
    [data, numColumns, alwaysRender],
  );

  // oxlint-disable-next-line react/incompatible-library -- The app is built without React Compiler.
  const virtualizer = useVirtualizer<HTMLElement, HTMLElement>({
    count: rowCount,
    getScrollElement,
    scrollMargin: headerBottom,
    getItemKey: getRowKey,
    estimateSize: () => estimatedItemSize,
    rangeExtractor: listMountedIndexes,
    // The first paint does not wait for the rows outside the viewport.
    overscan: useDeferredValue(Math.ceil(OVERSCAN_PIXELS / estimatedItemSize), 0),
    initialOffset: (initialScrollAtEnd ? rowCount : (initialScrollIndex?.index ?? 0)) * estimatedItemSize,
    // The viewport is not measured yet, and the window's height is close to it.
    scrollPaddingStart:
      initialScrollIndex && initialScrollIndex.viewPosition * Dimensions.get('window').height,
    anchorTo: maintainVisibleContentPosition || maintainScrollAtEnd ? 'end' : 'start',
    followOnAppend: maintainScrollAtEnd,
    scrollEndThreshold: maintainScrollAtEnd ? FOLLOW_DISTANCE_PIXELS : -Infinity,
    // ScrollView replaces its element's `scrollTo`, which the default calls.
    scrollToFn: (offset, { adjustments = 0 }) => getScrollElement()?.scroll({ top: offset + adjustments }),
    measureElement: measureRow,
    observeElementOffset: observeScrollOffset,
    observeElementRect: observeViewport,
  });

  const scrollToInitialPosition = useEffectEvent(() => {
    if (initialScrollAtEnd) virtualizer.scrollToEnd();
    else if (initialScrollIndex) virtualizer.scrollToIndex(initialScrollIndex.index, { align: 'start' });
  });
  // The first rows are measured before they are painted, and their real heights move the position.
  const hasMeasuredRows = virtualizer.itemSizeCache.size > 0;
  useLayoutEffect(() => scrollToInitialPosition(), [hasMeasuredRows]);

  const viewportHeight = virtualizer.scrollRect?.height ?? 0;
  const isNearStart = (virtualizer.scrollOffset ?? 0) < DEFAULT_EDGE_THRESHOLD * viewportHeight;
  const isNearEnd = getDistanceToLastRow(virtualizer) < onEndReachedThreshold * viewportHeight;
  useEdgeCallback(isNearStart, rowCount, onStartReached);
  useEdgeCallback(isNearEnd, rowCount, onEndReached);

  return virtualizer;
}
