import { createLocalMediaServer } from '../../dev/media-server/media-server.ts';
import { relayPbx } from '../../dev/sip-relay/relay.ts';

const pushesByToken = new Map();
const directoriesByWorkspace = new Map();

async function sendVoipPush(token, call) {
  pushesByToken.set(token, call);
  return { status: 'accepted' };
}

function connectPbx(workspaceId, settings, listeners) {
  const client = relayPbx.connect(workspaceId, settings, listeners);

  async function writeDirectory(directory) {
    await client.writeDirectory(directory);
    directoriesByWorkspace.set(workspaceId, directory);
  }
  return { ...client, writeDirectory };
}

/** The server's ports for calls and meetings in the phone tests. */
export const callPorts = {
  mediaServer: createLocalMediaServer(),
  pbx: { ...relayPbx, connect: connectPbx },
  voipPush: { apns: sendVoipPush, fcm: sendVoipPush },
};

/** Lets a test read what the server gave to `callPorts`. */
export const callTestRoutes = {
  registerRoutes(app) {
    app.get('/api/test/voip-tokens/:token', async ({ params }) => ({
      push: pushesByToken.get(params.token),
    }));
    app.get('/api/test/pbx-accounts/:workspaceId', async ({ params }) =>
      directoriesByWorkspace.get(params.workspaceId).users.flatMap((user) => user.accounts),
    );
  },
};
