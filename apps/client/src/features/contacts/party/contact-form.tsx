import { companyCommands, contactCommands } from '@atrium/domain/contacts/commands';
import { companyKind, type Contact, type Entry } from '@atrium/domain/contacts/rows';
import { createId } from '@atrium/domain/engine/ids';
import { teamKind } from '@atrium/domain/organisation/team-rows';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { Controller, FormProvider } from 'react-hook-form';

import { useDispatch } from '#platform/data/client.ts';
import { useDraftForm } from '#platform/data/draft-form.ts';
import { useRows } from '#platform/data/rows.ts';
import { RowPickerField } from '#platform/pickers/row-picker.tsx';
import { FormTextField } from '#ui/form-text-field.tsx';

import { companyLink, teamLink } from '../links.ts';
import { t } from '../translations.ts';
import { getPartyFormValues, PartyFormLayout, type PartyFormProps, partyFormSchema } from './party-form.tsx';

const formSchema = partyFormSchema.extend(
  contactCommands.create.input.pick({ jobTitle: true, companyId: true, teamId: true }).shape,
);

function toEntries(value: string | undefined): Entry[] {
  return typeof value === 'string' ? [{ label: 'work', value }] : [];
}

/** Other screens start a contact with `/contacts/new?name=&phone=&email=&companyId=`. */
export function ContactForm({ party: contact, draftKey, onClose }: PartyFormProps<Contact>): ReactNode {
  const dispatch = useDispatch();
  const { name, phone, email, companyId } = useLocalSearchParams<{
    name?: string;
    phone?: string;
    email?: string;
    companyId?: string;
  }>();
  const [newId] = useState(createId);
  const hasTeams = useRows(teamKind).rows.length > 0;
  const source: Partial<Contact> = contact ?? {
    name,
    companyId,
    phones: toEntries(phone),
    emails: toEntries(email),
  };

  const form = useDraftForm({
    draftKey: [draftKey, phone, email, companyId].filter(Boolean).join('/'),
    schema: formSchema,
    values: {
      ...getPartyFormValues(source),
      jobTitle: source.jobTitle ?? '',
      companyId: source.companyId ?? null,
      teamId: source.teamId ?? null,
    },
    onSave: (values, changes) =>
      contact
        ? dispatch(contactCommands.update, { id: contact.id, ...changes })
        : dispatch(contactCommands.create, { id: newId, ...values }),
    onSaved: contact ? onClose : () => router.replace(`/contacts/${newId}`),
  });

  return (
    <FormProvider {...form}>
      <PartyFormLayout entity="contact" party={contact} form={form} onClose={onClose}>
        <FormTextField control={form.control} name="jobTitle" label={t('jobTitle')} />
        <Controller
          control={form.control}
          name="companyId"
          render={({ field }) => (
            <RowPickerField
              label={t('company')}
              kind={companyKind}
              icon={companyLink.icon}
              createCommand={companyCommands.create}
              selectedId={field.value}
              getPreview={(company) => company.website}
              onSelect={field.onChange}
              onClear={() => field.onChange(null)}
            />
          )}
        />
        {hasTeams && (
          <Controller
            control={form.control}
            name="teamId"
            render={({ field }) => (
              <RowPickerField
                label={t('responsibleTeam')}
                kind={teamKind}
                icon={teamLink.icon}
                selectedId={field.value}
                onSelect={field.onChange}
                onClear={() => field.onChange(null)}
              />
            )}
          />
        )}
      </PartyFormLayout>
    </FormProvider>
  );
}
