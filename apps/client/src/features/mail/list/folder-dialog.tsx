import { createMailFolder, deleteMailFolder, renameMailFolder } from '@atrium/domain/mail/requests';
import type { MailFolder } from '@atrium/domain/mail/rows';
import Trash from '@lucide/icons/icons/trash';
import type { ReactNode } from 'react';

import { useClient } from '#platform/data/client.ts';
import { useOnlineForm } from '#platform/data/online-form.ts';
import { describeError } from '#platform/errors.ts';
import { OnlineFormDialog } from '#platform/shell/online-form-dialog.tsx';
import { Button } from '#ui/button.tsx';
import { FormTextField } from '#ui/form-text-field.tsx';

import { t } from '../translations.ts';

/** Without `folder`, it creates one. Only an empty folder can be deleted, so deleting asks no question. */
export function FolderDialog({ folder, onClose }: { folder?: MailFolder; onClose: () => void }): ReactNode {
  const { api } = useClient();
  const form = useOnlineForm({
    schema: createMailFolder.input,
    defaultValues: { name: folder?.name ?? '' },
    async onSubmit({ name }) {
      if (!folder) await api.sendRequest(createMailFolder, { name });
      else if (name !== folder.name) await api.sendRequest(renameMailFolder, { id: folder.id, name });
      onClose();
    },
  });

  function deleteFolder(id: string): void {
    api
      .sendRequest(deleteMailFolder, { id })
      .then(onClose, (error: unknown) => form.setError('name', { message: describeError(error) }));
  }

  return (
    <OnlineFormDialog
      title={t(folder ? 'editFolder' : 'newFolder')}
      submitLabel={t(folder ? 'renameFolder' : 'createFolder')}
      form={form}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="name"
        label={t('folderName')}
        hint={t('folderNameHint')}
        autoFocus
        onSubmitEditing={form.submitForm}
      />
      {folder && <Button icon={Trash} label={t('deleteFolder')} onPress={() => deleteFolder(folder.id)} />}
    </OnlineFormDialog>
  );
}
