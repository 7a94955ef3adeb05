import { z } from 'zod';

import { createRequiredTextField, createTextField, idField } from '../engine/fields.ts';
import { defineKind, type RowOf } from '../engine/kind.ts';
import { DIRECTORY_ACCESS, ORGANISATION } from './rows.ts';

export const CUSTOM_FIELD_ENTITIES = ['contact', 'company', 'opportunity', 'ticket'] as const;
export const CUSTOM_FIELD_TYPES = ['text', 'number', 'date', 'select'] as const;

const MAX_OPTION_COUNT = 300;

const keyField = z
  .string()
  .regex(/^[a-z]\w{0,63}$/, 'Use letters, digits and underscores, and start with a small letter.');
const optionField = createRequiredTextField(200, 'Enter a name for the option.');
const valueField = z.union([createTextField(2000), z.number()]);

export const customFieldSchema = z.object({
  id: idField,
  entity: z.enum(CUSTOM_FIELD_ENTITIES),
  /** Values are stored under the key. It never changes, and neither does `type`. */
  key: keyField,
  type: z.enum(CUSTOM_FIELD_TYPES),
  label: createRequiredTextField(100, 'Enter a label.'),
  /** The values that a `select` field offers. */
  options: z.array(optionField).max(MAX_OPTION_COUNT, `Use at most ${MAX_OPTION_COUNT} options.`).default([]),
  /** The label of each renamed option, by its value. A rename therefore rewrites no record. */
  optionLabels: z.record(optionField, optionField).default({}),
  /** An archived field is hidden. Its values stay, and show again when it is restored. */
  isArchived: z.boolean(),
});

export const customFieldKind = defineKind({
  name: 'customField',
  collection: 'customFields',
  module: ORGANISATION,
  schema: customFieldSchema,
  getAccess: () => DIRECTORY_ACCESS,
});

/** The `custom` field of a row's schema. Its column is `custom jsonb not null`. */
export const customValuesField = z.record(keyField, valueField);

/** The `custom` field of a command's input. It names only the keys to change; `null` or blank text clears one. */
export const customPatchField = z.record(keyField, valueField.nullable());

export type CustomField = RowOf<typeof customFieldKind>;
export type CustomFieldEntity = CustomField['entity'];
export type CustomValue = z.infer<typeof valueField>;
export type CustomValues = z.infer<typeof customValuesField>;
export type CustomPatch = z.infer<typeof customPatchField>;

/** Ignores inherited properties, since an administrator may choose a key such as "constructor". */
export function findOwnValue<TValue>(values: Record<string, TValue>, key: string): TValue | undefined {
  return Object.hasOwn(values, key) ? values[key] : undefined;
}

export function getOptionLabel(field: Pick<CustomField, 'optionLabels'>, option: string): string {
  return findOwnValue(field.optionLabels, option) ?? option;
}
