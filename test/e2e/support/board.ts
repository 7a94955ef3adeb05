import { expect } from '@playwright/test';

import { isPhone } from './actions.ts';

const STEP_COUNT = 5;

export const getColumn = (page, name) => page.getByRole('group', { name, exact: true });

/** The test id excludes other links with the same title, such as a timeline entry. */
export const getCard = (scope, title) =>
  scope.getByTestId('board-card').and(scope.getByRole('link', { name: new RegExp(`^${title}\\b`) }));

export function listCardTitles(page, columnName) {
  return getColumn(page, columnName)
    .getByRole('link')
    .evaluateAll((cards) => cards.map((card) => card.firstElementChild.textContent));
}

function createMousePointer(page) {
  return {
    async press({ x, y }) {
      await page.mouse.move(x, y);
      await page.mouse.down();
      await page.mouse.move(x + 12, y);
    },
    moveTo: ({ x, y }) => page.mouse.move(x, y, { steps: STEP_COUNT }),
    release: () => page.mouse.up(),
  };
}

/** Playwright's touchscreen only taps, so a touch drag goes through the DevTools protocol. */
export async function createTouchPointer(page) {
  const session = await page.context().newCDPSession(page);
  const sendTouch = (type, ...touchPoints) => session.send('Input.dispatchTouchEvent', { type, touchPoints });
  let position;

  return {
    press(point) {
      position = point;
      return sendTouch('touchStart', point);
    },
    async moveTo(target) {
      for (let remainingCount = STEP_COUNT; remainingCount > 0; remainingCount -= 1) {
        position = {
          x: position.x + (target.x - position.x) / remainingCount,
          y: position.y + (target.y - position.y) / remainingCount,
        };
        await sendTouch('touchMove', position);
      }
    },
    release: () => sendTouch('touchEnd'),
  };
}

/** Returns the point at `fraction` of the element's height, on its vertical centre line. */
export async function getPoint(locator, fraction = 0.5) {
  await expect(locator).toBeInViewport();
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height * fraction };
}

/** Starts a drag by a long press on phones and by mouse elsewhere. Returns the pointer that holds the card. */
export async function startDrag(page, title) {
  const pointer = isPhone(page) ? await createTouchPointer(page) : createMousePointer(page);
  const card = getCard(page, title);
  await card.click({ trial: true });

  await pointer.press(await getPoint(card));
  await expect(card.locator('..')).not.toHaveCSS('opacity', '1');
  return pointer;
}

export async function dragCard(page, title, targetLocator, fraction) {
  const pointer = await startDrag(page, title);
  await pointer.moveTo(await getPoint(targetLocator, fraction));
  await pointer.release();
}
