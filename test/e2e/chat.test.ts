import { removeMember } from '@atrium/domain/chat/conversation-commands';

import { createGroup, fetchMessageBodies, postMessage } from '../support/chat.ts';
import { expectAccessible, getButton, getField, goOffline, signIn } from './support/actions.ts';
import { getMessage, pickPeople, sendFromComposer } from './support/chat.ts';
import { expect, test } from './support/fixtures.ts';

test('a new group reaches its members live, with an unread count @both', async ({
  page,
  openBrowser,
  workspace,
}) => {
  await signIn(page, workspace.maya);
  const jonasPage = await openBrowser(workspace.jonas);

  await pickPeople(page, ['Jonas Lind', 'Priya Raman']);
  await getField(page, 'Group name (optional)').fill('Depot rollout');
  await getButton(page, 'Create group of 3').click();
  await sendFromComposer(page, 'The crew is booked.');

  const row = jonasPage.getByRole('link', { name: 'Depot rollout' });
  await expect(row).toContainText('Maya: The crew is booked.');
  await expect(row.getByLabel('1 unread')).toBeVisible();
  await expectAccessible(page);
});

test('reading on one device clears the count on another', async ({
  page,
  openBrowser,
  workspace: { maya, jonas },
}) => {
  const conversationId = await createGroup(jonas, [maya]);
  await postMessage(jonas, conversationId, 'Hello');
  await signIn(page, maya);
  await expect(page.getByRole('main').getByLabel('1 unread')).toBeVisible();

  await openBrowser(maya, `/chat/${conversationId}`);

  await expect(page.getByLabel('1 unread')).toHaveCount(0);
});

test('scrolling up loads older messages @both', async ({ page, workspace: { maya, jonas } }) => {
  const conversationId = await createGroup(jonas, [maya]);
  for (let number = 1; number <= 130; number += 1)
    await postMessage(jonas, conversationId, `Message ${number}.`);
  await signIn(page, maya, `/chat/${conversationId}`);
  await expect(getMessage(page, 'Message 130.')).toBeInViewport();

  await getMessage(page, 'Message 130.').hover();

  await expect(async () => {
    await page.mouse.wheel(0, -2000);
    await expect(getMessage(page, 'Message 1.')).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [0] });
});

test('a recent conversation can be read offline without having been opened @offline', async ({
  page,
  workspace: { maya, jonas },
}) => {
  const conversationId = await createGroup(jonas, [maya]);
  await postMessage(jonas, conversationId, 'Fetched ahead');
  await postMessage(jonas, conversationId, 'Shown as the preview');
  const isFetched = new Promise((resolve) => {
    page.on('websocket', (socket) =>
      socket.on('framereceived', ({ payload }) => payload.includes('Fetched ahead') && resolve()),
    );
  });
  await signIn(page, maya);
  await isFetched;
  await goOffline(page);

  await page.getByRole('link', { name: 'Rollout' }).click();

  await expect(getMessage(page, 'Fetched ahead')).toBeVisible();
});

test('markup in a message stays text', async ({ page, workspace: { maya, jonas } }) => {
  const markup = '<img src=x onerror="throw 1"> {{text}} $t(chat)';
  const conversationId = await createGroup(jonas, [maya]);
  await postMessage(jonas, conversationId, markup);

  await signIn(page, maya, `/chat/${conversationId}`);

  await expect(getMessage(page, markup)).toBeVisible();
  await expect(page.getByRole('link', { name: 'Rollout' })).toContainText(markup);
});

test('a message that fails three times offers Retry @both', async ({ page, workspace: { maya, jonas } }) => {
  let isFailing = true;
  await page.routeWebSocket(/socket$/, (socket) => {
    const serverSocket = socket.connectToServer();
    socket.onMessage((text) => {
      const { name, number, isAbandoned } = JSON.parse(text);
      if (isFailing && name === 'message.send' && !isAbandoned)
        socket.send(JSON.stringify({ type: 'commandError', number }));
      else serverSocket.send(text);
    });
  });
  const conversationId = await createGroup(maya, [jonas]);
  await signIn(page, maya, `/chat/${conversationId}`);
  await sendFromComposer(page, 'Persistent');
  await expect(getMessage(page, 'Persistent')).toContainText('Failed to send');

  isFailing = false;
  await getButton(getMessage(page, 'Persistent'), 'Retry').click();

  await expect(getMessage(page, 'Persistent')).toContainText('Sent');
  expect(await fetchMessageBodies(jonas, conversationId)).toEqual(['Persistent']);
});

test('a person removed while offline sees No access, and keeps what they typed @offline', async ({
  page,
  workspace: { maya, jonas },
}) => {
  const conversationId = await createGroup(jonas, [maya]);
  await signIn(page, maya, `/chat/${conversationId}`);
  await expect(getField(page, 'Message')).toBeVisible();
  await goOffline(page);
  await sendFromComposer(page, 'Too late');
  await jonas.sendCommand(removeMember, { id: conversationId, userId: maya.id });

  await page.context().setOffline(false);

  await expect(page.getByRole('heading', { name: 'No access' })).toBeVisible();
  await getButton(page, 'Review').click();
  await expect(page.getByRole('dialog')).toContainText('Too late');
});
