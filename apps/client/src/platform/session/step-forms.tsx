import {
  type AccountName,
  newPasswordStepSchema,
  type SignInInput,
  twoStepCodeSchema,
  type TwoStepSetup,
} from '@atrium/domain/auth/protocol';
import { t } from '@atrium/domain/auth/translations';
import { type ReactNode, useState } from 'react';

import { Button } from '#ui/button.tsx';
import { FormTextField } from '#ui/form-text-field.tsx';

import { useOnlineForm } from '../data/online-form.ts';
import { EntryActions } from './entry-actions.tsx';
import { EntryLayout } from './entry-layout.tsx';
import { NEW_PASSWORD_FIELD, RECOVERY_CODE_FIELD, TWO_STEP_CODE_FIELD } from './field-props.ts';
import { TwoStepInstructions } from './two-step-instructions.tsx';

interface StepFormProps {
  onSubmit: (values: Partial<SignInInput>) => Promise<void>;
  onBack: () => void;
}

export function NewPasswordForm({
  accountName,
  onSubmit,
  onBack,
}: StepFormProps & { accountName: AccountName }): ReactNode {
  const form = useOnlineForm({ schema: newPasswordStepSchema, defaultValues: { newPassword: '' }, onSubmit });

  return (
    <EntryLayout
      title={t('newPasswordTitle')}
      subtitle={t('newPasswordSubtitle', accountName)}
      footnote={t('signInHelp')}
    >
      <FormTextField
        {...NEW_PASSWORD_FIELD}
        control={form.control}
        autoFocus
        onSubmitEditing={form.submitForm}
      />
      <EntryActions form={form} submitLabel={t('continue')} onBack={onBack} />
    </EntryLayout>
  );
}

export function TwoStepCodeForm({ onSubmit, onBack }: StepFormProps): ReactNode {
  const [isRecovering, setIsRecovering] = useState(false);
  const form = useOnlineForm({ schema: twoStepCodeSchema, defaultValues: { twoStepCode: '' }, onSubmit });
  const fieldProps = isRecovering ? RECOVERY_CODE_FIELD : TWO_STEP_CODE_FIELD;

  function toggleRecovery(): void {
    form.reset();
    setIsRecovering(!isRecovering);
  }

  return (
    <EntryLayout
      title={t('codeTitle')}
      subtitle={t(isRecovering ? 'recoverySubtitle' : 'codeSubtitle')}
      footnote={t('codeHelp')}
    >
      <FormTextField
        key={fieldProps.label}
        {...fieldProps}
        control={form.control}
        autoFocus
        onSubmitEditing={form.submitForm}
      />
      <EntryActions form={form} submitLabel={t('continue')} onBack={onBack}>
        <Button
          variant="link"
          label={t(isRecovering ? 'useAuthenticator' : 'useRecoveryCode')}
          onPress={toggleRecovery}
        />
      </EntryActions>
    </EntryLayout>
  );
}

export function TwoStepSetupForm({
  setup,
  onSubmit,
  onBack,
}: StepFormProps & { setup: TwoStepSetup }): ReactNode {
  const form = useOnlineForm({ schema: twoStepCodeSchema, defaultValues: { twoStepCode: '' }, onSubmit });

  return (
    <EntryLayout title={t('setupTitle')} subtitle={t('setupSubtitle')}>
      <TwoStepInstructions setup={setup}>
        <FormTextField {...TWO_STEP_CODE_FIELD} control={form.control} onSubmitEditing={form.submitForm} />
      </TwoStepInstructions>
      <EntryActions form={form} submitLabel={t('continue')} onBack={onBack} />
    </EntryLayout>
  );
}
