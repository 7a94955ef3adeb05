import { expect } from '@playwright/test';

import { PASSWORD } from '../../support/settings.ts';
import { getButton, getField, selectMenuItem } from './actions.ts';

export async function submitNewPerson(page, { name, email }) {
  await getButton(page, 'Add person').click();
  await getField(page, 'Name').fill(name);
  await getField(page, 'E-mail').fill(email);
  await getField(page, 'First password').fill(PASSWORD);
  await getButton(page, 'Create account').click();
}

export async function addPerson(page, person) {
  await submitNewPerson(page, person);
  await expect(page.getByRole('dialog')).toBeHidden();
}

export async function chooseAction(page, itemName, action) {
  await selectMenuItem(page, `Actions for ${itemName}`, action);
}

export async function chooseOption(page, label, searchText) {
  await page.getByRole('combobox', { name: label }).fill(searchText);
  await page.getByRole('option', { name: searchText }).click();
}

export async function saveDialog(page) {
  await getButton(page.getByRole('dialog'), 'Save').click();
  await expect(page.getByRole('dialog')).toBeHidden();
}
