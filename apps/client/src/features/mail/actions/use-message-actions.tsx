import {
  deleteMessages,
  flagMessages,
  MAX_MESSAGES_PER_COMMAND,
  moveMessages,
} from '@atrium/domain/mail/commands';
import { type FolderRole, getRoleFolderId, type MailSummary } from '@atrium/domain/mail/rows';
import { type ReactNode, useState } from 'react';

import { useDispatch } from '#platform/data/client.ts';
import { useUserId } from '#platform/data/viewer.ts';
import { ConfirmDialog } from '#ui/confirm-dialog.tsx';
import { showToast } from '#ui/toast.tsx';

import { getFolderName, useFolders } from '../folders.ts';
import { t } from '../translations.ts';

type Messages = readonly MailSummary[];

interface MessageActions {
  readonly isInFolder: (messages: Messages, role: FolderRole) => boolean;
  readonly setFlags: (messages: Messages, flags: { isRead?: boolean; isStarred?: boolean }) => void;
  readonly moveToFolder: (messages: Messages, folderId: string) => void;
  /** Moving from the trash to the trash deletes permanently, after a confirmation. */
  readonly moveToRole: (messages: Messages, role: FolderRole) => void;
  /** The caller renders it. */
  readonly confirmation: ReactNode;
}

/** Resolves to whether every command was queued. */
async function dispatchInChunks(
  messages: Messages,
  dispatchChunk: (ids: string[]) => Promise<boolean>,
): Promise<boolean> {
  for (let start = 0; start < messages.length; start += MAX_MESSAGES_PER_COMMAND) {
    const ids = messages.slice(start, start + MAX_MESSAGES_PER_COMMAND).map(({ id }) => id);
    if (!(await dispatchChunk(ids))) return false;
  }
  return true;
}

/** `onRemoved` is called once messages have left their folder. */
export function useMessageActions(onRemoved?: () => void): MessageActions {
  const dispatch = useDispatch();
  const userId = useUserId();
  const folders = useFolders();
  const [messagesToDelete, setMessagesToDelete] = useState<Messages>();

  const isInFolder = (messages: Messages, role: FolderRole): boolean =>
    messages.every(({ folder }) => folder === getRoleFolderId(userId, role));
  const dispatchMove = (messages: Messages, folder: string): Promise<boolean> =>
    dispatchInChunks(messages, (ids) => dispatch(moveMessages, { ids, folder }));

  function undoMove(messages: Messages): void {
    for (const folderId of new Set(messages.map(({ folder }) => folder))) {
      void dispatchMove(
        messages.filter(({ folder }) => folder === folderId),
        folderId,
      );
    }
  }

  async function moveWithUndo(messages: Messages, folderId: string): Promise<void> {
    const target = folders.find(({ id }) => id === folderId);
    if (!target || messages.every(({ folder }) => folder === folderId)) return;
    if (!(await dispatchMove(messages, folderId))) return;

    showToast({
      message: t('moved', { name: getFolderName(target) }),
      action: { label: t('undo'), onPress: () => undoMove(messages) },
    });
    onRemoved?.();
  }

  async function deletePermanently(messages: Messages): Promise<void> {
    if (await dispatchInChunks(messages, (ids) => dispatch(deleteMessages, { ids }))) onRemoved?.();
  }

  return {
    isInFolder,
    setFlags: (messages, flags) =>
      void dispatchInChunks(messages, (ids) => dispatch(flagMessages, { ids, ...flags })),
    moveToFolder: (messages, folderId) => void moveWithUndo(messages, folderId),
    moveToRole(messages, role) {
      if (role === 'trash' && isInFolder(messages, 'trash')) setMessagesToDelete(messages);
      else void moveWithUndo(messages, getRoleFolderId(userId, role));
    },
    confirmation: messagesToDelete && (
      <ConfirmDialog
        title={t('deleteTitle', { count: messagesToDelete.length })}
        message={t('deleteMessage')}
        confirmLabel={t('deletePermanently')}
        onConfirm={() => void deletePermanently(messagesToDelete)}
        onClose={() => setMessagesToDelete(undefined)}
      />
    ),
  };
}
