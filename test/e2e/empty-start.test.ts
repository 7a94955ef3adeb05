import { listSwitchableModules } from '@atrium/domain/engine/registry';
import { getModuleLabel } from '@atrium/domain/organisation/module-labels';

import { connectTestMailbox, saveMailServers } from '../support/mail.ts';
import { getButton, openModule, signIn } from './support/actions.ts';
import { expect, test } from './support/fixtures.ts';

const EMPTY_STATES = [
  { module: 'Chat', title: 'No conversations yet', action: 'New conversation' },
  { module: 'Calls', title: 'No calls yet', action: 'New call' },
  { module: 'Meetings', title: 'No meetings planned', action: 'Schedule a meeting' },
  { module: 'Mail', title: 'No mail in Inbox', action: 'Compose' },
  { module: 'Calendar', view: 'Agenda', title: 'Nothing planned', action: 'New event' },
  { module: 'Tasks', title: 'No tasks yet', action: 'New task' },
  { module: 'Contacts', title: 'No outside contacts yet', action: 'New contact' },
  { view: 'Companies', title: 'No companies yet', action: 'New company' },
  { module: 'CRM', title: 'No opportunities yet', action: 'New opportunity' },
  { module: 'Tickets', title: 'No tickets yet', action: 'New ticket' },
  { module: 'Files', title: 'No files yet', action: 'Upload files' },
  { module: 'Notes', title: 'No notes yet', action: 'New note' },
  { module: 'Assistant', title: 'Ask about your work', action: 'What is on today?' },
];

test('every module of a fresh account is empty and offers a create action @check-01 @both', async ({
  page,
  server,
  workspace,
}) => {
  const moduleLabels = listSwitchableModules(server.platform.registry).map((name) => getModuleLabel(name));
  expect(EMPTY_STATES.map(({ module }) => module)).toEqual(expect.arrayContaining(moduleLabels));

  await saveMailServers(workspace);
  await connectTestMailbox(workspace.maya);
  await signIn(page, workspace.maya);

  for (const { module, view, title, action } of EMPTY_STATES) {
    if (module) await openModule(page, module);
    if (view) await page.getByRole('tab', { name: view }).click();

    // The innermost element that holds the heading and a button.
    const emptyState = page
      .locator('div', { has: page.getByRole('heading', { name: title }) })
      .filter({ has: page.getByRole('button') })
      .last();
    await expect(getButton(emptyState, action), title).toBeEnabled();
  }
});
