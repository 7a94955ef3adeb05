import { createId } from '@atrium/domain/engine/ids';
import { createUser } from '@atrium/domain/organisation/requests';
import { getBuiltInRoleId } from '@atrium/domain/organisation/roles';
import { Checkbox, PasswordInput } from '@mantine/core';
import { schemaResolver, useForm } from '@mantine/form';
import type { ReactNode } from 'react';

import { useRequest, useSessionUser } from '#platform/api.ts';
import { Form } from '#platform/form.tsx';

import { PersonFields } from './person-fields.tsx';
import { t } from './translations.ts';

export function NewPersonForm({ onCreated }: { onCreated: () => void }): ReactNode {
  const workspaceId = useSessionUser().data?.workspaceId;
  const form = useForm({
    initialValues: {
      id: createId(),
      name: '',
      email: '',
      title: '',
      phoneExtension: null,
      businessNumber: null,
      roleIds: workspaceId ? [getBuiltInRoleId(workspaceId, 'member')] : [],
      password: undefined as string | undefined,
      mustChangePassword: false,
    },
    validate: schemaResolver(createUser.input, { sync: true }),
  });
  const creation = useRequest(createUser, form);

  return (
    <Form
      submitLabel={t('createAccount')}
      isSubmitting={creation.isPending}
      onSubmit={form.onSubmit((values) => creation.mutate(values, { onSuccess: onCreated }))}
    >
      <PersonFields form={form} />
      <PasswordInput
        label={t('firstPassword')}
        description={t('firstPasswordHint')}
        autoComplete="new-password"
        {...form.getInputProps('password')}
        value={form.values.password ?? ''}
        onChange={(event) => form.setFieldValue('password', event.target.value || undefined)}
      />
      <Checkbox
        label={t('mustChangePassword')}
        disabled={!form.values.password}
        {...form.getInputProps('mustChangePassword', { type: 'checkbox' })}
      />
    </Form>
  );
}
