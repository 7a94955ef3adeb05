import { Group, Pagination, Paper, Table, Text, VisuallyHidden } from '@mantine/core';
import { type ReactNode, useState } from 'react';

import { t } from './translations.ts';

const PAGE_SIZE = 50;

export interface TableColumn<TRow> {
  readonly label: string;
  readonly isHiddenOnPhones?: boolean;
  readonly renderCell: (row: TRow) => ReactNode;
}

interface DataTableProps<TRow> {
  rows: readonly TRow[];
  columns: readonly TableColumn<TRow>[];
  emptyMessage: string;
  renderActions?: (row: TRow) => ReactNode;
}

export function EmptyMessage({ children }: { children: string }): ReactNode {
  return (
    <Paper withBorder p="xl">
      <Text size="sm" c="dimmed" ta="center">
        {children}
      </Text>
    </Paper>
  );
}

export function DataTable<TRow extends { id: string }>({
  rows,
  columns,
  emptyMessage,
  renderActions,
}: DataTableProps<TRow>): ReactNode {
  if (rows.length === 0) return <EmptyMessage>{emptyMessage}</EmptyMessage>;

  return (
    <Table highlightOnHover highlightOnHoverColor="var(--atrium-panel)" verticalSpacing="xs">
      <Table.Thead>
        <Table.Tr>
          {columns.map(({ label, isHiddenOnPhones }) => (
            <Table.Th key={label} c="dimmed" fw={500} visibleFrom={isHiddenOnPhones ? 'sm' : undefined}>
              {label}
            </Table.Th>
          ))}
          {renderActions && (
            <Table.Th>
              <VisuallyHidden>{t('actions')}</VisuallyHidden>
            </Table.Th>
          )}
        </Table.Tr>
      </Table.Thead>
      <Table.Tbody style={{ overflowWrap: 'anywhere' }}>
        {rows.map((row) => (
          <Table.Tr key={row.id}>
            {columns.map(({ label, isHiddenOnPhones, renderCell }) => (
              <Table.Td key={label} visibleFrom={isHiddenOnPhones ? 'sm' : undefined}>
                {renderCell(row)}
              </Table.Td>
            ))}
            {renderActions && <Table.Td ta="right">{renderActions(row)}</Table.Td>}
          </Table.Tr>
        ))}
      </Table.Tbody>
    </Table>
  );
}

/** Renders one page of `rows` at a time. A new `key` returns it to the first page. */
export function PagedTable<TRow extends { id: string }>({ rows, ...props }: DataTableProps<TRow>): ReactNode {
  const [selectedPage, setSelectedPage] = useState(1);
  const pageCount = Math.max(1, Math.ceil(rows.length / PAGE_SIZE));
  const page = Math.min(selectedPage, pageCount);
  const startIndex = (page - 1) * PAGE_SIZE;
  const pageRows = rows.slice(startIndex, startIndex + PAGE_SIZE);

  return (
    <>
      <DataTable {...props} rows={pageRows} />
      {pageCount > 1 && (
        <Group justify="space-between">
          <Text size="sm" c="dimmed">
            {t('rowRange', { first: startIndex + 1, last: startIndex + pageRows.length, total: rows.length })}
          </Text>
          <Pagination total={pageCount} value={page} withControls={false} onChange={setSelectedPage} />
        </Group>
      )}
    </>
  );
}
