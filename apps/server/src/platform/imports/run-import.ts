import { setImmediate } from 'node:timers/promises';

import { assertLevel, type Viewer } from '@atrium/domain/engine/access';
import { createId } from '@atrium/domain/engine/ids';
import { ProblemError } from '@atrium/domain/engine/problem';
import type { ImportOptions, ImportReport } from '@atrium/domain/imports/protocol';
import { chunk } from 'es-toolkit';
import { sql } from 'kysely';

import { loadCaller } from '../auth/callers.ts';
import type { CommandStep } from '../commands/steps.ts';
import { findRefusal } from '../db/errors.ts';
import { getTable } from '../rows/table.ts';
import type { StagedTransaction } from '../rows/transaction.ts';
import { settleAll } from '../settle.ts';
import type { EntryPlan, ImportCaller, ImportEntry, Importer } from './importer.ts';
import { startRun, updateRun } from './runs.ts';

/** Other commands of the module wait for one chunk at most. */
const CHUNK_SIZE = 400;
const ENTRIES_PER_FLUSH = 50;

export interface ImportRequest extends ImportCaller {
  readonly importer: Importer;
  readonly steps: readonly CommandStep[];
}

interface EntryResult {
  readonly row: number;
  readonly outcome: EntryPlan['outcome'] | 'refused';
  /** Why the entry was refused, or else its warnings. */
  readonly reasons: readonly string[];
}

export function authorizeImport({ kind, level = 'write' }: Importer, viewer: Viewer): void {
  assertLevel(viewer, kind.module, level);
}

/** Rethrows an error that the file did not cause. */
function toRefusal({ row }: ImportEntry, error: unknown): EntryResult {
  const refusal = findRefusal(error);
  if (!refusal) throw error;
  return { row, outcome: 'refused', reasons: [refusal.message] };
}

async function storeEntries(
  { platform, identity, importer, steps }: ImportRequest,
  transaction: StagedTransaction,
  entries: readonly ImportEntry[],
): Promise<EntryResult[]> {
  for (const { kind, id } of entries.flatMap((entry) => entry.listLinks?.() ?? [])) {
    transaction.cache.findRecord(kind, id);
  }
  const [viewer] = await Promise.all([
    loadCaller(platform, transaction, identity),
    transaction.cache.loadMissing(),
  ]);
  authorizeImport(importer, viewer);

  async function storeEntry(entry: ImportEntry): Promise<EntryResult> {
    const plan = await transaction
      .read((rows) => entry.planWrites(rows))
      .catch((error: unknown) => (error instanceof ProblemError ? error : Promise.reject(error as Error)));
    if (plan instanceof ProblemError) return toRefusal(entry, plan);

    for (const runAction of plan.actions) await runAction({ platform, steps, transaction }, viewer);
    return { row: entry.row, outcome: plan.outcome, reasons: plan.warnings ?? [] };
  }

  const results: EntryResult[] = [];

  async function stageGroup(group: readonly ImportEntry[]): Promise<void> {
    for (const entry of group) {
      results.push(await storeEntry(entry));
      // An entry awaits no I/O, so without this the whole group would block the event loop.
      await setImmediate();
    }
  }

  // PostgreSQL stores one group while the next is staged.
  for (const group of chunk(entries, ENTRIES_PER_FLUSH)) {
    await settleAll([transaction.flush(), stageGroup(group)]);
  }
  return results;
}

/** After a rollback, bisects until the entry that caused it is alone. */
async function commitEntries(
  request: ImportRequest,
  entries: readonly ImportEntry[],
): Promise<EntryResult[]> {
  const { platform, viewer, importer } = request;

  try {
    return await platform.runTransaction(
      { workspaceId: viewer.workspaceId, module: importer.kind.module },
      (transaction) => storeEntries(request, transaction, entries),
    );
  } catch (error) {
    if (entries.length === 1) return entries.map((entry) => toRefusal(entry, error));

    const middleIndex = Math.ceil(entries.length / 2);
    const firstResults = await commitEntries(request, entries.slice(0, middleIndex));
    return [...firstResults, ...(await commitEntries(request, entries.slice(middleIndex)))];
  }
}

function addResults(report: ImportReport, results: readonly EntryResult[]): void {
  for (const { row, outcome, reasons } of results) {
    if (outcome !== 'refused') report[outcome] += 1;
    for (const reason of reasons) {
      report[outcome === 'refused' ? 'refused' : 'warnings'].push({ row, reason });
    }
  }
}

/** Also ends the import of a caller who has lost their session or their right to it. */
function recordProgress(request: ImportRequest, runId: string, processedCount: number): Promise<void> {
  const { platform, identity, importer } = request;
  const updatedAt = platform.ports.getCurrentTime().toISOString();

  return platform.database.writeTables(identity.workspaceId, async (connection) => {
    const [viewer] = await Promise.all([
      loadCaller(platform, connection, identity),
      updateRun(connection, runId, { processedCount, updatedAt }),
    ]);
    authorizeImport(importer, viewer);
  });
}

/** A plan that was cached for a small table scans all of it, and autovacuum notices the growth only after a minute. */
async function analyzeTables(
  { platform, importer }: ImportRequest,
  entries: readonly ImportEntry[],
): Promise<void> {
  const links = entries.flatMap((entry) => entry.listLinks?.() ?? []);

  for (const kindName of new Set([importer.kind.name, ...links.map((link) => link.kind)])) {
    const table = sql.id(getTable(platform.registry.getKind(kindName)).name);
    await platform.database.query(sql`analyze (skip_locked) ${table} (workspace_id, id, audience)`);
  }
}

/** Commits chunk by chunk. After an interruption, the same file adds what is missing. */
export async function runImport(
  request: ImportRequest,
  file: Uint8Array,
  options: ImportOptions,
): Promise<ImportReport> {
  const { platform, viewer, importer } = request;
  const runId = options.id ?? createId();
  const parsedFile = await importer.parseFile(request, file);

  async function storeFile(): Promise<ImportReport> {
    const { entries, notes } = await parsedFile.planImport(options);
    const report = { created: 0, updated: 0, unchanged: 0, refused: [], warnings: [], notes: [...notes] };
    let processedCount = 0;

    for (const [chunkIndex, entriesOfChunk] of chunk(entries, CHUNK_SIZE).entries()) {
      addResults(report, await commitEntries(request, entriesOfChunk));
      processedCount += entriesOfChunk.length;
      await recordProgress(request, runId, processedCount);

      const hasDoubled = Number.isInteger(Math.log2(chunkIndex));
      if (hasDoubled && report.created > CHUNK_SIZE) await analyzeTables(request, entriesOfChunk);
    }
    return report;
  }

  await startRun(request, runId, parsedFile.preview.rowCount);
  let report: ImportReport | null = null;
  try {
    report = await storeFile();
    return report;
  } finally {
    await platform.database.writeTables(viewer.workspaceId, (connection) =>
      updateRun(connection, runId, { isRunning: false, report }),
    );
  }
}
