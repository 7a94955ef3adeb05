import { contactFields, type Entry, type Party } from '@atrium/domain/contacts/rows';
import { customPatchField } from '@atrium/domain/organisation/custom-field-rows';
import type { ReactNode } from 'react';
import { Controller, useFormContext } from 'react-hook-form';
import { z } from 'zod';

import { CustomFieldInputs } from '#platform/custom-fields/custom-field-inputs.tsx';
import { FormLayout, useShouldAutoFocus } from '#ui/form-layout.tsx';
import { FormTextField } from '#ui/form-text-field.tsx';

import { t } from '../translations.ts';
import { EntryListField } from './entry-list-field.tsx';
import type { PartyType } from './party-types.ts';

export interface PartyFormProps<TParty> {
  /** Undefined for a new one. */
  party: TParty | undefined;
  draftKey: string;
  onClose: () => void;
}

function dropBlankEntries(listField: typeof contactFields.phones): z.ZodType<Entry[], Entry[]> {
  return z
    .custom<Entry[]>()
    .transform((entries): z.input<typeof listField> => entries.filter((entry) => entry.value.trim() !== ''))
    .pipe(listField);
}

export const partyFormSchema = z.object({
  name: contactFields.name,
  phones: dropBlankEntries(contactFields.phones),
  emails: dropBlankEntries(contactFields.emails),
  postalAddresses: dropBlankEntries(contactFields.postalAddresses),
  notes: contactFields.notes,
  custom: customPatchField,
});

type PartyFormValues = z.input<typeof partyFormSchema>;

export function getPartyFormValues(party: Partial<Party> = {}): PartyFormValues {
  const { name = '', phones = [], emails = [], postalAddresses = [], notes = '' } = party;
  return { name, phones, emails, postalAddresses, notes, custom: {} };
}

interface PartyFormLayoutProps extends Pick<PartyFormProps<Party>, 'party' | 'onClose'> {
  entity: PartyType['entity'];
  form: { isDirty: boolean; saveForm: () => void; discardDraft: () => void };
  /** The fields that follow the name. */
  children: ReactNode;
}

/** Needs a `FormProvider` whose schema extends `partyFormSchema`. */
export function PartyFormLayout({ entity, party, form, onClose, children }: PartyFormLayoutProps): ReactNode {
  const shouldAutoFocus = useShouldAutoFocus({ isNew: !party });
  const { control } = useFormContext<PartyFormValues>();

  return (
    <FormLayout form={form} submitLabel={party ? undefined : t(`${entity}Create`)} onCancel={onClose}>
      <FormTextField
        control={control}
        name="name"
        label={t('name')}
        autoFocus={shouldAutoFocus}
        autoCapitalize="words"
        autoComplete="off"
        onSubmitEditing={form.saveForm}
      />
      {children}
      <EntryListField name="phones" partyId={party?.id} />
      <EntryListField name="emails" partyId={party?.id} />
      <EntryListField name="postalAddresses" partyId={party?.id} />
      <Controller
        control={control}
        name="custom"
        render={({ field }) => (
          <CustomFieldInputs
            entity={entity}
            storedValues={party?.custom}
            patch={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <FormTextField control={control} name="notes" label={t('notes')} multiline />
    </FormLayout>
  );
}
