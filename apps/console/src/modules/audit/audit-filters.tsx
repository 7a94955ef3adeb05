import { listAuditActions, type listAuditEntries } from '@atrium/domain/audit/requests';
import { NativeSelect, SimpleGrid, TextInput } from '@mantine/core';
import type { ReactNode } from 'react';
import type { z } from 'zod';

import { useRequestResult } from '#platform/api.ts';
import { PersonSelect } from '#platform/person-select.tsx';

import { describeAction } from './describe-entry.ts';
import { t } from './translations.ts';

const MAX_DATE = '9998-12-31';

export type AuditFilter = Omit<z.input<typeof listAuditEntries.input>, 'cursor'>;

/** The start of the local day that is `dayOffset` days after `date`, or `undefined` for an empty input. */
function getStartOfDay(date: string, dayOffset = 0): string | undefined {
  if (date === '') return undefined;

  const start = new Date(`${date}T00:00`);
  start.setDate(start.getDate() + dayOffset);
  return start.toISOString();
}

export function AuditFilters({ onChange }: { onChange: (changes: AuditFilter) => void }): ReactNode {
  const actions = useRequestResult(listAuditActions, {}).data?.actions ?? [];

  return (
    <SimpleGrid cols={{ base: 2, md: 5 }} spacing="xs">
      <PersonSelect
        label={t('actor')}
        placeholder={t('anyone')}
        clearable
        onChange={(id) => onChange({ actorId: id ?? undefined })}
      />
      <PersonSelect
        label={t('target')}
        placeholder={t('anyone')}
        clearable
        onChange={(id) => onChange({ targetId: id ?? undefined })}
      />
      <TextInput
        label={t('from')}
        type="date"
        max={MAX_DATE}
        onChange={(event) => onChange({ from: getStartOfDay(event.target.value) })}
      />
      <TextInput
        label={t('to')}
        type="date"
        max={MAX_DATE}
        onChange={(event) => onChange({ before: getStartOfDay(event.target.value, 1) })}
      />
      <NativeSelect
        label={t('action')}
        data={[
          { value: '', label: t('anyAction') },
          ...actions.map((value) => ({ value, label: describeAction(value) })),
        ]}
        onChange={(event) => onChange({ action: event.target.value || undefined })}
      />
    </SimpleGrid>
  );
}
