import { taskCommands } from '@atrium/domain/tasks/commands';
import { waitForJobs } from '@atrium/test/jobs';
import { openTab } from '@atrium/test/presence';
import { startTestServer } from '@atrium/test/server';
import { expect, test } from 'vitest';

const server = await startTestServer();

test("an assignment by a colleague notifies, and neither one's own task nor a later edit does", async () => {
  const { maya, jonas } = await server.createWorkspace();
  const tab = await openTab(server, jonas);

  await jonas.createRow(taskCommands.create, { title: 'Count doors', assigneeId: jonas.id });
  const id = await maya.createRow(taskCommands.create, { title: 'Order labels', assigneeId: jonas.id });
  await maya.sendCommand(taskCommands.update, { id, description: 'Forty rolls' });
  await waitForJobs(server);

  expect(await tab.takeAlerts()).toMatchObject([
    { link: { id }, text: 'Maya Okafor assigned this task to you.' },
  ]);
});
