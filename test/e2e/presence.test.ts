import { createConversation } from '@atrium/domain/chat/conversation-commands';
import { setPresence } from '@atrium/domain/presence/commands';

import { waitForLease } from '../support/presence.ts';
import { getButton, signIn } from './support/actions.ts';
import { expect, test } from './support/fixtures.ts';
import { setTabVisibility } from './support/visibility.ts';

function expectPresence(page, person, name) {
  return expect(
    page.getByRole('link', { name: person.name }).getByRole('img', { name, exact: true }),
  ).toBeVisible();
}

test.beforeEach(async ({ workspace: { maya, jonas } }) => {
  await jonas.createRow(createConversation, { type: 'direct', memberIds: [maya.id] });
});

test('a colleague sees the chosen presence, and Away after 10 minutes in the background', async ({
  page,
  server,
  openBrowser,
  workspace: { maya, jonas },
}) => {
  await signIn(page, jonas, '/chat');
  const mayaPage = await openBrowser(maya, '/settings');

  await mayaPage.getByRole('radio', { name: /^Busy/ }).click();
  await expectPresence(page, maya, 'Busy');

  await setTabVisibility(mayaPage, 'hidden');
  await waitForLease(server, maya, { isForeground: false });
  server.clock.advance({ minutes: 10 });
  await expectPresence(page, maya, 'Away');
});

test('a second tab keeps getting presence after the leading tab closes', async ({
  page,
  context,
  workspace: { maya, jonas },
}) => {
  await signIn(page, jonas, '/tasks');
  const secondTab = await context.newPage();
  await secondTab.goto('/chat');
  await expectPresence(secondTab, maya, 'Away');

  await page.close();
  await maya.sendCommand(setPresence, { presence: 'doNotDisturb' });

  await expectPresence(secondTab, maya, 'Do not disturb');
});

test('presence is chosen in More @phone', async ({ page, workspace: { maya } }) => {
  await signIn(page, maya, '/more');

  await getButton(page, 'Presence: Available').click();
  await page.getByRole('menuitem', { name: 'Do not disturb' }).click();

  await expect(page.getByRole('img', { name: 'Do not disturb' })).toBeVisible();
});
