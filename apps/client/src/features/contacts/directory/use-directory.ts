import { type Company, companyKind, contactKind } from '@atrium/domain/contacts/rows';
import { userKind } from '@atrium/domain/organisation/rows';
import { teamKind } from '@atrium/domain/organisation/team-rows';
import { useMemo } from 'react';

import { filterEntries, type FilterEntry, mergeSortedEntries } from '#platform/data/filter-index.ts';
import type { LoadState } from '#platform/data/rows.ts';
import { useFilterIndex } from '#platform/data/use-filter-index.ts';
import { useAfterPaint } from '#ui/use-after-paint.ts';

import type { DirectoryItem } from './directory-row.tsx';

export const DIRECTORY_VIEWS = ['people', 'companies', 'teams'] as const;
export const PEOPLE_SCOPES = ['everyone', 'colleagues', 'outsideContacts'] as const;

export interface DirectoryFilter {
  readonly view: (typeof DIRECTORY_VIEWS)[number];
  readonly scope: (typeof PEOPLE_SCOPES)[number];
  readonly query: string;
}

/** Lets a contact match by its company's name, and a colleague by number. */
function listRelatedTexts(
  entries: readonly FilterEntry<DirectoryItem>[],
  companyEntries: readonly FilterEntry<Company>[],
): (string | undefined)[] {
  const companyNamesById = new Map<string | null, string>(
    companyEntries.map(({ row, sortKey }) => [row.id, sortKey]),
  );

  return entries.map(({ row }) => {
    if ('companyId' in row) return companyNamesById.get(row.companyId);
    return 'roleIds' in row ? [row.phoneExtension, row.businessNumber].join(' ') : undefined;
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
  // After the first rows, a change is painted before the list is filtered again.
  const currentContacts = useFilterIndex(contactKind);
  const paintedContacts = useAfterPaint(currentContacts);
  const contacts = paintedContacts.entries.length > 0 ? paintedContacts : currentContacts;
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

  const source = { people: scope === 'colleagues' ? users : contacts, companies, teams }[view];
  const entries = view === 'people' ? peopleEntries : source.entries;

  // Reading a field of every row is the slowest part of a scan, so it is not repeated for each keystroke.
  const hasQuery = query !== '';
  const relatedTexts = useMemo(
    () => (hasQuery ? listRelatedTexts(entries, companies.entries) : []),
    [hasQuery, entries, companies.entries],
  );
  const items = useMemo(
    () => moveFavouritesFirst(filterEntries<DirectoryItem>(entries, query, relatedTexts), favouriteIds),
    [entries, query, relatedTexts, favouriteIds],
  );

  return { items, isLoaded: source.isLoaded || source.entries.length > 0, isComplete: source.isComplete };
}
