import { DEFAULT_PRESENCE, type Presence, presenceChoiceKind } from '@atrium/domain/presence/rows';
import { useEffect } from 'react';

import { useRow } from '../data/rows.ts';
import { useUserId } from '../data/viewer.ts';
import { addShownItem, useColleaguePresence } from './activity-store.ts';

export function useOwnPresence(): Presence {
  return useRow(presenceChoiceKind, useUserId()).row?.presence ?? DEFAULT_PRESENCE;
}

/** Subscribes to the user's presence. A colleague's is undefined while offline and until the server answers. */
export function usePresence(userId: string | undefined): Presence | undefined {
  const isSelf = useUserId() === userId;
  const colleagueId = isSelf ? undefined : userId;
  const ownPresence = useOwnPresence();
  const colleaguePresence = useColleaguePresence((state) => (colleagueId ? state[colleagueId] : undefined));

  useEffect(() => (colleagueId ? addShownItem('userIds', colleagueId) : undefined), [colleagueId]);

  return isSelf ? ownPresence : colleaguePresence;
}
