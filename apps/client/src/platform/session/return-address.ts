import {
  type Href,
  type UnknownOutputParams,
  useGlobalSearchParams,
  usePathname,
  useSegments,
} from 'expo-router';

/** The query is not nested in `next`, because the router decodes a parameter more than once. */
const QUERY_PREFIX = 'next.';

/** The parameters with which `/sign-in` leads back to the current address. */
export function useReturnParameters(): UnknownOutputParams {
  const pathname = usePathname();
  const segments: string[] = useSegments();
  const query = Object.entries(useGlobalSearchParams())
    .filter(([name]) => !segments.includes(`[${name}]`))
    .map(([name, value]) => [`${QUERY_PREFIX}${name}`, value] as const);

  return pathname === '/' ? {} : { next: pathname, ...Object.fromEntries(query) };
}

export function getReturnHref({ next, ...parameters }: Partial<Record<string, string>>): Href {
  // Only a path within the app, so that a crafted link cannot lead to another site.
  if (!next || !/^\/\w/.test(next)) return '/';

  const query = Object.entries(parameters)
    .filter(([name]) => name.startsWith(QUERY_PREFIX))
    .map(([name, value]) => [name.slice(QUERY_PREFIX.length), value] as const);
  return { pathname: next, params: Object.fromEntries(query) };
}
