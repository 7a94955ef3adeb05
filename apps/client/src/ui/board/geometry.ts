import type { LegendListRef } from '@legendapp/list/react-native';
import type { ScrollView } from 'react-native';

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
  private readonly listsByColumnId = new Map<string, LegendListRef | null>();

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

  setList(columnId: string, list: LegendListRef | null): void {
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
    const list = this.getList(columnIndex)?.getState();
    if (!list || list.data.length === 0) return this.headerHeight;

    const lastIndex = list.data.length - 1;
    const offset =
      cardIndex > lastIndex
        ? list.positionAtIndex(lastIndex) + (list.sizeAtIndex(lastIndex) || 0)
        : list.positionAtIndex(cardIndex);
    return this.headerHeight + offset - list.scroll;
  }

  /** Returns a fractional card index: 2.5 is the middle of the third card. Below the last card it is `cardCount`. */
  getCardPosition(columnIndex: number, cardCount: number, y: number): number {
    const firstVisibleIndex = Math.max(0, this.getList(columnIndex)?.getState().start ?? 0);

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

    const { scroll, scrollLength, contentLength } = list.getState();
    const distance = getScrollSpeed(point.y - this.headerHeight, scrollLength) * elapsedMs;
    const offset = clampNumber(scroll + distance, 0, contentLength - scrollLength);
    if (distance !== 0 && offset !== scroll) void list.scrollToOffset({ offset, animated: false });
  }

  private getList(columnIndex: number): LegendListRef | null | undefined {
    return this.listsByColumnId.get(this.layout.columnIds[columnIndex] ?? '');
  }
}
