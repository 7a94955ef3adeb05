import { userKind } from '@atrium/domain/organisation/rows';
import { matchesFilterText } from '@atrium/domain/search/fold';
import UserSearch from '@lucide/icons/icons/user-search';
import { type ReactNode, useMemo, useState } from 'react';

import { CheckMark } from '#ui/checkbox.tsx';
import { EmptyState } from '#ui/empty-state.tsx';
import { compareText } from '#ui/format.ts';
import { ListRow } from '#ui/list-row.tsx';
import { List } from '#ui/list.tsx';
import { SearchField } from '#ui/search-field.tsx';
import { Column } from '#ui/stack.tsx';
import { useTheme } from '#ui/theme.tsx';
import { GUTTER } from '#ui/tokens.ts';

import { useRows } from '../data/rows.ts';
import { t } from '../translations.ts';
import { UserAvatar } from './user-avatar.tsx';

interface PeopleListProps {
  selectedIds: readonly string[];
  excludedIds?: readonly string[];
  onToggle: (userId: string) => void;
}

/** A searchable list of active colleagues to choose from, for a `Dialog` with the list layout. */
export function PeopleList({ selectedIds, excludedIds, onToggle }: PeopleListProps): ReactNode {
  const { isPhone } = useTheme();
  const [filterText, setFilterText] = useState('');
  const { rows: users } = useRows(userKind, { where: { isDisabled: false } });
  const sortedUsers = useMemo(
    () => [...users].sort((left, right) => compareText(left.name, right.name)),
    [users],
  );
  const shownUsers = sortedUsers.filter(
    (user) => !excludedIds?.includes(user.id) && matchesFilterText(`${user.name} ${user.email}`, filterText),
  );

  return (
    <>
      <Column padding={GUTTER}>
        <SearchField
          label={t('searchPeople')}
          autoFocus={!isPhone}
          value={filterText}
          onChangeText={setFilterText}
        />
      </Column>
      {shownUsers.length === 0 ? (
        <EmptyState icon={UserSearch} title={t('noPeopleTitle')} message={t('noPeopleMessage')} />
      ) : (
        <List
          data={shownUsers}
          extraData={selectedIds}
          estimatedItemSize={60}
          renderItem={({ item: user }) => (
            <ListRow
              role="checkbox"
              aria-checked={selectedIds.includes(user.id)}
              leading={<UserAvatar userId={user.id} />}
              title={user.name}
              preview={user.email}
              trailing={<CheckMark isChecked={selectedIds.includes(user.id)} />}
              onPress={() => onToggle(user.id)}
            />
          )}
        />
      )}
    </>
  );
}
