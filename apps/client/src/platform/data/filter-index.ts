import type { Row, SearchText } from '@atrium/domain/engine/kind';
import { foldText } from '@atrium/domain/search/fold';

const DIGIT_SEPARATORS = /(\d)[ ()./-]+(?=\d)/g;
const DIALLING_PREFIX = /^[(+0]+(?=\d{3})/;

export interface FilterEntry<TRow> {
  readonly row: TRow;
  /** The folded title. Comparing it is many times faster than `Intl.Collator`. */
  readonly sortKey: string;
  readonly filterText: string;
}

/** Also joins groups of digits, so that a phone number matches however it is spaced. */
function toFilterText(text: string): string {
  return foldText(text).replace(DIGIT_SEPARATORS, '$1');
}

function compareEntries(left: FilterEntry<Row>, right: FilterEntry<Row>): number {
  if (left.sortKey === right.sortKey) return left.row.id < right.row.id ? -1 : 1;
  return left.sortKey < right.sortKey ? -1 : 1;
}

export function mergeSortedEntries<TEntry extends FilterEntry<Row>>(
  left: readonly TEntry[],
  right: readonly TEntry[],
): TEntry[] {
  const merged: TEntry[] = [];
  let rightIndex = 0;

  for (const entry of left) {
    for (let next = right[rightIndex]; next && compareEntries(next, entry) < 0; next = right[rightIndex]) {
      merged.push(next);
      rightIndex += 1;
    }
    merged.push(entry);
  }
  return merged.concat(right.slice(rightIndex));
}

/** Returns the entries of `rows`, sorted by title. Only rows that `previous` lacks are folded and sorted. */
export function updateFilterIndex<TRow extends Row>(
  previous: readonly FilterEntry<TRow>[],
  rows: readonly TRow[],
  getText: (row: TRow) => SearchText | undefined,
): FilterEntry<TRow>[] {
  const newRows = new Set(rows);
  const keptEntries = previous.filter((entry) => newRows.delete(entry.row));
  const newEntries = Array.from(newRows, (row) => {
    const { title = '', body = '' } = getText(row) ?? {};
    return { row, sortKey: foldText(title), filterText: toFilterText(`${title}\n${body}`) };
  });

  return mergeSortedEntries(keptEntries, newEntries.sort(compareEntries));
}

/**
 * Lists the rows that hold every word of `query`, first those with a title word that starts with its first word.
 * `getRelatedText` adds folded text from another row, such as the name of a contact's company.
 */
export function filterEntries<TRow>(
  entries: readonly FilterEntry<TRow>[],
  query: string,
  getRelatedText?: (row: TRow) => string | undefined,
): TRow[] {
  const words = (toFilterText(query).match(/\S+/g) ?? []).map((word) => word.replace(DIALLING_PREFIX, ''));
  const [firstWord] = words;
  if (firstWord === undefined) return entries.map((entry) => entry.row);

  const laterWordStart = ` ${firstWord}`;
  const titleMatches: TRow[] = [];
  const otherMatches: TRow[] = [];

  for (const { row, sortKey, filterText } of entries) {
    if (!words.every((word) => filterText.includes(word) || getRelatedText?.(row)?.includes(word))) continue;

    const isTitleMatch = sortKey.startsWith(firstWord) || sortKey.includes(laterWordStart);
    (isTitleMatch ? titleMatches : otherMatches).push(row);
  }
  return titleMatches.concat(otherMatches);
}
