import { Button } from '@mantine/core';
import { randomId } from '@mantine/hooks';
import { modals } from '@mantine/modals';
import { Plus } from 'lucide-react';
import type { ReactNode } from 'react';

type RenderForm = (closeDialog: () => void) => ReactNode;

export function openFormDialog(title: string, renderForm: RenderForm): void {
  const modalId = randomId();
  // A stray click must not discard what was typed.
  modals.open({
    modalId,
    title,
    closeOnClickOutside: false,
    children: renderForm(() => modals.close(modalId)),
  });
}

/** A page's main action, which opens a form in a dialog. */
export function AddButton({ label, renderForm }: { label: string; renderForm: RenderForm }): ReactNode {
  return (
    <Button leftSection={<Plus size={16} />} onClick={() => openFormDialog(label, renderForm)}>
      {label}
    </Button>
  );
}
