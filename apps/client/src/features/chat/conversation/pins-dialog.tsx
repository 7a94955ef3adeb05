import { getMessagePreview } from '@atrium/domain/chat/preview';
import { type Message, messageKind } from '@atrium/domain/chat/rows';
import Pin from '@lucide/icons/icons/pin';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useRows } from '#platform/data/rows.ts';
import { useUserName } from '#platform/people/directory.ts';
import { UserAvatar } from '#platform/people/user-avatar.tsx';
import { EmptyResult } from '#platform/shell/unavailable.tsx';
import { Dialog } from '#ui/dialog.tsx';
import { EmptyState } from '#ui/empty-state.tsx';
import { formatRecentTime } from '#ui/format.ts';
import { ListRow } from '#ui/list-row.tsx';
import { List } from '#ui/list.tsx';

import { getMessageHref } from '../hrefs.ts';
import { t } from '../translations.ts';

function PinRow({ message, onClose }: { message: Message; onClose: () => void }): ReactNode {
  function openMessage(): void {
    onClose();
    router.navigate(getMessageHref(message));
  }

  return (
    <ListRow
      role="link"
      leading={<UserAvatar userId={message.authorId} />}
      title={useUserName(message.authorId)}
      preview={getMessagePreview(message)}
      time={formatRecentTime(message.createdAt)}
      hasDivider
      onPress={openMessage}
    />
  );
}

export function PinsDialog({
  conversationId,
  onClose,
}: {
  conversationId: string;
  onClose: () => void;
}): ReactNode {
  const { rows, ...result } = useRows(messageKind, {
    where: { conversationId, isPinned: true },
    orderBy: 'createdAt',
  });

  return (
    <Dialog title={t('pinnedMessages')} layout="list" onClose={onClose}>
      {rows.length > 0 ? (
        <List
          data={rows}
          estimatedItemSize={60}
          renderItem={({ item }) => <PinRow message={item} onClose={onClose} />}
        />
      ) : (
        <EmptyResult result={result}>
          <EmptyState icon={Pin} title={t('noPinsTitle')} message={t('noPinsMessage')} />
        </EmptyResult>
      )}
    </Dialog>
  );
}
