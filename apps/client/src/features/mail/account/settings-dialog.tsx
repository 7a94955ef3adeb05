import { setSignature } from '@atrium/domain/mail/commands';
import { disconnectMailbox } from '@atrium/domain/mail/requests';
import { MAIL, type MailAccount } from '@atrium/domain/mail/rows';
import { type ReactNode, useState } from 'react';

import { useClient, useDispatch } from '#platform/data/client.ts';
import { useDraftForm } from '#platform/data/draft-form.ts';
import { useHasLevel } from '#platform/data/viewer.ts';
import { showError } from '#platform/errors.ts';
import { Button } from '#ui/button.tsx';
import { ConfirmDialog } from '#ui/confirm-dialog.tsx';
import { Dialog } from '#ui/dialog.tsx';
import { FormTextField } from '#ui/form-text-field.tsx';
import { Row } from '#ui/stack.tsx';
import { Text } from '#ui/text.tsx';

import { t } from '../translations.ts';
import { LoginDialog } from './login-dialog.tsx';

export function SettingsDialog({
  account,
  onClose,
}: {
  account: MailAccount;
  onClose: () => void;
}): ReactNode {
  const { api } = useClient();
  const dispatch = useDispatch();
  const canWrite = useHasLevel(MAIL, 'write');
  const [step, setStep] = useState<'login' | 'disconnect'>();
  const form = useDraftForm({
    draftKey: 'mail/signature',
    schema: setSignature.input,
    values: { id: account.id, signature: account.signature },
    onSave: (values) => dispatch(setSignature, values),
    onSaved: onClose,
  });

  if (step === 'login') return <LoginDialog onClose={onClose} />;
  if (step === 'disconnect') {
    return (
      <ConfirmDialog
        title={t('disconnectTitle')}
        message={t('disconnectMessage')}
        confirmLabel={t('disconnect')}
        onConfirm={() => void api.sendRequest(disconnectMailbox, {}).catch(showError)}
        onClose={onClose}
      />
    );
  }

  return (
    <Dialog
      title={t('settings')}
      onClose={onClose}
      footer={canWrite && <Button variant="primary" label={t('save')} onPress={form.saveForm} />}
    >
      <Text weight={600}>{account.address}</Text>
      <Row gap={8}>
        <Button label={t('changeLogin')} onPress={() => setStep('login')} />
        <Button
          label={t('disconnect')}
          isDisabled={account.status === 'disconnected'}
          onPress={() => setStep('disconnect')}
        />
      </Row>
      {canWrite && <FormTextField control={form.control} name="signature" label={t('signature')} multiline />}
    </Dialog>
  );
}
