import { setImmediate } from 'node:timers/promises';

import type { Row } from '@atrium/domain/engine/kind';
import {
  type CustomValues,
  findOwnValue,
  getOptionLabel,
} from '@atrium/domain/organisation/custom-field-rows';
import { chunk } from 'es-toolkit';

import type { ImportCaller } from '../importer.ts';
import { formatCsv } from '../parsing/csv.ts';
import { isAmbiguous } from '../parsing/interpretations.ts';
import { listNumberInterpretations } from '../parsing/numbers.ts';
import type { ExportColumn, TableDefinition, TableField } from './definition.ts';
import { type Directory, listReadableRows } from './directory.ts';
import { type CustomTableField, loadCustomFields, loadReferencedRows } from './table-context.ts';

/** Without it, Excel reads UTF-8 as Windows-1252. */
const BYTE_ORDER_MARK = '\uFEFF';
const ROWS_PER_CHUNK = 200;

function formatValue(value: unknown, type: TableField['type']): string {
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';

  const text = typeof value === 'string' || typeof value === 'number' ? String(value) : '';
  // A fourth decimal keeps 1.234 from looking like a number with a thousands separator.
  return type === 'number' && isAmbiguous(listNumberInterpretations(text)) ? `${text}0` : text;
}

function toFieldColumn({ key, label, type, reference }: TableField, directory: Directory): ExportColumn<Row> {
  if (!reference) return { heading: label, getCell: (row) => formatValue(row[key], type) };

  const getName = (id: unknown): string => directory.getUniqueName(reference.kind, id);
  return { heading: label, getCell: (row) => [row[key]].flat().map(getName).join('; ') };
}

function toCustomColumn({ label, type, customField }: CustomTableField): ExportColumn<Row> {
  return {
    heading: label,
    getCell(row) {
      const text = formatValue(findOwnValue(row.custom as CustomValues, customField.key), type);
      return customField.type === 'select' ? getOptionLabel(customField, text) : text;
    },
  };
}

export async function exportTable<TRow extends Row, TValues extends Partial<TRow>>(
  caller: ImportCaller,
  definition: TableDefinition<TRow, TValues>,
): Promise<string> {
  const { kind, fields } = definition;
  const rows = await listReadableRows(caller, kind);
  const directory = await loadReferencedRows(caller, definition);
  const columns = [
    ...fields.filter(({ key }) => key in kind.schema.shape).map((field) => toFieldColumn(field, directory)),
    ...(definition.listExtraColumns?.(rows) ?? []),
    ...(await loadCustomFields(caller, definition)).map(toCustomColumn),
  ];

  let csv = BYTE_ORDER_MARK + formatCsv([columns.map((column) => column.heading)]);
  for (const rowsOfChunk of chunk(rows, ROWS_PER_CHUNK)) {
    csv += formatCsv(rowsOfChunk.map((row) => columns.map((column) => column.getCell(row))));
    await setImmediate();
  }
  return csv;
}
