import { callKind } from '@atrium/domain/calls/rows';
import type { ReactNode } from 'react';

import { useRows } from '#platform/data/rows.ts';
import { useUserId } from '#platform/data/viewer.ts';
import { CountBadge } from '#ui/badge.tsx';

const MAX_BADGE_COUNT = 100;

export function UnheardBadge(): ReactNode {
  const { rows } = useRows(callKind, {
    where: { userId: useUserId(), heard: false },
    minRowCount: MAX_BADGE_COUNT,
  });
  return <CountBadge count={rows.length} />;
}
