import { defineTranslations, translateMessage } from '../engine/i18n.ts';
import type { NotationQuestion } from './mapping.ts';
import { DATE_ORDERS, DECIMAL_MARKS, type ImportReport } from './protocol.ts';

/** The text that the app and the console share. */
export const t = defineTranslations('imports', {
  chooseFile: 'Choose a file',
  chooseAnotherFile: 'Choose another file',
  reading: 'Reading the file…',
  previewHint: 'You see a preview before anything is saved. Importing a file again makes no duplicates.',
  rowCount_one: '{{count, number}} row',
  rowCount_other: '{{count, number}} rows',
  mappingHint: 'Check what each column holds.',
  skipColumn: 'Do not import',
  dateOrder: 'Which comes first in “{{value}}” ({{columnName}}, row {{row}})?',
  dayFirst: 'The day',
  monthFirst: 'The month',
  decimalMark: 'Which is the decimal mark in “{{value}}” ({{columnName}}, row {{row}})?',
  point: 'A point, as in 1,234.50',
  comma: 'A comma, as in 1.234,50',
  startImport_one: 'Import {{count, number}} row',
  startImport_other: 'Import {{count, number}} rows',
  importing: 'Importing',
  progress: '{{processedCount, number}} of {{rowCount, number}} rows',
  created: 'Created',
  updated: 'Updated',
  unchanged: 'Unchanged',
  refused: 'Refused',
  rowRefused: 'Row {{row}} was refused',
  rowIncomplete: 'Row {{row}} was imported without one value',
  done: 'Done',
  exportCsv: 'Export as CSV',
});

export interface RemarkLine {
  readonly id: string;
  readonly title: string;
  readonly reason: string;
  readonly isRefusal: boolean;
}

export function describeQuestion({ option, ...example }: NotationQuestion): {
  label: string;
  options: { value: string; label: string }[];
} {
  const answers = option === 'dateOrder' ? DATE_ORDERS : DECIMAL_MARKS;
  return { label: t(option, example), options: answers.map((value) => ({ value, label: t(value) })) };
}

export function listReportTotals(report: ImportReport): { label: string; count: number }[] {
  const counts = { ...report, refused: report.refused.length };
  const outcomes = ['created', 'updated', 'unchanged', 'refused'] as const;
  return outcomes.map((outcome) => ({ label: t(outcome), count: counts[outcome] }));
}

/** Lists the refusals, and then the warnings. */
export function listRemarkLines({ refused, warnings }: ImportReport): RemarkLine[] {
  return [...refused, ...warnings].map(({ row, reason }, index) => {
    const isRefusal = index < refused.length;
    const title = t(isRefusal ? 'rowRefused' : 'rowIncomplete', { row });
    return { id: String(index), title, reason: translateMessage(reason), isRefusal };
  });
}
