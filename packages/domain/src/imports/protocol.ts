import { z } from 'zod';

import { idField } from '../engine/fields.ts';

export const IMPORTS_PATH = '/imports';
export const EXPORTS_PATH = '/exports';

export const DATE_ORDERS = ['dayFirst', 'monthFirst'] as const;
export const DECIMAL_MARKS = ['point', 'comma'] as const;

/** The ways in which files differ that their content does not always reveal. */
const notationSchema = z.object({
  dateOrder: z.enum(DATE_ORDERS).optional().describe('How to read a date such as 03/04/2027.'),
  decimalMark: z.enum(DECIMAL_MARKS).optional().describe('How to read a number such as 1.250.'),
});

export const importOptionsSchema = z.strictObject({
  ...notationSchema.shape,
  mapping: z
    .string()
    .optional()
    .describe('One field key per column, separated by commas. An empty key skips its column.'),
  id: idField.optional().describe('A new random UUID, with which `import.getProgress` finds this import.'),
});

const cellExampleSchema = z.object({ row: z.int(), value: z.string() });

const importColumnSchema = z.object({
  name: z.string(),
  /** Empty when the column has no values. */
  examples: z.array(z.string()),
  /** The key of the field that the column fills. */
  field: z.string().nullable(),
  /** A value with two interpretations, where the column's other values do not decide between them. */
  ambiguities: z.object({
    dateOrder: cellExampleSchema.optional(),
    decimalMark: cellExampleSchema.optional(),
  }),
});

const importFieldSchema = z.object({
  key: z.string(),
  label: z.string(),
  type: z.enum(['text', 'number', 'date']),
  /** Several columns may fill it. */
  isRepeatable: z.boolean(),
  /** At least one such field needs a column. */
  isIdentifying: z.boolean(),
});

/** `columns` and `fields` are empty for a format without columns. */
export const importPreviewSchema = z.object({
  rowCount: z.int(),
  columns: z.array(importColumnSchema),
  fields: z.array(importFieldSchema),
  /** Remarks on the file as a whole. */
  notes: z.array(z.string()),
});

const rowRemarkSchema = z.object({ row: z.int(), reason: z.string() });

export const importReportSchema = z.object({
  created: z.int(),
  updated: z.int(),
  unchanged: z.int(),
  refused: z.array(rowRemarkSchema),
  /** Rows that were imported without one of their values. */
  warnings: z.array(rowRemarkSchema),
  notes: z.array(z.string()),
});

/** `path` is relative to the server's address. */
export const exportLinkSchema = z.object({ path: z.string(), fileName: z.string() });

export const importProgressSchema = z.object({
  processedCount: z.int(),
  rowCount: z.int(),
  isRunning: z.boolean(),
  /** Null until the last row is stored. */
  report: importReportSchema.nullable(),
});

export type Notation = z.infer<typeof notationSchema>;
export type ImportOptions = z.infer<typeof importOptionsSchema>;
export type CellExample = z.infer<typeof cellExampleSchema>;
export type ImportColumn = z.infer<typeof importColumnSchema>;
export type ImportField = z.infer<typeof importFieldSchema>;
export type ImportPreview = z.infer<typeof importPreviewSchema>;
export type RowRemark = z.infer<typeof rowRemarkSchema>;
export type ImportReport = z.infer<typeof importReportSchema>;
export type ImportProgress = z.infer<typeof importProgressSchema>;
export type ExportLink = z.infer<typeof exportLinkSchema>;
