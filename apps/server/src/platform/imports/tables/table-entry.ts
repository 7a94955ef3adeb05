import { createId } from '@atrium/domain/engine/ids';
import type { Link, Row } from '@atrium/domain/engine/kind';
import { ProblemError } from '@atrium/domain/engine/problem';
import type { RowReader } from '@atrium/domain/engine/row-reader';
import type { CustomValues } from '@atrium/domain/organisation/custom-field-rows';
import { parseCustomValue } from '@atrium/domain/organisation/custom-values';
import { isEqual } from 'es-toolkit';

import { type EntryPlan, type ImportAction, type ImportEntry, planCommand } from '../importer.ts';
import { foldName } from '../parsing/text.ts';
import type { MatchKeys, RowCells, TableDefinition } from './definition.ts';
import type { MappedRow } from './row-cells.ts';
import type { RowMatcher } from './row-matcher.ts';
import type { CustomTableField, TableContext } from './table-context.ts';

interface EntryContext<TRow extends Row, TValues extends Partial<TRow>> extends TableContext {
  readonly definition: TableDefinition<TRow, TValues>;
  readonly matcher: RowMatcher;
}

function readCustomValues(cells: RowCells, fields: readonly CustomTableField[]): CustomValues {
  const values: CustomValues = {};

  for (const { key, type = 'text', customField } of fields) {
    const readCell = { text: 'getText', date: 'getDate', number: 'getDecimal' } as const;
    const text = cells[readCell[type]](key);
    try {
      const value = parseCustomValue(customField, text ?? null);
      if (value !== null) values[customField.key] = value;
    } catch (error) {
      throw error instanceof ProblemError ? cells.createError(key, error.message) : error;
    }
  }
  return values;
}

/** One row of a table. The constructor throws a `ProblemError` for an invalid cell. */
export class TableEntry<TRow extends Row, TValues extends Partial<TRow>> implements ImportEntry {
  readonly matchKeys: MatchKeys;
  private readonly values: TValues;
  private readonly customValues: CustomValues;
  private readonly warnings: readonly string[];

  constructor(
    private readonly context: EntryContext<TRow, TValues>,
    readonly row: number,
    cells: MappedRow,
  ) {
    const { definition, directory, customFields } = context;
    this.values = definition.readValues(cells, directory);
    this.customValues = readCustomValues(cells, customFields);
    this.matchKeys = definition.listMatchKeys(this.values, directory);
    this.warnings = cells.warnings;
  }

  listLinks(): Link[] {
    const { definition, matcher } = this.context;
    const exactId = matcher.findExactId(this.matchKeys);
    const matchIds = exactId ? [exactId] : matcher.listLikelyIds(this.matchKeys);

    return [
      ...matchIds.map((id) => ({ kind: definition.kind.name, id })),
      ...definition.fields.flatMap(({ key, reference }) => {
        const id = this.values[key];
        return reference && typeof id === 'string' ? { kind: reference.kind.name, id } : [];
      }),
    ];
  }

  planWrites(rows: RowReader): EntryPlan {
    const { definition, matcher } = this.context;
    const exactId = matcher.findExactId(this.matchKeys);
    const exactMatch = exactId === undefined ? undefined : rows.find(definition.kind, exactId);
    if (exactMatch) return this.planUpdate(rows, exactMatch);

    const likelyMatch = matcher
      .listLikelyIds(this.matchKeys)
      .map((id) => rows.find(definition.kind, id))
      .find((row) => row && !definition.isDifferent?.(row, this.values));
    const id = likelyMatch?.id ?? createId();
    const plan = likelyMatch ? this.planUpdate(rows, likelyMatch) : this.planCreate(rows, id);

    // As an action, because this method also runs before its rows are loaded.
    const assignId: ImportAction = () => Promise.resolve(matcher.assignId(id, this.matchKeys));
    return { ...plan, actions: [...plan.actions, assignId] };
  }

  private planCreate(rows: RowReader, id: string): EntryPlan {
    const { definition, directory } = this.context;
    const input = { ...this.values, ...this.mergeCustomValues(), id };

    const actions = [
      ...this.planReferencedRows(rows, input),
      ...definition.planCreate(input, directory, rows),
    ];
    return { outcome: 'created', actions, warnings: this.warnings };
  }

  private planUpdate(rows: RowReader, row: TRow): EntryPlan {
    const { definition, directory } = this.context;
    const mergedValues = {
      ...this.values,
      ...definition.mergeValues?.(row, this.values, directory),
      ...this.mergeCustomValues(row),
    };
    const changedFields = Object.entries(mergedValues).filter(([key, value]) =>
      this.isChange(row, key, value),
    );
    if (changedFields.length === 0) return { outcome: 'unchanged', actions: [], warnings: this.warnings };

    const changes = { ...Object.fromEntries(changedFields), id: row.id } as Partial<TRow> & Row;
    const actions = [...this.planReferencedRows(rows, changes), ...definition.planUpdate(changes)];
    return { outcome: 'updated', actions, warnings: this.warnings };
  }

  private mergeCustomValues(row?: TRow): { custom?: CustomValues } {
    const storedValues = row?.custom as CustomValues | undefined;
    return this.context.definition.customFieldEntity
      ? { custom: { ...storedValues, ...this.customValues } }
      : {};
  }

  private isChange(row: TRow, key: string, value: unknown): boolean {
    if (value === undefined || isEqual(value, row[key])) return false;

    // Of two companies with one name, the row keeps the one that it has.
    const { definition, directory } = this.context;
    const reference = definition.fields.find((field) => field.key === key)?.reference;
    if (!reference?.createCommand) return true;

    const [storedName, newName] = [row[key], value].map((id) =>
      foldName(directory.getName(reference.kind, id)),
    );
    return storedName !== newName;
  }

  private planReferencedRows(rows: RowReader, input: Row): ImportAction[] {
    const { definition, directory } = this.context;

    return definition.fields.flatMap(({ key, reference }) => {
      const id = input[key];
      if (!reference?.createCommand || typeof id !== 'string' || rows.find(reference.kind, id)) return [];

      return planCommand(reference.createCommand, { id, name: directory.getName(reference.kind, id) });
    });
  }
}
