import { CHAT } from '@atrium/domain/chat/rows';
import type { ReactNode } from 'react';

import { useHasLevel } from '#platform/data/viewer.ts';
import { Chip } from '#ui/chip.tsx';
import { Row } from '#ui/stack.tsx';

import { ChoiceFilter } from './choice-filter.tsx';
import { DateFilter } from './date-filter.tsx';
import type { FilterProps, Filters } from './filters.ts';

export function FilterBar({
  filters,
  onChange,
}: {
  filters: Filters;
  onChange: (filters: Filters) => void;
}): ReactNode {
  const hasChat = useHasLevel(CHAT, 'read');
  const clearKind = (): void => onChange({ ...filters, kind: undefined });
  const getFilterProps = (name: keyof Filters): FilterProps => ({
    filter: filters[name],
    onChange: (filter) => onChange({ ...filters, [name]: filter }),
  });

  return (
    <Row gap={8} style={{ flexWrap: 'wrap' }}>
      {filters.kind && <Chip label={filters.kind.label} onPress={clearKind} onClear={clearKind} />}
      <ChoiceFilter field="personId" {...getFilterProps('person')} />
      <DateFilter {...getFilterProps('date')} />
      {hasChat && <ChoiceFilter field="conversationId" {...getFilterProps('conversation')} />}
    </Row>
  );
}
