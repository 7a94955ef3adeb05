import { sql } from 'kysely';

import type { Connection } from '../db/connection.ts';
import { addDays } from '../time.ts';

const RETENTION_DAYS = 7;

export interface UserTopic {
  readonly userId: string;
  readonly topic: string;
}

export interface ShownTopic extends UserTopic {
  readonly shownAt: string;
}

export async function markTopicsUnread(
  connection: Connection,
  topics: readonly UserTopic[],
  now: string,
): Promise<void> {
  await connection.query(sql`
    insert into unread_topics (user_id, topic, notified_at)
    select distinct *, ${now}::timestamptz from json_to_recordset(${JSON.stringify(topics)}) as item("userId" uuid, topic text)
    on conflict (user_id, topic) do update set notified_at = excluded.notified_at`);
}

/** Returns the topics that were unread. One that was notified again after `shownAt` stays unread. */
export function markTopicsRead(connection: Connection, topics: readonly ShownTopic[]): Promise<UserTopic[]> {
  return connection.query(sql<UserTopic>`
    delete from unread_topics
    using json_to_recordset(${JSON.stringify(topics)}) as shown("userId" uuid, topic text, "shownAt" timestamptz)
    where user_id = shown."userId" and unread_topics.topic = shown.topic and notified_at <= shown."shownAt"
    returning user_id, unread_topics.topic`);
}

/** By user id. Leaves out the users who have none. */
export async function selectUnreadTopics(
  connection: Connection,
  userIds: readonly string[],
): Promise<Map<string, string[]>> {
  const rows = await connection.query(sql<{ userId: string; topics: string[] }>`
    select user_id, array_agg(topic order by topic) as topics from unread_topics
    where user_id = any(${userIds}) group by user_id`);
  return new Map(rows.map(({ userId, topics }) => [userId, topics]));
}

export async function pruneUnreadTopics(connection: Connection, now: string): Promise<void> {
  await connection.query(sql`delete from unread_topics where notified_at < ${addDays(now, -RETENTION_DAYS)}`);
}
