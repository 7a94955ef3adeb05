import { type User, userKind } from '@atrium/domain/organisation/rows';
import type { UseQueryResult } from '@tanstack/react-query';

import { useRowsByName } from './api.ts';

/** Everyone in the workspace, by name. All pages share one cached result. */
export function usePeople(): UseQueryResult<User[]> {
  return useRowsByName(userKind);
}
