import { disableTwoStep, enableTwoStep, startTwoStepSetup } from '@atrium/domain/auth/account-requests';
import type { TwoStepSetup } from '@atrium/domain/auth/protocol';
import { type ReactNode, useState } from 'react';

import { useClient } from '#platform/data/client.ts';
import { useOnlineForm } from '#platform/data/online-form.ts';
import { PASSWORD_FIELD, TWO_STEP_CODE_FIELD } from '#platform/session/field-props.ts';
import { getSessionComponent } from '#platform/session/lazy.ts';
import { OnlineFormDialog } from '#platform/shell/online-form-dialog.tsx';
import { FormTextField } from '#ui/form-text-field.tsx';
import { showToast } from '#ui/toast.tsx';

import { t } from './translations.ts';

const TwoStepInstructions = getSessionComponent('TwoStepInstructions');

export function EnableTwoStepDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { api } = useClient();
  const [setup, setSetup] = useState<TwoStepSetup>();
  const passwordForm = useOnlineForm({
    schema: startTwoStepSetup.input,
    defaultValues: { password: '' },
    onSubmit: (values) => api.sendRequest(startTwoStepSetup, values).then(setSetup),
  });
  const codeForm = useOnlineForm({
    schema: enableTwoStep.input,
    defaultValues: { twoStepCode: '' },
    async onSubmit(values) {
      await api.sendRequest(enableTwoStep, values);
      onClose();
      showToast({ message: t('turnedOn') });
    },
  });
  const stepProps = setup
    ? { form: codeForm, submitLabel: t('turnOn') }
    : { form: passwordForm, submitLabel: t('continue'), hint: t('setUpHint') };

  return (
    <OnlineFormDialog {...stepProps} title={t('setUpTitle')} onClose={onClose}>
      {setup ? (
        <TwoStepInstructions setup={setup}>
          <FormTextField
            {...TWO_STEP_CODE_FIELD}
            control={codeForm.control}
            onSubmitEditing={codeForm.submitForm}
          />
        </TwoStepInstructions>
      ) : (
        <FormTextField
          {...PASSWORD_FIELD}
          control={passwordForm.control}
          autoFocus
          onSubmitEditing={passwordForm.submitForm}
        />
      )}
    </OnlineFormDialog>
  );
}

export function DisableTwoStepDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { api } = useClient();
  const form = useOnlineForm({
    schema: disableTwoStep.input,
    defaultValues: { password: '' },
    onSubmit: (values) => api.sendRequest(disableTwoStep, values).then(onClose),
  });

  return (
    <OnlineFormDialog
      title={t('turnOffTitle')}
      hint={t('turnOffHint')}
      submitLabel={t('turnOff')}
      form={form}
      onClose={onClose}
    >
      <FormTextField {...PASSWORD_FIELD} control={form.control} autoFocus onSubmitEditing={form.submitForm} />
    </OnlineFormDialog>
  );
}
