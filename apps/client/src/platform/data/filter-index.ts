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

/** The index of the first of `entries` that does not sort before `entry`. */
function findLowerBound(entries: readonly FilterEntry<Row>[], entry: FilterEntry<Row>): number {
  let low = 0;
  let high = entries.length;

  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (compareEntries(entries[middle] as FilterEntry<Row>, entry) < 0) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Searches `left` once for each entry of `right`, so pass the longer list first. */
export function mergeSortedEntries<TEntry extends FilterEntry<Row>>(
  left: readonly TEntry[],
  right: readonly TEntry[],
): TEntry[] {
  const merged: TEntry[] = [];
  let leftIndex = 0;

  for (const entry of right) {
    for (const end = findLowerBound(left, entry); leftIndex < end; leftIndex += 1) {
      merged.push(left[leftIndex] as TEntry);
    }
    merged.push(entry);
  }
  return merged.concat(left.slice(leftIndex));
}

/** Rows sorted by title. After a change, only the invalidated rows are folded and sorted again. */
export class FilterIndex<TRow extends Row> {
  private entries: readonly FilterEntry<TRow>[] = [];
  private readonly entriesById = new Map<string, FilterEntry<TRow>>();
  private readonly staleIds = new Set<string>();

  constructor(
    private readonly findRow: (id: string) => TRow | undefined,
    private readonly getText: (row: TRow) => SearchText | undefined,
  ) {}

  /** `rows` were inserted, updated or deleted. */
  invalidateRows(rows: readonly Row[]): void {
    for (const { id } of rows) this.staleIds.add(id);
  }

  /** Keeps its identity until a row is invalidated. */
  getEntries(): readonly FilterEntry<TRow>[] {
    if (this.staleIds.size > 0) this.replaceStaleEntries();
    return this.entries;
  }

  private replaceStaleEntries(): void {
    const staleFlags = new Uint8Array(this.entries.length);
    const newEntries: FilterEntry<TRow>[] = [];

    for (const id of this.staleIds) {
      const staleEntry = this.entriesById.get(id);
      if (staleEntry) staleFlags[findLowerBound(this.entries, staleEntry)] = 1;
      this.entriesById.delete(id);

      const row = this.findRow(id);
      const text = row && this.getText(row);
      if (!row || !text) continue;

      const entry = {
        row,
        sortKey: foldText(text.title),
        filterText: toFilterText(`${text.title}\n${text.body ?? ''}`),
      };
      this.entriesById.set(id, entry);
      newEntries.push(entry);
    }

    const keptEntries = this.entries.filter((_entry, index) => staleFlags[index] === 0);
    this.entries = mergeSortedEntries(keptEntries, newEntries.sort(compareEntries));
    this.staleIds.clear();
  }
}

function listQueryWords(query: string): string[] {
  return (toFilterText(query).match(/\S+/g) ?? []).map((word) => word.replace(DIALLING_PREFIX, ''));
}

/**
 * Lists the rows that hold every word of `query`, first those with a title word that starts with its first word.
 * `relatedTexts` adds folded text to the entry at the same index, such as the name of a contact's company.
 */
export function filterEntries<TRow>(
  entries: readonly FilterEntry<TRow>[],
  query: string,
  relatedTexts: readonly (string | undefined)[] = [],
): TRow[] {
  const words = listQueryWords(query);
  const [firstWord] = words;
  if (firstWord === undefined) return entries.map((entry) => entry.row);

  const laterWordStart = ` ${firstWord}`;
  const titleMatches: TRow[] = [];
  const otherMatches: TRow[] = [];

  entries.forEach(({ row, sortKey, filterText }, index) => {
    if (!words.every((word) => filterText.includes(word) || relatedTexts[index]?.includes(word))) return;

    const isTitleMatch = sortKey.startsWith(firstWord) || sortKey.includes(laterWordStart);
    (isTitleMatch ? titleMatches : otherMatches).push(row);
  });
  return titleMatches.concat(otherMatches);
}
