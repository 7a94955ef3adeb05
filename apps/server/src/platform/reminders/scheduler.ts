import { idField, timestampField } from '@atrium/domain/engine/fields';
import type { Row } from '@atrium/domain/engine/kind';
import { shiftTimestamp } from '@atrium/domain/engine/wall-clock';
import type { ReminderSource } from '@atrium/domain/reminders/reminder';
import { sql } from 'kysely';
import { z } from 'zod';

import type { Connection } from '../db/connection.ts';
import { defineJob, type Job } from '../jobs/job.ts';
import { type Notification, sendNotifications } from '../notify/send-notifications.ts';
import type { Transaction } from '../rows/transaction.ts';

const payloadSchema = z.object({ rowId: idField, at: timestampField });

type Payload = z.infer<typeof payloadSchema>;

interface ReminderScheduler {
  /** List it under the module's `jobs`. */
  readonly job: Job<Payload>;
  /** Call it after each write that can add or move a reminder. An outdated job finds no reminder, and sends nothing. */
  readonly scheduleReminder: (transaction: Transaction, rowId: string) => Promise<void>;
}

async function isReminderSent(connection: Connection, { rowId, at }: Payload): Promise<boolean> {
  const rows = await connection.query(sql`select from sent_reminders where row_id = ${rowId} and at = ${at}`);
  return rows.length > 0;
}

async function markReminderSent(connection: Connection, { rowId, at }: Payload): Promise<void> {
  await connection.query(
    sql`insert into sent_reminders (row_id, at) values (${rowId}, ${at}) on conflict do nothing`,
  );
}

async function selectSchedulingSessionIds(
  transaction: Transaction,
  { rowId, at }: Payload,
): Promise<string[]> {
  const rows = await transaction.query(
    sql<{
      sessionId: string;
    }>`select session_id from device_reminders where row_id = ${rowId} and at = ${at}`,
  );
  return rows.map((row) => row.sessionId);
}

export function createReminderScheduler<TRow extends Row>(source: ReminderSource<TRow>): ReminderScheduler {
  const { kind } = source;

  async function scheduleReminder(
    transaction: Transaction,
    rowId: string,
    after = transaction.now,
  ): Promise<void> {
    const row = await transaction.read((rows) => rows.find(kind, rowId));
    const at = row && source.listReminders(row, after)[0]?.at;
    if (at) transaction.enqueueJob(job, { rowId, at }, { runAt: new Date(at), key: `${rowId}/${at}` });
  }

  async function takeNotifications(transaction: Transaction, payload: Payload): Promise<Notification[]> {
    const { rowId, at } = payload;
    const row = await transaction.read((rows) => rows.find(kind, rowId));
    const reminder = row && source.listReminders(row, shiftTimestamp(at, -1))[0];
    if (reminder?.at !== at || (await isReminderSent(transaction, payload))) return [];

    await scheduleReminder(transaction, rowId, at > transaction.now ? at : transaction.now);
    if (reminder.expiresAt !== undefined && reminder.expiresAt < transaction.now) return [];

    return [
      {
        link: { kind: kind.name, id: rowId },
        title: reminder.title,
        text: reminder.text,
        reminderAt: at,
        recipients: reminder.userIds.map((userId) => ({ userId })),
        excludedSessionIds: await selectSchedulingSessionIds(transaction, payload),
      },
    ];
  }

  const job: Job<Payload> = defineJob({
    name: `${kind.name}.remind`,
    payload: payloadSchema,
    async run(context, payload) {
      const notifications = await context.platform.runTransaction(
        { workspaceId: context.workspaceId, module: kind.module },
        (transaction) => takeNotifications(transaction, payload),
      );
      if (notifications.length === 0) return;

      // In this order, a crash between the two repeats the reminder and does not lose it.
      await sendNotifications(context, notifications);
      await context.platform.database.writeTables(context.workspaceId, (connection) =>
        markReminderSent(connection, payload),
      );
    },
  });

  return { job, scheduleReminder };
}
