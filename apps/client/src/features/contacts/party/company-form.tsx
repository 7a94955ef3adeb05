import { companyCommands } from '@atrium/domain/contacts/commands';
import { type Company, companyFields } from '@atrium/domain/contacts/rows';
import { createId } from '@atrium/domain/engine/ids';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { FormProvider } from 'react-hook-form';

import { useDispatch } from '#platform/data/client.ts';
import { useDraftForm } from '#platform/data/draft-form.ts';
import { FormTextField } from '#ui/form-text-field.tsx';

import { t } from '../translations.ts';
import { getPartyFormValues, PartyFormLayout, type PartyFormProps, partyFormSchema } from './party-form.tsx';

const formSchema = partyFormSchema.extend({ website: companyFields.website });

export function CompanyForm({ party: company, draftKey, onClose }: PartyFormProps<Company>): ReactNode {
  const dispatch = useDispatch();
  const [newId] = useState(createId);

  const form = useDraftForm({
    draftKey,
    schema: formSchema,
    values: { ...getPartyFormValues(company), website: company?.website ?? '' },
    onSave: (values, changes) =>
      company
        ? dispatch(companyCommands.update, { id: company.id, ...changes })
        : dispatch(companyCommands.create, { id: newId, ...values }),
    onSaved: company ? onClose : () => router.replace(`/contacts/companies/${newId}`),
  });

  return (
    <FormProvider {...form}>
      <PartyFormLayout entity="company" party={company} form={form} onClose={onClose}>
        <FormTextField
          control={form.control}
          name="website"
          label={t('website')}
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
        />
      </PartyFormLayout>
    </FormProvider>
  );
}
