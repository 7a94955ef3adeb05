import { listSignInStates, resetUserTwoStep } from '@atrium/domain/auth/admin-requests';
import type { User } from '@atrium/domain/organisation/rows';
import { Menu } from '@mantine/core';
import { notifications } from '@mantine/notifications';
import type { ReactNode } from 'react';

import { api, useRequestResult } from '#platform/api.ts';
import { askForConfirmation } from '#platform/confirm.tsx';
import { showError } from '#platform/errors.ts';
import { openFormDialog } from '#platform/form-dialog.tsx';

import { openInviteDialog } from './invite-dialog.tsx';
import { SetPasswordForm } from './set-password-form.tsx';
import { t } from './translations.ts';

function openPasswordDialog(user: User): void {
  openFormDialog(t('setPasswordTitle', { name: user.name }), (closeDialog) => (
    <SetPasswordForm user={user} onSaved={closeDialog} />
  ));
}

function confirmTwoStepReset({ id, name }: User): void {
  askForConfirmation({
    title: t('resetTwoStepTitle', { name }),
    message: t('resetTwoStepMessage'),
    confirmLabel: t('reset'),
    onConfirm: () =>
      void api
        .sendRequest(resetUserTwoStep, { id })
        .then(() => notifications.show({ message: t('twoStepWasReset', { name }) }), showError),
  });
}

export function SignInMenuItems({ user }: { user: User }): ReactNode {
  const state = useRequestResult(listSignInStates, {}).data?.states.find(({ userId }) => userId === user.id);
  if (user.isDisabled) return null;

  const linkTitle = t(state?.hasPassword ? 'passwordLinkTitle' : 'invitePerson', { name: user.name });

  return (
    <>
      <Menu.Item onClick={() => openInviteDialog(linkTitle, user.id)}>
        {t(state?.hasPassword ? 'passwordLink' : 'invite')}
      </Menu.Item>
      <Menu.Item onClick={() => openPasswordDialog(user)}>{t('setPassword')}</Menu.Item>
      <Menu.Item disabled={!state?.hasTwoStep} onClick={() => confirmTwoStepReset(user)}>
        {t('resetTwoStep')}
      </Menu.Item>
    </>
  );
}
