import Trash from '@lucide/icons/icons/trash';
import { type ReactNode, useState } from 'react';

import { IconButton } from './button.tsx';
import { ConfirmDialog } from './confirm-dialog.tsx';

interface DeleteButtonProps {
  label: string;
  title: string;
  message: string;
  onConfirm: () => void;
}

export function DeleteButton({ label, ...dialogProps }: DeleteButtonProps): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <IconButton icon={Trash} label={label} onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmDialog {...dialogProps} confirmLabel={label} onClose={() => setIsConfirming(false)} />
      )}
    </>
  );
}
