import { taskCommands } from '@atrium/domain/tasks/commands';
import { taskKind } from '@atrium/domain/tasks/rows';

import { expectAccessible, getButton, getField, openModule, signIn } from './support/actions.ts';
import { dragCard, getColumn } from './support/board.ts';
import { clickTwiceInOneTask } from './support/double-click.ts';
import { expect, test } from './support/fixtures.ts';

const createTask = (person) => person.createRow(taskCommands.create, { title: 'Order scanners' });

test('a task is created for a colleague from the empty state @both', async ({
  page,
  workspace: { maya, jonas },
}) => {
  await signIn(page, maya);
  await openModule(page, 'Tasks');
  await expect(page.getByText('No tasks yet')).toBeVisible();

  await getButton(page, 'New task').last().click();
  await getField(page, 'Title').fill('Order scanners');
  await getButton(page, 'Assignee: Maya Okafor').click();
  await page.getByRole('checkbox', { name: 'Jonas Lind' }).click();
  await getButton(page, 'Create task').click();

  await expect(page.getByRole('link', { name: 'Order scanners' })).toBeVisible();
  await expect.poll(() => jonas.listRows(taskKind)).toMatchObject([{ title: 'Order scanners' }]);
  await expectAccessible(page);
});

test('a double click on Create task creates one task', async ({ page, workspace: { maya } }) => {
  await signIn(page, maya, '/tasks/new');
  await getField(page, 'Title').fill('Order scanners');

  await clickTwiceInOneTask(getButton(page, 'Create task'));
  // The outbox is ordered, so a duplicate would reach the server before this update.
  await page.getByRole('checkbox', { name: 'Done: Order scanners' }).click();

  await expect.poll(() => maya.listRows(taskKind)).toMatchObject([{ column: 'done' }]);
});

test('a task is completed from the list', async ({ page, workspace: { maya } }) => {
  const id = await createTask(maya);
  await signIn(page, maya, '/tasks');

  await page.getByRole('checkbox', { name: 'Done: Order scanners' }).click();

  await expect.poll(() => maya.getRow(taskKind, id)).toMatchObject({ column: 'done' });
});

test("an edit keeps someone else's change of another field", async ({ page, workspace: { maya } }) => {
  const id = await createTask(maya);
  await signIn(page, maya, `/tasks/${id}`);
  await getField(page, 'Title').fill('Order printers');
  await maya.sendCommand(taskCommands.update, { id, description: 'Twelve of them' });
  await expect(getField(page, 'Description')).toHaveValue('Twelve of them');

  await getButton(page, 'Save').click();

  await expect
    .poll(() => maya.getRow(taskKind, id))
    .toMatchObject({ title: 'Order printers', description: 'Twelve of them' });
});

test('an empty title is refused at its field', async ({ page, workspace }) => {
  await signIn(page, workspace.maya, '/tasks/new');

  await getButton(page, 'Create task').click();

  await expect(page.getByRole('alert')).toHaveText('Enter a title.');
});

test('an unsaved edit is still there after leaving the form', async ({ page, workspace: { maya } }) => {
  const id = await createTask(maya);
  await signIn(page, maya, `/tasks/${id}`);
  await getField(page, 'Description').fill('Half a thought');
  await getButton(page, 'Close').click();
  await expect(getField(page, 'Description')).toBeHidden();

  await page.getByRole('link', { name: 'Order scanners' }).click();
  await getButton(page, 'Save').click();

  await expect.poll(() => maya.getRow(taskKind, id)).toMatchObject({ description: 'Half a thought' });
});

test('a task opened by its link is deleted after a question @both', async ({ page, workspace: { maya } }) => {
  await signIn(page, maya, `/link/task/${await createTask(maya)}`);

  await getButton(page, 'Delete task').click();
  await getButton(page.getByRole('dialog'), 'Delete task').click();

  await expect(page.getByText('No tasks yet')).toBeVisible();
  await expect.poll(() => maya.listRows(taskKind)).toEqual([]);
});

test('a card is dragged to another column of the board', async ({ page, workspace: { maya } }) => {
  const id = await createTask(maya);
  await signIn(page, maya, '/tasks');
  await page.getByRole('tab', { name: 'Board' }).click();

  await dragCard(page, 'Order scanners', getColumn(page, 'In progress'));

  await expect.poll(() => maya.getRow(taskKind, id)).toMatchObject({ column: 'doing' });
});

test.describe('in Tokyo', () => {
  test.use({ timezoneId: 'Asia/Tokyo' });

  test('a task gets a due date, a reminder and a checklist', async ({ page, workspace: { maya } }) => {
    const id = await createTask(maya);
    await signIn(page, maya, `/tasks/${id}`);

    await page.getByLabel('Due date').fill('2020-05-04');
    await page.getByLabel('Reminder', { exact: true }).fill('2020-05-03');
    await getButton(page, 'Add an item').click();
    await getField(page, 'Item 1').fill('Compare prices');
    await getButton(page, 'Save').click();

    await expect(page.getByText('Overdue · 4 May 2020')).toBeVisible();
    await expect
      .poll(() => maya.getRow(taskKind, id))
      .toMatchObject({
        due: '2020-05-04',
        reminderAt: '2020-05-03T00:00:00.000Z',
        checklist: [{ text: 'Compare prices', isDone: false }],
      });
  });
});
