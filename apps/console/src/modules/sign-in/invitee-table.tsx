import type { SignInState } from '@atrium/domain/auth/admin-requests';
import type { User } from '@atrium/domain/organisation/rows';
import { Checkbox, Text } from '@mantine/core';
import type { ReactNode } from 'react';

import { PagedTable } from '#platform/data-table.tsx';
import { formatTimestamp } from '#platform/format.ts';

import { t } from './translations.ts';

export type Invitee = User & SignInState;

interface InviteeTableProps {
  invitees: readonly Invitee[];
  selectedIds: readonly string[];
  onChange: (selectedIds: string[]) => void;
}

function InvitationStatus({ linkExpiresAt, mailError }: SignInState): ReactNode {
  if (mailError) {
    return (
      <Text size="xs" c="var(--mantine-color-error)">
        {t('mailFailed', { reason: mailError })}
      </Text>
    );
  }

  return (
    <Text size="xs" c="dimmed">
      {linkExpiresAt ? t('linkOpen', { time: formatTimestamp(linkExpiresAt) }) : t('noOpenLink')}
    </Text>
  );
}

export function InviteeTable({ invitees, selectedIds, onChange }: InviteeTableProps): ReactNode {
  const isEveryoneSelected = selectedIds.length === invitees.length;

  function renderCheckbox({ id, name, email }: Invitee): ReactNode {
    return (
      <Checkbox
        label={name}
        description={email}
        checked={selectedIds.includes(id)}
        onChange={(event) =>
          onChange(
            event.target.checked
              ? [...selectedIds, id]
              : selectedIds.filter((selectedId) => selectedId !== id),
          )
        }
      />
    );
  }

  return (
    <>
      {invitees.length > 1 && (
        <Checkbox
          px="xs"
          label={t('selectAll')}
          checked={isEveryoneSelected}
          indeterminate={selectedIds.length > 0 && !isEveryoneSelected}
          onChange={() => onChange(isEveryoneSelected ? [] : invitees.map((invitee) => invitee.id))}
        />
      )}
      <PagedTable
        rows={invitees}
        columns={[
          { label: t('name'), renderCell: renderCheckbox },
          { label: t('status'), renderCell: (invitee) => <InvitationStatus {...invitee} /> },
        ]}
        emptyMessage={t('everyoneHasJoined')}
      />
    </>
  );
}
