import { type AuditEntry, listAuditEntries } from '@atrium/domain/audit/requests';
import { roleKind } from '@atrium/domain/organisation/rows';
import { Button, Text } from '@mantine/core';
import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { api, useAllRows } from '#platform/api.ts';
import { DataTable, type TableColumn } from '#platform/data-table.tsx';
import { showError } from '#platform/errors.ts';
import { formatTimestamp } from '#platform/format.ts';
import { Page } from '#platform/page.tsx';
import { QueryView } from '#platform/query-view.tsx';
import { useAddressFilter } from '#platform/use-address-filter.ts';
import { usePeople } from '#platform/use-people.ts';

import { AuditFilters, buildListInput, FILTER_NAMES } from './audit-filters.tsx';
import { describeAction, describeDetails, type NamesById } from './describe-entry.ts';
import { t } from './translations.ts';

function useNamesById(): NamesById {
  const people = usePeople().data ?? [];
  const roles = useAllRows(roleKind).data ?? [];
  return new Map([...people, ...roles].map(({ id, name }) => [id, name]));
}

function listColumns(names: NamesById): TableColumn<AuditEntry>[] {
  return [
    {
      label: t('actor'),
      renderCell: ({ actorId, createdAt }) => (
        <>
          <Text size="sm" miw={130}>
            {actorId === null ? t('noActor') : names.get(actorId)}
          </Text>
          <Text size="xs" c="dimmed">
            {formatTimestamp(createdAt)}
          </Text>
        </>
      ),
    },
    {
      label: t('action'),
      renderCell: (entry) => (
        <>
          {describeAction(entry.action)}{' '}
          <Text span size="sm" fw={600}>
            {entry.targetName ?? (entry.targetId && names.get(entry.targetId))}
          </Text>
          <Text size="xs" c="dimmed">
            {describeDetails(entry, names)}
          </Text>
        </>
      ),
    },
  ];
}

export default function AuditPage(): ReactNode {
  const names = useNamesById();
  const [filter, updateFilter] = useAddressFilter(FILTER_NAMES);
  const entries = useInfiniteQuery({
    queryKey: [listAuditEntries.name, filter],
    queryFn: ({ pageParam }) =>
      api.sendRequest(listAuditEntries, { ...buildListInput(filter), cursor: pageParam }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.next,
    select: ({ pages }) => pages.flatMap((page) => page.items),
    placeholderData: keepPreviousData,
  });

  return (
    <Page title={t('title')} description={t('description')}>
      <AuditFilters filter={filter} onChange={updateFilter} />
      <QueryView query={entries}>
        {(rows) => <DataTable rows={rows} columns={listColumns(names)} emptyMessage={t('noEntries')} />}
      </QueryView>
      {entries.hasNextPage && (
        <Button
          variant="default"
          mx="auto"
          loading={entries.isFetchingNextPage}
          onClick={() => void entries.fetchNextPage({ throwOnError: true }).catch(showError)}
        >
          {t('showOlder')}
        </Button>
      )}
    </Page>
  );
}
