import { defineTranslations } from '@atrium/domain/engine/i18n';
import { createId } from '@atrium/domain/engine/ids';
import { saveFileCopy } from '@atrium/domain/files/copy-commands';
import { FILES } from '@atrium/domain/files/rows';
import Folder from '@lucide/icons/icons/folder';
import FolderPlus from '@lucide/icons/icons/folder-plus';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { useDispatch } from '#platform/data/client.ts';
import { useHasLevel } from '#platform/data/viewer.ts';
import type { SlotProps } from '#platform/slot-props.ts';
import { IconButton } from '#ui/button.tsx';
import { MenuRow } from '#ui/menu.tsx';
import { showToast } from '#ui/toast.tsx';

import { getFilesComponent } from './lazy.ts';

const t = defineTranslations('fileAttachments', {
  save: 'Save {{name}} to Files',
  saved: 'Saved to your files.',
  open: 'Open',
  attach: 'Choose from Files',
});

const FilePickerDialog = getFilesComponent('FilePickerDialog');

export function SaveToFilesButton({ attachment }: SlotProps['attachment.actions']): ReactNode {
  const dispatch = useDispatch();
  const canSave = useHasLevel(FILES, 'write');

  async function saveAttachment(): Promise<void> {
    const id = createId();
    if (!(await dispatch(saveFileCopy, { id, attachment }))) return;

    showToast({
      message: t('saved'),
      action: { label: t('open'), onPress: () => router.navigate(`/files/${id}`) },
    });
  }

  return (
    canSave && (
      <IconButton
        icon={FolderPlus}
        label={t('save', { name: attachment.name })}
        onPress={() => void saveAttachment()}
      />
    )
  );
}

export function AttachFromFiles({ onAttach, onCloseMenu }: SlotProps['attachment.sources']): ReactNode {
  const [isPicking, setIsPicking] = useState(false);
  const openPicker = (): void => setIsPicking(true);

  return (
    <>
      {onCloseMenu ? (
        <MenuRow item={{ label: t('attach'), icon: Folder, onSelect: openPicker }} />
      ) : (
        <IconButton icon={Folder} label={t('attach')} onPress={openPicker} />
      )}
      {isPicking && (
        <FilePickerDialog
          title={t('attach')}
          onSelect={onAttach}
          onClose={onCloseMenu ?? (() => setIsPicking(false))}
        />
      )}
    </>
  );
}
