import { taskCommands } from '@atrium/domain/tasks/commands';

import { expectAccessible, getButton, getField, signIn } from './support/actions.ts';
import { expect, test } from './support/fixtures.ts';
import { activateByKeyboard, moveFocusTo, pressKeys } from './support/keyboard.ts';

test('? lists the shortcuts of the screen that a shortcut opened', async ({ page, workspace: { maya } }) => {
  await signIn(page, maya);
  await expect(page.getByRole('heading', { name: 'Chat', exact: true })).toBeVisible();
  await pressKeys(page, 'g', 't');
  await expect(page.getByText('No tasks yet')).toBeVisible();

  await pressKeys(page, '?');

  const dialog = page.getByRole('dialog', { name: 'Keyboard shortcuts' });
  await expect(dialog.getByRole('listitem').filter({ hasText: 'New' })).toHaveText(['New taskC']);
  await expectAccessible(page);
});

test('a task is opened, closed and completed by keyboard', async ({ page, workspace: { maya } }) => {
  await maya.createRow(taskCommands.create, { title: 'Order scanners', due: '2100-01-01' });
  await maya.createRow(taskCommands.create, { title: 'Book the crew', due: '2100-01-02' });
  await signIn(page, maya, '/tasks');
  await expect(page.getByRole('link', { name: 'Book the crew' })).toBeInViewport();
  await moveFocusTo(page.getByRole('link', { name: 'Order scanners' }));

  await pressKeys(page, 'ArrowDown', 'Enter');
  await expect(getField(page, 'Title')).toHaveValue('Book the crew');
  await expect(page.getByRole('heading', { name: 'Task', exact: true })).toBeFocused();
  await pressKeys(page, 'Escape');
  await expect(page.getByRole('link', { name: 'Book the crew' })).toBeFocused();
  await pressKeys(page, 'Shift+Tab', 'Space');

  await expect(page.getByRole('checkbox', { name: 'Done: Book the crew' })).toBeChecked();
});

test('the Down key enters the results of a search field, and Tab leaves them', async ({
  page,
  workspace: { maya },
}) => {
  await signIn(page, maya, '/chat?create=conversation');
  await moveFocusTo(page.getByRole('checkbox', { name: 'Jonas Lind' }), 'ArrowDown');

  await pressKeys(page, 'Space', 'Tab');

  await expect(getButton(page, 'Start conversation')).toBeFocused();
});

test('a closed dialog gives the focus back to its button', async ({ page, workspace: { maya } }) => {
  await signIn(page, maya);
  await activateByKeyboard(getButton(page, 'Search everything'));
  await expect(page.getByRole('searchbox')).toBeFocused();

  await pressKeys(page, 'Escape');

  await expect(getButton(page, 'Search everything')).toBeFocused();
});
