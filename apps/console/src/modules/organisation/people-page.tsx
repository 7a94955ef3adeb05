import { type Role, roleKind, type User, userKind } from '@atrium/domain/organisation/rows';
import { matchesFilterText } from '@atrium/domain/search/fold';
import { Anchor, Badge, Group, NativeSelect, Text, TextInput } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import { Search } from 'lucide-react';
import { memo, type ReactNode, useDeferredValue } from 'react';

import { ActionMenu } from '#platform/action-menu.tsx';
import { api, useRowsByName } from '#platform/api.ts';
import { PagedTable, type TableColumn } from '#platform/data-table.tsx';
import { AddButton } from '#platform/form-dialog.tsx';
import { Page } from '#platform/page.tsx';
import { QueryView } from '#platform/query-view.tsx';
import { Slot } from '#platform/slot.tsx';
import { useAddressFilter } from '#platform/use-address-filter.ts';
import { usePeople } from '#platform/use-people.ts';

import { NewPersonForm } from './new-person-form.tsx';
import { openEditPersonDialog, PersonMenuItems } from './person-menu-items.tsx';
import { t } from './translations.ts';

const FILTER_NAMES = ['text', 'roleId', 'status'] as const;

/** An empty string matches everyone. */
type PeopleFilter = Record<(typeof FILTER_NAMES)[number], string>;

function getStatus(user: User): 'active' | 'disabled' {
  return user.isDisabled ? 'disabled' : 'active';
}

function matchesPeopleFilter(user: User, { text, roleId, status }: PeopleFilter): boolean {
  const { name, email, title, phoneExtension, businessNumber } = user;

  return (
    (status === '' || status === getStatus(user)) &&
    (roleId === '' || user.roleIds.includes(roleId)) &&
    (text === '' || matchesFilterText([name, email, title, phoneExtension, businessNumber].join(' '), text))
  );
}

function listColumns(roles: readonly Role[]): TableColumn<User>[] {
  return [
    {
      label: t('name'),
      renderCell: (user) => (
        <>
          <Anchor
            component="button"
            size="sm"
            fw={500}
            c="inherit"
            ta="left"
            onClick={() => openEditPersonDialog(user)}
          >
            {user.name}
          </Anchor>
          <Text size="xs" c="dimmed">
            {user.email}
          </Text>
        </>
      ),
    },
    { label: t('jobTitle'), isHiddenOnPhones: true, renderCell: (user) => user.title },
    { label: t('extension'), isHiddenOnPhones: true, renderCell: (user) => user.phoneExtension },
    {
      label: t('roles'),
      isHiddenOnPhones: true,
      renderCell: (user) =>
        roles
          .filter((role) => user.roleIds.includes(role.id))
          .map((role) => role.name)
          .join(', '),
    },
    {
      label: t('status'),
      renderCell: (user) => (
        <Badge color={user.isDisabled ? 'gray' : 'blue'} miw="max-content">
          {t(getStatus(user))}
        </Badge>
      ),
    },
  ];
}

/** Memoised, so that the search field updates before the table does. */
const PeopleTable = memo(
  ({ people, filter }: { people: readonly User[]; filter: PeopleFilter }): ReactNode => {
    const roles = useRowsByName(roleKind).data ?? [];

    return (
      <PagedTable
        key={JSON.stringify(filter)}
        rows={people.filter((user) => matchesPeopleFilter(user, filter))}
        columns={listColumns(roles)}
        emptyMessage={t('noPeopleMatch')}
        renderActions={(user) => (
          <ActionMenu itemName={user.name}>
            <PersonMenuItems user={user} />
          </ActionMenu>
        )}
      />
    );
  },
);

export default function PeoplePage(): ReactNode {
  const roles = useRowsByName(roleKind).data ?? [];
  const [filter, updateFilter] = useAddressFilter(FILTER_NAMES);
  const deferredFilter = useDeferredValue(filter);
  const firstPage = useQuery({
    queryKey: [userKind.name, 'firstPage'],
    queryFn: async () => (await api.fetchPage(userKind, { sort: 'name' })).items,
  });
  const allPeople = usePeople();
  // The first page shows while the whole directory, which the filters need, is still loading.
  const query = allPeople.isPending && !Object.values(filter).some(Boolean) ? firstPage : allPeople;

  return (
    <Page
      title={t('people')}
      description={t('peopleDescription')}
      actions={
        <>
          <Slot name="people.actions" props={{}} />
          <AddButton
            label={t('addPerson')}
            renderForm={(closeDialog) => <NewPersonForm onCreated={closeDialog} />}
          />
        </>
      }
    >
      <Group gap="xs">
        <TextInput
          type="search"
          aria-label={t('searchPeople')}
          placeholder={t('searchPeoplePlaceholder')}
          leftSection={<Search size={16} />}
          flex="1 1 280px"
          value={filter.text}
          onChange={(event) => updateFilter({ text: event.target.value })}
        />
        <NativeSelect
          aria-label={t('role')}
          data={[
            { value: '', label: t('anyRole') },
            ...roles.map((role) => ({ value: role.id, label: role.name })),
          ]}
          maw={200}
          value={filter.roleId}
          onChange={(event) => updateFilter({ roleId: event.target.value })}
        />
        <NativeSelect
          aria-label={t('status')}
          data={[
            { value: '', label: t('anyStatus') },
            { value: 'active', label: t('active') },
            { value: 'disabled', label: t('disabled') },
          ]}
          value={filter.status}
          onChange={(event) => updateFilter({ status: event.target.value })}
        />
      </Group>
      <QueryView query={query}>
        {(people) => <PeopleTable people={people} filter={deferredFilter} />}
      </QueryView>
    </Page>
  );
}
