import { addMember, removeMember } from '@atrium/domain/chat/conversation-commands';
import { conversationKind } from '@atrium/domain/chat/rows';
import type { User } from '@atrium/domain/organisation/rows';
import UserMinus from '@lucide/icons/icons/user-minus';
import UserPlus from '@lucide/icons/icons/user-plus';
import { type ReactNode, useState } from 'react';

import { useDispatch } from '#platform/data/client.ts';
import { useCanEdit, useUserId } from '#platform/data/viewer.ts';
import { PeopleList } from '#platform/people/people-list.tsx';
import { UserAvatar } from '#platform/people/user-avatar.tsx';
import { EmptyResult } from '#platform/shell/unavailable.tsx';
import { Button, IconButton } from '#ui/button.tsx';
import { ConfirmDialog } from '#ui/confirm-dialog.tsx';
import { Dialog } from '#ui/dialog.tsx';
import { List } from '#ui/list.tsx';

import { t } from '../translations.ts';
import { useMembers } from '../use-members.ts';
import { useSelection } from '../use-selection.ts';
import { ActionRow } from './action-row.tsx';

interface MembersDialogProps {
  conversationId: string;
  onClose: () => void;
}

function AddPeopleDialog({
  conversationId: id,
  members,
  onClose,
}: MembersDialogProps & { members: readonly User[] }): ReactNode {
  const dispatch = useDispatch();
  const [userIds, toggleUser] = useSelection();

  function addPeople(): void {
    for (const userId of userIds) void dispatch(addMember, { id, userId });
    onClose();
  }

  return (
    <Dialog
      title={t('addPeople')}
      layout="list"
      onClose={onClose}
      footer={
        <Button
          variant="primary"
          isLarge
          label={t('addCount', { count: userIds.length })}
          isDisabled={userIds.length === 0}
          onPress={addPeople}
        />
      }
    >
      <PeopleList
        selectedIds={userIds}
        excludedIds={members.map((member) => member.id)}
        onToggle={toggleUser}
      />
    </Dialog>
  );
}

export function MembersDialog({ conversationId, onClose }: MembersDialogProps): ReactNode {
  const dispatch = useDispatch();
  const userId = useUserId();
  const canEdit = useCanEdit(conversationKind, conversationId);
  const { members, ...result } = useMembers(conversationId);
  const [isAdding, setIsAdding] = useState(false);
  const [memberToRemove, setMemberToRemove] = useState<User>();

  if (isAdding) {
    return (
      <AddPeopleDialog conversationId={conversationId} members={members} onClose={() => setIsAdding(false)} />
    );
  }
  if (memberToRemove) {
    return (
      <ConfirmDialog
        title={t('removePerson', { name: memberToRemove.name })}
        message={t('removeMessage')}
        confirmLabel={t('remove')}
        onConfirm={() => void dispatch(removeMember, { id: conversationId, userId: memberToRemove.id })}
        onClose={() => setMemberToRemove(undefined)}
      />
    );
  }

  return (
    <Dialog
      title={t('members')}
      layout="list"
      onClose={onClose}
      footer={
        canEdit && (
          <Button
            variant="primary"
            isLarge
            icon={UserPlus}
            label={t('addPeople')}
            onPress={() => setIsAdding(true)}
          />
        )
      }
    >
      <EmptyResult result={result}>
        <List
          data={members}
          estimatedItemSize={60}
          renderItem={({ item: member }) => (
            <ActionRow
              leading={<UserAvatar userId={member.id} showPresence />}
              title={member.name}
              detail={member.email}
            >
              {canEdit && member.id !== userId && (
                <IconButton
                  icon={UserMinus}
                  label={t('removePerson', { name: member.name })}
                  onPress={() => setMemberToRemove(member)}
                />
              )}
            </ActionRow>
          )}
        />
      </EmptyResult>
    </Dialog>
  );
}
