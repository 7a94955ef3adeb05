import { FOLDER_ROLES, type FolderRole, type MailFolder, mailFolderKind } from '@atrium/domain/mail/rows';
import Archive from '@lucide/icons/icons/archive';
import FilePen from '@lucide/icons/icons/file-pen';
import Folder from '@lucide/icons/icons/folder';
import Inbox from '@lucide/icons/icons/inbox';
import OctagonAlert from '@lucide/icons/icons/octagon-exclamation-point';
import Send from '@lucide/icons/icons/send';
import Trash from '@lucide/icons/icons/trash';

import { useRows } from '#platform/data/rows.ts';
import { compareText } from '#ui/format.ts';
import type { Glyph } from '#ui/icon.tsx';

import { t } from './translations.ts';

export const ROLE_ICONS: Record<FolderRole, Glyph> = {
  inbox: Inbox,
  drafts: FilePen,
  sent: Send,
  archive: Archive,
  junk: OctagonAlert,
  trash: Trash,
};

export function getFolderName({ role, name }: MailFolder): string {
  return role ? t(role) : name;
}

export function getFolderIcon({ role }: MailFolder): Glyph {
  return role ? ROLE_ICONS[role] : Folder;
}

/** The total count for Drafts, and the unread count for any other folder. */
export function getBadgeCount({ role, totalCount, unreadCount }: MailFolder): number {
  return role === 'drafts' ? totalCount : unreadCount;
}

/** The standard folders, and then the others by name. */
export function useFolders(): MailFolder[] {
  const { rows } = useRows(mailFolderKind);

  return [
    ...FOLDER_ROLES.flatMap((role) => rows.filter((folder) => folder.role === role)),
    ...rows.filter(({ role }) => role === null).sort((left, right) => compareText(left.name, right.name)),
  ];
}
