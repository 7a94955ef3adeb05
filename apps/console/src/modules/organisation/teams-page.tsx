import { teamCommands } from '@atrium/domain/organisation/team-commands';
import { type Team, teamKind, type TeamMember, teamMemberKind } from '@atrium/domain/organisation/team-rows';
import { Anchor, Menu } from '@mantine/core';
import type { ReactNode } from 'react';
import { Link, useNavigate, useParams } from 'react-router';

import { ActionMenu } from '#platform/action-menu.tsx';
import { useAllRows, useCommand, useRowsByName } from '#platform/api.ts';
import { askForConfirmation } from '#platform/confirm.tsx';
import { PagedTable, type TableColumn } from '#platform/data-table.tsx';
import { AddButton, openFormDialog } from '#platform/form-dialog.tsx';
import { Page } from '#platform/page.tsx';
import { QueryView } from '#platform/query-view.tsx';

import { NameForm } from './name-form.tsx';
import { TeamPage } from './team-page.tsx';
import { t } from './translations.ts';

function TeamMenu({ team }: { team: Team }): ReactNode {
  const deletion = useCommand(teamCommands.delete);

  function openRenameDialog(): void {
    openFormDialog(t('renameTeam'), (closeDialog) => (
      <NameForm command={teamCommands.update} row={team} onSaved={closeDialog} />
    ));
  }

  function confirmDeletion(): void {
    askForConfirmation({
      title: t('deleteTitle', { name: team.name }),
      message: t('deleteTeamMessage'),
      confirmLabel: t('delete'),
      onConfirm: () => deletion.mutate({ id: team.id }),
    });
  }

  return (
    <ActionMenu itemName={team.name}>
      <Menu.Item onClick={openRenameDialog}>{t('rename')}</Menu.Item>
      <Menu.Item color="red" onClick={confirmDeletion}>
        {t('delete')}
      </Menu.Item>
    </ActionMenu>
  );
}

function listColumns(members: readonly TeamMember[] | undefined): TableColumn<Team>[] {
  return [
    {
      label: t('name'),
      renderCell: (team) => (
        <Anchor component={Link} to={`/teams/${team.id}`} size="sm" fw={500}>
          {team.name}
        </Anchor>
      ),
    },
    {
      label: t('members'),
      renderCell: (team) =>
        members && t('personCount', { count: members.filter(({ teamId }) => teamId === team.id).length }),
    },
  ];
}

export default function TeamsPage(): ReactNode {
  const navigate = useNavigate();
  const selectedTeamId = useParams()['*'];
  const teams = useRowsByName(teamKind);
  const members = useAllRows(teamMemberKind);

  const selectedTeam = teams.data?.find((team) => team.id === selectedTeamId);
  if (selectedTeam) return <TeamPage team={selectedTeam} />;

  function renderNewTeamForm(closeDialog: () => void): ReactNode {
    function openTeam(teamId: string): void {
      closeDialog();
      void navigate(`/teams/${teamId}`);
    }
    return <NameForm command={teamCommands.create} onSaved={openTeam} />;
  }

  return (
    <Page
      title={t('teams')}
      description={t('teamsDescription')}
      actions={<AddButton label={t('addTeam')} renderForm={renderNewTeamForm} />}
    >
      <QueryView query={teams}>
        {(rows) => (
          <PagedTable
            rows={rows}
            columns={listColumns(members.data)}
            emptyMessage={t('noTeams')}
            renderActions={(team) => <TeamMenu team={team} />}
          />
        )}
      </QueryView>
    </Page>
  );
}
