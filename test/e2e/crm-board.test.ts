import { opportunityKind } from '@atrium/domain/crm/rows';

import { createCards, createOpportunity, listTitlesByRank } from '../support/crm.ts';
import { expectAccessible, getButton, getField, signIn } from './support/actions.ts';
import {
  createTouchPointer,
  dragCard,
  getCard,
  getColumn,
  getPoint,
  listCardTitles,
  startDrag,
} from './support/board.ts';
import { expect, test } from './support/fixtures.ts';
import { selectMenuItemByKeyboard } from './support/keyboard.ts';

const listTitles = (count) => Array.from({ length: count }, (_item, index) => `Card ${index + 1}`);

test('card 3 stays above card 1 after a drag and a relaunch @check-10 @both', async ({
  page,
  workspace: { maya },
}) => {
  const expectedOrder = ['Card 3', 'Card 1', 'Card 2'];
  await createCards(maya, listTitles(3));
  await signIn(page, maya, '/crm');

  await dragCard(page, 'Card 3', getCard(page, 'Card 1'), 0.2);
  await expect.poll(() => listTitlesByRank(maya)).toEqual(expectedOrder);
  await page.reload();

  await expect.poll(() => listCardTitles(page, 'Lead')).toEqual(expectedOrder);
  await expect(page).toHaveURL(/\/crm$/);
  await expectAccessible(page);
});

test('dragging a card to another column moves its amount between the totals', async ({
  page,
  workspace: { maya },
}) => {
  await createOpportunity(maya, { title: 'Sensors', amount: '0.1' });
  await createOpportunity(maya, { title: 'Kiosks', amount: '0.2', stage: 'Proposal' });
  await signIn(page, maya, '/crm');

  await dragCard(page, 'Sensors', getColumn(page, 'Proposal'));

  await expect(getColumn(page, 'Proposal')).toContainText(/2 · \D+0\.30/);
  await expect(getColumn(page, 'Lead')).toContainText(/0 · \D+0/);
  await expect.poll(() => listTitlesByRank(maya, 'Proposal')).toEqual(['Kiosks', 'Sensors']);
});

test('holding a card at the bottom scrolls a long column to its end @both', async ({
  page,
  workspace: { maya },
}) => {
  await createCards(maya, listTitles(25));
  await signIn(page, maya, '/crm');

  const pointer = await startDrag(page, 'Card 1');
  await pointer.moveTo(await getPoint(getColumn(page, 'Lead'), 0.99));
  await expect(getCard(page, 'Card 25')).toBeInViewport({ ratio: 1 });
  await pointer.release();

  await expect.poll(async () => (await listTitlesByRank(maya)).at(-1)).toBe('Card 1');
});

test('holding a card at the side scrolls to the last column @phone', async ({
  page,
  workspace: { maya },
}) => {
  const id = await createOpportunity(maya);
  await signIn(page, maya, '/crm');

  const pointer = await startDrag(page, 'Depot rollout');
  await pointer.moveTo({ x: page.viewportSize().width - 4, y: 400 });
  await expect(getColumn(page, 'Won')).toBeInViewport({ ratio: 1 });
  await pointer.release();

  await expect.poll(() => maya.getRow(opportunityKind, id)).toMatchObject({ stage: 'Won' });
});

test('a swipe scrolls a column and moves no card @phone', async ({ page, workspace: { maya } }) => {
  await createCards(maya, listTitles(12));
  await page.clock.install();
  await signIn(page, maya, '/crm');
  const touchPointer = await createTouchPointer(page);
  await getCard(page, 'Card 4').click({ trial: true });
  const [start, end] = [await getPoint(getCard(page, 'Card 4')), await getPoint(getCard(page, 'Card 1'))];
  // A paused clock keeps a slow machine from turning the swipe into a long press.
  await page.clock.pauseAt(Date.now() + 10_000);

  await touchPointer.press(start);
  await touchPointer.moveTo(end);
  await touchPointer.release();
  await page.clock.resume();

  await expect(getCard(page, 'Card 1')).not.toBeInViewport();
  expect(await listTitlesByRank(maya)).toEqual(listTitles(12));
});

test('a card moves by keyboard through its menu, and keeps the focus', async ({
  page,
  workspace: { maya },
}) => {
  await createCards(maya, listTitles(3));
  await signIn(page, maya, '/crm');

  await selectMenuItemByKeyboard(getButton(page, 'Move Card 1'), 'Move down');
  await expect.poll(() => listCardTitles(page, 'Lead')).toEqual(['Card 2', 'Card 1', 'Card 3']);
  await selectMenuItemByKeyboard(getButton(page, 'Move Card 1'), 'Move to Qualified');

  await expect.poll(() => listCardTitles(page, 'Qualified')).toEqual(['Card 1']);
  await expect(getButton(page, 'Move Card 1')).toBeFocused();
});

test('the filters and a sort narrow and order the board', async ({ page, workspace: { maya, jonas } }) => {
  await createOpportunity(maya, { title: 'Small', amount: 900 });
  await createOpportunity(maya, { title: 'Medium', amount: 9000 });
  await createOpportunity(maya, { title: 'Large', amount: 20_000 });
  await createOpportunity(jonas, { title: 'Foreign', amount: 9000 });
  await signIn(page, maya, '/crm');

  await getButton(page, 'Owner: Anyone').click();
  await page.getByRole('checkbox', { name: 'Maya Okafor' }).click();
  await getButton(page, 'Stage: All but Lost').click();
  await page.getByRole('menuitem', { name: 'Lead' }).click();
  await getButton(page, 'Amount: Any').click();
  await getField(page, 'From').fill('1,000');
  await getButton(page, 'Apply').click();
  await getButton(page, 'Sort: Manual').click();
  await page.getByRole('menuitem', { name: 'Highest amount' }).click();

  await expect.poll(() => listCardTitles(page, 'Lead')).toEqual(['Large', 'Medium']);
  await expect(getColumn(page, 'Won')).toBeHidden();
});
