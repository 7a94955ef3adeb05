import type { CellExample, ImportPreview, Notation } from './protocol.ts';

const NOTATION_BY_TYPE = [
  ['date', 'dateOrder'],
  ['number', 'decimalMark'],
] as const;

export interface NotationQuestion extends CellExample {
  readonly option: keyof Notation;
  readonly columnName: string;
}

/** Lists what the user must answer before the mapped columns can be read. */
export function listNotationQuestions({ columns, fields }: ImportPreview): NotationQuestion[] {
  return NOTATION_BY_TYPE.flatMap(([type, option]) => {
    const column = columns.find(
      ({ field: key, ambiguities }) =>
        ambiguities[option] && fields.some((field) => field.key === key && field.type === type),
    );
    const example = column?.ambiguities[option];
    return column && example ? [{ ...example, option, columnName: column.name }] : [];
  });
}

/** Returns the sentence that tells the user why the mapping cannot be imported. */
export function findMappingError({ columns, fields }: ImportPreview): string | undefined {
  const countColumns = (key: string): number => columns.filter((column) => column.field === key).length;

  const identifyingFields = fields.filter((field) => field.isIdentifying);
  const [mainField] = identifyingFields;
  if (mainField && identifyingFields.every((field) => countColumns(field.key) === 0)) {
    return `No column holds “${mainField.label}”. Choose one, or give it that heading in the file.`;
  }

  const repeatedField = fields.find((field) => !field.isRepeatable && countColumns(field.key) > 1);
  return repeatedField && `Only one column can hold “${repeatedField.label}”.`;
}

/** Maps one column to the field `key`, and takes a field that is not repeatable from its previous column. */
export function mapColumn(preview: ImportPreview, columnIndex: number, key: string | null): ImportPreview {
  const isRepeatable = preview.fields.some((field) => field.key === key && field.isRepeatable);

  const columns = preview.columns.map((column, index) => {
    if (index === columnIndex) return { ...column, field: key };
    return column.field === key && !isRepeatable ? { ...column, field: null } : column;
  });
  return { ...preview, columns };
}
