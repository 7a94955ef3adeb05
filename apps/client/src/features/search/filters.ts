import type { SearchInput } from '@atrium/domain/search/requests';

/** The text of a filter's chip, and what it adds to the search. */
export interface Filter {
  readonly label: string;
  readonly input: Partial<SearchInput>;
}

export type Filters = Readonly<Partial<Record<'kind' | 'person' | 'date' | 'conversation', Filter>>>;

export interface FilterProps {
  filter: Filter | undefined;
  onChange: (filter: Filter | undefined) => void;
}

const HITS_PER_KIND = 4;

export function buildSearchInput(text: string, { kind, person, date, conversation }: Filters): SearchInput {
  return {
    q: text.trim(),
    limit: HITS_PER_KIND,
    ...kind?.input,
    ...person?.input,
    ...date?.input,
    ...conversation?.input,
  };
}
