import type { AccessLevel, Viewer } from '@atrium/domain/engine/access';
import type { Command } from '@atrium/domain/engine/command';
import { parseInput } from '@atrium/domain/engine/input';
import type { Link, RowKind } from '@atrium/domain/engine/kind';
import type { RowReader } from '@atrium/domain/engine/row-reader';
import type { ImportOptions, ImportPreview } from '@atrium/domain/imports/protocol';

import { readAsCaller } from '../auth/callers.ts';
import type { Identity } from '../auth/tokens.ts';
import { type BatchContext, completeCommand } from '../commands/batch.ts';
import type { Platform } from '../platform.ts';

export interface ImportCaller {
  readonly platform: Platform;
  readonly identity: Identity;
  readonly viewer: Viewer;
}

/** One write of an entry. Throwing a `ProblemError` refuses the entry and rolls back its other actions. */
export type ImportAction = (context: BatchContext, viewer: Viewer) => Promise<void>;

export interface EntryPlan {
  readonly outcome: 'created' | 'updated' | 'unchanged';
  readonly actions: readonly ImportAction[];
  readonly warnings?: readonly string[];
}

/** One row, card or event of a file. */
export interface ImportEntry {
  /** Its position in the file, from 1. */
  readonly row: number;
  /** The rows that the entry will probably read, which are loaded together with those of its chunk. */
  listLinks?(): Link[];
  /** Throws a `ProblemError` to refuse the entry. It runs again after a rollback, or when a row was not loaded. */
  planWrites(rows: RowReader): EntryPlan;
}

export interface ImportPlan {
  readonly entries: readonly ImportEntry[];
  readonly notes: readonly string[];
}

export interface ParsedFile {
  readonly preview: ImportPreview;
  /** Throws a `ProblemError` when `options` leave the meaning of the file open. */
  planImport(options: ImportOptions): Promise<ImportPlan>;
}

/** Serves `/imports/<collection>`. For a format with columns, `defineTableImporter` builds one. */
export interface Importer {
  readonly kind: RowKind;
  /** The level that importing needs in the kind's module. Defaults to `write`. */
  readonly level?: AccessLevel;
  /** Must parse with `parseInSubprocess`. */
  parseFile(caller: ImportCaller, file: Uint8Array): Promise<ParsedFile>;
  /** Serves `/exports/<collection>`, with the rows that the caller may read. */
  readonly exporter?: {
    readonly extension: string;
    readonly mime: string;
    readonly buildFile: (caller: ImportCaller) => Promise<string>;
  };
}

export function loadImportCaller(platform: Platform, identity: Identity): Promise<ImportCaller> {
  return readAsCaller(platform, identity, (_connection, viewer) =>
    Promise.resolve({ platform, identity, viewer }),
  );
}

/** Validates `input` now, so that an invalid entry costs no rollback. */
export function planCommand(command: Command, rawInput: object): ImportAction {
  const input = parseInput(command.input, rawInput);

  return async (context, viewer) => {
    await context.transaction.runCommand({ command, input, viewer });
    await completeCommand(context, { command, input }, viewer);
  };
}
