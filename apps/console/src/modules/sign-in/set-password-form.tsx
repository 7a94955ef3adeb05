import { setUserPassword } from '@atrium/domain/auth/admin-requests';
import type { User } from '@atrium/domain/organisation/rows';
import { Checkbox, PasswordInput, Text } from '@mantine/core';
import { schemaResolver, useForm } from '@mantine/form';
import { notifications } from '@mantine/notifications';
import type { ReactNode } from 'react';

import { useRequest } from '#platform/api.ts';
import { Form } from '#platform/form.tsx';

import { t } from './translations.ts';

export function SetPasswordForm({ user, onSaved }: { user: User; onSaved: () => void }): ReactNode {
  const form = useForm({
    initialValues: { id: user.id, password: '', mustChangePassword: true },
    validate: schemaResolver(setUserPassword.input, { sync: true }),
  });
  const update = useRequest(setUserPassword, form);

  function reportSuccess(): void {
    notifications.show({ message: t('passwordSet', { name: user.name }) });
    onSaved();
  }

  return (
    <Form
      submitLabel={t('setPassword')}
      isSubmitting={update.isPending}
      onSubmit={form.onSubmit((values) => update.mutate(values, { onSuccess: reportSuccess }))}
    >
      <Text size="sm">{t('setPasswordHint')}</Text>
      <PasswordInput
        label={t('newPassword')}
        autoComplete="new-password"
        data-autofocus
        {...form.getInputProps('password')}
      />
      <Checkbox
        label={t('mustChangePassword')}
        {...form.getInputProps('mustChangePassword', { type: 'checkbox' })}
      />
    </Form>
  );
}
