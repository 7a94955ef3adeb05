import { maxBy } from 'es-toolkit';

import { foldHeading } from './text.ts';

export const HEADER_SEARCH_ROW_COUNT = 50;

const ADDRESS_OR_NUMBER = /\S@\S|^\+?\d[\d\s()./-]{5,}$/;

/** Only a workbook has number cells, which need no decimal mark. An empty cell is `''`. */
export type Cell = string | number;

export interface GridRow {
  /** As a spreadsheet shows it, from 1. */
  readonly number: number;
  readonly cells: readonly Cell[];
  /** Why the row could not be read. */
  readonly error?: string;
}

export interface Grid {
  readonly headings: readonly string[];
  readonly rows: readonly GridRow[];
  readonly notes: readonly string[];
}

type RawRows = readonly (readonly Cell[])[];

interface HeaderCandidate {
  readonly index: number;
  readonly knownCount: number;
  /** Orders candidates by their known headings, and then by their filled cells. */
  readonly score: number;
}

export function cleanCell(cell: Cell): Cell {
  return typeof cell === 'string' ? cell.replaceAll('\0', '').trim().normalize('NFC') : cell;
}

function hasContent(cell: Cell): boolean {
  return typeof cell === 'number' || /[\p{L}\p{N}\p{So}]/u.test(cell);
}

/** Finds the row that looks most like the header. `knownHeadings` are folded with `foldHeading`. */
export function findHeader(rows: RawRows, knownHeadings: ReadonlySet<string>): HeaderCandidate {
  const candidates = rows.slice(0, HEADER_SEARCH_ROW_COUNT).map((cells, index) => {
    const filledCells = cells.filter(hasContent);
    const headings = new Set(filledCells.map((cell) => foldHeading(String(cell))));
    const knownCount = [...headings].filter((heading) => knownHeadings.has(heading)).length;
    return { index, knownCount, score: knownCount + filledCells.length / (filledCells.length + 1) };
  });
  return maxBy(candidates, ({ score }) => score) ?? { index: 0, knownCount: 0, score: 0 };
}

function isTotalsRow({ cells }: GridRow): boolean {
  const [label, ...values] = cells.filter(hasContent).map(String);
  return (
    /^(?:(?:grand )?totals?|sum):?$/i.test(label ?? '') &&
    values.length > 0 &&
    values.every((value) => !/\p{L}/u.test(value))
  );
}

/** Splits a sheet into its header and its data, without the title above it and without empty rows. */
export function toGrid(rawRows: RawRows, knownHeadings: ReadonlySet<string>): Grid {
  const header = findHeader(rawRows, knownHeadings);
  const headerCells = (rawRows[header.index] ?? []).map((cell) => String(cleanCell(cell)));
  const hasHeader = header.knownCount > 1 || !headerCells.some((cell) => ADDRESS_OR_NUMBER.test(cell));

  const rows = rawRows
    .map((cells, index): GridRow => ({ number: index + 1, cells: cells.map(cleanCell) }))
    .slice(hasHeader ? header.index + 1 : 0)
    .filter(({ cells }) => cells.some(hasContent))
    .map((row, index, { length: rowCount }) => {
      if (row.cells.slice(headerCells.length).some(hasContent)) {
        return { ...row, error: 'The row has more cells than the header. Put quotes around its values.' };
      }
      return index === rowCount - 1 && isTotalsRow(row) ? { ...row, error: 'This is a row of totals.' } : row;
    });

  return { headings: hasHeader ? headerCells : headerCells.map(() => ''), rows, notes: [] };
}
