import { updateWorkspace } from '@atrium/domain/organisation/commands';
import { COUNTRY_CODES } from '@atrium/domain/organisation/countries';
import { type Workspace, workspaceKind } from '@atrium/domain/organisation/rows';
import { Button, type ComboboxItem, Select, Stack, TextInput } from '@mantine/core';
import { schemaResolver, useForm } from '@mantine/form';
import { notifications } from '@mantine/notifications';
import type { ReactNode } from 'react';

import { useAllRows, useCommand } from '#platform/api.ts';
import { Page } from '#platform/page.tsx';
import { QueryView } from '#platform/query-view.tsx';
import { Section } from '#platform/section.tsx';
import { Slot } from '#platform/slot.tsx';

import { t } from './translations.ts';

function listNamedOptions(type: 'region' | 'currency', codes: readonly string[]): ComboboxItem[] {
  const names = new Intl.DisplayNames(undefined, { type });
  return codes
    .map((code) => ({ value: code, label: `${names.of(code)} (${code})` }))
    .sort((left, right) => left.label.localeCompare(right.label));
}

const COUNTRY_OPTIONS = listNamedOptions('region', COUNTRY_CODES);
const CURRENCY_OPTIONS = listNamedOptions('currency', Intl.supportedValuesOf('currency'));
const TIME_ZONES = ['UTC', ...Intl.supportedValuesOf('timeZone')];

const SELECT_PROPS = { searchable: true, allowDeselect: false, comboboxProps: { keepMounted: false } };

function WorkspaceForm({ workspace }: { workspace: Workspace }): ReactNode {
  const { name, country, currency, timeZone } = workspace;
  const form = useForm({
    initialValues: { name, country, currency, timeZone },
    validate: schemaResolver(updateWorkspace.input, { sync: true }),
  });
  const update = useCommand(updateWorkspace, form);
  // The stored zone may be an alias that this browser does not list.
  const timeZoneOptions = [...new Set([...TIME_ZONES, timeZone])].map((value) => ({
    value,
    label: value.replaceAll('_', ' '),
  }));

  const submitForm = form.onSubmit((values) =>
    update.mutate(values, { onSuccess: () => notifications.show({ message: t('workspaceSaved') }) }),
  );

  return (
    <Section title={t('general')} description={t('signInDomain', { domain: workspace.domain })}>
      <form noValidate onSubmit={submitForm}>
        <Stack>
          <TextInput label={t('name')} {...form.getInputProps('name')} />
          <Select
            {...SELECT_PROPS}
            label={t('country')}
            description={t('countryDescription')}
            data={COUNTRY_OPTIONS}
            {...form.getInputProps('country')}
          />
          <Select
            {...SELECT_PROPS}
            label={t('currency')}
            description={t('currencyDescription')}
            data={CURRENCY_OPTIONS}
            {...form.getInputProps('currency')}
          />
          <Select
            {...SELECT_PROPS}
            label={t('timeZone')}
            data={timeZoneOptions}
            {...form.getInputProps('timeZone')}
          />
          <Button type="submit" w="fit-content" loading={update.isPending}>
            {t('save')}
          </Button>
        </Stack>
      </form>
    </Section>
  );
}

export default function WorkspacePage(): ReactNode {
  return (
    <Page title={t('workspace')} description={t('workspaceDescription')}>
      <QueryView query={useAllRows(workspaceKind)}>
        {([workspace]) => workspace && <WorkspaceForm workspace={workspace} />}
      </QueryView>
      <Slot name="workspace.sections" props={{}} />
    </Page>
  );
}
