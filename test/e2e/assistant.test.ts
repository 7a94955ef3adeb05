import { once } from 'node:events';

import { configureLanguageModel } from '../support/assistant.ts';
import { createGroup, fetchMessageBodies, postMessage } from '../support/chat.ts';
import { buildMailSource } from '../support/mail-source.ts';
import {
  connectTestMailbox,
  createMailClient,
  listMail,
  saveMailServers,
  waitForMail,
} from '../support/mail.ts';
import { expectAccessible, getButton, getField, selectMenuItem, signIn } from './support/actions.ts';
import { getMessage } from './support/chat.ts';
import { expect, test as baseTest } from './support/fixtures.ts';

const test = baseTest.extend({
  /** Replaces the stand-in for one test. */
  async setModel({ server: { platform } }, use) {
    const { languageModel } = platform.ports;
    await use((model) => Object.assign(platform.ports, { languageModel: model }));
    platform.ports.languageModel = languageModel;
  },
});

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

test('a stopped answer keeps its text, and is among the earlier chats', async ({
  page,
  server,
  workspace,
  setModel,
}) => {
  setModel({
    async *streamAnswer(_settings, _messages, signal) {
      yield 'He works ';
      await once(signal, 'abort');
    },
  });
  await configureLanguageModel(server.platform, workspace.id);
  await signIn(page, workspace.maya, '/assistant');
  await submitQuestion(page, 'Who is Jonas?');
  await expect(getTurns(page)).toContainText('He works');

  await getButton(page, 'Stop').click();
  await getButton(page, 'New chat').click();
  await expect(getTurns(page)).toBeHidden();
  await selectMenuItem(page, 'Earlier chats', 'Who is Jonas?');

  await expect(getTurns(page)).toContainText(/He works.*Stopped/);
});

test('a draft goes above the quote of a reply and is not sent @phone', async ({
  page,
  server,
  workspace,
}) => {
  const { maya } = workspace;
  await configureLanguageModel(server.platform, workspace.id);
  await saveMailServers(workspace);
  await connectTestMailbox(maya);
  await createMailClient(server.platform.ports.mailbox, maya).appendMessages('INBOX', [buildMailSource()]);
  const [{ id }] = await waitForMail(maya, 'inbox');
  await signIn(page, maya, `/mail/${id}`);

  for (const name of ['Reply', 'Draft with the assistant', 'Draft a reply', 'Insert']) {
    await getButton(page, name).click();
  }

  await expect(getField(page, 'Message')).toHaveValue(/^This is a stand-in.*Depot rollout.*\n> Hello$/s);
  await expect.poll(() => listMail(maya, 'drafts')).toMatchObject([{ sendState: null }]);
});

test('a draft from the Assistant screen goes into a chosen conversation', async ({
  page,
  server,
  workspace,
}) => {
  await configureLanguageModel(server.platform, workspace.id);
  await createGroup(workspace.maya, [workspace.jonas], 'Depot crew');
  await signIn(page, workspace.maya, '/assistant');
  await page.getByRole('tab', { name: 'Draft' }).click();
  await submitQuestion(page, 'Thank Jonas');

  await getButton(page, 'Insert into a chat').click();
  await page.getByRole('dialog').getByRole('link', { name: 'Depot crew' }).click();

  await expect(getField(page, 'Message')).toHaveValue(/^This is a stand-in/);
});

test('an administrator sets the model in the console', async ({ page, workspace }) => {
  await signIn(page, workspace.administrator, '/admin/connections');
  const heading = page.getByRole('button', { name: 'Language model' });
  await heading.click();

  await getField(page, 'API address').fill('http://stand-in.invalid/v1');
  await getField(page, 'Model').fill('stand-in');
  await getButton(page, 'Save').click();

  await expect(heading).toContainText('Working');
});
