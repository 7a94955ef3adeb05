import { createId } from '@atrium/domain/engine/ids';
import { ORGANISATION } from '@atrium/domain/organisation/rows';
import { hashPassword } from '@atrium/server/platform/auth/passwords';
import { insertUser } from '@atrium/server/platform/organisation/users';
import { createWorkspace, findWorkspaceId } from '@atrium/server/platform/organisation/workspaces';
import type { Platform } from '@atrium/server/platform/platform';
import { parseSettings } from '@atrium/server/platform/settings';
import { runProgram, stopOnSignal } from '@atrium/server/process';
import { createServer } from '@atrium/server/server';
import getPort from 'get-port';

import { DEVELOPMENT_ADMINISTRATOR, DEVELOPMENT_COLLEAGUES, DEVELOPMENT_DOMAIN } from './accounts.ts';
import { configureLanguageModel } from './language-model.ts';
import { connectMailboxes, createPersistentMailbox } from './mail-setup.ts';
import { configureMailer } from './mailer.ts';
import { configureMediaServer } from './media-server/media-server.ts';
import { createDevelopmentPorts } from './ports.ts';
import { loadDevelopmentSecrets } from './secrets.ts';
import { configureRelay } from './sip-relay/relay.ts';

async function createFirstWorkspace(platform: Platform): Promise<string> {
  const { password } = await loadDevelopmentSecrets(platform.settings.databaseUrl);
  const passwordHash = await hashPassword(password);
  const workspaceId = await createWorkspace(platform, {
    domain: DEVELOPMENT_DOMAIN,
    name: 'Atrium',
    administratorName: DEVELOPMENT_ADMINISTRATOR.name,
    email: DEVELOPMENT_ADMINISTRATOR.email,
    password,
  });

  await platform.runTransaction({ workspaceId, module: ORGANISATION }, async (transaction) => {
    for (const colleague of DEVELOPMENT_COLLEAGUES) {
      await insertUser(transaction, { id: createId(), ...colleague }, passwordHash);
    }
  });
  await configureLanguageModel(platform, workspaceId);
  await connectMailboxes(platform, workspaceId);
  await configureMailer(platform, workspaceId);
  await configureMediaServer(platform, workspaceId);
  return workspaceId;
}

await runProgram(async () => {
  const settings = parseSettings(process.env);
  const ports = {
    ...createDevelopmentPorts(settings),
    mailbox: createPersistentMailbox(settings.dataDirectory),
  };
  const { platform, close } = await createServer({ settings, ports });
  stopOnSignal(close);

  const workspaceId =
    (await findWorkspaceId(platform.database, DEVELOPMENT_DOMAIN)) ?? (await createFirstWorkspace(platform));
  await configureRelay(platform, workspaceId, await getPort({ host: '127.0.0.1' }));
});
