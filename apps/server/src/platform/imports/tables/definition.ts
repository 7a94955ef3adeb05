import type { AccessLevel } from '@atrium/domain/engine/access';
import type { Command } from '@atrium/domain/engine/command';
import type { Row, RowKind } from '@atrium/domain/engine/kind';
import type { ProblemError } from '@atrium/domain/engine/problem';
import type { RowReader } from '@atrium/domain/engine/row-reader';
import type { ImportField } from '@atrium/domain/imports/protocol';
import type { CustomFieldEntity } from '@atrium/domain/organisation/custom-field-rows';
import type { z } from 'zod';

import type { ImportAction } from '../importer.ts';
import type { Directory, NamedRow } from './directory.ts';

export interface TableField extends Partial<ImportField> {
  /** A field whose key is a property of the kind is also exported. */
  readonly key: string;
  readonly label: string;
  /** Other headings, the most telling first. For a repeatable field, digits in a heading are ignored. */
  readonly aliases?: readonly string[];
  /** Keeps the line breaks, tabs and no-break spaces that `getText` otherwise turns into spaces. */
  readonly isMultiline?: boolean;
  /** The cell holds the name of a row of `kind`. With `createCommand`, an unknown name becomes a new row. */
  readonly reference?: { readonly kind: RowKind<NamedRow>; readonly createCommand?: Command };
}

export interface ExportColumn<TRow> {
  readonly heading: string;
  readonly getCell: (row: TRow) => string;
}

export interface MatchKeys {
  /** Rows that share one of these are the same, also within a file. */
  readonly exact: readonly string[];
  /** These match only a single stored row, which no other row of the file matches. */
  readonly likely?: readonly string[];
}

export interface TableDefinition<TRow extends Row, TValues extends Partial<TRow>> {
  readonly kind: RowKind<TRow>;
  readonly level?: AccessLevel;
  readonly customFieldEntity?: CustomFieldEntity;
  readonly fields: readonly TableField[];
  /** Replaces table.process.ts, to read more formats than CSV and xlsx. */
  readonly parserScript?: URL;
  /** An empty cell must give `undefined`, which keeps the stored value. */
  readValues(cells: RowCells, directory: Directory): TValues;
  listMatchKeys(item: NoInfer<TValues> | TRow, directory: Directory): MatchKeys;
  /** Vetoes a likely match. */
  isDifferent?(row: TRow, values: NoInfer<TValues>): boolean;
  /** For values that add to the stored ones instead of replacing them. */
  mergeValues?(row: TRow, values: NoInfer<TValues>, directory: Directory): Partial<TRow>;
  planCreate(input: Partial<TRow> & Row, directory: Directory, rows: RowReader): ImportAction[];
  /** `changes` holds the id and the fields that differ. */
  planUpdate(changes: Partial<TRow> & Row): ImportAction[];
  /** Export columns besides those of `fields`. */
  listExtraColumns?(rows: readonly NoInfer<TRow>[]): ExportColumn<NoInfer<TRow>>[];
}

export interface HeadedCell {
  readonly heading: string;
  readonly text: string;
}

/** Reads one row by field key. An empty cell gives `undefined`, and an invalid one refuses the row. */
export interface RowCells {
  getText(key: string): string | undefined;
  /** As YYYY-MM-DD. */
  getDate(key: string): string | undefined;
  /** As an exact decimal, such as "-1250.5". */
  getDecimal(key: string): string | undefined;
  getBoolean(key: string): boolean | undefined;
  /** The id of the row that the cell, or a `name` taken from it, refers to. */
  getReference(key: string, name?: string): string | undefined;
  /** The filled cells of a repeatable field. */
  listCells(key: string): HeadedCell[];
  /** Returns `value`, which defaults to the cell's text, as `schema` normalises it. */
  validate<TOutput>(key: string, schema: z.ZodType<TOutput>, value?: string): TOutput | undefined;
  /** Names the cell's column and text before `advice`. */
  createError(key: string, advice: string): ProblemError;
  addWarning(warning: string): void;
}
