import type { ReactNode } from 'react';

import { getCallsComponent } from './lazy.ts';
import { useLineStore } from './line/line-store.ts';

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
