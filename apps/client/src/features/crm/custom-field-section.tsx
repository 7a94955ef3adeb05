import type { CustomFieldEntity, CustomValues } from '@atrium/domain/organisation/custom-field-rows';
import type { ReactNode } from 'react';

import { CustomFieldValues } from '#platform/custom-fields/custom-field-values.tsx';
import { useCustomFields } from '#platform/custom-fields/use-custom-fields.ts';
import { Section } from '#ui/section.tsx';

import { t } from './translations.ts';

export function CustomFieldSection({
  entity,
  values,
}: {
  entity: CustomFieldEntity;
  values: CustomValues;
}): ReactNode {
  if (!useCustomFields(entity).some(({ key }) => Object.hasOwn(values, key))) return null;

  return (
    <Section title={t('customFields')}>
      <CustomFieldValues entity={entity} values={values} />
    </Section>
  );
}
