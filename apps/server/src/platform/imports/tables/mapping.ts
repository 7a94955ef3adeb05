import { createFieldError } from '@atrium/domain/engine/problem';
import { findMappingError, listNotationQuestions } from '@atrium/domain/imports/mapping';
import type { ImportOptions, ImportPreview } from '@atrium/domain/imports/protocol';
import { sortBy } from 'es-toolkit';

import { foldHeading } from '../parsing/text.ts';
import type { TableField } from './definition.ts';

const NOTATION_ADVICE = {
  dateOrder: 'could have the day or the month first. Set dateOrder to dayFirst or monthFirst.',
  decimalMark: 'could be a whole number or have decimals. Set decimalMark to point or comma.',
};

export function listHeadings({ label, aliases = [] }: TableField): string[] {
  return [label, ...aliases].map(foldHeading);
}

/** Returns the key of each heading's field. A label wins over an alias, and an alias over a later one. */
export function suggestMapping(
  headings: readonly string[],
  fields: readonly TableField[],
): (string | null)[] {
  const foldedHeadings = headings.map(foldHeading);
  const candidates = fields.flatMap((field) =>
    listHeadings(field).map((fieldHeading, rank) => ({ field, fieldHeading, rank })),
  );
  const mapping: (string | null)[] = headings.map(() => null);

  for (const { field, fieldHeading } of sortBy(candidates, ['rank'])) {
    for (const [index, heading] of foldedHeadings.entries()) {
      const isMatch = field.isRepeatable
        ? heading.replaceAll(/\d/g, '') === fieldHeading
        : heading === fieldHeading && !mapping.includes(field.key);
      if (isMatch) mapping[index] ??= field.key;
    }
  }
  return mapping;
}

function applyMapping(preview: ImportPreview, mapping: string): ImportPreview {
  const keys = mapping.split(',');
  const { columns, fields } = preview;

  if (keys.length !== columns.length) {
    const detail = `The mapping has ${keys.length} keys, but the file has ${columns.length} columns.`;
    throw createFieldError('invalid_input', 'mapping', detail);
  }
  const unknownKey = keys.find((key) => key && !fields.some((field) => field.key === key));
  if (unknownKey) {
    throw createFieldError('invalid_input', 'mapping', `There is no field named ${unknownKey}.`);
  }

  return { ...preview, columns: columns.map((column, index) => ({ ...column, field: keys[index] || null })) };
}

/** Returns `suggestion` with the caller's mapping. Refuses a file that still has an open question. */
export function applyOptions(suggestion: ImportPreview, options: ImportOptions): ImportPreview {
  const preview = options.mapping === undefined ? suggestion : applyMapping(suggestion, options.mapping);

  const mappingError = findMappingError(preview);
  if (mappingError) throw createFieldError('invalid_input', 'mapping', mappingError);

  const question = listNotationQuestions(preview).find(({ option }) => !options[option]);
  if (question) {
    const { option, value, row, columnName } = question;
    const detail = `“${value}” in row ${row}, column “${columnName}”, ${NOTATION_ADVICE[option]}`;
    throw createFieldError('invalid_input', option, detail);
  }
  return preview;
}

export function describeSkippedColumns({ columns }: ImportPreview): string[] {
  const names = columns
    .filter(({ field, examples }) => field === null && examples.length > 0)
    .map(({ name }) => `“${name}”`);
  return names.length > 0 ? [`Columns that were not imported: ${names.join(', ')}.`] : [];
}
