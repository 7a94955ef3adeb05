import { CRM } from '@atrium/domain/crm/rows';
import { isUnresolved, TICKET_STATUSES, ticketKind } from '@atrium/domain/crm/ticket-rows';
import Plus from '@lucide/icons/icons/plus';
import Ticket from '@lucide/icons/icons/ticket';
import { router, useGlobalSearchParams } from 'expo-router';
import { type ReactNode, useMemo } from 'react';

import { useLocalValue } from '#platform/data/client.ts';
import { useRows } from '#platform/data/rows.ts';
import { useHasLevel, useUserId } from '#platform/data/viewer.ts';
import { Screen } from '#platform/shell/screen.tsx';
import { EmptyResult } from '#platform/shell/unavailable.tsx';
import { Button, IconButton } from '#ui/button.tsx';
import { Chip } from '#ui/chip.tsx';
import { EmptyState } from '#ui/empty-state.tsx';
import { List } from '#ui/list.tsx';
import { Menu } from '#ui/menu.tsx';
import { Toolbar } from '#ui/toolbar.tsx';

import { t as translateStatus } from '../translations.ts';
import { groupByStatus, type TicketFilter } from './ticket-groups.ts';
import { StatusHeadingRow, TicketRow } from './ticket-row.tsx';
import { t } from './translations.ts';

const NEW_TICKET_BUTTON = {
  icon: Plus,
  label: t('newTicket'),
  onPress: (): void => router.navigate('/crm/tickets/new'),
};

interface FilterMenuProps<TValue> {
  label: string;
  options: readonly TValue[];
  value: TValue | undefined;
  getLabel: (value: NoInfer<TValue>) => string;
  onChange: (value: TValue | undefined) => void;
}

function FilterMenu<TValue extends string>({
  label,
  options,
  value,
  getLabel,
  onChange,
}: FilterMenuProps<TValue>): ReactNode {
  return (
    <Menu
      label={label}
      items={options.map((option) => ({
        label: getLabel(option),
        isChecked: option === value,
        onSelect: () => onChange(option),
      }))}
      renderTrigger={(trigger) => (
        <Chip
          {...trigger}
          label={value ? getLabel(value) : label}
          onClear={value ? () => onChange(undefined) : undefined}
        />
      )}
    />
  );
}

export function TicketListScreen(): ReactNode {
  const { ticketId } = useGlobalSearchParams<{ ticketId?: string }>();
  const userId = useUserId();
  const canCreate = useHasLevel(CRM, 'write');
  const [{ status, assignee } = {}, setFilter] = useLocalValue<TicketFilter>('crm/ticketFilter');
  const assigneeId = assignee && { mine: userId, unassigned: null }[assignee];
  const result = useRows(ticketKind, {
    where: { status, assigneeId },
    orderBy: 'updatedAt',
    direction: 'desc',
  });
  const items = useMemo(() => groupByStatus(result.rows), [result.rows]);
  const unresolvedCount = result.rows.filter(isUnresolved).length;
  const isFiltered = status !== undefined || assignee !== undefined;

  return (
    <Screen
      title={t('tickets')}
      subtitle={unresolvedCount > 0 ? t('unresolvedCount', { count: unresolvedCount }) : undefined}
      isLarge
      parentHref="/more"
      actions={canCreate && <IconButton {...NEW_TICKET_BUTTON} />}
    >
      <Toolbar>
        <FilterMenu
          label={t('status')}
          options={TICKET_STATUSES}
          value={status}
          getLabel={translateStatus}
          onChange={(value) => setFilter({ status: value, assignee })}
        />
        <FilterMenu
          label={t('assignee')}
          options={['mine', 'unassigned']}
          value={assignee}
          getLabel={t}
          onChange={(value) => setFilter({ status, assignee: value })}
        />
      </Toolbar>
      {items.length > 0 ? (
        <List
          data={items}
          extraData={ticketId}
          estimatedItemSize={60}
          renderItem={({ item }) =>
            'ticketCount' in item ? (
              <StatusHeadingRow heading={item} />
            ) : (
              <TicketRow ticket={item} isSelected={item.id === ticketId} />
            )
          }
        />
      ) : (
        <EmptyResult result={result}>
          <EmptyState
            icon={Ticket}
            title={t(isFiltered ? 'noMatchTitle' : 'emptyTitle')}
            message={t(isFiltered ? 'noMatchMessage' : 'emptyMessage')}
            action={canCreate && !isFiltered && <Button {...NEW_TICKET_BUTTON} variant="primary" isLarge />}
          />
        </EmptyResult>
      )}
    </Screen>
  );
}
