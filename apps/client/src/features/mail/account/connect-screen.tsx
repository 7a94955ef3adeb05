import Mail from '@lucide/icons/icons/mail';
import { type ReactNode, useState } from 'react';

import type { LoadState } from '#platform/data/rows.ts';
import { Screen } from '#platform/shell/screen.tsx';
import { EmptyResult } from '#platform/shell/unavailable.tsx';
import { Button } from '#ui/button.tsx';
import { EmptyState } from '#ui/empty-state.tsx';

import { t } from '../translations.ts';
import { LoginDialog } from './login-dialog.tsx';

export function ConnectScreen({ result }: { result: LoadState }): ReactNode {
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  return (
    <Screen title={t('mail')} isLarge>
      <EmptyResult result={result}>
        <EmptyState
          icon={Mail}
          title={t('connectTitle')}
          message={t('connectMessage')}
          action={
            <Button
              variant="primary"
              label={t('connectMailbox')}
              isLarge
              onPress={() => setIsDialogOpen(true)}
            />
          }
        />
      </EmptyResult>
      {isDialogOpen && <LoginDialog onClose={() => setIsDialogOpen(false)} />}
    </Screen>
  );
}
