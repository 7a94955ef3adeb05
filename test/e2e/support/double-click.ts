import type { Locator } from '@playwright/test';

/** React renders between the two clicks, but no storage write can complete. */
export async function clickTwiceInOneTask(button: Locator): Promise<void> {
  await button.evaluate(async (element: HTMLElement) => {
    element.click();
    await Promise.resolve();
    element.click();
  });
}
