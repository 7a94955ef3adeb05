import { shareFile } from '@atrium/domain/files/commands';
import { shareNote } from '@atrium/domain/notes/commands';
import { teamCommands } from '@atrium/domain/organisation/team-commands';
import { addFolder } from '@atrium/test/files';
import { waitForJobs } from '@atrium/test/jobs';
import { addNote } from '@atrium/test/notes';
import { openTab } from '@atrium/test/presence';
import { startTestServer } from '@atrium/test/server';
import { expect, test } from 'vitest';

const server = await startTestServer();

test('a share notifies once, also when its level then changes', async () => {
  const { maya, jonas } = await server.createWorkspace();
  const tab = await openTab(server, jonas);
  const id = await addFolder(maya, 'Contracts');

  for (const level of ['view', 'edit']) await maya.sendCommand(shareFile, { id, granteeId: jonas.id, level });
  await waitForJobs(server);

  expect(await tab.takeAlerts()).toMatchObject([
    { title: 'Contracts', text: 'Maya Okafor shared this with you.' },
  ]);
});

test('a share with a team notifies its other members', async () => {
  const { administrator, maya, jonas } = await server.createWorkspace();
  const granteeId = await administrator.createRow(teamCommands.create, {
    name: 'Sales',
    memberIds: [maya.id, jonas.id],
  });
  const [ownTab, memberTab] = [await openTab(server, maya), await openTab(server, jonas)];
  const { noteId: id } = await addNote(maya, 'Plan');

  await maya.sendCommand(shareNote, { id, granteeId, level: 'edit' });
  await waitForJobs(server);

  expect(await memberTab.takeAlerts()).toMatchObject([{ link: { id } }]);
  expect(await ownTab.takeAlerts()).toEqual([]);
});
