import { changePassword } from '@atrium/domain/auth/account-requests';
import { type ReactNode, useState } from 'react';

import { useClient } from '#platform/data/client.ts';
import { useOnlineForm } from '#platform/data/online-form.ts';
import { NEW_PASSWORD_FIELD, PASSWORD_FIELD } from '#platform/session/field-props.ts';
import { OnlineFormDialog } from '#platform/shell/online-form-dialog.tsx';
import { Button } from '#ui/button.tsx';
import { FormTextField } from '#ui/form-text-field.tsx';
import { showToast } from '#ui/toast.tsx';

import { SettingRow } from './setting-row.tsx';
import { t } from './translations.ts';

function PasswordDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { api } = useClient();
  const form = useOnlineForm({
    schema: changePassword.input,
    defaultValues: { password: '', newPassword: '' },
    async onSubmit(values) {
      await api.sendRequest(changePassword, values);
      onClose();
      showToast({ message: t('passwordChanged') });
    },
  });

  return (
    <OnlineFormDialog
      title={t('changePassword')}
      hint={t('changePasswordHint')}
      submitLabel={t('save')}
      form={form}
      onClose={onClose}
    >
      <FormTextField
        {...PASSWORD_FIELD}
        control={form.control}
        label={t('currentPassword')}
        autoFocus
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <FormTextField {...NEW_PASSWORD_FIELD} control={form.control} onSubmitEditing={form.submitForm} />
    </OnlineFormDialog>
  );
}

export function PasswordSetting(): ReactNode {
  const [isChanging, setIsChanging] = useState(false);

  return (
    <SettingRow label={t('password')}>
      <Button label={t('change')} aria-label={t('changePassword')} onPress={() => setIsChanging(true)} />
      {isChanging && <PasswordDialog onClose={() => setIsChanging(false)} />}
    </SettingRow>
  );
}
