import { createGroup, fetchMessageBodies, postMessage } from '../support/chat.ts';
import { getButton, getField, openModule, signIn } from './support/actions.ts';
import { getMessage, sendFromComposer } from './support/chat.ts';
import { expect, test } from './support/fixtures.ts';

let conversationId, secondTab, secondTabSocketCount;

test.beforeEach(async ({ page, context, workspace: { maya, jonas } }) => {
  conversationId = await createGroup(maya, [jonas]);
  await signIn(page, maya, `/chat/${conversationId}`);
  await expect(getField(page, 'Message')).toBeVisible();

  secondTab = await context.newPage();
  secondTabSocketCount = 0;
  secondTab.on('websocket', () => (secondTabSocketCount += 1));
  await secondTab.goto(`/chat/${conversationId}`);
  await expect(getField(secondTab, 'Message')).toBeVisible();
});

test("a second tab sends through the first tab's socket", async ({ page }) => {
  await sendFromComposer(secondTab, 'From the second tab');

  await expect(getMessage(secondTab, 'From the second tab')).toContainText('Sent');
  await expect(getMessage(page, 'From the second tab')).toBeVisible();
  expect(secondTabSocketCount).toBe(0);
});

test('a second tab receives messages live', async ({ workspace }) => {
  await postMessage(workspace.jonas, conversationId, 'To both tabs');

  await expect(getMessage(secondTab, 'To both tabs')).toBeVisible();
});

test('when the first tab closes, the second sends what both queued', async ({ page, context, workspace }) => {
  await context.setOffline(true);
  await sendFromComposer(page, 'First');
  await expect(getMessage(secondTab, 'First')).toBeVisible();
  await sendFromComposer(secondTab, 'Second');

  await page.close();
  await context.setOffline(false);

  await expect(getMessage(secondTab, 'Second')).toContainText('Sent');
  expect(await fetchMessageBodies(workspace.jonas, conversationId)).toEqual(['First', 'Second']);
});

test('signing out in one tab signs out the other', async ({ page }) => {
  await openModule(secondTab, 'Settings');

  await getButton(secondTab, 'Sign out').click();

  await expect(getButton(page, 'Sign in')).toBeVisible();
});
