import { readdirSync } from 'node:fs';

import { eventKind } from '@atrium/domain/calendar/rows';
import { conversationKind } from '@atrium/domain/chat/rows';
import { opportunityKind } from '@atrium/domain/crm/rows';
import { ticketKind } from '@atrium/domain/crm/ticket-rows';
import { fileKind } from '@atrium/domain/files/rows';
import { meetingKind } from '@atrium/domain/meetings/rows';
import { noteKind } from '@atrium/domain/notes/rows';
import { taskKind } from '@atrium/domain/tasks/rows';

import { getEmail } from '../../dev/demo/people.ts';
import { seedDemoWorkspace } from '../../dev/demo/seed.ts';
import { listMail } from '../support/mail.ts';
import { PASSWORD } from '../support/settings.ts';
import { waitUntil } from '../support/wait.ts';
import { expectAccessible, signIn } from './support/actions.ts';
import { test as baseTest, expect } from './support/fixtures.ts';

const test = baseTest.extend({
  demo: [
    async ({ server }, use) => use(await seedDemoWorkspace(server, server.clock, PASSWORD)),
    { scope: 'worker' },
  ],
});

// One worker runs both tests, so that the demo is seeded once.
test.describe.configure({ mode: 'default', timeout: 600_000 });

/** Such as `/chat/[conversationId]`. */
function listRoutePatterns() {
  return readdirSync('apps/client/src/app', { recursive: true })
    .filter((path) => path.endsWith('.tsx') && !path.endsWith('_layout.tsx'))
    .map((path) => `/${path.replaceAll(/\(\w+\)\/|\/?(index)?\.tsx$/g, '')}`);
}

async function loadRouteParameters({ workspaceId, users: { maya, priya }, getId }) {
  const findRow = async (kind, filter) => (await maya.api.fetchAllRows(kind, filter))[0];
  const findMail = (role) => waitUntil(async () => (await listMail(maya, role))[0]);
  const findByTitle = async (kind, title) =>
    (await maya.api.fetchAllRows(kind)).find((row) => row.title === title);
  const meeting = await findRow(meetingKind);

  return {
    workspaceId,
    conversationId: (await findByTitle(conversationKind, 'Northwind rollout')).id,
    opportunityId: (await findByTitle(opportunityKind, 'Depot rollout')).id,
    noteId: (await findByTitle(noteKind, 'Rollout plan')).id,
    eventId: (await findRow(eventKind)).id,
    taskId: (await findRow(taskKind)).id,
    ticketId: (await findRow(ticketKind, { priority: 'urgent' })).id,
    fileId: (await findRow(fileKind, { isFolder: 'false' })).id,
    messageId: (await findMail('inbox')).id,
    draftId: (await findMail('drafts')).id,
    meetingId: meeting.id,
    code: meeting.code,
    token: 'not-live',
    userId: priya.id,
    contactId: getId('dana'),
    companyId: getId('northwind'),
    teamId: getId('sales'),
    kind: 'contact',
    id: getId('dana'),
  };
}

async function expectAccessibleScreen(page, path) {
  await page.emulateMedia({ colorScheme: 'light' });
  await page.goto(path);
  await expect(page.getByRole('heading').first()).toBeVisible();
  await expect(page.getByLabel('Loading', { exact: true })).toHaveCount(0);
  await expectAccessible(page);

  await page.emulateMedia({ colorScheme: 'dark' });
  // The page learns of the new scheme in the next frame, and has rendered it by the one after.
  await page.evaluate(
    () => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))),
  );
  await expectAccessible(page, { runOnly: ['color-contrast'] });
}

test('every route of the app is accessible in light and dark', async ({ page, demo }) => {
  const parameters = await loadRouteParameters(demo);
  await signIn(page, { email: getEmail('maya') });

  for (const pattern of listRoutePatterns()) {
    const path = pattern.replaceAll(/\[(\w+)\]/g, (_match, name) => parameters[name]);
    expect(path).not.toContain('undefined');
    await test.step(pattern, () => expectAccessibleScreen(page, path));
  }
});

test('every page of the console is accessible in light and dark', async ({ page, demo }) => {
  await signIn(page, { email: getEmail('noor') }, '/admin');
  await expect(page.getByRole('link', { name: 'Teams' })).toBeVisible();
  const paths = await page
    .locator('nav a[href^="/admin/"]')
    .evaluateAll((links) => links.map((link) => link.pathname));

  for (const path of [...paths, `/admin/teams/${demo.getId('sales')}`]) {
    await test.step(path, () => expectAccessibleScreen(page, path));
  }
});
