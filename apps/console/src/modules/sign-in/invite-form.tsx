import { inviteUsers, type SignInLink } from '@atrium/domain/auth/admin-requests';
import { Button, Stack, Text } from '@mantine/core';
import { notifications } from '@mantine/notifications';
import { type ReactNode, useState } from 'react';

import { useRequest } from '#platform/api.ts';

import { type Invitee, InviteeTable } from './invitee-table.tsx';
import { t } from './translations.ts';

interface InviteFormProps {
  invitees: readonly Invitee[];
  canSendMail: boolean;
  onMailQueued: () => void;
  onLinksCreated: (links: SignInLink[]) => void;
}

/** Among several, those who hold a working link are left out, since a new one would void it. */
function listDefaultIds(invitees: readonly Invitee[]): string[] {
  return invitees
    .filter(({ linkExpiresAt, mailError }) => invitees.length === 1 || !linkExpiresAt || mailError)
    .map((invitee) => invitee.id);
}

export function InviteForm({
  invitees,
  canSendMail,
  onMailQueued,
  onLinksCreated,
}: InviteFormProps): ReactNode {
  const [userIds = listDefaultIds(invitees), setUserIds] = useState<string[]>();
  const invitation = useRequest(inviteUsers);
  const count = userIds.length;
  const buttonProps = { disabled: count === 0, loading: invitation.isPending };

  function reportMailQueued(): void {
    notifications.show({ message: t('mailQueued', { count }) });
    onMailQueued();
  }

  return (
    <Stack>
      <Text size="sm">{t('inviteHint')}</Text>
      <InviteeTable invitees={invitees} selectedIds={userIds} onChange={setUserIds} />
      {invitees.length > 0 && (
        <Stack gap="xs">
          {canSendMail ? (
            <Button
              {...buttonProps}
              onClick={() =>
                invitation.mutate({ userIds, delivery: 'mail' }, { onSuccess: reportMailQueued })
              }
            >
              {t('sendMail', { count })}
            </Button>
          ) : (
            <Text size="sm" c="dimmed">
              {t('noMailer')}
            </Text>
          )}
          <Button
            {...buttonProps}
            variant={canSendMail ? 'default' : 'filled'}
            onClick={() =>
              invitation.mutate(
                { userIds, delivery: 'reply' },
                { onSuccess: ({ links }) => onLinksCreated(links) },
              )
            }
          >
            {t('createLinks', { count })}
          </Button>
        </Stack>
      )}
    </Stack>
  );
}
