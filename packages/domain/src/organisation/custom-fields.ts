import { z } from 'zod';

import { createRequiredTextField, createTextField, idField } from '../engine/fields.ts';
import { defineKind, type RowOf } from '../engine/kind.ts';
import { createFieldError, type ProblemError } from '../engine/problem.ts';
import type { RowReader } from '../engine/row-reader.ts';
import { DIRECTORY_ACCESS, ORGANISATION } from './rows.ts';

export const CUSTOM_FIELD_ENTITIES = ['contact', 'company', 'opportunity', 'ticket'] as const;
export const CUSTOM_FIELD_TYPES = ['text', 'number', 'date', 'select'] as const;

const MAX_OPTION_COUNT = 300;
const DECIMAL_NUMBER = /^[+-]?(\d+([.,]\d*)?|[.,]\d+)$/;
/** "1,250" is a whole number in some countries and a fraction in others. */
const AMBIGUOUS_NUMBER = /^[+-]?[1-9]\d{0,2},\d{3}$/;

const keyField = z
  .string()
  .regex(/^[a-z]\w{0,63}$/, 'Use letters, digits and underscores, and start with a small letter.');
const optionField = createRequiredTextField(200, 'Enter a name for the option.');
const valueField = z.union([createTextField(2000), z.number()]);
const dateField = z.iso.date();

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

function createValueError(key: string, message: string): ProblemError {
  return createFieldError('invalid_input', `custom.${key}`, message);
}

function parseNumber(field: CustomField, text: string): number {
  const digits = text.replaceAll(/\s/g, '');
  if (!DECIMAL_NUMBER.test(digits) || AMBIGUOUS_NUMBER.test(digits)) {
    throw createValueError(field.key, 'Enter a number without thousands separators, such as 1250.5.');
  }

  const number = Number(digits.replace(',', '.'));
  if (Math.abs(number) > Number.MAX_SAFE_INTEGER) {
    throw createValueError(field.key, 'This number is too large.');
  }
  return number;
}

function parseOption(field: CustomField, text: string): string {
  const option = field.options.includes(text)
    ? text
    : field.options.find(
        (candidate) => getOptionLabel(field, candidate).toLowerCase() === text.toLowerCase(),
      );
  if (option === undefined) throw createValueError(field.key, 'Choose one of the options.');
  return option;
}

/** Returns the value to store, or `null` for none. Throws a `ProblemError` at the field `custom.<key>`. */
export function parseCustomValue(field: CustomField, value: CustomValue | null): CustomValue | null {
  const text = String(value ?? '').trim();
  if (text === '') return null;

  switch (field.type) {
    case 'text':
      return text;
    case 'number':
      return typeof value === 'number' ? value : parseNumber(field, text);
    case 'date':
      if (!dateField.safeParse(text).success) {
        throw createValueError(field.key, 'Enter a date such as 2027-03-31.');
      }
      return text;
    case 'select':
      return parseOption(field, text);
  }
}

/**
 * Validates `patch` against the fields of `entity`, and returns `current` with it applied.
 * Unchanged values are not validated, so a record that holds a removed option can still be saved.
 */
export function mergeCustomValues(
  rows: RowReader,
  entity: CustomFieldEntity,
  current: CustomValues,
  patch: CustomPatch = {},
): CustomValues {
  const changes = Object.entries(patch).filter(([key, value]) => value !== findOwnValue(current, key));
  if (changes.length === 0) return current;

  const fieldsByKey = new Map(rows.list(customFieldKind, { entity }).map((field) => [field.key, field]));
  const merged = { ...current };
  for (const [key, value] of changes) {
    const field = fieldsByKey.get(key);
    if (!field) throw createValueError(key, `There is no custom field with the key ${key}.`);

    const parsedValue = parseCustomValue(field, value);
    if (parsedValue === null) delete merged[key];
    else merged[key] = parsedValue;
  }
  return merged;
}
