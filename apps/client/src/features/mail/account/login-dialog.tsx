import { connectMailbox } from '@atrium/domain/mail/requests';
import type { ReactNode } from 'react';

import { useClient } from '#platform/data/client.ts';
import { useOnlineForm } from '#platform/data/online-form.ts';
import { useUserId } from '#platform/data/viewer.ts';
import { useUser } from '#platform/people/directory.ts';
import { OnlineFormDialog } from '#platform/shell/online-form-dialog.tsx';
import { FormTextField } from '#ui/form-text-field.tsx';

import { t } from '../translations.ts';
import { useAccount } from './use-account.ts';

export function LoginDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { api } = useClient();
  const account = useAccount();
  const user = useUser(useUserId());
  const form = useOnlineForm({
    schema: connectMailbox.input,
    defaultValues: { username: account?.username ?? user?.email ?? '', password: '' },
    async onSubmit(login) {
      await api.sendRequest(connectMailbox, login);
      onClose();
    },
  });

  return (
    <OnlineFormDialog title={t('connectTitle')} submitLabel={t('connect')} form={form} onClose={onClose}>
      <FormTextField
        control={form.control}
        name="username"
        label={t('username')}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormTextField
        control={form.control}
        name="password"
        label={t('password')}
        hint={t('passwordHint')}
        secureTextEntry
        autoCapitalize="none"
        autoComplete="off"
        onSubmitEditing={form.submitForm}
      />
    </OnlineFormDialog>
  );
}
