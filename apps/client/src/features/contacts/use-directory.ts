import { type Company, companyKind, contactKind } from '@atrium/domain/contacts/rows';
import { userKind } from '@atrium/domain/organisation/rows';
import { teamKind } from '@atrium/domain/organisation/teams';
import { useDeferredValue, useMemo } from 'react';

import {
  filterEntries,
  type FilterEntry,
  listQueryWords,
  mergeSortedEntries,
} from '#platform/data/filter-index.ts';
import type { LoadState } from '#platform/data/rows.ts';
import { useFilterIndex } from '#platform/data/use-filter-index.ts';

import type { DirectoryItem } from './directory-row.tsx';

export const DIRECTORY_VIEWS = ['people', 'companies', 'teams'] as const;
export const PEOPLE_SCOPES = ['everyone', 'colleagues', 'outsideContacts'] as const;

export interface DirectoryFilter {
  readonly view: (typeof DIRECTORY_VIEWS)[number];
  readonly scope: (typeof PEOPLE_SCOPES)[number];
  readonly query: string;
}

/** Also matches a contact by its company's name, and a colleague by number. */
function filterItems(
  entries: readonly FilterEntry<DirectoryItem>[],
  query: string,
  companyEntries: readonly FilterEntry<Company>[],
): DirectoryItem[] {
  const words = listQueryWords(query);
  const matchingCompanies = companyEntries.filter(({ sortKey }) =>
    words.some((word) => sortKey.includes(word)),
  );
  // Reading the fields of every row is the slowest part of a scan, so it is skipped when it cannot match.
  if (matchingCompanies.length === 0 && !words.some((word) => /^\+?\d+$/.test(word))) {
    return filterEntries(entries, query);
  }

  const companyNamesById = new Map<string | null, string>(
    matchingCompanies.map(({ row, sortKey }) => [row.id, sortKey]),
  );
  return filterEntries(entries, query, (item) => {
    if ('companyId' in item) return companyNamesById.get(item.companyId);
    return 'roleIds' in item ? [item.phoneExtension, item.businessNumber].join(' ') : undefined;
  });
}

function moveFavouritesFirst(items: DirectoryItem[], favouriteIds: ReadonlySet<string>): DirectoryItem[] {
  const favourites: DirectoryItem[] = [];
  const others: DirectoryItem[] = [];
  for (const item of items) (favouriteIds.has(item.id) ? favourites : others).push(item);
  return favourites.concat(others);
}

/** The rows that match `filter`: favourites first, and otherwise by name. */
export function useDirectory(
  { view, scope, query }: DirectoryFilter,
  favouriteIds: ReadonlySet<string>,
): LoadState & { items: DirectoryItem[] } {
  // Deferred, so that an edit is painted before the list is filtered again.
  const contacts = useDeferredValue(useFilterIndex(contactKind));
  const users = useFilterIndex(userKind);
  const companies = useFilterIndex(companyKind);
  const teams = useFilterIndex(teamKind);

  const peopleEntries = useMemo(
    () =>
      mergeSortedEntries<FilterEntry<DirectoryItem>>(
        scope === 'colleagues' ? [] : contacts.entries,
        scope === 'outsideContacts' ? [] : users.entries.filter((entry) => !entry.row.isDisabled),
      ),
    [scope, contacts.entries, users.entries],
  );

  const people = { ...(scope === 'colleagues' ? users : contacts), entries: peopleEntries };
  const { entries, isLoaded, isComplete } = { people, companies, teams }[view];

  const items = useMemo(
    () => moveFavouritesFirst(filterItems(entries, query, companies.entries), favouriteIds),
    [entries, query, companies.entries, favouriteIds],
  );

  return { items, isLoaded, isComplete };
}
