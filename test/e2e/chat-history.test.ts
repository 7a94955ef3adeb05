import { markRead } from '@atrium/domain/chat/read-commands';

import { uploadImage } from '../support/attachments.ts';
import { createGroup, postMessage } from '../support/chat.ts';
import { getButton, selectMenuItem, signIn } from './support/actions.ts';
import { getMessage, selectMessageAction } from './support/chat.ts';
import { expect, test } from './support/fixtures.ts';

const MESSAGE_COUNT = 130;

/** A history that Maya has read, with rows of varying height. */
async function createHistory({ maya, jonas }) {
  const conversationId = await createGroup(jonas, [maya]);
  const messageIds = [];
  for (let number = 1; number <= MESSAGE_COUNT; number += 1) {
    messageIds.push(
      await postMessage(jonas, conversationId, `Message ${number}.${'\nMore'.repeat(number % 3)}`),
    );
  }
  await maya.sendCommand(markRead, { id: conversationId, sequence: MESSAGE_COUNT });
  return { conversationId, messageIds };
}

/** Runs `action`, and returns how far `row` strayed from its position in any frame meanwhile. */
async function measureDrift(row, action) {
  const tops = await row.evaluateHandle((element) => {
    const samples = [element.getBoundingClientRect().top];
    const sampleAfterPaint = () =>
      requestAnimationFrame(() =>
        setTimeout(() => {
          samples.push(element.getBoundingClientRect().top);
          sampleAfterPaint();
        }),
      );
    sampleAfterPaint();
    return samples;
  });
  await action();

  const sampleCount = await tops.evaluate((samples) => samples.length);
  await expect.poll(() => tops.evaluate((samples) => samples.length)).toBeGreaterThan(sampleCount + 20);
  return tops.evaluate((samples) => Math.max(...samples) - Math.min(...samples));
}

const waitUntilStill = (row) => expect.poll(() => measureDrift(row, () => {})).toBe(0);

function createGate() {
  let open;
  const opened = new Promise((resolve) => (open = resolve));
  return { opened, open };
}

async function scrollUntilVisible(page, text, deltaY) {
  await page.getByRole('log').hover();
  await expect(async () => {
    await page.mouse.wheel(0, deltaY);
    await expect(getMessage(page, text)).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [0] });
  await waitUntilStill(getMessage(page, text));
}

const readContentHeight = (page) =>
  page
    .getByRole('log')
    .evaluate((log) => Math.max(...[...log.querySelectorAll('div')].map((element) => element.clientHeight)));

test('a conversation is at its end in the first frame that shows it', async ({ page, workspace }) => {
  const { conversationId } = await createHistory(workspace);
  await postMessage(workspace.maya, conversationId, `Taller than estimated${'\nMore'.repeat(20)}`);
  await signIn(page, workspace.maya, '/chat');
  const firstFrame = page.waitForFunction(() => {
    const lastRow = [...document.querySelectorAll('[role=article]')].at(-1);
    if (!lastRow) return undefined;

    const logBottom = lastRow.closest('[role=log]').getBoundingClientRect().bottom;
    return { text: lastRow.textContent, isInView: lastRow.getBoundingClientRect().bottom <= logBottom };
  });

  await page.getByRole('link', { name: 'Taller than estimated' }).click();

  expect(await (await firstFrame).jsonValue()).toEqual({
    text: expect.stringContaining('Taller than estimated'),
    isInView: true,
  });
});

test('loading older messages does not move what is being read @both', async ({ page, workspace }) => {
  const { conversationId } = await createHistory(workspace);
  const olderPageGate = createGate();
  await page.routeWebSocket(/socket$/, (socket) => {
    const serverSocket = socket.connectToServer();
    socket.onMessage(async (text) => {
      if (JSON.parse(text).request?.after) await olderPageGate.opened;
      serverSocket.send(text);
    });
  });
  await signIn(page, workspace.maya, `/chat/${conversationId}`);
  await expect(getMessage(page, 'Message 130.')).toBeInViewport();
  await scrollUntilVisible(page, 'Message 82.', -2000);
  const contentHeight = await readContentHeight(page);

  const drift = await measureDrift(getMessage(page, 'Message 85.'), async () => {
    olderPageGate.open();
    await expect.poll(() => readContentHeight(page)).toBeGreaterThan(1.5 * contentHeight);
  });

  expect(drift).toBeLessThanOrEqual(1);
  await scrollUntilVisible(page, 'Message 1.', -2000);
});

