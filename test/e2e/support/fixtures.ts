import { resolve } from 'node:path';

import { test as baseTest, expect } from '@playwright/test';

import { openTestServer } from '../../support/open-server.ts';
import { waitUntil } from '../../support/wait.ts';
import { signIn } from './actions.ts';

export const WEB_ROOTS = { app: resolve('apps/client/dist'), console: resolve('apps/console/dist') };

/** The browser's own reports of refused requests and dropped connections, which tests cause on purpose. */
const NETWORK_ERROR = /Failed to load resource|WebSocket connection to/;

/** A person stays on a page that asks them to. Playwright would leave it, and lose the write in progress. */
function respectExitGuard(page) {
  for (const method of ['reload', 'goto']) {
    const navigate = page[method].bind(page);
    page[method] = async (...parameters) => {
      await waitUntil(() =>
        page.evaluate(() => dispatchEvent(new Event('beforeunload', { cancelable: true }))),
      );
      return navigate(...parameters);
    };
  }
}

export const test = baseTest.extend({
  /** Real adapters in place of stand-ins, for tests against real peers. */
  serverPorts: [{}, { scope: 'worker' }],

  /** Serves the production builds of the app and the console, with the stand-ins of development. */
  server: [
    async ({ serverPorts }, use) => {
      const server = await openTestServer({ webRoots: WEB_ROOTS, ports: serverPorts });
      await use(server);
      await server.close();
    },
    { scope: 'worker' },
  ],

  // Installing the service worker is slow, so only tests with @offline in their title get one.
  serviceWorkers: ({}, use, { tags }) => use(tags.includes('@offline') ? 'allow' : 'block'),

  baseURL: ({ server }, use) => use(server.url),

  async workspace({ server }, use) {
    await use(await server.createWorkspace());
    server.clock.reset();
  },

  /** Fails the test on any uncaught exception or logged error. */
  async watchErrors({}, use) {
    const errors = [];
    await use((context) => {
      context.on('page', respectExitGuard);
      context.on('weberror', (error) => errors.push(error.error().stack));
      context.on('console', (message) => {
        if (message.type() === 'error' && !NETWORK_ERROR.test(message.text())) errors.push(message.text());
      });
    });
    expect(errors).toEqual([]);
  },

  async context({ context, watchErrors }, use) {
    watchErrors(context);
    await use(context);
  },

  /** Opens another browser. With a person, it signs them in at `path`. */
  async openBrowser({ browser, watchErrors }, use) {
    const contexts = [];
    await use(async (person, path) => {
      const context = await browser.newContext();
      contexts.push(context);
      watchErrors(context);

      const page = await context.newPage();
      if (person) await signIn(page, person, path);
      return page;
    });
    for (const context of contexts) await context.close();
  },
});

export { expect };
