import { createId } from '@atrium/domain/engine/ids';
import { ProblemError } from '@atrium/domain/engine/problem';
import { truncateText } from '@atrium/domain/engine/text';
import type { Notation } from '@atrium/domain/imports/protocol';
import type { z } from 'zod';

import { listDateInterpretations } from '../parsing/dates.ts';
import type { Cell } from '../parsing/grid.ts';
import { chooseInterpretation } from '../parsing/interpretations.ts';
import { listNumberInterpretations } from '../parsing/numbers.ts';
import type { HeadedCell, RowCells, TableField } from './definition.ts';
import type { Directory } from './directory.ts';

const MAX_QUOTE_LENGTH = 60;
const TRUE_WORD = /^(?:yes|y|true|1|x|ja|wahr|oui|vrai|sí)$/i;
const FALSE_WORD = /^(?:no|n|false|0|nein|falsch|non|faux)$/i;
const OUTLOOK_EMPTY_DATE = /^0[/.]0[/.]00$/;

export interface MappedColumn {
  readonly index: number;
  readonly heading: string;
  readonly field: TableField;
  readonly notation: Notation;
}

export function describeCell({ heading, text }: HeadedCell): string {
  return `“${truncateText(text, MAX_QUOTE_LENGTH)}” in ${heading}`;
}

export class MappedRow implements RowCells {
  readonly warnings: string[] = [];

  constructor(
    private readonly cells: readonly Cell[],
    private readonly columnsByKey: ReadonlyMap<string, readonly MappedColumn[]>,
    private readonly directory: Directory,
  ) {}

  listCells(key: string): HeadedCell[] {
    return (this.columnsByKey.get(key) ?? [])
      .map(({ heading, index }) => ({ heading, text: String(this.cells[index] ?? '') }))
      .filter(({ text }) => text !== '');
  }

  getText(key: string): string | undefined {
    const text = this.listCells(key)[0]?.text;
    return text && !this.getColumn(key).field.isMultiline ? text.replaceAll(/[\n\t\u00a0]+/g, ' ') : text;
  }

  getDate(key: string): string | undefined {
    const text = this.getText(key);
    if (text === undefined || OUTLOOK_EMPTY_DATE.test(text)) return undefined;

    const date = chooseInterpretation(listDateInterpretations(text), this.getColumn(key).notation.dateOrder);
    if (date === undefined) throw this.createError(key, 'Enter a date such as 2027-03-31.');
    return date;
  }

  getDecimal(key: string): string | undefined {
    const text = this.getText(key);
    if (text === undefined) return undefined;

    const { index, notation } = this.getColumn(key);
    const decimalMark = typeof this.cells[index] === 'number' ? 'point' : notation.decimalMark;
    const decimal = chooseInterpretation(listNumberInterpretations(text), decimalMark);
    if (decimal === undefined) throw this.createError(key, 'Enter a number such as 1250.50.');
    return decimal;
  }

  getBoolean(key: string): boolean | undefined {
    const text = this.getText(key);
    if (text === undefined) return undefined;
    if (!TRUE_WORD.test(text) && !FALSE_WORD.test(text)) throw this.createError(key, 'Enter Yes or No.');

    return TRUE_WORD.test(text);
  }

  getReference(key: string, name = this.getText(key)): string | undefined {
    if (name === undefined) return undefined;

    const { reference } = this.getColumn(key).field;
    if (!reference) throw new Error(`Field "${key}" declares no reference`);

    const [id, otherId] = this.directory.listIds(reference.kind, name);
    if (reference.createCommand) return id ?? this.reserveId(reference, name);
    if (!id) throw this.createError(key, 'This workspace has none with this name.');
    if (otherId) throw this.createError(key, 'Several have this name. Enter the e-mail address instead.');
    return id;
  }

  validate<TOutput>(key: string, schema: z.ZodType<TOutput>, value = this.getText(key)): TOutput | undefined {
    if (value === undefined) return undefined;

    const result = schema.safeParse(value);
    if (!result.success) throw this.createError(key, result.error.issues[0]?.message ?? '');
    return result.data;
  }

  createError(key: string, advice: string): ProblemError {
    return new ProblemError(
      'invalid_input',
      `${this.listCells(key).map(describeCell).join(', ')}: ${advice}`,
    );
  }

  addWarning(warning: string): void {
    this.warnings.push(warning);
  }

  private getColumn(key: string): MappedColumn {
    const column = this.columnsByKey.get(key)?.[0];
    if (!column) throw new Error(`No column is mapped to field "${key}"`);
    return column;
  }

  /** The row itself is created together with the first stored row that refers to it. */
  private reserveId({ kind }: NonNullable<TableField['reference']>, name: string): string {
    const id = createId();
    this.directory.addRow(kind, { id, name });
    return id;
  }
}
