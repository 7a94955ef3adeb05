import { deleteMessage } from '@atrium/domain/chat/message-commands';
import { type ReactNode, useMemo, useState } from 'react';

import { useDispatch } from '#platform/data/client.ts';
import { ConfirmDialog } from '#ui/confirm-dialog.tsx';

import { EmojiDialog } from '../emoji/emoji-dialog.tsx';
import type { TimelineScope } from '../timeline/timeline.ts';
import { t } from '../translations.ts';
import { MessageActionsContext, type MessageOverlay, useToggleReaction } from './message-actions.ts';
import { MessageMenu } from './message-menu.tsx';
import { ReactionsDialog } from './reactions.tsx';

interface MessageActionsProviderProps {
  scope: TimelineScope;
  canWrite: boolean;
  onMarkUnread: (sequence: number) => void;
  children: ReactNode;
}

/** Hosts the menus and dialogs of a list's messages, since a row can unmount while its menu is open. */
export function MessageActionsProvider({
  scope,
  canWrite,
  onMarkUnread,
  children,
}: MessageActionsProviderProps): ReactNode {
  const dispatch = useDispatch();
  const toggleReaction = useToggleReaction();
  const [overlay, showOverlay] = useState<MessageOverlay>();
  const isInThread = scope.parentId !== null;
  const actions = useMemo(() => ({ canWrite, isInThread, showOverlay }), [canWrite, isInThread]);
  const closeOverlay = (): void => showOverlay(undefined);

  return (
    <MessageActionsContext value={actions}>
      {children}
      {overlay?.type === 'menu' && <MessageMenu {...overlay} scope={scope} onMarkUnread={onMarkUnread} />}
      {overlay?.type === 'emoji' && (
        <EmojiDialog onSelect={(emoji) => toggleReaction(overlay.item, emoji)} onClose={closeOverlay} />
      )}
      {overlay?.type === 'reactions' && <ReactionsDialog item={overlay.item} onClose={closeOverlay} />}
      {overlay?.type === 'delete' && (
        <ConfirmDialog
          title={t('deleteTitle')}
          message={t('deleteMessage')}
          confirmLabel={t('delete')}
          onConfirm={() => void dispatch(deleteMessage, { id: overlay.item.id })}
          onClose={closeOverlay}
        />
      )}
    </MessageActionsContext>
  );
}
