import { createId } from '@atrium/domain/engine/ids';
import { createFolder, renameFile } from '@atrium/domain/files/commands';
import type { FileItem } from '@atrium/domain/files/rows';
import { type ReactNode, useState } from 'react';

import { useClient } from '#platform/data/client.ts';
import { describeError } from '#platform/errors.ts';
import { Button } from '#ui/button.tsx';
import { Dialog } from '#ui/dialog.tsx';
import { TextField } from '#ui/text-field.tsx';

import { t } from './translations.ts';

interface NameDialogProps {
  /** The item to rename. Without it, the dialog creates a folder in `folderId`. */
  item?: FileItem;
  folderId?: string | null;
  onClose: () => void;
}

export function NameDialog({ item, folderId, onClose }: NameDialogProps): ReactNode {
  const client = useClient();
  const [name, setName] = useState(item?.name ?? '');
  const [errorMessage, setErrorMessage] = useState<string>();

  function saveName(): void {
    const dispatched = item
      ? client.dispatch(renameFile, { id: item.id, name })
      : client.dispatch(createFolder, { id: createId(), folderId, name });
    dispatched.then(onClose, (error: unknown) => setErrorMessage(describeError(error)));
  }

  return (
    <Dialog
      title={t(item ? 'rename' : 'newFolder')}
      hasUnsavedInput={name !== (item?.name ?? '')}
      onClose={onClose}
      footer={
        <Button
          variant="primary"
          label={t(item ? 'rename' : 'create')}
          isDisabled={name.trim() === ''}
          onPress={saveName}
        />
      }
    >
      <TextField
        label={t('name')}
        autoFocus
        value={name}
        error={errorMessage}
        onChangeText={setName}
        onSubmitEditing={saveName}
      />
    </Dialog>
  );
}
