import {
  leaveConversation,
  setNotificationLevel,
  updateConversation,
} from '@atrium/domain/chat/conversation-commands';
import {
  type Conversation,
  conversationKind,
  notificationLevelField,
  type ReadMarker,
} from '@atrium/domain/chat/rows';
import Archive from '@lucide/icons/icons/archive';
import AtSign from '@lucide/icons/icons/at-sign';
import Bell from '@lucide/icons/icons/bell';
import BellOff from '@lucide/icons/icons/bell-off';
import LogOut from '@lucide/icons/icons/log-out';
import Pencil from '@lucide/icons/icons/pencil';
import Pin from '@lucide/icons/icons/pin';
import Users from '@lucide/icons/icons/users';
import { type ReactNode, useState } from 'react';

import { useDispatch } from '#platform/data/client.ts';
import { useCanEdit } from '#platform/data/viewer.ts';
import { returnTo } from '#platform/shell/screen.tsx';
import { ConfirmDialog } from '#ui/confirm-dialog.tsx';
import { MenuButton, type MenuItem } from '#ui/menu.tsx';

import { GroupSettingsDialog } from '../groups/group-settings-dialog.tsx';
import { MembersDialog } from '../groups/members-dialog.tsx';
import { t } from '../translations.ts';
import { PinsDialog } from './pins-dialog.tsx';

const LEVEL_ICONS = { all: Bell, mentions: AtSign, none: BellOff };

function getLeaveWarning({ isOpen, isArchived, memberCount }: Conversation): string {
  if (isOpen && !isArchived) return t('leaveOpenMessage');
  return t(memberCount === 1 ? 'leaveLastMessage' : 'leaveMessage');
}

export function ConversationMenu({
  conversation,
  marker,
}: {
  conversation: Conversation;
  marker: ReadMarker;
}): ReactNode {
  const { id, type, isArchived } = conversation;
  const dispatch = useDispatch();
  const isGroup = type === 'group';
  const canManage = useCanEdit(conversationKind, id) && isGroup && !isArchived;
  const [dialog, setDialog] = useState<'members' | 'pins' | 'settings' | 'leave'>();
  const closeDialog = (): void => setDialog(undefined);

  function leaveGroup(): void {
    returnTo('/chat');
    void dispatch(leaveConversation, { id });
  }

  const items: (MenuItem | false)[] = [
    isGroup && { label: t('members'), icon: Users, onSelect: () => setDialog('members') },
    { label: t('pinnedMessages'), icon: Pin, onSelect: () => setDialog('pins') },
    canManage && { label: t('groupSettings'), icon: Pencil, onSelect: () => setDialog('settings') },
    ...notificationLevelField.options.map((notificationLevel) => ({
      label: t(`notify_${notificationLevel}`),
      icon: LEVEL_ICONS[notificationLevel],
      isChecked: notificationLevel === marker.notificationLevel,
      onSelect: () => void dispatch(setNotificationLevel, { id, notificationLevel }),
    })),
    canManage && {
      label: t('archive'),
      icon: Archive,
      onSelect: () => void dispatch(updateConversation, { id, isArchived: true }),
    },
    isGroup && { label: t('leave'), icon: LogOut, isDestructive: true, onSelect: () => setDialog('leave') },
  ];

  return (
    <>
      <MenuButton label={t('conversationOptions')} items={items.filter((item) => item !== false)} />
      {dialog === 'members' && <MembersDialog conversationId={id} onClose={closeDialog} />}
      {dialog === 'pins' && <PinsDialog conversationId={id} onClose={closeDialog} />}
      {dialog === 'settings' && <GroupSettingsDialog group={conversation} onClose={closeDialog} />}
      {dialog === 'leave' && (
        <ConfirmDialog
          title={t('leave')}
          message={getLeaveWarning(conversation)}
          confirmLabel={t('leave')}
          onConfirm={leaveGroup}
          onClose={closeDialog}
        />
      )}
    </>
  );
}
