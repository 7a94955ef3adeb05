import { askAssistant } from '@atrium/domain/assistant/requests';
import { createId } from '@atrium/domain/engine/ids';
import { setPresence } from '@atrium/domain/presence/commands';
import { createWorkspace } from '@atrium/server/platform/organisation/workspaces';
import type { Server } from '@atrium/server/server';
import { memoize, zipObject } from 'es-toolkit';
import getPort from 'get-port';

import type { AdjustableClock } from '../clock.ts';
import { configureLanguageModel } from '../language-model.ts';
import { configureMailer } from '../mailer.ts';
import { configureMediaServer } from '../media-server/media-server.ts';
import { configureRelay } from '../sip-relay/relay.ts';
import { type DemoContext, signInDemoUser } from './context.ts';
import { seedCalendar } from './modules/calendar.ts';
import { seedCalls } from './modules/calls.ts';
import { seedChat } from './modules/chat.ts';
import { seedContacts } from './modules/contacts.ts';
import { seedFiles } from './modules/files.ts';
import { seedMail } from './modules/mail.ts';
import { seedNotes } from './modules/notes.ts';
import { createAccounts, seedOrganisation } from './modules/organisation.ts';
import { seedPipeline } from './modules/pipeline.ts';
import { seedTasks } from './modules/tasks.ts';
import { seedTickets } from './modules/tickets.ts';
import { DEMO_DOMAIN, getEmail, PEOPLE, PERSON_KEYS } from './people.ts';

/** A seeder can refer to the rows of those before it. */
const SEEDERS = [
  seedOrganisation,
  seedContacts,
  seedPipeline,
  seedTickets,
  seedTasks,
  seedCalendar,
  seedFiles,
  seedNotes,
  seedChat,
  seedCalls,
  seedMail,
];

/** Creates the fictional company on a server that has the development ports. Every account gets `password`. */
export async function seedDemoWorkspace(
  server: Server,
  clock: AdjustableClock,
  password: string,
): Promise<DemoContext> {
  const { platform } = server;
  const workspaceId = await createWorkspace(platform, {
    domain: DEMO_DOMAIN,
    name: 'Larkspur',
    administratorName: PEOPLE.noor.name,
    email: getEmail('noor'),
    password,
  });
  await configureLanguageModel(platform, workspaceId);
  await configureMailer(platform, workspaceId);
  await configureMediaServer(platform, workspaceId);
  await configureRelay(platform, workspaceId, await getPort({ host: '127.0.0.1' }));
  await createAccounts(await signInDemoUser(server, 'noor', password), workspaceId, password);

  const users = zipObject(
    PERSON_KEYS,
    await Promise.all(PERSON_KEYS.map((person) => signInDemoUser(server, person, password))),
  );
  const context: DemoContext = { platform, workspaceId, clock, users, getId: memoize((_key) => createId()) };

  for (const seedModule of SEEDERS) {
    await seedModule(context);
    clock.reset();
  }

  await users.jonas.api.sendCommand(setPresence, { presence: 'busy' });
  await users.maya.api.sendRequest(askAssistant, {
    id: createId(),
    chatId: createId(),
    question: 'When can the east depot start?',
  });
  return context;
}
