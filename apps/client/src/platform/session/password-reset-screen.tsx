import type { AccountName } from '@atrium/domain/auth/protocol';
import { t } from '@atrium/domain/auth/translations';
import { requestPasswordReset } from '@atrium/sync/api/sign-in-steps';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { Button } from '#ui/button.tsx';
import { FormTextField } from '#ui/form-text-field.tsx';

import { useAppServices } from '../app.ts';
import { useOnlineForm } from '../data/online-form.ts';
import { EntryActions } from './entry-actions.tsx';
import { EntryLayout } from './entry-layout.tsx';
import { EMAIL_FIELD, WORKSPACE_FIELD } from './field-props.ts';
import { accountFormSchema } from './form-schemas.ts';
import { parseWorkspaceAddress } from './workspace-address.ts';

export function PasswordResetScreen(): ReactNode {
  const parameters = useLocalSearchParams<Partial<AccountName>>();
  const { ports } = useAppServices();
  const [recipient, setRecipient] = useState<string>();
  const form = useOnlineForm({
    schema: accountFormSchema,
    defaultValues: { workspace: parameters.workspace ?? '', email: parameters.email ?? '' },
    async onSubmit({ workspace, email }) {
      const { serverUrl, domain } = parseWorkspaceAddress(workspace, ports);
      await requestPasswordReset(serverUrl, { workspace: domain, email });
      setRecipient(email);
    },
  });

  function returnToSignIn(): void {
    router.replace({ pathname: '/sign-in', params: form.getValues() });
  }

  if (recipient) {
    return (
      <EntryLayout title={t('resetSentTitle')} subtitle={t('resetSentSubtitle', { email: recipient })}>
        <Button isLarge label={t('backToSignIn')} onPress={returnToSignIn} />
      </EntryLayout>
    );
  }

  return (
    <EntryLayout title={t('resetTitle')} subtitle={t('resetSubtitle')} footnote={t('signInHelp')}>
      <FormTextField
        {...WORKSPACE_FIELD}
        control={form.control}
        onSubmitEditing={() => form.setFocus('email')}
      />
      <FormTextField {...EMAIL_FIELD} control={form.control} onSubmitEditing={form.submitForm} />
      <EntryActions form={form} submitLabel={t('sendLink')} onBack={returnToSignIn} />
    </EntryLayout>
  );
}
