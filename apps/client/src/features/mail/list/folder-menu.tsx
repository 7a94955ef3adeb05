import type { MailAccount, MailFolder } from '@atrium/domain/mail/rows';
import Folders from '@lucide/icons/icons/folders';
import Settings from '@lucide/icons/icons/settings';
import { type ReactNode, useState } from 'react';

import { MenuButton, type MenuItem } from '#ui/menu.tsx';

import { SettingsDialog } from '../account/settings-dialog.tsx';
import { getBadgeCount, getFolderIcon, getFolderName, useFolders } from '../folders.ts';
import { useMailView } from '../mail-view.ts';
import { t } from '../translations.ts';
import { useFolderActions } from './use-folder-actions.tsx';

/** Replaces the folder pane on phones and tablets. */
export function FolderMenu({ account }: { account: MailAccount }): ReactNode {
  const view = useMailView();
  const folders = useFolders();
  const { actions, dialog } = useFolderActions();
  const [isSettingsOpen, setIsSettingsOpen] = useState(false);

  function buildItem(folder: MailFolder): MenuItem {
    const name = getFolderName(folder);
    const count = getBadgeCount(folder);

    return {
      label: count > 0 ? t('folderWithCount', { name, count }) : name,
      icon: getFolderIcon(folder),
      isChecked: folder.id === view.folder?.id,
      onSelect: () => view.selectFolder(folder.id),
    };
  }

  return (
    <>
      <MenuButton
        icon={Folders}
        label={t('folders')}
        items={[
          ...folders.map(buildItem),
          ...actions,
          { label: t('settings'), icon: Settings, onSelect: () => setIsSettingsOpen(true) },
        ]}
      />
      {dialog}
      {isSettingsOpen && <SettingsDialog account={account} onClose={() => setIsSettingsOpen(false)} />}
    </>
  );
}
