import { ProblemError } from '@atrium/domain/engine/problem';
import { assertRowCount } from '@atrium/domain/imports/limits';
import { maxBy } from 'es-toolkit';
import Papa from 'papaparse';

import { findHeader, type Grid, HEADER_SEARCH_ROW_COUNT, toGrid } from './grid.ts';

const DELIMITERS = [',', ';', '\t', '|'] as const;

// A leading apostrophe keeps a spreadsheet from running a cell. Text that already looks
// escaped gets another one, so that removing one on import always restores the original.
const NEEDS_ESCAPE = /^(?!-[\d.]+$)'*[=+\-@\t\r＝＋－＠]/;
const ESCAPE_PREFIX = /^'(?='*[=+\-@\t\r＝＋－＠])/;

/** Papa Parse's own guess needs rows of equal length, which a title or Excel's `sep=;` line prevents. */
function chooseDelimiter(text: string, knownHeadings: ReadonlySet<string>): string {
  return maxBy(DELIMITERS, (delimiter) => {
    const { data } = Papa.parse<string[]>(text, { delimiter, preview: HEADER_SEARCH_ROW_COUNT });
    return findHeader(data, knownHeadings).score;
  });
}

/** Papa Parse takes a quote for text unless it is the first character of its field. */
function removeSpacesBeforeQuotes(text: string, delimiter: string): string {
  return text.replaceAll(new RegExp(`(?<=^|[${delimiter}]) *((?:"[^"]*")+)`, 'gm'), '$1');
}

export function parseCsv(text: string, knownHeadings: ReadonlySet<string>): Grid {
  const delimiter = chooseDelimiter(text, knownHeadings);
  const rows: string[][] = [];
  let filledRowCount = 0;

  Papa.parse<string[]>(removeSpacesBeforeQuotes(text, delimiter).trimEnd(), {
    delimiter,
    newline: '\n',
    step: ({ data: cells, errors }) => {
      // After a stray quote, the following rows would become part of one cell.
      if (errors.length > 0) {
        throw new ProblemError(
          'invalid_input',
          `Row ${rows.length + 1} has a quotation mark that is not closed at the end of its cell.`,
        );
      }
      if (cells.some(Boolean)) filledRowCount += 1;
      assertRowCount(filledRowCount - HEADER_SEARCH_ROW_COUNT);
      rows.push(cells.map((cell) => cell.replace(ESCAPE_PREFIX, '')));
    },
  });
  return toGrid(rows, knownHeadings);
}

/** Each row ends with a line end, so that the results can be concatenated. */
export function formatCsv(rows: string[][]): string {
  return rows.length > 0 ? `${Papa.unparse(rows, { escapeFormulae: NEEDS_ESCAPE })}\r\n` : '';
}
