import { getTwoStepStatus } from '@atrium/domain/auth/account-requests';
import { type ReactNode, useState } from 'react';

import { useRequestResult } from '#platform/data/request-result.ts';
import { Button } from '#ui/button.tsx';

import { PendingRow, SettingRow } from './setting-row.tsx';
import { t } from './translations.ts';
import { DisableTwoStepDialog, EnableTwoStepDialog } from './two-step-dialogs.tsx';

export function TwoStepSetting(): ReactNode {
  const result = useRequestResult(getTwoStepStatus);
  const [dialog, setDialog] = useState<'enable' | 'disable'>();
  if (!result.data) return <PendingRow label={t('twoStep')} result={result} />;

  const { isEnabled, isRequired, recoveryCodeCount } = result.data;

  function closeDialog(): void {
    setDialog(undefined);
    result.reload();
  }

  return (
    <>
      {isEnabled ? (
        <>
          <SettingRow
            label={t('twoStep')}
            description={t(isRequired ? 'twoStepRequired' : 'twoStepOn', { count: recoveryCodeCount })}
          >
            {!isRequired && <Button label={t('turnOff')} onPress={() => setDialog('disable')} />}
          </SettingRow>
          <SettingRow label={t('authenticator')} description={t('authenticatorHint')}>
            <Button label={t('replace')} onPress={() => setDialog('enable')} />
          </SettingRow>
        </>
      ) : (
        <SettingRow label={t('twoStep')} description={t('twoStepOff')}>
          <Button label={t('setUp')} onPress={() => setDialog('enable')} />
        </SettingRow>
      )}
      {dialog === 'enable' && <EnableTwoStepDialog onClose={closeDialog} />}
      {dialog === 'disable' && <DisableTwoStepDialog onClose={closeDialog} />}
    </>
  );
}
