import type { ScrollView } from 'react-native';

import type { ListHandle } from '../list.tsx';
import { GUTTER } from '../tokens.ts';
import { COLUMN_GAP } from './metrics.ts';
import type { Point } from './types.ts';

const EDGE_ZONE_SIZE = 48;
const MAX_SCROLL_PIXELS_PER_MS = 0.8;

/** Negative near the start of an axis and positive near its end. It grows towards the edge. */
function getScrollSpeed(position: number, length: number): number {
  const depth = Math.min(position - EDGE_ZONE_SIZE, 0) || Math.max(position - length + EDGE_ZONE_SIZE, 0);
  return clampNumber(depth / EDGE_ZONE_SIZE, -1, 1) * MAX_SCROLL_PIXELS_PER_MS;
}

function clampNumber(value: number, min: number, max: number): number {
  return Math.max(min, Math.min(max, value));
}

interface BoardLayout {
  readonly width: number;
  readonly columnWidth: number;
  readonly columnIds: readonly string[];
}

/** Maps points to columns and cards from the lists' own positions, so it also covers cards that are not mounted. */
export class BoardGeometry {
  private layout: BoardLayout = { width: 0, columnWidth: 0, columnIds: [] };
  private scrollView: ScrollView | null = null;
  private scrollX = 0;
  private headerHeight = 0;
  private readonly listsByColumnId = new Map<string, ListHandle | null>();

  setLayout(layout: BoardLayout): void {
    this.layout = layout;
  }

  setScrollView(scrollView: ScrollView | null): void {
    this.scrollView = scrollView;
  }

  setScrollX(scrollX: number): void {
    this.scrollX = scrollX;
  }

  setHeaderHeight(height: number): void {
    this.headerHeight = height;
  }

  setList(columnId: string, list: ListHandle | null): void {
    this.listsByColumnId.set(columnId, list);
  }

  /** Returns the index of the nearest column. */
  getColumnIndex(x: number): number {
    const { columnWidth, columnIds } = this.layout;
    const index = Math.floor((x + this.scrollX - GUTTER + COLUMN_GAP / 2) / (columnWidth + COLUMN_GAP));
    return clampNumber(index, 0, columnIds.length - 1);
  }

  getColumnLeft(columnIndex: number): number {
    return GUTTER + columnIndex * (this.layout.columnWidth + COLUMN_GAP) - this.scrollX;
  }

  isOverList({ x, y }: Point): boolean {
    const left = this.getColumnLeft(this.getColumnIndex(x));
    return y >= this.headerHeight && x >= left && x <= left + this.layout.columnWidth;
  }

  /** With the column's card count as `cardIndex`, returns the bottom of its last card. */
  getCardTop(columnIndex: number, cardIndex: number): number {
    const list = this.getList(columnIndex);
    if (!list || list.getMetrics().itemCount === 0) return this.headerHeight;

    const { itemCount, scrollOffset } = list.getMetrics();
    const { top, height } = list.getItemLayout(Math.min(cardIndex, itemCount - 1));
    return this.headerHeight + (cardIndex < itemCount ? top : top + height) - scrollOffset;
  }

  /** Returns a fractional card index: 2.5 is the middle of the third card. Below the last card it is `cardCount`. */
  getCardPosition(columnIndex: number, cardCount: number, y: number): number {
    const firstVisibleIndex = Math.max(0, this.getList(columnIndex)?.getMetrics().firstVisibleIndex ?? 0);

    for (let index = firstVisibleIndex; index < cardCount; index += 1) {
      const top = this.getCardTop(columnIndex, index);
      const bottom = this.getCardTop(columnIndex, index + 1);
      if (y < bottom) return index + Math.max(0, y - top) / (bottom - top);
    }
    return cardCount;
  }

  /** Scrolls the board, and the column under `point`, while `point` is near their edges. */
  scrollNearEdges(point: Point, elapsedMs: number): void {
    const { width, columnWidth, columnIds } = this.layout;
    const maxScrollX = 2 * GUTTER + columnIds.length * (columnWidth + COLUMN_GAP) - COLUMN_GAP - width;
    const scrollX = clampNumber(this.scrollX + getScrollSpeed(point.x, width) * elapsedMs, 0, maxScrollX);
    if (scrollX !== this.scrollX) this.scrollView?.scrollTo({ x: scrollX, animated: false });
    this.scrollX = scrollX;

    const list = this.getList(this.getColumnIndex(point.x));
    if (!list) return;

    const { scrollOffset, viewportHeight, contentHeight } = list.getMetrics();
    const distance = getScrollSpeed(point.y - this.headerHeight, viewportHeight) * elapsedMs;
    const offset = clampNumber(scrollOffset + distance, 0, contentHeight - viewportHeight);
    if (distance !== 0 && offset !== scrollOffset) list.scrollToOffset(offset);
  }

  private getList(columnIndex: number): ListHandle | null | undefined {
    return this.listsByColumnId.get(this.layout.columnIds[columnIndex] ?? '');
  }
}
