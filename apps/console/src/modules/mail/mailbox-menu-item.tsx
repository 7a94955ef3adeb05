import { connectUserMailbox } from '@atrium/domain/mail/requests';
import type { User } from '@atrium/domain/organisation/rows';
import { Menu, PasswordInput, Text, TextInput } from '@mantine/core';
import { schemaResolver, useForm } from '@mantine/form';
import { notifications } from '@mantine/notifications';
import type { ReactNode } from 'react';

import { useRequest } from '#platform/api.ts';
import { openFormDialog } from '#platform/form-dialog.tsx';
import { Form } from '#platform/form.tsx';

import { t } from './translations.ts';

function MailboxForm({ user, onConnected }: { user: User; onConnected: () => void }): ReactNode {
  const form = useForm({
    initialValues: { id: user.id, username: user.email, password: '' },
    validate: schemaResolver(connectUserMailbox.input, { sync: true }),
  });
  const connection = useRequest(connectUserMailbox, form);

  return (
    <Form
      submitLabel={t('connectMailbox')}
      isSubmitting={connection.isPending}
      onSubmit={form.onSubmit((values) => connection.mutate(values, { onSuccess: onConnected }))}
    >
      <Text size="sm">{t('connectHint')}</Text>
      <TextInput label={t('username')} autoComplete="off" {...form.getInputProps('username')} />
      <PasswordInput
        label={t('password')}
        autoComplete="new-password"
        data-autofocus
        {...form.getInputProps('password')}
      />
    </Form>
  );
}

function openMailboxDialog(user: User): void {
  openFormDialog(t('connectTitle', { name: user.name }), (closeDialog) => (
    <MailboxForm
      user={user}
      onConnected={() => {
        notifications.show({ message: t('connected', { name: user.name }) });
        closeDialog();
      }}
    />
  ));
}

export function MailboxMenuItem({ user }: { user: User }): ReactNode {
  return (
    !user.isDisabled && <Menu.Item onClick={() => openMailboxDialog(user)}>{t('connectMailbox')}</Menu.Item>
  );
}
