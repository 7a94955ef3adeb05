import { type ReactElement, type ReactNode, useEffect, useMemo, useRef, useState } from 'react';

import { List, type ListHandle } from './list.tsx';

const INITIAL_ITEM_COUNT = 200;

interface IncrementalListProps<TItem> {
  data: readonly TItem[];
  extraData?: unknown;
  /** When it changes, as a filter does, the list scrolls to its start. */
  resetKey?: string;
  estimatedItemSize: number;
  ListFooterComponent?: ReactElement;
  renderItem: (info: { item: TItem; index: number }) => ReactNode;
}

/** For tens of thousands of items. A `List` lays out all its items on each change, so this passes it more as it scrolls. */
export function IncrementalList<TItem extends { id: string }>({
  data,
  resetKey,
  ...props
}: IncrementalListProps<TItem>): ReactNode {
  const [itemCount, setItemCount] = useState(INITIAL_ITEM_COUNT);
  const items = useMemo(() => data.slice(0, itemCount), [data, itemCount]);
  const listRef = useRef<ListHandle>(null);

  useEffect(() => {
    const list = listRef.current;
    if (list?.getMetrics().scrollOffset) list.scrollToOffset(0);
  }, [resetKey]);

  return (
    <List
      {...props}
      ref={listRef}
      data={items}
      onEndReachedThreshold={2}
      onEndReached={() => setItemCount(Math.max(itemCount, items.length * 2))}
    />
  );
}
