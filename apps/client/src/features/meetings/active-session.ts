import { create } from 'zustand';

import type { MeetingSession } from './session/meeting-session.ts';

/** The one meeting that this device takes part in. It lives outside React, so it outlasts every screen. */
export const useActiveSession = create<{ session?: MeetingSession }>(() => ({}));

export function setActiveSession(session: MeetingSession | undefined): void {
  useActiveSession.getState().session?.leave();
  useActiveSession.setState({ session });
}

export function closeActiveSession(): void {
  setActiveSession(undefined);
}
