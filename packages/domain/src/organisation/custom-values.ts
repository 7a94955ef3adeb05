import { z } from 'zod';

import { createFieldError, type ProblemError } from '../engine/problem.ts';
import type { RowReader } from '../engine/row-reader.ts';
import {
  type CustomField,
  type CustomFieldEntity,
  customFieldKind,
  type CustomPatch,
  type CustomValue,
  type CustomValues,
  findOwnValue,
  getOptionLabel,
} from './custom-field-rows.ts';

const DECIMAL_NUMBER = /^[+-]?(\d+([.,]\d*)?|[.,]\d+)$/;
/** "1,250" is a whole number in some countries and a fraction in others. */
const AMBIGUOUS_NUMBER = /^[+-]?[1-9]\d{0,2},\d{3}$/;
const dateField = z.iso.date();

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
