import { ProblemError } from '@atrium/domain/engine/problem';
import { mapValues, maxBy } from 'es-toolkit';
import { unzipSync, zipSync } from 'fflate';
import readXlsxFile from 'read-excel-file/universal';

import { type Cell, findHeader, type Grid, toGrid } from './grid.ts';

const MAX_UNPACKED_MEGABYTES = 250;
const ERROR_CELL = /(<(?:\w+:)?c\s[^<>]*?)\bt="e"/g;

interface Sheet {
  readonly name: string;
  readonly rows: Cell[][];
}

/** The declared sizes suffice, since fflate inflates each entry into a buffer of exactly that size. */
function assertUnpackedSize(file: Uint8Array): void {
  let byteCount = 0;
  unzipSync(file, {
    filter: ({ size, originalSize }) => {
      byteCount += Math.max(size, originalSize);
      return false;
    },
  });

  if (byteCount > MAX_UNPACKED_MEGABYTES * 1024 * 1024) {
    throw new ProblemError(
      'too_large',
      `The workbook unpacks to more than ${MAX_UNPACKED_MEGABYTES} MB. Split it, or save the sheet as CSV.`,
    );
  }
}

/** read-excel-file reads an error such as #DIV/0! as an empty cell, so those cells are retyped as text. */
function exposeErrorCells(file: Uint8Array): Uint8Array {
  const entries = unzipSync(file, { filter: ({ name }) => /\.(?:xml|rels)$/.test(name) });

  const retypedEntries = mapValues(entries, (bytes) => {
    const xml = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);
    return xml.includes('t="e"') ? Buffer.from(xml.toString().replaceAll(ERROR_CELL, '$1t="str"')) : xml;
  });
  return zipSync(retypedEntries, { level: 0 });
}

function toCell(value: unknown): Cell {
  if (value instanceof Date) return value.toISOString().slice(0, 10);
  // Excel shows 15 digits. The rest is the rounding error of its formulas.
  if (typeof value === 'number') return Number(value.toPrecision(15));
  return typeof value === 'string' || typeof value === 'boolean' ? String(value) : '';
}

async function readSheets(file: Uint8Array): Promise<Sheet[]> {
  try {
    assertUnpackedSize(file);
    const sheets = await readXlsxFile(exposeErrorCells(file));
    return sheets.map(({ sheet, data }) => ({ name: sheet, rows: data.map((cells) => cells.map(toCell)) }));
  } catch (error) {
    if (error instanceof ProblemError) throw error;
    throw new ProblemError(
      'invalid_input',
      'The file is damaged or is not an Excel workbook. Save it as .xlsx or CSV.',
    );
  }
}

/** Reads the sheet whose header fits `knownHeadings` best. */
export async function parseWorkbook(file: Uint8Array, knownHeadings: ReadonlySet<string>): Promise<Grid> {
  const sheets = (await readSheets(file)).filter(({ rows }) => rows.length > 0);
  const sheet = maxBy(sheets, ({ rows }) => findHeader(rows, knownHeadings).score);

  return {
    ...toGrid(sheet?.rows ?? [], knownHeadings),
    notes: sheet && sheets.length > 1 ? [`Only the sheet “${sheet.name}” is imported.`] : [],
  };
}
