import { createRowReader } from '@atrium/domain/engine/row-reader';
import { type User, userKind } from '@atrium/domain/organisation/rows';
import { teamMemberKind } from '@atrium/domain/organisation/team-rows';
import { useShallow } from 'zustand/react/shallow';

import { useClientState } from '#platform/data/client.ts';
import { useRows } from '#platform/data/rows.ts';

/** Leaves out disabled accounts. */
export function useTeamMembers(teamId: string): User[] {
  const { rows: memberships } = useRows(teamMemberKind, { where: { teamId } });

  return useClientState(
    useShallow(({ replica }) => {
      const rows = createRowReader(replica.store);
      return memberships
        .flatMap(({ userId }) => rows.find(userKind, userId) ?? [])
        .filter((user) => !user.isDisabled);
    }),
  );
}
