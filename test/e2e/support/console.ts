import { expect } from '@playwright/test';

import { PASSWORD } from '../../support/settings.ts';
import { getButton, getField } from './actions.ts';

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
