import { AWAY_TIMEOUT_SECONDS, type PresenceState } from '@atrium/domain/presence/resolve-presence';
import { sql } from 'kysely';

import type { Connection, Statement } from '../db/connection.ts';
import { addSeconds } from '../time.ts';

export interface TabLease {
  readonly userId: string;
  readonly socketId: string;
  readonly tabId: string;
  readonly sessionId: string;
  readonly isForeground: boolean;
  readonly shownTopics: readonly string[];
  /** When the tab was last known to be in the foreground. */
  readonly activeAt: string | null;
  readonly expiresAt: string;
}

export type LiveLease = Omit<TabLease, 'activeAt' | 'expiresAt'>;

/** Of several `leases` of one tab, the last is stored. */
export function buildLeaseStatement(leases: readonly TabLease[]): Statement {
  const latestLeases = new Map(leases.map((lease) => [`${lease.socketId}/${lease.tabId}`, lease]));

  return sql`
    insert into tab_leases (user_id, socket_id, tab_id, session_id, is_foreground, shown_topics, active_at, expires_at)
    select * from json_to_recordset(${JSON.stringify([...latestLeases.values()])}) as lease(
      "userId" uuid, "socketId" uuid, "tabId" uuid, "sessionId" uuid,
      "isForeground" boolean, "shownTopics" text[], "activeAt" timestamptz, "expiresAt" timestamptz)
    on conflict (user_id, socket_id, tab_id) do update set
      is_foreground = excluded.is_foreground, shown_topics = excluded.shown_topics,
      active_at = excluded.active_at, expires_at = excluded.expires_at`;
}

export function selectLiveLeases(
  connection: Connection,
  userIds: readonly string[],
  now: string,
): Promise<LiveLease[]> {
  return connection.query(sql<LiveLease>`
    select user_id, socket_id, tab_id, session_id, is_foreground, to_json(shown_topics) as shown_topics
    from tab_leases where user_id = any(${userIds}) and expires_at > ${now}`);
}

export async function pruneLeases(connection: Connection, now: string): Promise<void> {
  await connection.query(
    sql`delete from tab_leases where expires_at < ${addSeconds(now, -AWAY_TIMEOUT_SECONDS)}`,
  );
}

/** Leaves out disabled users and those of other workspaces. */
export async function selectPresenceStates(
  connection: Connection,
  userIds: readonly string[],
): Promise<Map<string, PresenceState>> {
  const states = await connection.query(sql<PresenceState & { id: string }>`
    select id,
      (select presence from presence_choices where id = users.id) as choice,
      (select max(active_at) from tab_leases where user_id = users.id) as active_at
    from users where id = any(${userIds}) and not is_disabled`);
  return new Map(states.map((state) => [state.id, state]));
}

/** Selects those of `userIds` who are on do-not-disturb. */
export async function selectDoNotDisturbUserIds(
  connection: Connection,
  userIds: readonly string[],
): Promise<Set<string>> {
  const choices = await connection.query(sql<{ id: string }>`
    select id from presence_choices where id = any(${userIds}) and presence = 'doNotDisturb'`);
  return new Set(choices.map((choice) => choice.id));
}
