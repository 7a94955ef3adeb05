import { listAuditActions, type listAuditEntries } from '@atrium/domain/audit/requests';
import { NativeSelect, SimpleGrid, TextInput } from '@mantine/core';
import type { ReactNode } from 'react';
import type { z } from 'zod';

import { useRequestResult } from '#platform/api.ts';
import { PersonSelect } from '#platform/person-select.tsx';

import { describeAction } from './describe-entry.ts';
import { t } from './translations.ts';

const MAX_DATE = '9998-12-31';

export const FILTER_NAMES = ['actorId', 'targetId', 'from', 'to', 'action'] as const;

type AuditFilter = Record<(typeof FILTER_NAMES)[number], string>;

/** The start of the local day that is `dayOffset` days after `date`, or `undefined` if `date` is none. */
function getStartOfDay(date: string, dayOffset = 0): string | undefined {
  const start = new Date(`${date}T00:00`);
  start.setDate(start.getDate() + dayOffset);
  return Number.isNaN(start.getTime()) ? undefined : start.toISOString();
}

export function buildListInput({
  actorId,
  targetId,
  from,
  to,
  action,
}: AuditFilter): z.input<typeof listAuditEntries.input> {
  return {
    actorId: actorId || undefined,
    targetId: targetId || undefined,
    from: getStartOfDay(from),
    before: getStartOfDay(to, 1),
    action: action || undefined,
  };
}

interface AuditFiltersProps {
  filter: AuditFilter;
  onChange: (changes: Partial<AuditFilter>) => void;
}

export function AuditFilters({ filter, onChange }: AuditFiltersProps): ReactNode {
  const actions = useRequestResult(listAuditActions, {}).data?.actions ?? [];

  return (
    <SimpleGrid cols={{ base: 2, md: 5 }} spacing="xs">
      <PersonSelect
        label={t('actor')}
        placeholder={t('anyone')}
        clearable
        value={filter.actorId || null}
        onChange={(id) => onChange({ actorId: id ?? '' })}
      />
      <PersonSelect
        label={t('target')}
        placeholder={t('anyone')}
        clearable
        value={filter.targetId || null}
        onChange={(id) => onChange({ targetId: id ?? '' })}
      />
      <TextInput
        label={t('from')}
        type="date"
        max={MAX_DATE}
        defaultValue={filter.from}
        onChange={(event) => onChange({ from: event.target.value })}
      />
      <TextInput
        label={t('to')}
        type="date"
        max={MAX_DATE}
        defaultValue={filter.to}
        onChange={(event) => onChange({ to: event.target.value })}
      />
      <NativeSelect
        label={t('action')}
        data={[
          { value: '', label: t('anyAction') },
          ...actions.map((value) => ({ value, label: describeAction(value) })),
        ]}
        value={filter.action}
        onChange={(event) => onChange({ action: event.target.value })}
      />
    </SimpleGrid>
  );
}
