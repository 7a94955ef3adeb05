import { ProblemError } from '@atrium/domain/engine/problem';
import { truncateText } from '@atrium/domain/engine/text';
import { assertRowCount, MAX_IMPORT_COLUMN_COUNT } from '@atrium/domain/imports/limits';
import type { ImportColumn, Notation } from '@atrium/domain/imports/protocol';
import { chunk } from 'es-toolkit';

import { parseCsv } from './csv.ts';
import { listDateInterpretations } from './dates.ts';
import type { Grid, GridRow } from './grid.ts';
import { inferNotation } from './interpretations.ts';
import { listNumberInterpretations } from './numbers.ts';
import { decodeText } from './text.ts';

const EXAMPLE_COUNT = 3;
const MAX_EXAMPLE_LENGTH = 60;
const MAX_CELL_LENGTH = 100_000;
const ROWS_PER_CHUNK = 500;

const ZIP_SIGNATURE = '504b0304';
/** Excel 97 to 2003, and any workbook with a password. */
const COMPOUND_FILE_SIGNATURE = 'd0cf11e0';
// oxlint-disable-next-line no-control-regex
const NOT_A_TABLE = /[\u0001-\u0008]|\0.\0.\0|^%PDF-|^\s*(?:BEGIN:V|<[!?a-z]|\[?\s*\{)/i;

export interface TableRequest {
  readonly file: Uint8Array;
  /** Folded with `foldHeading`. They tell the header from a title, and the right sheet from the others. */
  readonly knownHeadings: ReadonlySet<string>;
}

export interface ParsedColumn extends Omit<ImportColumn, 'field'> {
  /** What the column's own values prove. */
  readonly notation: Notation;
}

export interface ParsedTable {
  readonly columns: readonly ParsedColumn[];
  readonly rowCount: number;
  /** JSON arrays of rows. Receiving them as objects would block the server's event loop. */
  readonly rowChunks: readonly string[];
  readonly notes: readonly string[];
}

function describeColumn({ headings, rows }: Grid, columnIndex: number): ParsedColumn {
  const filledRows = rows.filter(({ cells, error }) => !error && (cells[columnIndex] ?? '') !== '');
  const textCells = filledRows.flatMap(({ number, cells }) => {
    const value = cells[columnIndex];
    return typeof value === 'string' && /\d[-/.,] ?\d/.test(value) ? { row: number, value } : [];
  });
  const dates = inferNotation(textCells, listDateInterpretations);
  const numbers = inferNotation(textCells, listNumberInterpretations);

  return {
    name: truncateText(headings[columnIndex] || `Column ${columnIndex + 1}`, 200),
    examples: filledRows
      .slice(0, EXAMPLE_COUNT)
      .map(({ cells }) => truncateText(String(cells[columnIndex]), MAX_EXAMPLE_LENGTH)),
    notation: { dateOrder: dates.notation, decimalMark: numbers.notation },
    ambiguities: { dateOrder: dates.ambiguity, decimalMark: numbers.ambiguity },
  };
}

function refuseOversizedRow(row: GridRow): GridRow {
  return row.cells.some((cell) => String(cell).length > MAX_CELL_LENGTH)
    ? { number: row.number, cells: [], error: 'The row has a cell that is too long.' }
    : row;
}

export function describeGrid(rawGrid: Grid): ParsedTable {
  const grid = { ...rawGrid, rows: rawGrid.rows.map(refuseOversizedRow) };
  const { headings, rows, notes } = grid;

  assertRowCount(rows.length);
  if (rows.length === 0) throw new ProblemError('invalid_input', 'The file has no rows to import.');
  if (headings.length > MAX_IMPORT_COLUMN_COUNT) {
    throw new ProblemError('too_large', `The file has more than ${MAX_IMPORT_COLUMN_COUNT} columns.`);
  }

  return {
    columns: headings.map((_, columnIndex) => describeColumn(grid, columnIndex)),
    rowCount: rows.length,
    rowChunks: chunk(rows, ROWS_PER_CHUNK).map((rowsOfChunk) => JSON.stringify(rowsOfChunk)),
    notes,
  };
}

/** Tells CSV from xlsx by content, since neither a file's name nor its content type is reliable. */
export async function parseGrid({ file, knownHeadings }: TableRequest): Promise<Grid> {
  const signature = Buffer.from(file.subarray(0, 4)).toString('hex');
  if (signature === ZIP_SIGNATURE) {
    const { parseWorkbook } = await import('./workbook.ts');
    return parseWorkbook(file, knownHeadings);
  }
  if (signature === COMPOUND_FILE_SIGNATURE) {
    throw new ProblemError(
      'invalid_input',
      'The workbook has a password or the old .xls format. Save it as .xlsx without a password.',
    );
  }

  const text = decodeText(file);
  if (NOT_A_TABLE.test(text.slice(0, 100))) {
    throw new ProblemError('invalid_input', 'The file is not a table. Save it as CSV (UTF-8) or .xlsx.');
  }
  return parseCsv(text, knownHeadings);
}

export function* iterateRows({ rowChunks }: ParsedTable): Generator<GridRow> {
  for (const rowChunk of rowChunks) yield* JSON.parse(rowChunk) as GridRow[];
}
