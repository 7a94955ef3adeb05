import { enableUser } from '@atrium/domain/organisation/commands';
import { endUserSessions } from '@atrium/domain/organisation/requests';
import type { User } from '@atrium/domain/organisation/rows';
import { Menu } from '@mantine/core';
import { notifications } from '@mantine/notifications';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { api, useCommand } from '#platform/api.ts';
import { askForConfirmation } from '#platform/confirm.tsx';
import { showError } from '#platform/errors.ts';
import { openFormDialog } from '#platform/form-dialog.tsx';
import { Slot } from '#platform/slot.tsx';

import { DisablePersonForm } from './disable-person-form.tsx';
import { EditPersonForm } from './edit-person-form.tsx';
import { t } from './translations.ts';

export function openEditPersonDialog(user: User): void {
  openFormDialog(t('editPerson'), (closeDialog) => <EditPersonForm user={user} onSaved={closeDialog} />);
}

function openDisableDialog(user: User): void {
  const title = t(user.isDisabled ? 'handOverTitle' : 'disableTitle', { name: user.name });
  openFormDialog(title, (closeDialog) => <DisablePersonForm user={user} onDisabled={closeDialog} />);
}

export function PersonMenuItems({ user }: { user: User }): ReactNode {
  const { id, name } = user;
  const enabling = useCommand(enableUser);
  // Unlike the callbacks of `mutate`, these also run after the menu has unmounted.
  const signOut = useMutation({
    mutationFn: () => api.sendRequest(endUserSessions, { id }),
    onSuccess: () => notifications.show({ message: t('sessionsEnded', { name }) }),
    onError: (error) => showError(error),
  });

  function confirmEndingSessions(): void {
    askForConfirmation({
      title: t('endSessionsTitle', { name }),
      message: t('endSessionsMessage'),
      confirmLabel: t('endSessions'),
      onConfirm: () => signOut.mutate(),
    });
  }

  return (
    <>
      <Menu.Item onClick={() => openEditPersonDialog(user)}>{t('edit')}</Menu.Item>
      <Slot name="person.menu" props={{ user }} />
      <Menu.Divider />
      {user.isDisabled ? (
        <>
          <Menu.Item onClick={() => openDisableDialog(user)}>{t('handOver')}</Menu.Item>
          <Menu.Item onClick={() => enabling.mutate({ id })}>{t('enable')}</Menu.Item>
        </>
      ) : (
        <>
          <Menu.Item onClick={confirmEndingSessions}>{t('endSessions')}</Menu.Item>
          <Menu.Item color="red" onClick={() => openDisableDialog(user)}>
            {t('disable')}
          </Menu.Item>
        </>
      )}
    </>
  );
}
