import { listSignInStates, type SignInLink, type SignInState } from '@atrium/domain/auth/admin-requests';
import type { User } from '@atrium/domain/organisation/rows';
import { Stack, Textarea } from '@mantine/core';
import { type ReactNode, useState } from 'react';

import { useRequestResult } from '#platform/api.ts';
import { CopyButton } from '#platform/copy-button.tsx';
import { openFormDialog } from '#platform/form-dialog.tsx';
import { QueryView } from '#platform/query-view.tsx';
import { usePeople } from '#platform/use-people.ts';

import { InviteForm } from './invite-form.tsx';
import type { Invitee } from './invitee-table.tsx';
import { t } from './translations.ts';

function listInvitees(
  people: readonly User[],
  states: readonly SignInState[],
  userId: string | undefined,
): Invitee[] {
  const offeredStates = states.filter((state) => (userId ? state.userId === userId : !state.hasPassword));
  const statesById = new Map(offeredStates.map((state) => [state.userId, state]));

  return people.flatMap((user) => {
    const state = statesById.get(user.id);
    return state ? { ...user, ...state } : [];
  });
}

function LinkList({ links }: { links: readonly SignInLink[] }): ReactNode {
  const text = links.map(({ email, url }) => (links.length > 1 ? `<${email}>\t${url}` : url)).join('\n');

  return (
    <Stack>
      <Textarea
        label={t('links', { count: links.length })}
        description={t('linksHint')}
        readOnly
        autosize
        maxRows={10}
        value={text}
        onFocus={(event) => event.target.select()}
      />
      <CopyButton label={t('copy')} text={text} />
    </Stack>
  );
}

function InviteDialog({ userId, onClose }: { userId: string | undefined; onClose: () => void }): ReactNode {
  const peopleQuery = usePeople();
  const statesQuery = useRequestResult(listSignInStates, {});
  const [links, setLinks] = useState<SignInLink[]>();
  if (links) return <LinkList links={links} />;

  return (
    <QueryView query={statesQuery}>
      {({ canSendMail, states }) => (
        <QueryView query={peopleQuery}>
          {(people) => (
            <InviteForm
              invitees={listInvitees(people, states, userId)}
              canSendMail={canSendMail}
              onMailQueued={onClose}
              onLinksCreated={setLinks}
            />
          )}
        </QueryView>
      )}
    </QueryView>
  );
}

/** Without `userId`, it offers everyone who has no password. */
export function openInviteDialog(title: string, userId?: string): void {
  openFormDialog(title, (closeDialog) => <InviteDialog userId={userId} onClose={closeDialog} />);
}
