import type { User } from '@atrium/domain/organisation/rows';
import { teamCommands } from '@atrium/domain/organisation/team-commands';
import { type Team, teamMemberKind } from '@atrium/domain/organisation/team-rows';
import { Button } from '@mantine/core';
import { ArrowLeft } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { Link } from 'react-router';

import { useAllRows, useCommand } from '#platform/api.ts';
import { askForConfirmation } from '#platform/confirm.tsx';
import { PagedTable, type TableColumn } from '#platform/data-table.tsx';
import { Page } from '#platform/page.tsx';
import { PersonSelect } from '#platform/person-select.tsx';
import { QueryView } from '#platform/query-view.tsx';
import { usePeople } from '#platform/use-people.ts';

import { t } from './translations.ts';

const MEMBER_COLUMNS: readonly TableColumn<User>[] = [
  {
    label: t('name'),
    renderCell: (user) => (user.isDisabled ? t('disabledPerson', { name: user.name }) : user.name),
  },
  { label: t('email'), isHiddenOnPhones: true, renderCell: (user) => user.email },
  { label: t('jobTitle'), isHiddenOnPhones: true, renderCell: (user) => user.title },
];

function TeamMembers({ team, memberIds }: { team: Team; memberIds: ReadonlySet<string> }): ReactNode {
  const [searchText, setSearchText] = useState('');
  const addition = useCommand(teamCommands.addMembers);
  const removal = useCommand(teamCommands.removeMember);

  function addMember(userId: string | null): void {
    if (userId !== null) addition.mutate({ id: team.id, userIds: [userId] });
    setSearchText('');
  }

  function confirmRemoval(user: User): void {
    askForConfirmation({
      title: t('removeMemberTitle', { name: user.name, team: team.name }),
      message: t('removeMemberMessage'),
      confirmLabel: t('remove'),
      onConfirm: () => removal.mutate({ id: team.id, userId: user.id }),
    });
  }

  return (
    <>
      <PersonSelect
        label={t('addMember')}
        placeholder={t('searchPeople')}
        maw={420}
        value={null}
        searchValue={searchText}
        isOffered={(user) => !user.isDisabled && !memberIds.has(user.id)}
        onSearchChange={setSearchText}
        onChange={addMember}
      />
      <QueryView query={usePeople()}>
        {(people) => (
          <PagedTable
            rows={people.filter((user) => memberIds.has(user.id))}
            columns={MEMBER_COLUMNS}
            emptyMessage={t('noMembers')}
            renderActions={(user) => (
              <Button variant="default" size="xs" onClick={() => confirmRemoval(user)}>
                {t('remove')}
              </Button>
            )}
          />
        )}
      </QueryView>
    </>
  );
}

export function TeamPage({ team }: { team: Team }): ReactNode {
  return (
    <Page
      title={team.name}
      description={t('teamDescription')}
      actions={
        <Button component={Link} to="/teams" variant="default" leftSection={<ArrowLeft size={16} />}>
          {t('allTeams')}
        </Button>
      }
    >
      <QueryView query={useAllRows(teamMemberKind, { teamId: team.id })}>
        {(members) => <TeamMembers team={team} memberIds={new Set(members.map((member) => member.userId))} />}
      </QueryView>
    </Page>
  );
}
