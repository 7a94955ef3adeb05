import {
  type CustomField,
  type CustomFieldEntity,
  customFieldKind,
} from '@atrium/domain/organisation/custom-field-rows';

import { useRows } from '../data/rows.ts';

/** The visible fields of `entity`, in the order of their creation. */
export function useCustomFields(entity: CustomFieldEntity): readonly CustomField[] {
  return useRows(customFieldKind, { where: { entity, isArchived: false } }).rows;
}
