import { createFieldError, ProblemError } from '../engine/problem.ts';
import type { RowReader } from '../engine/row-reader.ts';
import { updateRow, type Write } from '../engine/writes.ts';
import { foldText } from '../search/fold.ts';
import { type FileItem, fileKind } from './rows.ts';

const MAX_FOLDER_DEPTH = 32;
const SORTED_DIGIT_COUNT = 10;
const MAX_SORT_KEY_LENGTH = 300;

export type Location = Pick<FileItem, 'folderId' | 'ownerId'>;

/** Orders folders before files, ignores case and accents, and puts "2" before "10". */
export function getSortKey(name: string, isFolder: boolean): string {
  const paddedName = foldText(name).replaceAll(/\d+/g, (digits) => digits.padStart(SORTED_DIGIT_COUNT, '0'));
  return `${isFolder ? 0 : 1}${Array.from(paddedName).slice(0, MAX_SORT_KEY_LENGTH).join('')}`;
}

export function getUntrashedItem(rows: RowReader, id: string): FileItem {
  const item = rows.get(fileKind, id);
  if (item.trashState !== 'none') throw new ProblemError('conflict', `${item.name} is in the trash.`);
  return item;
}

/** A null `folderId` is the top level of `userId`. */
export function resolveLocation(rows: RowReader, folderId: string | null, userId: string): Location {
  if (folderId === null) return { folderId, ownerId: userId };

  const folder = getUntrashedItem(rows, folderId);
  if (!folder.isFolder) throw createFieldError('invalid_input', 'folderId', 'Choose a folder.');
  return { folderId, ownerId: folder.ownerId };
}

export function listItemsByName(rows: RowReader, { folderId, ownerId }: Location, name: string): FileItem[] {
  return rows.list(fileKind, { name, folderId, ownerId, trashState: 'none' });
}

export function assertUniqueName(rows: RowReader, item: Location & Pick<FileItem, 'id' | 'name'>): void {
  if (listItemsByName(rows, item, item.name).some((other) => other.id !== item.id)) {
    throw createFieldError('conflict', 'name', 'This folder already has an item with that name.');
  }
}

/** Lists `folderId` and its ancestors. On a device, it ends at the first folder that is not loaded. */
export function listPathIds(rows: RowReader, folderId: string | null): string[] {
  const ids: string[] = [];
  for (let id = folderId; id !== null && !ids.includes(id); id = rows.find(fileKind, id)?.folderId ?? null) {
    ids.push(id);
  }
  return ids;
}

/** Returns one array per depth, starting with `[root]`. An item that fails `isIncluded` is left out with its contents. */
export function listSubtreeLevels(
  rows: RowReader,
  root: FileItem,
  isIncluded: (item: FileItem) => boolean = () => true,
): FileItem[][] {
  const levels: FileItem[][] = [];
  let level = [root];

  while (level.length > 0) {
    levels.push(level);
    level = level
      .flatMap((item) => (item.isFolder ? rows.list(fileKind, { folderId: item.id }) : []))
      .filter(isIncluded);
  }
  return levels;
}

export function assertFolderDepth(depth: number): void {
  if (depth > MAX_FOLDER_DEPTH) {
    throw new ProblemError('too_large', `Folders can be nested at most ${MAX_FOLDER_DEPTH} deep.`);
  }
}

/** Moves `root` to `location`, whose owner also gets its contents. */
export function relocateSubtree(rows: RowReader, root: FileItem, location: Location): Write[] {
  const { ownerId } = location;
  const descendants = root.ownerId === ownerId ? [] : listSubtreeLevels(rows, root).slice(1).flat();

  return [
    updateRow(fileKind, root.id, location),
    ...descendants.map(({ id }) => updateRow(fileKind, id, { ownerId })),
  ];
}
