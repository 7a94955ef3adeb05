import {
  observeElementOffset,
  observeElementRect,
  type Rect,
  type Virtualizer,
} from '@tanstack/react-virtual';

// The navigator hides other screens with `display: none`, which makes every size and offset 0. These observers
// keep the last visible values, so that a list is unchanged when its screen is shown again.

export type RowVirtualizer = Virtualizer<HTMLElement, HTMLElement>;

export function measureRow(
  element: HTMLElement,
  _entry: ResizeObserverEntry | undefined,
  virtualizer: RowVirtualizer,
): number {
  if (element.offsetWidth > 0) return element.offsetHeight;
  return virtualizer.measurementsCache[virtualizer.indexFromElement(element)]?.size ?? 0;
}

export function observeScrollOffset(
  virtualizer: RowVirtualizer,
  reportOffset: (offset: number, isScrolling: boolean) => void,
): (() => void) | undefined {
  return observeElementOffset(virtualizer, (offset, isScrolling) => {
    const isHidden = virtualizer.scrollElement?.offsetWidth === 0;
    reportOffset(isHidden ? (virtualizer.scrollOffset ?? 0) : offset, isScrolling);
  });
}

/** The distance from the bottom of the viewport to the bottom of the last row. It reads no layout. */
export function getDistanceToLastRow(virtualizer: RowVirtualizer): number {
  return virtualizer.options.scrollMargin + virtualizer.getTotalSize() - getViewportBottom(virtualizer);
}

function getViewportBottom({ scrollOffset, scrollRect }: RowVirtualizer): number {
  return (scrollOffset ?? 0) + (scrollRect?.height ?? 0);
}

/** Also keeps a list that follows its end there when a keyboard or a growing composer shrinks it. */
export function observeViewport(
  virtualizer: RowVirtualizer,
  reportRect: (rect: Rect) => void,
): (() => void) | undefined {
  return observeElementRect(virtualizer, (rect) => {
    if (rect.width === 0) return;

    const hasShrunk = rect.height < (virtualizer.scrollRect?.height ?? 0);
    const wasAtEnd = getDistanceToLastRow(virtualizer) <= virtualizer.options.scrollEndThreshold;
    reportRect(rect);
    if (hasShrunk && wasAtEnd) virtualizer.scrollToEnd();
  });
}
