import type { BoardColumn, Card, CardMove } from './types.ts';

/** Describes moving card `id` into the gap above `column.cards[index]`. Returns `undefined` if it is there already. */
export function describeMove(id: string, column: BoardColumn<Card>, index: number): CardMove | undefined {
  const afterId = column.cards[index - 1]?.id ?? null;
  const beforeId = column.cards[index]?.id ?? null;

  return id === afterId || id === beforeId ? undefined : { id, columnId: column.id, afterId, beforeId };
}

/** Describes moving card `id` to a column whose order a sort decides. */
export function describeSortedMove(id: string, column: BoardColumn<Card>): CardMove | undefined {
  const isInColumn = column.cards.some((card) => card.id === id);
  return isInColumn ? undefined : { id, columnId: column.id, afterId: null, beforeId: null };
}
