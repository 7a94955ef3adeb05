import { create } from 'zustand';

import type { MeetingSession } from './session/meeting-session.ts';

/** This device's only meeting session. The store is outside React, so it persists across navigation. */
export const useActiveSession = create<{ session?: MeetingSession }>(() => ({}));

export function setActiveSession(session: MeetingSession | undefined): void {
  useActiveSession.getState().session?.leave();
  useActiveSession.setState({ session });
}

export function closeActiveSession(): void {
  setActiveSession(undefined);
}
