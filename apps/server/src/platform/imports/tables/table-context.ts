import type { Row } from '@atrium/domain/engine/kind';
import { type CustomField, customFieldKind } from '@atrium/domain/organisation/custom-field-rows';

import type { ImportCaller } from '../importer.ts';
import { foldHeading } from '../parsing/text.ts';
import type { TableDefinition, TableField } from './definition.ts';
import { type Directory, listReadableRows, loadDirectory } from './directory.ts';

type FieldSource = Pick<TableDefinition<Row, Row>, 'fields' | 'customFieldEntity'>;

export interface CustomTableField extends TableField {
  readonly customField: CustomField;
}

/** What a table definition needs from one workspace. */
export interface TableContext {
  readonly customFields: readonly CustomTableField[];
  readonly directory: Directory;
}

export async function loadCustomFields(
  caller: ImportCaller,
  { fields, customFieldEntity }: FieldSource,
): Promise<CustomTableField[]> {
  const builtInHeadings = new Set(fields.map((field) => foldHeading(field.label)));

  return (await listReadableRows(caller, customFieldKind))
    .filter(({ entity, isArchived }) => entity === customFieldEntity && !isArchived)
    .map((customField) => {
      const { key, label, type } = customField;
      return {
        key: `custom.${key}`,
        label: builtInHeadings.has(foldHeading(label)) ? `${label} (custom)` : label,
        aliases: [key],
        type: type === 'select' ? 'text' : type,
        customField,
      };
    });
}

export function loadReferencedRows(caller: ImportCaller, { fields }: FieldSource): Promise<Directory> {
  return loadDirectory(
    caller,
    fields.flatMap((field) => field.reference?.kind ?? []),
  );
}
