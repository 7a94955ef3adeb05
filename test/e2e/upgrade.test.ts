import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { SOCKET_PATH } from '@atrium/domain/engine/protocol';

import { createGroup } from '../support/chat.ts';
import { openTestServer } from '../support/open-server.ts';
import { getTestRun } from '../support/settings.ts';
import { getButton, getField, signIn } from './support/actions.ts';
import { test as baseTest, expect, WEB_ROOTS } from './support/fixtures.ts';

const NEW_BUILD_ID = 'new';

const getBanner = (page, text) => page.getByRole('alert').filter({ hasText: text });

async function editFile(path, edit) {
  await writeFile(path, edit(await readFile(path, 'utf8')));
  for (const extension of ['gz', 'br']) await rm(`${path}.${extension}`, { force: true });
}

async function replaceBuild(directory) {
  const { buildId } = JSON.parse(await readFile(join(directory, 'build.json'), 'utf8'));
  for (const name of ['index.html', 'build.json']) {
    await editFile(join(directory, name), (text) => text.replace(buildId, NEW_BUILD_ID));
  }
  await editFile(join(directory, 'sw.js'), (text) => text.replace(/"index\.html",revision:"/, '$&new'));
}

const test = baseTest.extend({
  /** A server of its own, on a copy of the build. */
  async installation({}, use) {
    const webRoots = { ...WEB_ROOTS, app: await mkdtemp(join(getTestRun().scratchDirectory, 'build-')) };
    await cp(WEB_ROOTS.app, webRoots.app, { recursive: true });
    let server = await openTestServer({ webRoots });
    const { url, databaseUrl } = server;

    async function upgradeServer() {
      await server.close();
      await replaceBuild(webRoots.app);
      server = await openTestServer({ webRoots, databaseUrl, environment: { PORT: new URL(url).port } });
    }

    await use({ url, upgradeServer, ...(await server.createWorkspace()) });
    await server.close();
  },
});

test('an open tab offers a new version, and keeps its draft through the reload @offline', async ({
  page,
  installation: { url, upgradeServer, maya, jonas },
}) => {
  await signIn(page, maya, `${url}/chat/${await createGroup(maya, [jonas])}`);
  await getField(page, 'Message').fill('Half a thought');
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await expect(getBanner(page, 'A new version')).toBeHidden();

  await upgradeServer();
  await getButton(getBanner(page, 'A new version'), 'Reload').click({ timeout: 60_000 });

  await expect(page.locator('meta[name="build-id"]')).toHaveAttribute('content', NEW_BUILD_ID, {
    timeout: 60_000,
  });
  await expect(getField(page, 'Message')).toHaveValue('Half a thought');
});

test('an app that is too old for the server is told to update', async ({ page, workspace }) => {
  await page.routeWebSocket(`**${SOCKET_PATH}`, (socket) => {
    const server = socket.connectToServer();
    socket.onMessage((text) =>
      server.send(JSON.stringify({ ...JSON.parse(String(text)), protocolVersion: 0 })),
    );
  });

  await signIn(page, workspace.maya);

  await expect(getButton(getBanner(page, 'Update the app.'), 'Reload')).toBeVisible();
});
