import { usePathname } from 'expo-router';

import { useDestinations } from '../data/viewer.ts';
import type { Destination } from '../feature.ts';

/** A destination whose routes are nested in another's is listed after it. */
export function useCurrentDestination(): Destination | undefined {
  const pathname = usePathname();

  return useDestinations()
    .filter(({ href }) => pathname === href || pathname.startsWith(`${href}/`))
    .at(-1);
}
