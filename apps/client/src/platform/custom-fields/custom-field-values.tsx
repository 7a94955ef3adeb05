import {
  type CustomField,
  type CustomFieldEntity,
  type CustomValue,
  type CustomValues,
  findOwnValue,
  getOptionLabel,
} from '@atrium/domain/organisation/custom-field-rows';
import type { ReactNode } from 'react';

import { formatDate } from '#ui/format.ts';
import { PropertyRow } from '#ui/section.tsx';

import { useCustomFields } from './use-custom-fields.ts';

const numberFormat = new Intl.NumberFormat(undefined, { maximumFractionDigits: 15 });

function formatCustomValue(field: CustomField, value: CustomValue): string {
  if (typeof value === 'number') return numberFormat.format(value);
  if (field.type === 'select') return getOptionLabel(field, value);
  // A date without a time parses as midnight in UTC.
  if (field.type === 'date') {
    return formatDate(value, { day: 'numeric', month: 'short', year: 'numeric', timeZone: 'UTC' });
  }

  return value;
}

/** One `PropertyRow` per custom field of `entity` that has a value, for use in a `Section`. */
export function CustomFieldValues({
  entity,
  values,
}: {
  entity: CustomFieldEntity;
  values: CustomValues;
}): ReactNode {
  return useCustomFields(entity).map((field) => {
    const value = findOwnValue(values, field.key);
    return value === undefined ? null : (
      <PropertyRow key={field.id} label={field.label}>
        {formatCustomValue(field, value)}
      </PropertyRow>
    );
  });
}
