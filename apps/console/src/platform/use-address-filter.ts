import { useEffect, useState } from 'react';

/** Safari refuses more than 100 changes of the address in ten seconds. */
const WRITE_DELAY_MS = 200;

function readFilter<TName extends string>(names: readonly TName[]): Record<TName, string> {
  const parameters = new URLSearchParams(location.search);
  return Object.fromEntries(names.map((name) => [name, parameters.get(name) ?? ''])) as Record<TName, string>;
}

/** Bypasses the router, which would render the page again. */
function writeFilter(filter: Record<string, string>): void {
  const url = new URL(location.href);
  url.search = new URLSearchParams(Object.entries(filter).filter(([, value]) => value !== '')).toString();
  history.replaceState(history.state, '', url);
}

/** A filter that a reload and a copied address keep, as the query parameters `names`. An unset one is empty. */
export function useAddressFilter<TName extends string>(
  names: readonly TName[],
): [Record<TName, string>, (changes: Partial<Record<TName, string>>) => void] {
  const [filter, setFilter] = useState(() => readFilter(names));

  useEffect(() => {
    const timer = setTimeout(writeFilter, WRITE_DELAY_MS, filter);
    return () => clearTimeout(timer);
  }, [filter]);

  return [filter, (changes) => setFilter({ ...filter, ...changes })];
}
