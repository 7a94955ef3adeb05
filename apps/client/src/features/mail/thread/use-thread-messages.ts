import { getRoleFolderId, MAIL, type MailMessage, mailMessageKind } from '@atrium/domain/mail/rows';
import { useEffect, useRef } from 'react';

import { useRows } from '#platform/data/rows.ts';
import { useHasLevel } from '#platform/data/viewer.ts';
import { useIsOnScreen } from '#platform/shell/use-is-on-screen.ts';

import { useMessageActions } from '../actions/use-message-actions.tsx';

/** Marks each message as read once, so that "Mark as unread" holds while it is still open. */
function useMarkAsRead(messages: readonly MailMessage[]): void {
  const { setFlags } = useMessageActions();
  const canWrite = useHasLevel(MAIL, 'write');
  const isOnScreen = useIsOnScreen();
  const shownIdsRef = useRef(new Set<string>());

  useEffect(() => {
    if (!isOnScreen || !canWrite) return;

    const unreadMessages = messages.filter(({ id, isRead }) => !isRead && !shownIdsRef.current.has(id));
    for (const { id } of messages) shownIdsRef.current.add(id);
    setFlags(unreadMessages, { isRead: true });
  });
}

/** The conversation of `message`, oldest first. It includes junk or trash only if `message` is there. */
export function useThreadMessages(message: MailMessage): readonly MailMessage[] {
  const { id, threadId, ownerId, folder } = message;
  const { rows } = useRows(mailMessageKind, { where: { threadId }, direction: 'asc' });
  const hiddenFolders = [getRoleFolderId(ownerId, 'junk'), getRoleFolderId(ownerId, 'trash')];
  const messages = (rows.some((row) => row.id === id) ? rows : [...rows, message]).filter(
    (row) => row.folder === folder || !hiddenFolders.includes(row.folder),
  );

  useMarkAsRead(messages);
  return messages;
}
