import type { AccountName, SignInInput } from '@atrium/domain/auth/protocol';
import { t } from '@atrium/domain/auth/translations';
import type { Problem } from '@atrium/domain/engine/problem';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '#ui/button.tsx';
import { FormTextField } from '#ui/form-text-field.tsx';

import { useOnlineForm } from '../data/online-form.ts';
import { EntryActions } from './entry-actions.tsx';
import { EntryLayout } from './entry-layout.tsx';
import { EMAIL_FIELD, PASSWORD_FIELD, WORKSPACE_FIELD } from './field-props.ts';
import { passwordFormSchema } from './form-schemas.ts';

interface PasswordFormProps {
  accountName: AccountName;
  /** Why the last session ended. It shows until the form is submitted. */
  endProblem: Problem | undefined;
  onSubmit: (input: SignInInput) => Promise<void>;
}

export function PasswordForm({ accountName, endProblem, onSubmit }: PasswordFormProps): ReactNode {
  const form = useOnlineForm({
    schema: passwordFormSchema,
    defaultValues: { ...accountName, password: '' },
    onSubmit,
  });
  const { control, setFocus, getValues, formState } = form;
  const problem = formState.isSubmitted ? form.problem : endProblem;

  return (
    <EntryLayout title={t('signInTitle')} subtitle={t('signInSubtitle')} footnote={t('signInHelp')}>
      <FormTextField {...WORKSPACE_FIELD} control={control} onSubmitEditing={() => setFocus('email')} />
      <FormTextField
        {...EMAIL_FIELD}
        control={control}
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('password')}
      />
      <FormTextField {...PASSWORD_FIELD} control={control} onSubmitEditing={form.submitForm} />
      <EntryActions
        form={{ ...form, problem }}
        submitLabel={t('signIn')}
        problemHint={problem?.code === 'invalid_credentials' ? t('checkCredentials') : undefined}
      >
        <Button
          variant="link"
          label={t('forgotPassword')}
          onPress={() =>
            router.push({
              pathname: '/password-reset',
              params: { workspace: getValues('workspace'), email: getValues('email') },
            })
          }
        />
      </EntryActions>
    </EntryLayout>
  );
}
