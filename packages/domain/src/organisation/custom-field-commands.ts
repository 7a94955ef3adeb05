import { z } from 'zod';

import { defineCommand } from '../engine/command.ts';
import { toPatchShape } from '../engine/crud.ts';
import { newId } from '../engine/fields.ts';
import { createFieldError, ProblemError } from '../engine/problem.ts';
import { requireEditable } from '../engine/references.ts';
import type { RowReader } from '../engine/row-reader.ts';
import { insertRow, updateRow } from '../engine/writes.ts';
import { type CustomField, customFieldKind, customFieldSchema, getOptionLabel } from './custom-field-rows.ts';
import { ORGANISATION } from './rows.ts';

const MAX_FIELDS_PER_ENTITY = 200;

const { entity, key, type, label, options, optionLabels, isArchived } = customFieldSchema.shape;

function assertValidOptions(field: CustomField): void {
  if (field.type === 'select' && field.options.length === 0) {
    throw createFieldError('invalid_input', 'options', 'Add at least one option.');
  }
  if (field.type !== 'select' && field.options.length > 0) {
    throw createFieldError('invalid_input', 'options', 'Only a select field has options.');
  }

  const distinctLabels = new Set(field.options.map((option) => getOptionLabel(field, option).toLowerCase()));
  if (distinctLabels.size < field.options.length) {
    throw createFieldError('invalid_input', 'options', 'Give each option a different name.');
  }
}

function assertValidField(rows: RowReader, field: CustomField): void {
  assertValidOptions(field);

  const siblings = rows.list(customFieldKind, { entity: field.entity }).filter(({ id }) => id !== field.id);
  if (siblings.length >= MAX_FIELDS_PER_ENTITY) {
    throw new ProblemError(
      'conflict',
      `A kind of record can have at most ${MAX_FIELDS_PER_ENTITY} custom fields.`,
    );
  }
  if (siblings.some((sibling) => sibling.key === field.key)) {
    throw createFieldError('conflict', 'key', 'Another field, perhaps a removed one, has this key.');
  }

  const visibleLabels = siblings
    .filter((sibling) => !sibling.isArchived)
    .map((sibling) => sibling.label.toLowerCase());
  if (!field.isArchived && visibleLabels.includes(field.label.toLowerCase())) {
    throw createFieldError('conflict', 'label', 'Another field has this label.');
  }
}

export const customFieldCommands = {
  create: defineCommand({
    name: 'customField.create',
    summary: 'Adds a field to contacts, companies, opportunities or tickets.',
    module: ORGANISATION,
    level: 'admin',
    input: z.strictObject({ id: newId, entity, key, type, label, options }),
    apply: ({ input, rows }) => {
      const field = { ...input, optionLabels: {}, isArchived: false };
      assertValidField(rows, field);
      return [insertRow(customFieldKind, field)];
    },
  }),

  update: defineCommand({
    name: 'customField.update',
    summary: 'Renames, archives or restores a custom field, or changes its options. Stored values stay.',
    module: ORGANISATION,
    level: 'admin',
    input: z.strictObject({
      id: requireEditable(customFieldKind),
      ...toPatchShape({ label, options, optionLabels, isArchived }),
    }),
    apply: ({ input, rows }) => {
      const current = rows.get(customFieldKind, input.id);
      // Labels are merged, because records may still hold an option that is no longer offered.
      const field = {
        ...current,
        ...input,
        optionLabels: { ...current.optionLabels, ...input.optionLabels },
      };
      assertValidField(rows, field);
      return [updateRow(customFieldKind, field.id, field)];
    },
  }),
};
