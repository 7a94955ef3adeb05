import { defineTranslations } from '../engine/i18n.ts';
import type { NotationQuestion } from './mapping.ts';
import {
  DATE_ORDERS,
  DECIMAL_MARKS,
  type ImportColumn,
  type ImportPreview,
  type ImportReport,
  type RowRemark,
} from './protocol.ts';

/** The text that the app and the console share. */
export const t = defineTranslations('imports', {
  chooseFile: 'Choose a file',
  chooseAnotherFile: 'Choose another file',
  reading: 'Reading the file…',
  previewHint: 'You see a preview before anything is saved. Importing a file again makes no duplicates.',
  rowCount_one: '{{count, number}} row',
  rowCount_other: '{{count, number}} rows',
  mappingHint_one: '{{count, number}} row. Check what each column holds.',
  mappingHint_other: '{{count, number}} rows. Check what each column holds.',
  skipColumn: 'Do not import',
  dateOrder: 'Which comes first in “{{value}}”? See {{columnName}} in row {{row}}.',
  dayFirst: 'The day',
  monthFirst: 'The month',
  decimalMark: 'Which is the decimal mark in “{{value}}”? See {{columnName}} in row {{row}}.',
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
  closeHint: 'The import continues if you close this.',
  importEnded: 'The import has ended. Open “{{title}}” to see the result.',
  oneFileOnly: 'Choose one file at a time.',
  offline: 'You are offline. Importing needs a connection.',
  listActions: 'List actions',
  exportSaved: '{{fileName}} was saved to Downloads.',
});

interface Choice {
  readonly label: string;
  readonly options: { value: string; label: string }[];
}

interface Remark extends RowRemark {
  readonly id: string;
  readonly isRefusal: boolean;
}

export function describeQuestion({ option, ...example }: NotationQuestion): Choice {
  const answers = option === 'dateOrder' ? DATE_ORDERS : DECIMAL_MARKS;
  return { label: t(option, example), options: answers.map((value) => ({ value, label: t(value) })) };
}

/** The value `''` skips the column. */
export function describeColumn(
  column: ImportColumn,
  { fields }: ImportPreview,
): Choice & { hint: string; value: string } {
  return {
    label: column.name,
    hint: column.examples.join(' · '),
    value: column.field ?? '',
    options: [
      { value: '', label: t('skipColumn') },
      ...fields.map(({ key, label }) => ({ value: key, label })),
    ],
  };
}

export function listReportTotals(report: ImportReport): { label: string; countText: string }[] {
  const counts = { ...report, refused: report.refused.length };
  const outcomes = ['created', 'updated', 'unchanged', 'refused'] as const;
  return outcomes.map((outcome) => ({ label: t(outcome), countText: counts[outcome].toLocaleString() }));
}

/** Lists the refusals, and then the warnings. */
export function listRemarks({ refused, warnings }: ImportReport): Remark[] {
  return [...refused, ...warnings].map((remark, index) => ({
    ...remark,
    id: String(index),
    isRefusal: index < refused.length,
  }));
}

export function describeRemark({ row, isRefusal }: Remark): string {
  return t(isRefusal ? 'rowRefused' : 'rowIncomplete', { row });
}
