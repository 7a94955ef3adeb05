/** Follows deploy/ and the manual without a Docker engine. `npm run test:deployment` supplies a PostgreSQL cluster. */
import { chmod, mkdir, mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { contactKind } from '@atrium/domain/contacts/rows';
import { uploadFile } from '@atrium/domain/files/commands';
import { ApiClient } from '@atrium/sync/api/api-client';
import { execa } from 'execa';

import { getButton, signIn } from '../e2e/support/actions.ts';
import { getMessage, pickPeople, sendFromComposer } from '../e2e/support/chat.ts';
import { addPerson } from '../e2e/support/console.ts';
import { test as baseTest, expect } from '../e2e/support/fixtures.ts';
import { downloadAttachment, uploadAttachment } from '../support/attachments.ts';
import { importFile, joinLines } from '../support/imports.ts';
import { createPerson, createTokenStore } from '../support/person.ts';
import { PASSWORD } from '../support/settings.ts';
import { runDocumentedCommands, startServices } from './services.ts';

const BUILD_TIMEOUT_MS = 900_000;
const DOMAIN = 'larkspur.example';
const ADMINISTRATOR = { name: 'Noor', email: `admin@${DOMAIN}` };

const test = baseTest.extend({
  directory: [
    async ({}, use) => {
      const directory = await mkdtemp(join(tmpdir(), 'atrium-deployment-'));
      await chmod(directory, 0o755);
      await use(directory);
      await rm(directory, { recursive: true });
    },
    { scope: 'worker' },
  ],

  services: [
    async ({ directory }, use) => {
      const services = await startServices(directory);
      const { name, email } = ADMINISTRATOR;
      await services.startServer();
      await services.runInImage({
        input: PASSWORD,
      })`npm run admin -- create-workspace --domain ${DOMAIN} --name Larkspur --email ${email} --administrator-name ${name}`;

      await use(services);

      await Promise.all([services.stopServer(), services.stopCaddy()]);
      await execa`psql --command ${'drop database atrium'} --command ${'drop role atrium'}`;
    },
    { scope: 'worker', timeout: BUILD_TIMEOUT_MS },
  ],

  baseURL: ({ services }, use) => use(services.env.PUBLIC_URL),

  async administrator({ services }, use) {
    const tokenStore = createTokenStore();
    const url = `http://127.0.0.1:${services.env.PORT}`;
    const credentials = { workspace: DOMAIN, email: ADMINISTRATOR.email, password: PASSWORD };
    await use(createPerson({ url }, await new ApiClient(url, tokenStore).signIn(credentials), tokenStore));
  },
});

test('the image holds no development code', async ({ services }) => {
  const paths = await readdir(services.appDirectory, { recursive: true });
  const ownPaths = paths.filter((path) => !path.includes('node_modules'));

  expect(ownPaths).toContain('apps/server/main.ts');
  expect(ownPaths.filter((path) => /^(dev|test|bench)\b|\.test\.|\.env$/.test(path))).toEqual([]);
});

test("the image holds only the server's production packages", async ({ services }) => {
  const names = await readdir(join(services.appDirectory, 'node_modules'));

  const candidates = ['fastify', 'expo', 'react', 'react-native', 'vite', 'vitest', 'werift', '@playwright'];
  expect(candidates.filter((name) => names.includes(name))).toEqual(['fastify']);
});

test('two people sign in and chat over TLS', async ({ page, openBrowser }) => {
  const elena = { name: 'Elena', email: `elena@${DOMAIN}` };
  await signIn(page, ADMINISTRATOR, '/admin');
  await addPerson(page, elena);
  const [sender, receiver] = [await openBrowser(elena), await openBrowser(ADMINISTRATOR)];

  await pickPeople(sender, [ADMINISTRATOR.name]);
  await getButton(sender, 'Start conversation').click();
  await sendFromComposer(sender, 'Hello');
  await receiver.getByRole('main').getByRole('link', { name: elena.name }).click();

  await expect(getMessage(receiver, 'Hello')).toBeVisible();
});

test("the proxy compresses the API's answers", async ({ request }) => {
  const response = await request.get('/api/v1/openapi.json', { headers: { 'accept-encoding': 'gzip' } });

  expect(response.headers()['content-encoding']).toBe('gzip');
});

test('metrics are served on their own port, and not through the proxy', async ({ services, request }) => {
  const fetchText = async (url) => (await request.get(url)).text();

  expect(await fetchText(`http://127.0.0.1:${services.env.METRICS_PORT}/metrics`)).toContain(
    'atrium_sockets',
  );
  expect(await fetchText('/metrics')).not.toContain('atrium_sockets');
});

test('the parser process of an import runs', async ({ administrator }) => {
  await importFile(administrator, contactKind, joinLines('Name', 'Dana Reyes'));

  expect(await administrator.listRows(contactKind)).toMatchObject([{ name: 'Dana Reyes' }]);
});

test('SIGTERM stops the server cleanly', async ({ services }) => {
  const { exitCode } = await services.stopServer();
  await services.startServer();

  expect(exitCode).toBe(0);
});

test('the documented backup restores rows and files, and ends sessions', async ({
  services,
  directory,
  administrator,
}) => {
  const attachment = await uploadAttachment(administrator, { bytes: Buffer.from('Minutes') });
  await administrator.createRow(uploadFile, { attachment });
  const dataDirectory = join(services.appDirectory, 'data');
  const options = {
    cwd: join(directory, 'backup'),
    env: { DATABASE_URL: services.env.DATABASE_URL, DATA_DIR: dataDirectory },
  };
  await mkdir(options.cwd);
  await runDocumentedCommands('docs/backup.md', '\npg_dump', options);

  await services.stopServer();
  await execa`dropdb atrium`;
  await rm(join(dataDirectory, 'blobs'), { recursive: true });
  await runDocumentedCommands('docs/backup.md', '\npg_restore', options);
  await services.startServer();

  await expect(administrator.listRows(contactKind)).rejects.toThrow('Your session has expired');
  await administrator.api.signIn({ workspace: DOMAIN, email: ADMINISTRATOR.email, password: PASSWORD });
  expect(String(await downloadAttachment(administrator, attachment))).toBe('Minutes');
});
