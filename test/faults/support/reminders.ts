import { createId } from '@atrium/domain/engine/ids';
import { taskCommands } from '@atrium/domain/tasks/commands';
import { expect } from 'vitest';

import { openTab } from '../../support/presence.ts';

/** Shows that jobs run: it makes a reminder due, and waits for its alert. */
export async function expectReminderDelivery(server, person, taskId = createId()) {
  const tab = await openTab(server, person);
  await person.sendCommand(taskCommands.create, {
    id: taskId,
    title: 'Call back',
    reminderAt: '2100-03-16T08:00:00.000Z',
  });

  await server.platform.database.pool.query(
    `select from graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs where strpos(key, $1) > 0), run_at => now())`,
    [taskId],
  );

  await expect.poll(() => tab.alerts.filter(({ link }) => link.id === taskId)).toHaveLength(1);
}
