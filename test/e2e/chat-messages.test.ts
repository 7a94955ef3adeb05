import { messageKind } from '@atrium/domain/chat/rows';

import { createGroup, fetchMessageBodies, postMessage } from '../support/chat.ts';
import { expectAccessible, getButton, getField, isPhone, signIn } from './support/actions.ts';
import { getConversationRow, getMessage, selectMessageAction } from './support/chat.ts';
import { expect, test } from './support/fixtures.ts';
import { activateByKeyboard, moveFocusTo, selectMenuItemByKeyboard } from './support/keyboard.ts';

let maya, jonas, conversationId, messageId;

test.beforeEach(async ({ page, workspace }) => {
  ({ maya, jonas } = workspace);
  conversationId = await createGroup(maya, [jonas, workspace.priya]);
  messageId = await postMessage(maya, conversationId, 'When do we start?');
  await signIn(page, maya, `/chat/${conversationId}`);
  await expect(getMessage(page, 'When do we start?')).toBeVisible();
});

test('a thread has its own unread count and its own draft @both', async ({ page }) => {
  await getField(page, 'Message').fill('Main draft');
  await postMessage(jonas, conversationId, 'On Monday.', { parentId: messageId });
  const summary = page.getByRole('button', { name: /\d repl/ });
  await expect(summary.getByLabel('1 unread')).toBeVisible();

  await getButton(page, 'New replies in 1 thread').click();
  await expect(getMessage(page, 'On Monday.')).toBeVisible();
  await getField(page, 'Reply').fill('Works for me.');
  await getButton(page, 'Send').last().click();
  await expect(getMessage(page, 'Works for me.')).toContainText('Sent');
  await getButton(page, isPhone(page) ? 'Back' : 'Close').click();

  await expect(summary).toContainText('2 replies');
  await expect(summary.getByLabel('unread')).toBeHidden();
  await expect(getField(page, 'Message')).toHaveValue('Main draft');
});

test('a reaction is found by search, with the keyboard alone', async ({ page }) => {
  await expect(getField(page, 'Message')).toBeFocused();
  await page.keyboard.press('Shift+Tab');
  await page.keyboard.press('Tab');
  await expect(getButton(page, 'React with 👍')).toBeFocused();

  await getButton(page, 'Add reaction').press('Enter');
  await page.getByRole('searchbox', { name: 'Search emoji' }).fill('party pop');
  await page.keyboard.press('Enter');

  await expect(page.getByRole('checkbox', { name: '🎉 from Maya Okafor' })).toBeChecked();
  await expectAccessible(page);
});

test('a mention is completed in the middle of the text', async ({ page }) => {
  const composer = getField(page, 'Message');
  await composer.pressSequentially('hi');
  await composer.press('Home');
  await composer.pressSequentially('@lin');
  await expect(page.getByRole('menuitem', { name: 'Jonas Lind' })).toBeVisible();

  await composer.press('Enter');
  await composer.pressSequentially('oh ');
  await composer.press('Enter');

  await expect
    .poll(() => jonas.listRows(messageKind, { mentions: jonas.id }))
    .toMatchObject([{ body: '@Jonas oh hi' }]);
});

test('typing shows to the others until the message is sent', async ({ page, openBrowser }) => {
  const jonasPage = await openBrowser(jonas, `/chat/${conversationId}`);
  await expect(getMessage(jonasPage, 'When do we start?')).toBeVisible();

  await getField(jonasPage, 'Message').fill('See [the **plan**](https://company.example/plan)');
  await expect(page.getByText('Jonas is typing…')).toBeVisible();
  await getButton(jonasPage, 'Send').click();

  await expect(page.getByRole('log').getByRole('link', { name: 'the plan' })).toHaveAttribute(
    'href',
    'https://company.example/plan',
  );
  await expect(page.getByText('is typing')).toBeHidden();
});

test("the Up key edits one's last message", async ({ page }) => {
  const composer = getField(page, 'Message');
  await composer.press('ArrowUp');

  await composer.pressSequentially(' Monday?');
  await composer.press('Enter');

  await expect(getMessage(page, 'When do we start? Monday?')).toContainText('Edited');
});

test('a message deleted by keyboard leaves a notice that has the focus @both', async ({ page }) => {
  const message = getMessage(page, 'When do we start?');
  if (!isPhone(page)) await expect(getField(page, 'Message')).toBeFocused();
  await moveFocusTo(message, 'Shift+Tab');

  await selectMenuItemByKeyboard(isPhone(page) ? message : getButton(message, 'Message options'), 'Delete');
  await activateByKeyboard(getButton(page, 'Delete'));

  await expect(getMessage(page, 'Message deleted')).toBeFocused();
  await expect.poll(() => fetchMessageBodies(jonas, conversationId)).toEqual(['']);
});

test('a message marked unread stays so while the conversation is open', async ({ page }) => {
  await selectMessageAction(page, 'When do we start?', 'Mark unread');

  await postMessage(jonas, conversationId, '@Maya on Monday.');

  const row = getConversationRow(page, 'Rollout');
  await expect(row.getByLabel('2 unread')).toBeVisible();
  await expect(row.getByLabel('You were mentioned')).toBeVisible();
  await expect(page.getByRole('log').getByText('New', { exact: true })).toBeVisible();
});
