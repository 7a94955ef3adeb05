import { DEFAULT_PRESENCE, type Presence } from './rows.ts';

export const AWAY_TIMEOUT_SECONDS = 600;

export interface PresenceState {
  readonly choice: Presence | null;
  /** When any of the user's devices was last known to be in the foreground. */
  readonly activeAt: string | null;
}

/** The presence that colleagues see. Do-not-disturb outlasts inactivity, because it still suppresses alerts. */
export function resolvePresence({ choice, activeAt }: PresenceState, now: Date): Presence {
  if (choice === 'doNotDisturb') return choice;

  const isActive = activeAt !== null && now.getTime() - Date.parse(activeAt) < AWAY_TIMEOUT_SECONDS * 1000;
  return isActive ? (choice ?? DEFAULT_PRESENCE) : 'away';
}
