import { companyCommands, contactCommands } from '@atrium/domain/contacts/commands';
import { companyKind, contactKind } from '@atrium/domain/contacts/rows';
import { customFieldCommands } from '@atrium/domain/organisation/custom-field-commands';
import { teamCommands } from '@atrium/domain/organisation/team-commands';

import { expectAccessible, getButton, getField, goOffline, openModule, signIn } from './support/actions.ts';
import { expect, test } from './support/fixtures.ts';
import { activateByKeyboard, selectMenuItemByKeyboard } from './support/keyboard.ts';

const getRows = (page) => page.getByRole('main').getByRole('link');
const getRow = (page, name) => page.getByRole('main').getByRole('link', { name });
const getProfileName = (page, name) => page.getByRole('heading', { name, level: 2 });
const chooseMenuItem = (page, name) => page.getByRole('menuitem', { name }).click();

function createContact(person, fields) {
  return person.createRow(contactCommands.create, { name: 'Dana Reyes', ...fields });
}

test('a contact is created with a new company, two numbers and a custom field @both', async ({
  page,
  workspace: { maya, administrator },
}) => {
  await administrator.createRow(customFieldCommands.create, {
    entity: 'contact',
    key: 'sites',
    type: 'number',
    label: 'Sites',
  });
  await signIn(page, maya);
  await openModule(page, 'Contacts');
  await expect(page.getByText('No outside contacts yet')).toBeVisible();

  await getButton(page, 'New contact').last().click();
  await getField(page, 'Name').fill('Dana Reyes');
  await getButton(page, 'Company: None').click();
  await page.getByRole('dialog').getByRole('searchbox').fill('Northwind');
  await getButton(page, 'Add “Northwind”').click();
  await getField(page, 'Phone').fill('202 555 0142');
  await getButton(page, 'Add a phone number').click();
  await getField(page, 'Phone 2').fill('202 555 0199');
  await getButton(page, 'Type of Phone 2: Work').click();
  await chooseMenuItem(page, 'Mobile');
  await getButton(page, 'Add a phone number').click();
  await getField(page, 'Sites').fill('3');
  await getButton(page, 'Create contact').click();

  await expect(getProfileName(page, 'Dana Reyes')).toBeVisible();
  await expect
    .poll(() => maya.listRows(contactKind))
    .toMatchObject([
      {
        companyId: expect.any(String),
        phones: [
          { label: 'work', value: '202 555 0142' },
          { label: 'mobile', value: '202 555 0199' },
        ],
        custom: { sites: 3 },
      },
    ]);
  await expectAccessible(page);
});

test('a company is created, and a contact is added from its page', async ({ page, workspace: { maya } }) => {
  await signIn(page, maya, '/contacts');
  await page.getByRole('tab', { name: 'Companies' }).click();
  await getButton(page, 'New company').first().click();
  await getField(page, 'Name').fill('Northwind');
  await getButton(page, 'Create company').click();

  await getButton(page, 'Add contact').click();
  await getField(page, 'Name').fill('Dana Reyes');
  await getButton(page, 'Create contact').click();

  await expect.poll(() => maya.listRows(contactKind)).toHaveLength(1);
  const [company] = await maya.listRows(companyKind);
  expect(await maya.listRows(contactKind)).toMatchObject([{ companyId: company.id }]);
});

test('the list is filtered by name, company or number', async ({ page, workspace: { maya } }) => {
  await createContact(maya, {
    companyId: await maya.createRow(companyCommands.create, { name: 'Northwind' }),
  });
  await createContact(maya, { name: 'Owen Castell', phone: '+44 20 7946 0123' });
  await signIn(page, maya, '/contacts');

  for (const [query, expectedName] of [
    ['jon', /Jonas Lind/],
    ['northw', /Dana Reyes/],
    ['020 7946', /Owen Castell/],
  ]) {
    await page.getByRole('searchbox', { name: 'Filter the list' }).fill(query);
    await expect(getRows(page)).toHaveText([expectedName]);
  }
});

test("an offline edit keeps a colleague's change of another list @offline", async ({
  page,
  workspace: { maya, jonas },
}) => {
  const id = await createContact(maya, { phone: '202 555 0142', email: 'dana@old.example' });
  await signIn(page, maya, `/contacts/${id}`);
  await getButton(page, 'Edit').click();
  await goOffline(page);
  await jonas.sendCommand(contactCommands.update, { id, phone: '202 555 0199' });

  await getField(page, 'E-mail').fill('dana@northwind.example');
  await getButton(page, 'Save').click();
  await expect(getRow(page, 'dana@northwind.example')).toBeVisible();
  await page.context().setOffline(false);

  await expect
    .poll(() => maya.getRow(contactKind, id))
    .toMatchObject({ phone: '202 555 0199', email: 'dana@northwind.example' });
});

