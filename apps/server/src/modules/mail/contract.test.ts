import { saveMailServers } from '@atrium/test/mail';
import { defineMailContract } from '@atrium/test/mail-contract';
import { startTestServer } from '@atrium/test/server';
import { describe } from 'vitest';

const server = await startTestServer();
const workspace = await server.createWorkspace();
await saveMailServers(workspace);

describe('the stand-in', () => {
  defineMailContract({ server, workspace });
});
