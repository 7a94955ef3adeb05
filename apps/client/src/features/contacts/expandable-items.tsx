import { type ReactNode, useState } from 'react';

import { Button } from '#ui/button.tsx';

import { t } from './translations.ts';

const INITIAL_ITEM_COUNT = 10;
const ITEMS_PER_EXPANSION = 50;

/** Renders the first few of `items` inside a scrolling page, with a button for more. */
export function ExpandableItems<TItem>({
  items,
  renderItem,
}: {
  items: readonly TItem[];
  renderItem: (item: TItem) => ReactNode;
}): ReactNode {
  const [shownCount, setShownCount] = useState(INITIAL_ITEM_COUNT);

  return (
    <>
      {items.slice(0, shownCount).map(renderItem)}
      {items.length > shownCount && (
        <Button
          variant="link"
          label={t('showMore', { count: items.length - shownCount })}
          onPress={() => setShownCount(shownCount + ITEMS_PER_EXPANSION)}
        />
      )}
    </>
  );
}
