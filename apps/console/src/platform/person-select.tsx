import { type User, userKind } from '@atrium/domain/organisation/rows';
import { matchesFilterText } from '@atrium/domain/search/fold';
import { type OptionsFilter, Select, type SelectProps } from '@mantine/core';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { useRowsByName } from './api.ts';
import { t } from './translations.ts';

const MAX_VISIBLE_OPTION_COUNT = 50;

const filterOptions: OptionsFilter = ({ options, search }) =>
  options
    .filter((option) => 'label' in option && matchesFilterText(option.label, search))
    .slice(0, MAX_VISIBLE_OPTION_COUNT);

/** Everyone in the workspace, by name. All pages share one cached result. */
export function usePeople(): UseQueryResult<User[]> {
  return useRowsByName(userKind);
}

export function PersonSelect({
  isOffered = () => true,
  ...props
}: SelectProps & { isOffered?: (user: User) => boolean }): ReactNode {
  const people = usePeople().data ?? [];
  const options = people
    .filter(isOffered)
    .map((user) => ({ value: user.id, label: `${user.name} (${user.email})` }));

  return (
    <Select
      {...props}
      searchable
      data={options}
      filter={filterOptions}
      nothingFoundMessage={t('noOneFound')}
    />
  );
}
