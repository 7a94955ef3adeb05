import { MS_PER_MINUTE, shiftTimestamp } from '@atrium/domain/engine/wall-clock';
import { setDeviceReminders } from '@atrium/domain/reminders/requests';
import { sql } from 'kysely';

import { handleRequest } from '../commands/requests.ts';
import type { ServerModule } from '../module.ts';
import { addDays } from '../time.ts';

const RETENTION_DAYS = 7;
const MAX_CLOCK_SKEW_MS = MS_PER_MINUTE;

const deviceRemindersHandler = handleRequest(setDeviceReminders, async ({ platform, identity, input }) => {
  const { workspaceId, sessionId } = identity;
  // A phone stops listing a reminder once it has shown it, which can be before the server's job has run.
  const keptUntil = shiftTimestamp(platform.ports.getCurrentTime().toISOString(), MAX_CLOCK_SKEW_MS);
  const rowIds = input.reminders.map((reminder) => reminder.rowId);
  const times = input.reminders.map((reminder) => reminder.at);

  await platform.database.writeTables(workspaceId, async (connection) => {
    await connection.query(
      sql`delete from device_reminders where session_id = ${sessionId} and at > ${keptUntil}`,
    );
    await connection.query(sql`insert into device_reminders (session_id, row_id, at)
      select ${sessionId}, * from unnest(${rowIds}::uuid[], ${times}::timestamptz[]) on conflict do nothing`);
  });
  return {};
});

export const remindersModule: ServerModule = {
  migrations: new URL('./migrations/', import.meta.url),
  requests: [deviceRemindersHandler],
  async pruneTables(connection, now) {
    const cutoff = addDays(now, -RETENTION_DAYS);
    await connection.query(sql`delete from sent_reminders where at < ${cutoff}`);
    await connection.query(sql`delete from device_reminders where at < ${cutoff}`);
  },
};
