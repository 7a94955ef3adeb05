import type { ReactNode } from 'react';

import { useAppServices } from '#platform/app.ts';
import { showError } from '#platform/errors.ts';
import { Button } from '#ui/button.tsx';

import { requestPermission } from './permission.ts';
import { t } from './translations.ts';

export function TurnOnButton(): ReactNode {
  const { notifications } = useAppServices().ports;

  return (
    <Button
      variant="link"
      label={t('turnOn')}
      aria-label={t('turnOnNotifications')}
      onPress={() => void requestPermission(notifications).catch(showError)}
    />
  );
}
