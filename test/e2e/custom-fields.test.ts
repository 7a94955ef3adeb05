import { contactKind } from '@atrium/domain/contacts/rows';
import { customFieldCommands } from '@atrium/domain/organisation/custom-field-commands';

import { getButton, getField, signIn } from './support/actions.ts';
import { expect, test } from './support/fixtures.ts';

test('custom values are entered in the app, and survive the removal of their field', async ({
  page,
  workspace,
}) => {
  const { administrator, maya } = workspace;
  const createField = (label, type, options) =>
    administrator.createRow(customFieldCommands.create, {
      entity: 'contact',
      key: label.toLowerCase(),
      label,
      type,
      options,
    });
  const id = await createField('Region', 'select', ['North', 'South']);
  await createField('Seats', 'number');
  await createField('Renewal', 'date');
  await signIn(page, maya, '/contacts');

  await getButton(page, 'New contact').first().click();
  await getField(page, 'Name').fill('Dana Whitfield');
  await getField(page, 'Seats').fill('1,250');
  await expect(page.getByRole('alert')).toContainText('without thousands separators');
  await getField(page, 'Seats').fill('1250');
  await page.getByLabel('Renewal').fill('2027-03-31');
  await getButton(page, 'Region: None').click();
  await page.getByText('North', { exact: true }).click();
  await getButton(page, 'Create contact').click();
  await expect(page.getByText('31 Mar 2027')).toBeVisible();
  await expect
    .poll(() => maya.listRows(contactKind))
    .toMatchObject([{ custom: { region: 'North', seats: 1250, renewal: '2027-03-31' } }]);

  await administrator.sendCommand(customFieldCommands.update, { id, isArchived: true });
  await expect(page.getByText('North', { exact: true })).toBeHidden();
  await administrator.sendCommand(customFieldCommands.update, {
    id,
    isArchived: false,
    optionLabels: { North: 'Nordics' },
  });
  await expect(page.getByText('Nordics')).toBeVisible();
});
