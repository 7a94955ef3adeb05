import type { ReactNode } from 'react';

import { Button } from './button.tsx';
import { Dialog } from './dialog.tsx';
import { Text } from './text.tsx';
import { t } from './translations.ts';

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
  /** Called on cancel, and before `onConfirm`. */
  onClose: () => void;
}

/** Asks before an action that cannot be undone. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  onConfirm,
  onClose,
}: ConfirmDialogProps): ReactNode {
  function confirmAction(): void {
    onClose();
    onConfirm();
  }

  return (
    <Dialog
      title={title}
      onClose={onClose}
      footer={
        <>
          <Button label={t('cancel')} onPress={onClose} />
          <Button variant="danger" label={confirmLabel} onPress={confirmAction} />
        </>
      }
    >
      <Text color="text2">{message}</Text>
    </Dialog>
  );
}
