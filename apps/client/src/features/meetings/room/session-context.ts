import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { MeetingSession } from '../session/meeting-session.ts';
import type { SessionState } from '../session/state.ts';

export const SessionContext = createContext<MeetingSession | undefined>(undefined);

export function useMeetingSession(): MeetingSession {
  const session = use(SessionContext);
  if (!session) throw new Error('useMeetingSession requires the SessionContext of SessionView');
  return session;
}

/** `select` must return a primitive or a part of the state. */
export function useMeetingState<TValue>(select: (state: SessionState) => TValue): TValue {
  return useStore(useMeetingSession().store, select);
}
