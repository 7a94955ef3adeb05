import type { MailSummary } from '@atrium/domain/mail/rows';
import FolderInput from '@lucide/icons/icons/folder-input';
import Mail from '@lucide/icons/icons/mail';
import MailOpen from '@lucide/icons/icons/mail-open';
import Star from '@lucide/icons/icons/star';
import StarOff from '@lucide/icons/icons/star-off';
import type { ReactNode } from 'react';

import { useHotkeys } from '#platform/hotkeys/use-hotkeys.ts';
import { IconButton } from '#ui/button.tsx';
import { MenuButton } from '#ui/menu.tsx';

import { getFolderIcon, getFolderName, ROLE_ICONS, useFolders } from '../folders.ts';
import { t } from '../translations.ts';
import { useMessageActions } from './use-message-actions.tsx';

interface ActionButtonsProps {
  /** At least one. */
  messages: readonly MailSummary[];
  onRemoved: () => void;
  onMarkedUnread?: () => void;
}

/** The buttons and keys that act on the open conversation or on a selection. */
export function ActionButtons({ messages, onRemoved, onMarkedUnread }: ActionButtonsProps): ReactNode {
  const folders = useFolders();
  const { isInFolder, setFlags, moveToFolder, moveToRole, confirmation } = useMessageActions(onRemoved);
  const isRead = messages.every((message) => message.isRead);
  const isStarred = messages.some((message) => message.isStarred);
  const isJunk = isInFolder(messages, 'junk');
  const readLabel = t(isRead ? 'markUnread' : 'markRead');
  const starLabel = t(isStarred ? 'unstar' : 'star');
  const junkLabel = t(isJunk ? 'notJunk' : 'markJunk');

  const archiveMessages = (): void => moveToRole(messages, 'archive');
  const trashMessages = (): void => moveToRole(messages, 'trash');
  const toggleJunk = (): void => moveToRole(messages, isJunk ? 'inbox' : 'junk');
  const toggleStar = (): void => setFlags(messages, { isStarred: !isStarred });

  function toggleRead(): void {
    setFlags(messages, { isRead: !isRead });
    if (isRead) onMarkedUnread?.();
  }

  useHotkeys([
    { keys: ['e'], label: t('archive'), run: archiveMessages },
    { keys: ['#', 'Delete'], label: t('delete'), run: trashMessages },
    { keys: ['u'], label: readLabel, run: toggleRead },
    { keys: ['s'], label: starLabel, run: toggleStar },
    { keys: ['!'], label: junkLabel, run: toggleJunk },
  ]);

  return (
    <>
      <IconButton
        icon={ROLE_ICONS.archive}
        label={t('archive')}
        isDisabled={isInFolder(messages, 'archive')}
        onPress={archiveMessages}
      />
      <IconButton icon={ROLE_ICONS.trash} label={t('delete')} onPress={trashMessages} />
      <MenuButton
        icon={FolderInput}
        label={t('moveTo')}
        items={folders
          .filter(({ id, role }) => role !== 'drafts' && id !== messages[0]?.folder)
          .map((folder) => ({
            label: getFolderName(folder),
            icon: getFolderIcon(folder),
            onSelect: () => moveToFolder(messages, folder.id),
          }))}
      />
      <IconButton icon={isRead ? Mail : MailOpen} label={readLabel} onPress={toggleRead} />
      <IconButton icon={isStarred ? StarOff : Star} label={starLabel} onPress={toggleStar} />
      <IconButton icon={ROLE_ICONS[isJunk ? 'inbox' : 'junk']} label={junkLabel} onPress={toggleJunk} />
      {confirmation}
    </>
  );
}