test('loading an image does not move what is being read', async ({ page, workspace: { maya, jonas } }) => {
  const conversationId = await createGroup(jonas, [maya]);
  await postMessage(jonas, conversationId, 'Above the image');
  await postMessage(jonas, conversationId, '', {
    attachments: [await uploadImage(jonas, { width: 600, height: 500 })],
  });
  const imageGate = createGate();
  await page.route(/thumbnail=/, (route) => imageGate.opened.then(() => route.continue()));
  const imageRequest = page.waitForRequest(/thumbnail=/);
  await signIn(page, maya, `/chat/${conversationId}`);
  await imageRequest;
  await waitUntilStill(getMessage(page, 'Above the image'));

  const drift = await measureDrift(getMessage(page, 'Above the image'), async () => {
    imageGate.open();
    await expect(page.getByRole('log').locator('img')).toHaveJSProperty('naturalWidth', 600);
  });

  expect(drift).toBe(0);
});

test('a link opens an old message in context, from where the newest can be reached', async ({
  page,
  workspace,
}) => {
  const { messageIds } = await createHistory(workspace);

  await signIn(page, workspace.maya, `/link/message/${messageIds[19]}`);

  for (const number of [19, 20, 21]) await expect(getMessage(page, `Message ${number}.`)).toBeInViewport();
  await scrollUntilVisible(page, 'Message 130.', 2000);
});

test('a pinned message opens from the list of pins', async ({ page, workspace }) => {
  const { messageIds } = await createHistory(workspace);
  await signIn(page, workspace.maya, `/link/message/${messageIds[19]}`);
  await selectMessageAction(page, 'Message 20.', 'Pin');
  await getButton(page, 'Jump to latest').click();
  await expect(getMessage(page, 'Message 130.')).toBeInViewport();

  await selectMenuItem(page, 'Conversation options', 'Pinned messages');
  await page.getByRole('dialog').getByRole('link', { name: 'Message 20.' }).click();

  await expect(getMessage(page, 'Message 20.')).toBeInViewport();
  await expect(getMessage(page, 'Message 20.')).toContainText('Pinned');
});

test('a conversation is still at its end after messages arrived behind another module', async ({
  page,
  workspace,
}) => {
  const { conversationId } = await createHistory(workspace);
  await signIn(page, workspace.maya, `/chat/${conversationId}`);
  await expect(getMessage(page, 'Message 130.')).toBeInViewport();
  const navigation = page.getByRole('navigation');
  await navigation.getByRole('link', { name: 'Tasks' }).click();
  await expect(page.getByRole('heading', { name: 'Tasks', exact: true })).toBeVisible();

  await postMessage(workspace.jonas, conversationId, `Long${'\nMore'.repeat(10)}`);
  await postMessage(workspace.jonas, conversationId, 'Newest');
  await navigation.getByRole('link', { name: 'Chat' }).filter({ hasText: '2' }).click();

  await expect(getMessage(page, 'Newest')).toBeInViewport();
});

test('the last message stays in view as the composer grows', async ({ page, workspace }) => {
  const { conversationId } = await createHistory(workspace);
  await signIn(page, workspace.maya, `/chat/${conversationId}`);
  await expect(getMessage(page, 'Message 130.')).toBeInViewport();

  await page.getByRole('textbox', { name: 'Message', exact: true }).fill('Line\n'.repeat(7));

  await waitUntilStill(getMessage(page, 'Message 130.'));
  await expect(getMessage(page, 'Message 130.')).toBeInViewport({ ratio: 0.9 });
});
