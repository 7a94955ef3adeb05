import { useDeferredValue, useState } from 'react';

import { useInitialParameter, useMirroredParameter, useMirroredText } from '#platform/shell/address-state.ts';

import { DIRECTORY_VIEWS, type DirectoryFilter, PEOPLE_SCOPES } from './use-directory.ts';

interface DirectoryFilterState {
  readonly typedFilter: DirectoryFilter;
  /** Follows `typedFilter` once the toolbar has rendered. */
  readonly filter: DirectoryFilter;
  readonly setFilter: (filter: DirectoryFilter) => void;
}

/** The directory's filter, kept in the address. */
export function useDirectoryFilter(): DirectoryFilterState {
  const initialView = useInitialParameter('view');
  const initialScope = useInitialParameter('show');
  const [typedFilter, setFilter] = useState<DirectoryFilter>({
    view: DIRECTORY_VIEWS.find((view) => view === initialView) ?? 'people',
    scope: PEOPLE_SCOPES.find((scope) => scope === initialScope) ?? 'everyone',
    query: useInitialParameter('q') ?? '',
  });
  const filter = useDeferredValue(typedFilter);

  useMirroredParameter('view', filter.view === 'people' ? undefined : filter.view);
  useMirroredParameter('show', filter.scope === 'everyone' ? undefined : filter.scope);
  useMirroredText('q', filter.query);
  return { typedFilter, filter, setFilter };
}
