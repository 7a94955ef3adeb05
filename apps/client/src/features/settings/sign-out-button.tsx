import type { SyncClient } from '@atrium/sync/client';
import LogOut from '@lucide/icons/icons/log-out';
import { type ReactNode, useState } from 'react';

import { useAppServices } from '#platform/app.ts';
import { DRAFT_PREFIX, useClientState } from '#platform/data/client.ts';
import { Button } from '#ui/button.tsx';
import { ConfirmDialog } from '#ui/confirm-dialog.tsx';

import { t } from './translations.ts';

function countUnsentWork({ replica: { state } }: SyncClient): number {
  return (
    Object.keys(state.outbox).length +
    Object.keys(state.values).filter((key) => key.startsWith(DRAFT_PREFIX)).length
  );
}

export function SignOutButton(): ReactNode {
  const { sessions } = useAppServices();
  const unsentCount = useClientState(countUnsentWork);
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Button
        icon={LogOut}
        label={t('signOut')}
        onPress={() => (unsentCount > 0 ? setIsConfirming(true) : sessions.signOut())}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('signOutTitle')}
          message={t('unsentWork', { count: unsentCount })}
          confirmLabel={t('signOutAnyway')}
          onConfirm={() => sessions.signOut()}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
