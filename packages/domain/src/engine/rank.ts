import { canRead } from './access.ts';
import type { CommandContext } from './command.ts';
import { uncheckedId } from './fields.ts';
import type { Row, RowKind } from './kind.ts';
import { type Filter, matchesFilter } from './query.ts';
import { updateRow, type Write } from './writes.ts';

/** The distance between ranks at either end of a list. */
const RANK_STEP = 1;
/** Well above the rounding error of a double at the magnitude of `getLastRank`. */
const MIN_MIDPOINT_GAP = 1e-5;
/** Leaves room for about ten more midpoints after respacing. */
const MIN_RESPACED_GAP = 1e-2;

interface RankedRow extends Row {
  readonly sortRank: number;
}

/** The neighbours that a moved row gets. `rankRow` ignores one that was deleted, hidden or moved to another list. */
export const neighbourFields = { afterId: uncheckedId.nullish(), beforeId: uncheckedId.nullish() };

interface RankPosition {
  readonly id: string;
  readonly afterId?: string | null;
  readonly beforeId?: string | null;
}

export function compareRanks(left: RankedRow, right: RankedRow): number {
  return left.sortRank - right.sortRank || (left.id < right.id ? -1 : 1);
}

/** The rank of a row appended at `now`. It is the time in seconds, so appending reads no other row. */
export function getLastRank(now: string): number {
  return Date.parse(now) / 1000;
}

/** Returns the midpoint for the moved row or, if its gap is exhausted, even ranks for the smallest range with room. */
function planRanks(siblings: readonly RankedRow[], { id, afterId, beforeId }: RankPosition): RankedRow[] {
  const ordered = siblings.filter((row) => row.id !== id).sort(compareRanks);
  const index = afterId
    ? ordered.findIndex((row) => row.id === afterId) + 1
    : ordered.findIndex((row) => row.id === beforeId);
  ordered.splice(index, 0, { id, sortRank: 0 });

  for (let radius = 0; ; radius = 2 * radius + 1) {
    const start = Math.max(0, index - radius);
    const range = ordered.slice(start, index + radius + 1);
    const gapCount = range.length + 1;
    const upperRank = ordered[start + range.length]?.sortRank;
    const lowerRank = ordered[start - 1]?.sortRank ?? (upperRank ?? 0) - gapCount * RANK_STEP;
    const gap = upperRank === undefined ? RANK_STEP : (upperRank - lowerRank) / gapCount;

    if (gap >= (radius === 0 ? MIN_MIDPOINT_GAP : MIN_RESPACED_GAP)) {
      return range.map((row, offset) => ({ id: row.id, sortRank: lowerRank + (offset + 1) * gap }));
    }
  }
}

/** Ranks the row `input.id` among the rows that match `list`. Without a usable neighbour, it goes last. */
export function rankRow<TRow extends RankedRow>(
  kind: RowKind<TRow>,
  list: Filter<NoInfer<TRow>>,
  { input, rows, viewer, now }: CommandContext<RankPosition>,
): Write[] {
  const isReadable = (row: Row): boolean => canRead(viewer, kind.module, rows.getRecord(kind, row.id));
  const [after, before] = [input.afterId, input.beforeId].map((id) => {
    const row = id && id !== input.id ? rows.find(kind, id) : undefined;
    return row && matchesFilter(row, list) && isReadable(row) ? row : undefined;
  });
  if (!after && !before) return [updateRow<Row>(kind, input.id, { sortRank: getLastRank(now) })];

  // If a concurrent move swapped the neighbours, the row follows `after`.
  const isSwapped = after && before && compareRanks(after, before) >= 0;
  const sortRank = { gte: after?.sortRank, lte: isSwapped ? undefined : before?.sortRank };
  const position = { id: input.id, afterId: after?.id, beforeId: before?.id };

  // A midpoint skips unreadable rows, so that it does not reveal them. Respacing must keep their order too.
  const visibleRanks = planRanks(rows.list(kind, { ...list, sortRank }).filter(isReadable), position);
  const ranks = visibleRanks.length === 1 ? visibleRanks : planRanks(rows.list(kind, list), position);

  return ranks.map((row) => updateRow<Row>(kind, row.id, row));
}
