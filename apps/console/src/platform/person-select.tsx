import type { User } from '@atrium/domain/organisation/rows';
import { matchesFilterText } from '@atrium/domain/search/fold';
import { type OptionsFilter, Select, type SelectProps } from '@mantine/core';
import type { ReactNode } from 'react';

import { t } from './translations.ts';
import { usePeople } from './use-people.ts';

const MAX_VISIBLE_OPTION_COUNT = 50;

const filterOptions: OptionsFilter = ({ options, search }) =>
  options
    .filter((option) => 'label' in option && matchesFilterText(option.label, search))
    .slice(0, MAX_VISIBLE_OPTION_COUNT);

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
