import { removeMember } from '@atrium/domain/chat/conversation-commands';
import { memberKind } from '@atrium/domain/chat/rows';

import { createGroup, fetchMessageBodies, postMessage } from '../support/chat.ts';
import {
  expectAccessible,
  getButton,
  getField,
  goOffline,
  selectMenuItem,
  signIn,
} from './support/actions.ts';
import { getConversationRow, getMessage, pickPeople, sendFromComposer } from './support/chat.ts';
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

  const row = getConversationRow(jonasPage, 'Depot rollout');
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

  await getConversationRow(page, 'Rollout').click();

  await expect(getMessage(page, 'Fetched ahead')).toBeVisible();
});

test('markup in a message stays text', async ({ page, workspace: { maya, jonas } }) => {
  const markup = '<img src=x onerror="throw 1"> {{text}} $t(chat)';
  const conversationId = await createGroup(jonas, [maya]);
  await postMessage(jonas, conversationId, markup);

  await signIn(page, maya, `/chat/${conversationId}`);

  await expect(getMessage(page, markup)).toBeVisible();
  await expect(getConversationRow(page, 'Rollout')).toContainText(markup);
});

test('a message that fails three times offers Retry @both', async ({ page, workspace: { maya, jonas } }) => {
  let isFailing = true;
  await page.routeWebSocket(/socket$/, (socket) => {
    const serverSocket = socket.connectToServer();
    socket.onMessage((text) => {
      const { name, number, isAbandoned } = JSON.parse(text);
      if (isFailing && name === 'message.send' && !isAbandoned) {
        socket.send(JSON.stringify({ type: 'commandError', number }));
      } else serverSocket.send(text);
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

test('a colleague finds and joins a group once it is open', async ({
  page,
  openBrowser,
  workspace: { maya, priya },
}) => {
  const conversationId = await createGroup(maya, []);
  await postMessage(maya, conversationId, 'New badges on Monday');
  await signIn(page, maya, `/chat/${conversationId}`);
  await selectMenuItem(page, 'Conversation options', 'Name and access');
  await page.getByRole('switch', { name: 'Open group' }).click();
  await getField(page, 'Group name').fill('Office news');
  await getButton(page, 'Save').click();

  const priyaPage = await openBrowser(priya);
  await selectMenuItem(priyaPage, 'Chat options', 'Browse open groups');
  await getButton(priyaPage, 'Join Office news').click();
  await getButton(priyaPage, 'Open Office news').click();

  await expect(getMessage(priyaPage, 'New badges on Monday')).toBeVisible();
});

test('a member hands a group over and leaves it @phone', async ({
  page,
  workspace: { maya, jonas, priya },
}) => {
  await signIn(page, maya, `/chat/${await createGroup(maya, [jonas])}`);
  await selectMenuItem(page, 'Conversation options', 'Members');
  await getButton(page, 'Add people').click();
  await page.getByRole('checkbox', { name: 'Priya Raman' }).click();
  await getButton(page, 'Add 1 person').click();
  await getButton(page, 'Remove Jonas Lind').click();
  await getButton(page, 'Remove').click();
  await getButton(page, 'Close').click();

  await selectMenuItem(page, 'Conversation options', 'Leave group');
  await getButton(page, 'Leave group').click();

  await expect(page.getByText('No conversations yet')).toBeVisible();
  await expect.poll(() => priya.listRows(memberKind)).toMatchObject([{ userId: priya.id }]);
});
