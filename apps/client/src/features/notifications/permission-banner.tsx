import BellOff from '@lucide/icons/icons/bell-off';
import type { ReactNode } from 'react';

import { useAppServices } from '#platform/app.ts';
import { showError } from '#platform/errors.ts';
import { Banner } from '#ui/banner.tsx';
import { Button } from '#ui/button.tsx';

import { usePermissionStore } from './permission.ts';
import { t } from './translations.ts';
import { TurnOnButton } from './turn-on-button.tsx';

function OffBanner({
  message = t('callsMayBeMissed'),
  action,
}: {
  message?: string;
  action?: ReactNode;
}): ReactNode {
  return (
    <Banner
      isInset
      tone="warning"
      icon={BellOff}
      title={t('notificationsOff')}
      message={message}
      action={action}
    />
  );
}

export function PermissionBanner(): ReactNode {
  const { openSystemSettings } = useAppServices().ports.notifications;
  const { permission = 'granted' } = usePermissionStore();

  if (permission === 'granted') return null;
  if (permission === 'unsupported') return <OffBanner message={t('unsupported')} />;
  if (permission === 'undetermined') return <OffBanner action={<TurnOnButton />} />;
  if (!openSystemSettings) return <OffBanner message={t('allowInBrowser')} />;

  const openSettings = (): void => void openSystemSettings().catch(showError);
  return <OffBanner action={<Button variant="link" label={t('openSettings')} onPress={openSettings} />} />;
}
