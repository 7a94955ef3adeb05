import { hasLevel, type Viewer } from '@atrium/domain/engine/access';
import { getRecordKey } from '@atrium/domain/engine/change-set';
import { getOrCreate } from '@atrium/domain/engine/collections';
import type { Row, RowKind } from '@atrium/domain/engine/kind';
import type { Page } from '@atrium/domain/engine/protocol';
import { type Workspace, workspaceKind } from '@atrium/domain/organisation/rows';

import { readAsCaller } from '../../auth/callers.ts';
import { selectPage } from '../../rows/select.ts';
import type { ImportCaller } from '../importer.ts';
import { foldName } from '../parsing/text.ts';

const PAGE_SIZE = 500;

export type NamedRow = Row & { readonly name: string };

/** Yields the rows that the caller may read, oldest first. Other requests run between its pages. */
export async function* iterateReadableRows<TRow extends Row>(
  { platform, identity, viewer }: ImportCaller,
  kind: RowKind<TRow>,
): AsyncGenerator<TRow> {
  if (!hasLevel(viewer, kind.module, 'read')) return;

  let page: Page | undefined;
  do {
    const pageRequest = { query: {}, after: page?.next ?? null, limit: PAGE_SIZE };
    page = await readAsCaller(platform, identity, (connection, currentViewer) =>
      selectPage(connection, kind, currentViewer, pageRequest),
    );
    for (const record of page.records) yield record.row as TRow;
  } while (page.next);
}

export async function listReadableRows<TRow extends Row>(
  caller: ImportCaller,
  kind: RowKind<TRow>,
): Promise<TRow[]> {
  const rows: TRow[] = [];
  for await (const row of iterateReadableRows(caller, kind)) rows.push(row);
  return rows;
}

/** Translates between the names in a file and the ids of the rows that the caller may read. */
export class Directory {
  private readonly rowsById = new Map<string, NamedRow>();
  private readonly idsByName = new Map<string, string[]>();

  constructor(
    readonly workspace: Workspace,
    readonly viewer: Viewer,
  ) {}

  /** A row with an e-mail address can also be named by that. */
  addRow(kind: RowKind, row: NamedRow): void {
    this.rowsById.set(getRecordKey(kind.name, row.id), row);

    for (const name of new Set([row.name, row.email])) {
      if (typeof name !== 'string') continue;
      getOrCreate(this.idsByName, getRecordKey(kind.name, foldName(name)), () => []).push(row.id);
    }
  }

  listIds(kind: RowKind, name: string): readonly string[] {
    return this.idsByName.get(getRecordKey(kind.name, foldName(name))) ?? [];
  }

  /** Empty for no row, and for one that the caller may not read. */
  getName(kind: RowKind, id: unknown): string {
    return this.rowsById.get(getRecordKey(kind.name, String(id)))?.name ?? '';
  }

  /** Like `getName`, but prefers the e-mail address when several rows have the name. */
  getUniqueName(kind: RowKind, id: unknown): string {
    const name = this.getName(kind, id);
    const email = this.rowsById.get(getRecordKey(kind.name, String(id)))?.email;
    return typeof email === 'string' && this.listIds(kind, name).length > 1 ? email : name;
  }
}

export async function loadDirectory(
  caller: ImportCaller,
  kinds: readonly RowKind<NamedRow>[],
): Promise<Directory> {
  const [workspace] = await listReadableRows(caller, workspaceKind);
  if (!workspace) throw new Error(`Workspace ${caller.viewer.workspaceId} has no row`);

  const directory = new Directory(workspace, caller.viewer);
  for (const kind of kinds) {
    for await (const row of iterateReadableRows(caller, kind)) directory.addRow(kind, row);
  }
  return directory;
}
