import { shareFile } from '@atrium/domain/files/commands';
import { type FileItem, fileKind } from '@atrium/domain/files/rows';
import { deleteFile, restoreFile, trashFile } from '@atrium/domain/files/trash-commands';
import FolderInput from '@lucide/icons/icons/folder-input';
import Pencil from '@lucide/icons/icons/pencil';
import RotateCcw from '@lucide/icons/icons/rotate-ccw';
import Trash from '@lucide/icons/icons/trash';
import UserPlus from '@lucide/icons/icons/user-plus';
import { type ReactNode, useState } from 'react';

import { useDispatch } from '#platform/data/client.ts';
import { useCanEdit, useUserId } from '#platform/data/viewer.ts';
import { useCopyLinkItem } from '#platform/links/copy-link.tsx';
import { useUserName } from '#platform/people/directory.ts';
import { ShareSheet } from '#platform/sharing/lazy.ts';
import { ConfirmDialog } from '#ui/confirm-dialog.tsx';
import { MenuButton, type MenuItem } from '#ui/menu.tsx';
import { showToast } from '#ui/toast.tsx';

import { MoveDialog } from './move-dialog.tsx';
import { NameDialog } from './name-dialog.tsx';
import { t } from './translations.ts';

export function ItemMenu({ item }: { item: FileItem }): ReactNode {
  const { id, name } = item;
  const dispatch = useDispatch();
  const canEdit = useCanEdit(fileKind, id);
  const isOwner = useUserId() === item.ownerId;
  const owner = useUserName(item.ownerId);
  const copyLinkItem = useCopyLinkItem(fileKind, id);
  const [dialog, setDialog] = useState<'share' | 'rename' | 'move' | 'trash' | 'delete'>();
  const closeDialog = (): void => setDialog(undefined);
  if (item.trashState === 'inherited') return null;

  async function trashItem(): Promise<void> {
    if (!(await dispatch(trashFile, { id }))) return;

    const undoAction = { label: t('undo'), onPress: (): void => void dispatch(restoreFile, { id }) };
    showToast({ message: t('trashed', { name }), action: isOwner ? undoAction : undefined });
  }

  function listMenuItems(): MenuItem[] {
    if (item.trashState === 'direct') {
      return [
        { label: t('restore'), icon: RotateCcw, onSelect: () => void dispatch(restoreFile, { id }) },
        { label: t('deleteForever'), icon: Trash, isDestructive: true, onSelect: () => setDialog('delete') },
      ];
    }

    const shareItem: MenuItem = { label: t('share'), icon: UserPlus, onSelect: () => setDialog('share') };
    if (!canEdit) return [shareItem, copyLinkItem];

    return [
      shareItem,
      { label: t('rename'), icon: Pencil, onSelect: () => setDialog('rename') },
      { label: t('move'), icon: FolderInput, onSelect: () => setDialog('move') },
      copyLinkItem,
      // Only the owner can undo it, so everyone else is asked first.
      {
        label: t('moveToTrash'),
        icon: Trash,
        isDestructive: true,
        onSelect: () => (isOwner ? void trashItem() : setDialog('trash')),
      },
    ];
  }

  return (
    <>
      <MenuButton label={name} buttonLabel={t('actionsFor', { name })} items={listMenuItems} />
      {dialog === 'share' && (
        <ShareSheet
          kind={fileKind}
          row={item}
          name={name}
          command={shareFile}
          defaultLevel="view"
          onClose={closeDialog}
        />
      )}
      {dialog === 'rename' && <NameDialog item={item} onClose={closeDialog} />}
      {dialog === 'move' && <MoveDialog item={item} onClose={closeDialog} />}
      {dialog === 'trash' && (
        <ConfirmDialog
          title={t('moveToTrash')}
          message={t('trashForOwner', { name, owner })}
          confirmLabel={t('moveToTrash')}
          onConfirm={() => void trashItem()}
          onClose={closeDialog}
        />
      )}
      {dialog === 'delete' && (
        <ConfirmDialog
          title={t('deleteForever')}
          message={t('deleteMessage', { name })}
          confirmLabel={t('deleteForever')}
          onConfirm={() => void dispatch(deleteFile, { id })}
          onClose={closeDialog}
        />
      )}
    </>
  );
}
