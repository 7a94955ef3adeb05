import { disableUser } from '@atrium/domain/organisation/commands';
import { setPresence } from '@atrium/domain/presence/commands';
import { doNotDisturbChanged } from '@atrium/domain/presence/events';
import { waitForJobs } from '@atrium/test/jobs';
import { listLeases, openTab } from '@atrium/test/presence';
import { startTestServer } from '@atrium/test/server';
import { verifyCommand } from '@atrium/test/verify-command';
import { waitUntil } from '@atrium/test/wait';
import { beforeEach, expect, test, vi } from 'vitest';

import { serverModules } from '../../modules.ts';
import { defineListener } from '../jobs/job.ts';

const changedUserIds = [];
const listener = defineListener('recordDoNotDisturb', doNotDisturbChanged, async (_context, events) => {
  changedUserIds.push(...events.map((event) => event.userId));
});
const modules = [...serverModules, { jobs: [listener] }];
const server = await startTestServer({ modules });
const processOptions = {
  modules,
  databaseUrl: server.databaseUrl,
  ports: { getCurrentTime: server.clock.getCurrentTime },
};
const secondServer = await startTestServer(processOptions);
let maya, jonas, priya, administrator, observer;

const expectPresence = (expected) => expect.poll(() => observer.presence[maya.id]).toBe(expected);

/** Reads through a tab on a process that has not cached the answer. */
async function fetchPresence(person) {
  const tab = await openTab(secondServer, priya, { shownUserIds: [person.id] });
  return waitUntil(() => tab.presence[person.id]);
}

beforeEach(async () => {
  server.clock.reset();
  ({ maya, jonas, priya, administrator } = await server.createWorkspace());
  observer = await openTab(server, jonas, { shownUserIds: [maya.id] });
});

test('presence.set stores the choice for the caller alone', async () => {
  const rows = await verifyCommand(server, { sender: maya, outsider: jonas }, setPresence, {
    presence: 'busy',
  });

  expect(rows.presenceChoice).toEqual([{ id: maya.id, presence: 'busy' }]);
});

test('a person who connects to another process goes from away to available', async () => {
  await expectPresence('away');

  await openTab(secondServer, maya);

  await expectPresence('available');
});

test.each(['busy', 'away', 'doNotDisturb'])(
  'the choice %s reaches a tab that shows the person',
  async (presence) => {
    const { device } = await openTab(secondServer, maya);
    await expectPresence('available');

    await device.dispatch(setPresence, { presence });

    await expectPresence(presence);
  },
);

test('a tab gets nothing more about a person whom it stopped showing', async () => {
  const tab = await openTab(server, priya, { shownUserIds: [maya.id] });
  await waitUntil(() => tab.presence[maya.id]);
  await tab.reportActivity({ shownUserIds: [], isForeground: false });

  await openTab(server, maya);
  await expectPresence('available');
  await tab.takeAlerts();

  expect(tab.presence).toEqual({ [maya.id]: 'away' });
});

test('a person is still available after 8 minutes in the background', async () => {
  const tab = await openTab(server, maya);
  await tab.reportActivity({ isForeground: false });

  server.clock.advance({ minutes: 8 });

  expect(await fetchPresence(maya)).toBe('available');
});

test('a person is away after 10 minutes in the background, although the tab keeps reporting', async () => {
  const tab = await openTab(server, maya);
  await tab.reportActivity({ isForeground: false });
  await expectPresence('available');

  server.clock.advance({ minutes: 5 });
  await tab.reportActivity();
  server.clock.advance({ minutes: 5 });

  await expectPresence('away');
});

test('one device in the foreground keeps a person available', async () => {
  const [phone, desktop] = [await openTab(server, maya), await openTab(secondServer, maya)];
  await phone.reportActivity({ isForeground: false });

  server.clock.advance({ minutes: 11 });
  await desktop.reportActivity();
  await phone.reportActivity();

  expect(await fetchPresence(maya)).toBe('available');
});

test('a hidden tab does not replace the report of a visible one on the same socket', async () => {
  const { device } = await openTab(server, maya);

  await openTab(server, maya, { device, isForeground: false });

  expect((await listLeases(server, maya)).filter((lease) => lease.isForeground)).toHaveLength(1);
});

test('a person whose process crashed is away 10 minutes after their last report', async () => {
  const crashingServer = await startTestServer(processOptions);
  await openTab(crashingServer, maya);
  await expectPresence('available');

  vi.spyOn(crashingServer.platform.activity, 'removeSocket').mockReturnValue();
  await crashingServer.close();
  server.clock.advance({ minutes: 10 });

  await expectPresence('away');
});

test('do-not-disturb shows while the person has no device connected', async () => {
  await maya.sendCommand(setPresence, { presence: 'doNotDisturb' });

  await expectPresence('doNotDisturb');
});

test('a disabled person is away at once', async () => {
  await openTab(server, maya);
  await expectPresence('available');

  await administrator.sendCommand(disableUser, { id: maya.id });

  await expectPresence('away');
});

test("another workspace cannot read a person's presence", async () => {
  await openTab(server, maya);
  await expectPresence('available');

  const foreignTab = await openTab(server, (await server.createWorkspace()).maya, {
    shownUserIds: [maya.id],
  });

  expect(await waitUntil(() => foreignTab.presence[maya.id])).toBe('away');
});

test('doNotDisturb.changed is raised only on entering and leaving do-not-disturb', async () => {
  for (const presence of ['busy', 'doNotDisturb', 'doNotDisturb', 'away', 'available']) {
    await maya.sendCommand(setPresence, { presence });
  }
  await waitForJobs(server);

  expect(changedUserIds.filter((userId) => userId === maya.id)).toHaveLength(2);
});
