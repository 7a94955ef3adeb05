import { configureLanguageModel } from '../support/assistant.ts';
import { createGroup, fetchMessageBodies, postMessage } from '../support/chat.ts';
import { expectAccessible, getButton, getField, signIn } from './support/actions.ts';
import { getMessage } from './support/chat.ts';
import { expect, test } from './support/fixtures.ts';

const getTurns = (page) => page.getByRole('log', { name: 'Assistant' });

async function submitQuestion(page, question) {
  await getField(page, 'Question').fill(question);
  await getButton(page, 'Send').click();
}

test('an answer cites a message that opens on a tap @both', async ({ page, server, workspace }) => {
  const { maya, jonas } = workspace;
  await configureLanguageModel(server.platform, workspace.id);
  await postMessage(jonas, await createGroup(maya, [jonas]), 'We promised Northwind a discount');
  await signIn(page, maya, '/assistant');

  await submitQuestion(page, 'What did we promise Northwind?');
  await expect(getButton(page, 'Copy')).toBeVisible();
  await expect(getTurns(page)).toContainText('This is a stand-in');
  await expectAccessible(page);
  await getTurns(page).getByRole('link', { name: 'We promised Northwind' }).click();

  await expect(page).toHaveURL(/\/chat\//);
  await expect(getMessage(page, 'Jonas Lind')).toContainText('a discount');
});

test('an answer shows an image or a link in a source as plain text', async ({ page, server, workspace }) => {
  const { maya, jonas } = workspace;
  await configureLanguageModel(server.platform, workspace.id);
  await postMessage(
    jonas,
    await createGroup(maya, [jonas]),
    `Harbour ![map](${server.url}/map.png) <img src="/map.png">`,
  );
  await signIn(page, maya, '/assistant');

  await submitQuestion(page, 'Where is the harbour?');

  await expect(getButton(page, 'Copy')).toBeVisible();
  await expect(getTurns(page)).toContainText('![map]');
  await expect(getTurns(page).locator('img, [href]')).toHaveCount(0);
});

test('without a model the question stays in the composer', async ({ page, workspace: { maya } }) => {
  await signIn(page, maya, '/assistant');

  await submitQuestion(page, 'Who called?');

  await expect(page.getByRole('alert').filter({ hasText: 'no language model yet' })).toBeVisible();
  await expect(getField(page, 'Question')).toHaveValue('Who called?');
});

test('a draft goes into the chat composer and is not sent', async ({ page, server, workspace }) => {
  const { maya, jonas } = workspace;
  await configureLanguageModel(server.platform, workspace.id);
  const conversationId = await createGroup(maya, [jonas]);
  await postMessage(jonas, conversationId, 'Can we ship on Friday?');
  await signIn(page, maya, `/chat/${conversationId}`);

  await getButton(page, 'Draft with the assistant').click();
  await getButton(page, 'Draft a reply').click();
  await getButton(page, 'Insert').click();

  await expect(getField(page, 'Message')).toHaveValue(/Can we ship on Friday\?/);
  expect(await fetchMessageBodies(maya, conversationId)).toEqual(['Can we ship on Friday?']);
});
