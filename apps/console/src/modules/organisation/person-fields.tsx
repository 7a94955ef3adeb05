import { roleKind } from '@atrium/domain/organisation/rows';
import { MultiSelect, SimpleGrid, TextInput, type TextInputProps } from '@mantine/core';
import type { GetInputPropsReturnType } from '@mantine/form';
import type { ReactNode } from 'react';

import { useRowsByName } from '#platform/api.ts';

import { t } from './translations.ts';

type PersonField = 'name' | 'email' | 'title' | 'phoneExtension' | 'businessNumber' | 'roleIds';

interface NullableTextInputProps extends Omit<TextInputProps, 'value' | 'onChange'> {
  value?: string | null;
  onChange: (value: string | null) => void;
}

function NullableTextInput({ value, onChange, ...props }: NullableTextInputProps): ReactNode {
  return (
    <TextInput
      {...props}
      value={value ?? ''}
      onChange={(event) => onChange(event.target.value.trimStart() || null)}
    />
  );
}

/** The inputs that the forms for a new and for an existing person share. */
export function PersonFields({
  form,
}: {
  form: { getInputProps: (field: PersonField) => GetInputPropsReturnType };
}): ReactNode {
  const roles = useRowsByName(roleKind).data ?? [];

  return (
    <>
      <TextInput label={t('name')} data-autofocus {...form.getInputProps('name')} />
      <TextInput label={t('email')} type="email" autoComplete="off" {...form.getInputProps('email')} />
      <TextInput label={t('jobTitle')} {...form.getInputProps('title')} />
      <SimpleGrid cols={2}>
        <NullableTextInput
          label={t('extension')}
          inputMode="numeric"
          {...form.getInputProps('phoneExtension')}
        />
        <NullableTextInput
          label={t('businessNumber')}
          type="tel"
          autoComplete="off"
          {...form.getInputProps('businessNumber')}
        />
      </SimpleGrid>
      <MultiSelect
        label={t('roles')}
        data={roles.map((role) => ({ value: role.id, label: role.name }))}
        comboboxProps={{ position: 'top' }}
        {...form.getInputProps('roleIds')}
      />
    </>
  );
}
