import { describeFailure } from '@atrium/domain/mail/failures';
import type { MailAccount } from '@atrium/domain/mail/rows';
import RefreshCw from '@lucide/icons/icons/refresh-cw';
import TriangleAlert from '@lucide/icons/icons/triangle-exclamation-point';
import { type ReactNode, useState } from 'react';

import { Banner } from '#ui/banner.tsx';
import { Button } from '#ui/button.tsx';

import { t } from '../translations.ts';
import { LoginDialog } from './login-dialog.tsx';

export function SyncBanner({ account: { status, pendingCount } }: { account: MailAccount }): ReactNode {
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  if (status === 'ready') return null;
  if (status === 'syncing') {
    const message = pendingCount > 0 ? t('pendingCount', { count: pendingCount }) : undefined;
    return <Banner tone="accent" icon={RefreshCw} title={t('downloading')} message={message} />;
  }

  const needsLogin = status === 'wrong_password' || status === 'disconnected';

  return (
    <>
      <Banner
        tone="warning"
        icon={TriangleAlert}
        title={t('notSyncing')}
        message={describeFailure(status)}
        action={needsLogin && <Button label={t('connect')} onPress={() => setIsDialogOpen(true)} />}
      />
      {isDialogOpen && <LoginDialog onClose={() => setIsDialogOpen(false)} />}
    </>
  );
}
