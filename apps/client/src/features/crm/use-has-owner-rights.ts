import { hasOwnerRights } from '@atrium/domain/crm/ownership';

import { useClientState } from '#platform/data/client.ts';

export function useHasOwnerRights(ownerId: string): boolean {
  return useClientState(({ replica }) => hasOwnerRights(replica.viewer, ownerId));
}
