import type { ReactNode } from 'react';

export interface Card {
  readonly id: string;
  readonly title: string;
}

export interface BoardColumn<TCard extends Card> {
  readonly id: string;
  readonly title: string;
  /** Follows the title, such as a count and a total. */
  readonly summary: string;
  readonly cards: readonly TCard[];
}

/** The card's new column and neighbours. Both neighbours are `null` when no position was chosen. */
export interface CardMove {
  readonly id: string;
  readonly columnId: string;
  readonly afterId: string | null;
  readonly beforeId: string | null;
}

export interface BoardProps<TCard extends Card> {
  columns: readonly BoardColumn<TCard>[];
  /** The content under a card's title. Every card renders again when this function's identity changes. */
  renderCard: (card: TCard) => ReactNode;
  selectedId?: string;
  /** Set it while a sort decides the order. Cards then move only between columns. */
  isSorted?: boolean;
  onOpen: (card: TCard) => void;
  /** Without it, the board is read-only. */
  onMove?: (move: CardMove) => void;
  onAdd?: (columnId: string) => void;
}

/** Relative to the top left corner of the board's viewport. */
export interface Point {
  readonly x: number;
  readonly y: number;
}

export interface DragHandler {
  /** Returns whether a movable card is at `point`. If not, the other methods do nothing. */
  startDrag(point: Point): boolean;
  moveDrag(point: Point): void;
  dropCard(): void;
  cancelDrag(): void;
}

export interface DragSurfaceProps {
  handler: DragHandler;
  children: ReactNode;
}
