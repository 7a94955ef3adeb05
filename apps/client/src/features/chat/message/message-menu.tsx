import { setPinned } from '@atrium/domain/chat/message-commands';
import { getMessagePreview } from '@atrium/domain/chat/preview';
import { messageKind } from '@atrium/domain/chat/rows';
import Copy from '@lucide/icons/icons/copy';
import MessageSquareDot from '@lucide/icons/icons/message-square-dot';
import MessageSquareText from '@lucide/icons/icons/message-square-text';
import Pencil from '@lucide/icons/icons/pencil';
import Pin from '@lucide/icons/icons/pin';
import Trash from '@lucide/icons/icons/trash';
import Users from '@lucide/icons/icons/users';
import type { ReactNode } from 'react';

import { useDispatch } from '#platform/data/client.ts';
import { useUserId } from '#platform/data/viewer.ts';
import { useCopyLinkItem } from '#platform/links/copy-link.tsx';
import { Slot } from '#platform/slot.tsx';
import { copyText } from '#ui/clipboard.ts';
import { type MenuItem, MenuOverlay } from '#ui/menu.tsx';
import { Row } from '#ui/stack.tsx';

import { useEditDraft } from '../composer/use-message-draft.ts';
import { useOpenThread } from '../hrefs.ts';
import type { TimelineScope } from '../timeline/timeline.ts';
import { t } from '../translations.ts';
import { type MessageOverlay, useMessageActions } from './message-actions.ts';
import { QuickReactions } from './reactions.tsx';

interface MessageMenuProps extends MessageOverlay {
  scope: TimelineScope;
  onMarkUnread: (sequence: number) => void;
}

export function MessageMenu({ item, anchor, scope, onMarkUnread }: MessageMenuProps): ReactNode {
  const { id, body, sequence, parentId, authorId, isPinned, deletedAt } = item.message;
  const { canWrite, isInThread, showOverlay } = useMessageActions();
  const copyLinkItem = useCopyLinkItem(messageKind, id);
  const dispatch = useDispatch();
  const openThread = useOpenThread(scope.conversationId);
  const [, setEditDraft] = useEditDraft(scope);
  const canChange = canWrite && !deletedAt;
  const canEdit = useUserId() === authorId && canChange;

  const slotItem = {
    link: { kind: messageKind.name, id },
    title: getMessagePreview(item.message),
    text: body,
  };

  const items: (MenuItem | false)[] = [
    canWrite &&
      !isInThread && { label: t('replyInThread'), icon: MessageSquareText, onSelect: () => openThread(id) },
    canEdit && { label: t('edit'), icon: Pencil, onSelect: () => setEditDraft({ id, body }) },
    parentId === scope.parentId && {
      label: t('markUnread'),
      icon: MessageSquareDot,
      onSelect: () => onMarkUnread(sequence),
    },
    canChange && {
      label: t(isPinned ? 'unpin' : 'pin'),
      icon: Pin,
      onSelect: () => void dispatch(setPinned, { id, isPinned: !isPinned }),
    },
    item.reactions !== undefined && {
      label: t('showReactions'),
      icon: Users,
      onSelect: () => showOverlay({ type: 'reactions', item }),
    },
    body !== '' && { label: t('copyText'), icon: Copy, onSelect: () => void copyText(body) },
    copyLinkItem,
    canEdit && {
      label: t('delete'),
      icon: Trash,
      isDestructive: true,
      onSelect: () => showOverlay({ type: 'delete', item }),
    },
  ];

  return (
    <MenuOverlay
      label={t('messageOptions')}
      anchor={anchor}
      header={
        canChange && (
          <Row padding={8} justify="space-around">
            <QuickReactions item={item} isLarge />
          </Row>
        )
      }
      items={items.filter((menuItem) => menuItem !== false)}
      renderExtraRows={(onClose) =>
        !deletedAt && <Slot name="item.actions" item={slotItem} onClose={onClose} />
      }
      onClose={() => showOverlay(undefined)}
    />
  );
}