test('an invalid address is refused at its field, and the draft outlives the form', async ({
  page,
  workspace: { maya },
}) => {
  await signIn(page, maya, `/contacts/${await createContact(maya)}`);
  await getButton(page, 'Edit').click();
  await getField(page, 'E-mail').fill('dana@');
  await getButton(page, 'Close').click();
  await expect(getField(page, 'E-mail')).toBeHidden();

  await getRow(page, 'Dana Reyes').click();
  await getButton(page, 'Save').click();

  await expect(page.getByRole('alert')).toContainText('Enter an e-mail address');
  await expect(getField(page, 'E-mail')).toBeFocused();
});

test('the form names who already has a number or an address', async ({
  page,
  workspace: { maya, jonas },
}) => {
  await createContact(maya, { phone: '+44 (0)20 7946 0123' });
  await signIn(page, maya);

  await page.goto(`/contacts/new?${new URLSearchParams({ phone: '+442079460123', email: jonas.email })}`);

  await expect(page.getByText('Dana Reyes has this too.')).toBeVisible();
  await expect(page.getByText('Jonas Lind has this too.')).toBeVisible();
});

test('a colleague is opened from their team and made a favourite', async ({
  page,
  workspace: { maya, priya, administrator },
}) => {
  await administrator.createRow(teamCommands.create, { name: 'Sales', memberIds: [priya.id] });
  await signIn(page, maya, '/contacts');
  await page.getByRole('tab', { name: 'Teams' }).click();
  await getRow(page, 'Sales').click();
  await getRow(page, 'Priya Raman').click();

  await getButton(page, 'Add to favourites').click();
  await page.getByRole('tab', { name: 'People' }).click();

  await expect(getRow(page, 'Priya Raman').getByRole('img', { name: 'Favourite' })).toBeVisible();
  const getTop = async (name) => (await getRow(page, name).boundingBox()).y;
  await expect.poll(async () => (await getTop('Priya Raman')) < (await getTop('Jonas Lind'))).toBe(true);
});

test('suggested duplicates are merged after a preview', async ({ page, workspace: { maya } }) => {
  const id = await createContact(maya, { jobTitle: 'Head of Operations', phone: '202 555 0142' });
  await createContact(maya, { jobTitle: 'Buyer', email: 'dana@northwind.example' });
  await signIn(page, maya, '/contacts');
  await getButton(page, 'List actions').click();
  await chooseMenuItem(page, 'Find duplicates');

  await getButton(page, 'Review and merge').click();
  await expect(page.getByRole('dialog')).toContainText('Not kept: Buyer');
  await getButton(page, 'Merge').click();

  await expect(page.getByText('No duplicates found')).toBeVisible();
  await expect
    .poll(() => maya.listRows(contactKind))
    .toMatchObject([{ id, phone: '202 555 0142', email: 'dana@northwind.example' }]);
});

test("merging with a colleague's contact keeps theirs and opens it @phone", async ({
  page,
  workspace: { maya, jonas },
}) => {
  const id = await createContact(jonas);
  await signIn(page, maya, `/contacts/${await createContact(maya, { name: 'Dana R.' })}`);

  await getButton(page, 'More actions').click();
  await chooseMenuItem(page, 'Merge with a duplicate');
  await getButton(page.getByRole('dialog'), 'Dana Reyes').click();
  await getButton(page, 'Merge').click();

  await expect(getProfileName(page, 'Dana Reyes')).toBeVisible();
  await expect.poll(() => maya.listRows(contactKind)).toMatchObject([{ id }]);
});

test('a contact opened by its link is deleted by keyboard, after a question', async ({
  page,
  workspace: { maya },
}) => {
  await signIn(page, maya, `/link/contact/${await createContact(maya)}`);

  await selectMenuItemByKeyboard(getButton(page, 'More actions'), 'Delete');
  await activateByKeyboard(getButton(page.getByRole('dialog'), 'Delete'));

  await expect(page.getByRole('main').locator(':focus')).toBeVisible();
  await expect(page.getByText('No outside contacts yet')).toBeVisible();
  await expect.poll(() => maya.listRows(contactKind)).toEqual([]);
});

test('a role with the read level gets no editing controls', async ({ page, workspace }) => {
  const reader = await workspace.addPersonWithRights('Sam Whitlock', { contacts: 'read' });
  await signIn(page, reader, `/contacts/${await createContact(workspace.maya)}`);

  await expect(getButton(page, 'Add to favourites')).toBeVisible();
  await expect(page.getByRole('button', { name: /^(Edit|More actions|New contact)$/ })).toHaveCount(0);
});
