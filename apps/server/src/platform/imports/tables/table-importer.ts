import { setImmediate } from 'node:timers/promises';

import { getOrCreate } from '@atrium/domain/engine/collections';
import type { Row } from '@atrium/domain/engine/kind';
import { ProblemError } from '@atrium/domain/engine/problem';
import type { ImportOptions, ImportPreview } from '@atrium/domain/imports/protocol';

import { parseInSubprocess } from '../../subprocess.ts';
import type { ImportCaller, ImportEntry, Importer, ImportPlan } from '../importer.ts';
import type { GridRow } from '../parsing/grid.ts';
import { iterateRows, type ParsedTable, type TableRequest } from '../parsing/table.ts';
import type { TableDefinition, TableField } from './definition.ts';
import { iterateReadableRows } from './directory.ts';
import { exportTable } from './export-table.ts';
import { applyOptions, describeSkippedColumns, listHeadings, suggestMapping } from './mapping.ts';
import { type MappedColumn, MappedRow } from './row-cells.ts';
import { RowMatcher } from './row-matcher.ts';
import { type CustomTableField, loadCustomFields, loadReferencedRows } from './table-context.ts';
import { TableEntry } from './table-entry.ts';

const TABLE_PARSER_SCRIPT = new URL('../parsing/table.process.ts', import.meta.url);

interface OpenTable {
  readonly table: ParsedTable;
  readonly customFields: readonly CustomTableField[];
  /** The definition's fields and the custom ones. */
  readonly fields: readonly TableField[];
}

function buildPreview({ table, fields }: OpenTable): ImportPreview {
  const mapping = suggestMapping(
    table.columns.map((column) => column.name),
    fields,
  );

  return {
    rowCount: table.rowCount,
    notes: [...table.notes],
    columns: table.columns.map(({ notation, ...column }, index) => ({
      ...column,
      field: mapping[index] ?? null,
    })),
    fields: fields.map(({ key, label, type = 'text', isRepeatable = false, isIdentifying = false }) => ({
      key,
      label,
      type,
      isRepeatable,
      isIdentifying,
    })),
  };
}

function groupColumnsByKey(
  { table, fields }: OpenTable,
  preview: ImportPreview,
  options: ImportOptions,
): Map<string, MappedColumn[]> {
  const columnsByKey = new Map<string, MappedColumn[]>();

  for (const [index, column] of table.columns.entries()) {
    const field = fields.find(({ key }) => key === preview.columns[index]?.field);
    if (!field) continue;

    const notation = { ...column.notation, ...options };
    getOrCreate(columnsByKey, field.key, () => []).push({ index, heading: column.name, field, notation });
  }
  return columnsByKey;
}

function createRefusedEntry(row: number, reason: string): ImportEntry {
  return {
    row,
    planWrites() {
      throw new ProblemError('invalid_input', reason);
    },
  };
}

async function planTableImport<TRow extends Row, TValues extends Partial<TRow>>(
  caller: ImportCaller,
  definition: TableDefinition<TRow, TValues>,
  openTable: OpenTable,
  options: ImportOptions,
): Promise<ImportPlan> {
  const preview = applyOptions(buildPreview(openTable), options);
  const columnsByKey = groupColumnsByKey(openTable, preview, options);
  const directory = await loadReferencedRows(caller, definition);
  const matcher = new RowMatcher();
  const context = { definition, directory, matcher, customFields: openTable.customFields };

  for await (const row of iterateReadableRows(caller, definition.kind)) {
    matcher.addStoredRow(row.id, definition.listMatchKeys(row, directory));
  }

  function readEntry({ number, cells, error: rowError }: GridRow): ImportEntry {
    if (rowError) return createRefusedEntry(number, rowError);
    try {
      const entry = new TableEntry(context, number, new MappedRow(cells, columnsByKey, directory));
      matcher.claimExactMatch(entry.matchKeys);
      return entry;
    } catch (error) {
      if (error instanceof ProblemError) return createRefusedEntry(number, error.message);
      throw error;
    }
  }

  const entries: ImportEntry[] = [];
  for (const row of iterateRows(openTable.table)) {
    entries.push(readEntry(row));
    await setImmediate();
  }
  return { entries, notes: [...preview.notes, ...describeSkippedColumns(preview)] };
}

/** Derives the import of CSV and xlsx, and the export of CSV, from one declaration. */
export function defineTableImporter<TRow extends Row, TValues extends Partial<TRow>>(
  definition: TableDefinition<TRow, TValues>,
): Importer {
  const { kind, level, parserScript = TABLE_PARSER_SCRIPT } = definition;

  return {
    kind,
    level,
    exporter: { extension: 'csv', mime: 'text/csv', buildFile: (caller) => exportTable(caller, definition) },

    async parseFile(caller, file) {
      const customFields = await loadCustomFields(caller, definition);
      const fields = [...definition.fields, ...customFields];
      const request: TableRequest = { file, knownHeadings: new Set(fields.flatMap(listHeadings)) };
      const table = await parseInSubprocess<ParsedTable>(parserScript, request);
      const openTable = { table, fields, customFields };

      return {
        preview: buildPreview(openTable),
        planImport: (options) => planTableImport(caller, definition, openTable, options),
      };
    },
  };
}
