import { expect } from '@playwright/test';

import { getButton, getField, isPhone } from './actions.ts';

export const getMessages = (page) => page.getByRole('log').getByRole('article');
export const getMessage = (page, text) => getMessages(page).filter({ hasText: text });

/** Anchored, because a notification is a link that names the conversation too. */
export const getConversationRow = (page, title) => page.getByRole('link', { name: new RegExp(`^${title}`) });

export function readMessageTexts(page) {
  return getMessages(page).evaluateAll((elements) => elements.map((element) => element.textContent));
}

export async function sendFromComposer(page, text) {
  await getField(page, 'Message').fill(text);
  await getButton(page, 'Send').click();
  await expect(getField(page, 'Message')).toBeEmpty();
}

export async function pickPeople(page, names) {
  await getButton(page, 'New').click();
  for (const name of names) await page.getByRole('checkbox', { name }).click();
}

/** By long press on phones, and from the hover toolbar elsewhere. */
export async function selectMessageAction(page, text, action) {
  const message = getMessage(page, text);
  await message.hover();
  if (isPhone(page)) {
    await page.mouse.down();
    await expect(page.getByRole('menu')).toBeVisible();
    await page.mouse.up();
  } else {
    await getButton(message, 'Message options').click();
  }
  await page.getByRole('menuitem', { name: action, exact: true }).click();
}
