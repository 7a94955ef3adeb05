import { MAIL, type MailFolder } from '@atrium/domain/mail/rows';
import FolderPen from '@lucide/icons/icons/folder-pen';
import FolderPlus from '@lucide/icons/icons/folder-plus';
import { type ReactNode, useState } from 'react';

import { useHasLevel } from '#platform/data/viewer.ts';
import type { Glyph } from '#ui/icon.tsx';
import type { MenuItem } from '#ui/menu.tsx';

import { useMailView } from '../mail-view.ts';
import { t } from '../translations.ts';
import { FolderDialog } from './folder-dialog.tsx';

type FolderAction = MenuItem & { icon: Glyph };

/** Creating a folder, and changing the open one unless it is a standard folder. Render `dialog` beside them. */
export function useFolderActions(): { actions: FolderAction[]; dialog: ReactNode } {
  const { folder } = useMailView();
  const canWrite = useHasLevel(MAIL, 'write');
  const [dialogProps, setDialogProps] = useState<{ folder?: MailFolder }>();

  const actions: FolderAction[] = [
    { label: t('newFolder'), icon: FolderPlus, onSelect: () => setDialogProps({}) },
  ];
  if (folder?.role === null) {
    actions.unshift({ label: t('editFolder'), icon: FolderPen, onSelect: () => setDialogProps({ folder }) });
  }

  return {
    actions: canWrite ? actions : [],
    dialog: dialogProps && <FolderDialog {...dialogProps} onClose={() => setDialogProps(undefined)} />,
  };
}
