import { writeFile } from 'node:fs/promises';

import { janusMediaServer } from '@atrium/server/adapters/janus/media-server';

import { startJanus } from '../../../dev/janus.ts';
import { configureMediaServer } from '../../../dev/media-server/media-server.ts';
import { test as browserTest } from '../../e2e/support/fixtures.ts';
import { createMeeting } from '../../support/meetings.ts';

export const test = browserTest.extend({
  serverPorts: [{ mediaServer: janusMediaServer }, { scope: 'worker' }],

  async janus({}, use, testInfo) {
    const janus = await startJanus();
    await use(janus);
    await writeFile(testInfo.outputPath('janus.log'), await janus.close());
  },

  async meeting({ server, workspace, janus }, use) {
    await configureMediaServer(server.platform, workspace.id, janus.settings);
    await use(
      await createMeeting(server, workspace, { attendeeIds: [workspace.jonas.id, workspace.priya.id] }),
    );
  },
});
