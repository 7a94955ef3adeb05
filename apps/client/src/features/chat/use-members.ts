import { memberKind } from '@atrium/domain/chat/rows';
import { type User, userKind } from '@atrium/domain/organisation/rows';
import { useMemo } from 'react';

import { type LoadState, NO_ROWS, useRows } from '#platform/data/rows.ts';
import { compareText } from '#ui/format.ts';

/** Sorted by name. A group can have thousands, so they are read only while `isNeeded`. */
export function useMembers(conversationId: string, isNeeded = true): LoadState & { members: User[] } {
  const { rows, isLoaded, isComplete } = useRows(
    memberKind,
    isNeeded ? { where: { conversationId } } : NO_ROWS,
  );
  const { rows: users } = useRows(userKind, isNeeded ? {} : NO_ROWS);

  const members = useMemo(() => {
    const userIds = new Set(rows.map((member) => member.userId));
    return users
      .filter((user) => userIds.has(user.id))
      .sort((left, right) => compareText(left.name, right.name));
  }, [rows, users]);

  return { members, isLoaded, isComplete };
}
