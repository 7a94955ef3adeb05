import { Animated } from 'react-native';
import { createStore } from 'zustand';

import { BoardGeometry } from './geometry.ts';
import { describeMove, describeSortedMove } from './moves.ts';
import type { BoardProps, Card, CardMove, DragHandler, Point } from './types.ts';

/** Bounds the scroll distance of one frame, so that a stalled frame does not cause a jump. */
const MAX_FRAME_MS = 50;

export type BoardOptions<TCard extends Card> = Pick<BoardProps<TCard>, 'columns' | 'isSorted' | 'onMove'> &
  Partial<Pick<BoardProps<TCard>, 'onOpen'>>;

interface Drag {
  readonly cardId: string;
  /** From the card's corner to the pointer. */
  readonly grabOffset: Point;
  pointer: Point;
  frameId?: number;
}

/** Runs a drag outside React, so that moving the pointer renders nothing. */
export class DragController<TCard extends Card> implements DragHandler {
  readonly geometry = new BoardGeometry();
  readonly store = createStore<{ draggedCard?: TCard }>(() => ({}));
  readonly cardPosition = new Animated.ValueXY();
  readonly markerPosition = new Animated.ValueXY();
  private options: BoardOptions<TCard> = { columns: [] };
  private drag: Drag | undefined;

  /** Cards read the board's props here when they are used, so that a change of the board does not render each. */
  getOptions(): BoardOptions<TCard> {
    return this.options;
  }

  setOptions(options: BoardOptions<TCard>): void {
    this.options = options;
  }

  startDrag(point: Point): boolean {
    const { geometry, options } = this;
    if (!options.onMove || !geometry.isOverList(point)) return false;

    const columnIndex = geometry.getColumnIndex(point.x);
    const cards = options.columns[columnIndex]?.cards ?? [];
    const cardIndex = Math.floor(geometry.getCardPosition(columnIndex, cards.length, point.y));
    const card = cards[cardIndex];
    if (!card) return false;

    const grabOffset = {
      x: point.x - geometry.getColumnLeft(columnIndex),
      y: point.y - geometry.getCardTop(columnIndex, cardIndex),
    };
    this.drag = { cardId: card.id, grabOffset, pointer: point };
    this.updatePositions(this.drag);
    this.store.setState({ draggedCard: card });
    return true;
  }

  moveDrag(point: Point): void {
    const { drag } = this;
    if (!drag) return;

    drag.pointer = point;
    this.updatePositions(drag);
    if (drag.frameId === undefined) this.scheduleAutoScroll(drag);
  }

  dropCard(): void {
    const move = this.drag && this.describeDrop(this.drag);
    this.cancelDrag();
    if (move) this.options.onMove?.(move);
  }

  cancelDrag(): void {
    if (this.drag?.frameId !== undefined) cancelAnimationFrame(this.drag.frameId);
    this.drag = undefined;
    this.store.setState({ draggedCard: undefined });
  }

  private scheduleAutoScroll(drag: Drag, previousTime?: number): void {
    drag.frameId = requestAnimationFrame((time) => {
      this.geometry.scrollNearEdges(drag.pointer, Math.min(time - (previousTime ?? time), MAX_FRAME_MS));
      this.updatePositions(drag);
      this.scheduleAutoScroll(drag, time);
    });
  }

  private findNearestGap({ x, y }: Point): { columnIndex: number; gapIndex: number } {
    const columnIndex = this.geometry.getColumnIndex(x);
    const cardCount = this.options.columns[columnIndex]?.cards.length ?? 0;
    return { columnIndex, gapIndex: Math.round(this.geometry.getCardPosition(columnIndex, cardCount, y)) };
  }

  private updatePositions({ pointer, grabOffset }: Drag): void {
    const { columnIndex, gapIndex } = this.findNearestGap(pointer);

    this.cardPosition.setValue({ x: pointer.x - grabOffset.x, y: pointer.y - grabOffset.y });
    this.markerPosition.setValue({
      x: this.geometry.getColumnLeft(columnIndex),
      y: this.geometry.getCardTop(columnIndex, gapIndex),
    });
  }

  private describeDrop({ cardId, pointer }: Drag): CardMove | undefined {
    const { columnIndex, gapIndex } = this.findNearestGap(pointer);
    const column = this.options.columns[columnIndex];
    if (!column) return undefined;

    return this.options.isSorted
      ? describeSortedMove(cardId, column)
      : describeMove(cardId, column, gapIndex);
  }
}
