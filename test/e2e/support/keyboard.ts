import { expect } from '@playwright/test';

/** A control that needs more key presses than this counts as unreachable. */
const MAX_PRESS_COUNT = 40;

export async function pressKeys(page, ...keys) {
  for (const key of keys) await page.keyboard.press(key);
}

/** Presses `key` until `control` has the focus. */
export async function moveFocusTo(control, key = 'Tab') {
  const hasFocus = () => control.evaluate((element) => element === document.activeElement);

  await expect(control).toBeVisible();
  for (let count = 0; count < MAX_PRESS_COUNT && !(await hasFocus()); count++) {
    await pressKeys(control.page(), key);
  }
  await expect(control).toBeFocused();
}

export async function activateByKeyboard(control, key) {
  await moveFocusTo(control, key);
  await pressKeys(control.page(), 'Enter');
}

export async function selectMenuItemByKeyboard(menuButton, name) {
  await activateByKeyboard(menuButton);
  await expect(menuButton.page().getByRole('menuitem').first()).toBeFocused();
  await activateByKeyboard(menuButton.page().getByRole('menuitem', { name, exact: true }), 'ArrowDown');
}
