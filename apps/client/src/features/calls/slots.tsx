import { callKind } from '@atrium/domain/calls/rows';
import type { ReactNode } from 'react';

import { useRows } from '#platform/data/rows.ts';
import { useUserId } from '#platform/data/viewer.ts';
import { CountBadge } from '#ui/badge.tsx';

import { getCallsComponent } from './lazy.ts';
import { useLineStore } from './line/line-store.ts';

const MAX_BADGE_COUNT = 100;

const CallBar = getCallsComponent('CallBar');
const CallOverlay = getCallsComponent('CallOverlay');

/** The call screens are fetched once there is a line, so they are ready before it rings. */
function useHasLine(): boolean {
  return useLineStore((state) => state.line !== undefined);
}

export function CallBarFill(): ReactNode {
  return useHasLine() && <CallBar />;
}

export function CallOverlayFill(): ReactNode {
  return useHasLine() && <CallOverlay />;
}

export function UnheardBadge(): ReactNode {
  const { rows } = useRows(callKind, {
    where: { userId: useUserId(), heard: false },
    minRowCount: MAX_BADGE_COUNT,
  });
  return <CountBadge count={rows.length} />;
}
