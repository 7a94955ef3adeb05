import { pbxConnection } from '@atrium/domain/calls/connection';
import { saveConnection } from '@atrium/domain/connections/requests';
import { asteriskPbx } from '@atrium/server/adapters/asterisk/asterisk-pbx';

import { expect, test as browserTest, WEB_ROOTS } from '../../e2e/support/fixtures.ts';
import { assignNumbers } from '../../support/calls.ts';
import { openTestServer } from '../../support/open-server.ts';
import { PBX_SETTINGS, startAsterisk } from './asterisk.ts';
import { startCarrier } from './carrier.ts';

export function savePbxSettings({ administrator }, settings) {
  return administrator.sendRequest(saveConnection, {
    name: pbxConnection.name,
    settings: { ...PBX_SETTINGS, ...settings },
  });
}

/** Each test has its own Asterisk and its own server. */
export const test = browserTest.extend({
  async asterisk({}, use) {
    const asterisk = await startAsterisk();
    await use(asterisk);
    await asterisk.close();
  },

  async carrier({ asterisk: _asterisk }, use) {
    const carrier = await startCarrier();
    await use(carrier);
    await carrier.close();
  },

  async pbxServer({ asterisk: _asterisk }, use) {
    const pushes = [];
    const voipPush = {
      async apns(_address, call) {
        pushes.push(call);
        return { status: 'accepted' };
      },
    };
    const options = { webRoots: WEB_ROOTS, ports: { pbx: asteriskPbx, voipPush } };
    let server = await openTestServer(options);
    const { databaseUrl, port, publicUrl, dataDirectory } = server.platform.settings;
    const environment = { PORT: String(port), PUBLIC_URL: publicUrl, DATA_DIR: dataDirectory };

    await use({
      ...server,
      pushes,
      stop: () => server.close(),
      start: async () => void (server = await openTestServer({ ...options, databaseUrl, environment })),
    });
    await server.close();
  },

  baseURL: ({ pbxServer }, use) => use(pbxServer.url),

  async workspace({ asterisk, pbxServer }, use) {
    const workspace = await pbxServer.createWorkspace();
    await assignNumbers(workspace);
    await savePbxSettings(workspace);
    await expect.poll(() => asterisk.runCommand('database show atrium')).toContain('numbers/203');
    await use(workspace);
  },
});
