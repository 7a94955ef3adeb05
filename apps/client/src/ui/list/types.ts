import type { ReactElement, ReactNode, Ref } from 'react';
import type { ScrollViewProps } from 'react-native';

interface ListMetrics {
  readonly itemCount: number;
  readonly firstVisibleIndex: number;
  readonly lastVisibleIndex: number;
  readonly scrollOffset: number;
  readonly viewportHeight: number;
  readonly contentHeight: number;
}

export interface ListHandle {
  getMetrics(): ListMetrics;
  /** Relative to the first item. It is an estimate for an item that was never mounted. */
  getItemLayout(index: number): { top: number; height: number };
  scrollToOffset(offset: number): void;
  scrollToEnd(): void;
  scrollIndexIntoView(index: number): void;
}

type ForwardedProps = Pick<
  ScrollViewProps,
  'contentContainerStyle' | 'keyboardDismissMode' | 'onLayout' | 'onScroll'
>;

/** A subset of LegendList's props. Only phones use `keyboardDismissMode`. */
export interface ListProps<TItem> extends ForwardedProps {
  ref?: Ref<ListHandle>;
  data: readonly TItem[];
  /** An item renders again only when it or `extraData` changes. */
  renderItem: (info: { item: TItem; index: number }) => ReactNode;
  extraData?: unknown;
  itemsAreEqual?: (previous: TItem, next: TItem) => boolean;
  estimatedItemSize: number;
  numColumns?: number;
  /** The ids of items that stay mounted out of view. */
  alwaysRender?: { keys: string[] };
  ListHeaderComponent?: ReactElement | null;
  ListFooterComponent?: ReactElement | null;
  alignItemsAtEnd?: boolean;
  initialScrollAtEnd?: boolean;
  /** `viewPosition` is the share of the viewport that lies above the item. */
  initialScrollIndex?: { index: number; viewPosition: number; viewPositionFallback: 'start' };
  maintainScrollAtEnd?: boolean;
  /** Keeps the visible items in position when items are added or removed above them. */
  maintainVisibleContentPosition?: boolean;
  /** In viewport heights. */
  onEndReachedThreshold?: number;
  onEndReached?: () => void;
  onStartReached?: () => void;
}
