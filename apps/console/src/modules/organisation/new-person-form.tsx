import { createId } from '@atrium/domain/engine/ids';
import { createUser } from '@atrium/domain/organisation/requests';
import { Button, PasswordInput, Stack, TextInput } from '@mantine/core';
import { schemaResolver, useForm } from '@mantine/form';
import type { ReactNode } from 'react';

import { useRequest } from '#platform/api.ts';

import { t } from './translations.ts';

export function NewPersonForm({ onCreated }: { onCreated: () => void }): ReactNode {
  const form = useForm({
    initialValues: { id: createId(), name: '', email: '', password: '' },
    validate: schemaResolver(createUser.input, { sync: true }),
  });
  const creation = useRequest(createUser, form);

  return (
    <form noValidate onSubmit={form.onSubmit((values) => creation.mutate(values, { onSuccess: onCreated }))}>
      <Stack>
        <TextInput label={t('name')} data-autofocus {...form.getInputProps('name')} />
        <TextInput label={t('email')} type="email" autoComplete="off" {...form.getInputProps('email')} />
        <PasswordInput
          label={t('firstPassword')}
          autoComplete="new-password"
          {...form.getInputProps('password')}
        />
        <Button type="submit" loading={creation.isPending}>
          {t('createAccount')}
        </Button>
      </Stack>
    </form>
  );
}
