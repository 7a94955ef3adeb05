import { execa } from 'execa';

import { findFreePort } from '../support/loopback.ts';
import { createTestDatabase } from '../support/open-server.ts';
import { createTestEnvironment, PASSWORD } from '../support/settings.ts';
import { getButton, goOffline, signIn } from './support/actions.ts';
import { getMessage, pickPeople, readMessageTexts, sendFromComposer } from './support/chat.ts';
import { addPerson } from './support/console.ts';
import { test as baseTest, expect } from './support/fixtures.ts';

const DOMAIN = 'larkspur.example';
const [administrator, elena, tomas] = ['Admin', 'Elena', 'Tomas'].map((name) => ({
  name,
  email: `${name.toLowerCase()}@${DOMAIN}`,
}));

/** Installs as the README says: `npm run admin` on an empty database, then `npm start`. */
const test = baseTest.extend({
  async baseURL({}, use) {
    const port = await findFreePort();
    const env = {
      ...createTestEnvironment(await createTestDatabase({ isMigrated: false })),
      PORT: String(port),
    };
    await execa({
      env,
      input: `${PASSWORD}\n`,
    })`npm run admin -- create-workspace --domain ${DOMAIN} --name Larkspur --email ${administrator.email}`;

    const server = execa({ env, stdio: 'inherit', reject: false, detached: true })`npm start --silent`;
    const url = `http://127.0.0.1:${port}`;
    try {
      await expect(() => fetch(`${url}/healthz`)).toPass();
      await use(url);
    } finally {
      process.kill(-Number(server.pid));
      await server;
    }
  },
});

test('messages sent offline survive a reload and arrive once, in order @check-04 @both @offline', async ({
  page,
  openBrowser,
}) => {
  await signIn(page, administrator, '/admin');
  for (const person of [elena, tomas]) await addPerson(page, person);
  const [sender, receiver] = [await openBrowser(elena), await openBrowser(tomas)];
  await pickPeople(sender, [tomas.name]);
  await getButton(sender, 'Start conversation').click();
  await sendFromComposer(sender, 'Hello');
  await receiver.getByRole('main').getByRole('link', { name: elena.name }).click();
  await sendFromComposer(receiver, 'Welcome');
  await expect(getMessage(sender, 'Welcome')).toBeVisible();

  await goOffline(sender);
  for (const text of ['First', 'Second', 'Third']) await sendFromComposer(sender, text);
  await sender.reload();
  await expect(getMessage(sender, 'Pending')).toHaveCount(3);
  await sender.context().setOffline(false);

  await expect(getMessage(sender, 'Third')).toContainText('Sent');
  const expectedTexts = ['Hello', 'Welcome', 'First', 'Second', 'Third'].map((text) =>
    expect.stringContaining(text),
  );
  await expect.poll(() => readMessageTexts(receiver)).toEqual(expectedTexts);
  await expect.poll(() => readMessageTexts(sender)).toEqual(expectedTexts);
});
