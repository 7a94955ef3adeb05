import { Text } from '@mantine/core';
import { modals } from '@mantine/modals';

import { t } from './translations.ts';

interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
}

export function askForConfirmation({ title, message, confirmLabel, onConfirm }: Confirmation): void {
  modals.openConfirmModal({
    title,
    children: <Text size="sm">{message}</Text>,
    labels: { confirm: confirmLabel, cancel: t('cancel') },
    confirmProps: { color: 'red' },
    onConfirm,
  });
}
