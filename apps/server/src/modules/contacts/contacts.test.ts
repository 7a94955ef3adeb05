import { companyCommands, contactCommands } from '@atrium/domain/contacts/commands';
import { setColleagueFavourite, setContactFavourite } from '@atrium/domain/contacts/favourite-commands';
import { companyKind, contactKind, favouriteKind } from '@atrium/domain/contacts/rows';
import { createId } from '@atrium/domain/engine/ids';
import { disableUser } from '@atrium/domain/organisation/commands';
import { customFieldCommands } from '@atrium/domain/organisation/custom-field-commands';
import { teamCommands } from '@atrium/domain/organisation/team-commands';
import { waitForJobs } from '@atrium/test/jobs';
import { startTestServer } from '@atrium/test/server';
import { expectRefusal, verifyCommand } from '@atrium/test/verify-command';
import { beforeEach, expect, test } from 'vitest';

const MOBILE = { label: 'mobile', value: '+1 202 555 0142' };
const FAX = { label: 'fax', value: '+1 202 555 0143' };

const server = await startTestServer();
let workspace, maya, jonas, administrator, people, companyId, id;

beforeEach(async () => {
  workspace = await server.createWorkspace();
  ({ maya, jonas, administrator } = workspace);
  people = { sender: maya, reader: jonas };
  companyId = await maya.createRow(companyCommands.create, { name: 'Northwind' });
  id = await maya.createRow(contactCommands.create, { name: 'Dana Reyes', companyId, phones: [MOBILE, FAX] });
});

function addCustomField(key, type) {
  return administrator.createRow(customFieldCommands.create, { entity: 'contact', key, type, label: key });
}

test('contact.create puts phone and email in their lists', async () => {
  const input = {
    id: createId(),
    name: 'Owen Castell',
    phone: '020 7946 0123',
    email: 'Owen@Haldwick.example',
  };

  const { contact } = await verifyCommand(server, people, contactCommands.create, input);

  expect(contact.find((row) => row.id === input.id)).toMatchObject({
    phone: '020 7946 0123',
    email: 'owen@haldwick.example',
    phones: [{ label: 'work', value: '020 7946 0123' }],
    emails: [{ label: 'work', value: 'owen@haldwick.example' }],
    ownerId: maya.id,
  });
});

test.each([
  ['a new phone replaces the first', { phone: '110' }, [{ label: 'mobile', value: '110' }, FAX]],
  ['a listed phone moves to the front', { phone: FAX.value }, [FAX, MOBILE]],
  ['a null phone removes the first', { phone: null }, [FAX]],
  [
    'phone beside phones drops neither',
    { phone: '110', phones: [FAX] },
    [{ label: 'work', value: '110' }, FAX],
  ],
  ['another field keeps the phones', { jobTitle: 'Buyer' }, [MOBILE, FAX]],
])('contact.update: %s', async (_title, changes, phones) => {
  const { contact } = await verifyCommand(server, { sender: jonas }, contactCommands.update, {
    id,
    ...changes,
  });

  expect(contact).toMatchObject([{ phones, phone: phones[0].value, companyId }]);
});

test.each([{ name: ' ' }, { phone: 'call me' }, { email: 'dana@' }, { emails: [{ value: 'dana' }] }])(
  'contact.update refuses %j',
  async (changes) => {
    await expectRefusal(maya.sendCommand(contactCommands.update, { id, ...changes }), 'invalid_input');
  },
);

test('contact.update changes only the custom fields that it names', async () => {
  await addCustomField('region', 'text');
  await addCustomField('sites', 'number');
  await jonas.sendCommand(contactCommands.update, { id, custom: { region: 'North' } });

  const { contact } = await verifyCommand(server, people, contactCommands.update, {
    id,
    custom: { sites: '3' },
  });

  expect(contact[0].custom).toEqual({ region: 'North', sites: 3 });
});

test("a company does not take a contact's custom field", async () => {
  await addCustomField('region', 'text');

  await expectRefusal(
    maya.createRow(companyCommands.create, { name: 'Haldwick', custom: { region: 'North' } }),
    'invalid_input',
  );
});

test('a contact cannot name a company of another workspace', async () => {
  const { maya: stranger } = await server.createWorkspace();

  await expectRefusal(stranger.createRow(contactCommands.create, { name: 'Owen', companyId }), 'no_access');
});

test("contact.delete also removes other people's favourites of it", async () => {
  await jonas.sendCommand(setContactFavourite, { id, isFavourite: true });

  const { contact } = await verifyCommand(server, people, contactCommands.delete, { id });

  expect([contact, await jonas.listRows(favouriteKind)]).toEqual([[], []]);
});

test("a member cannot delete a colleague's contact or company", async () => {
  await expectRefusal(jonas.sendCommand(contactCommands.delete, { id }), 'no_access');
  await expectRefusal(jonas.sendCommand(companyCommands.delete, { id: companyId }), 'no_access');
});

test("a Contacts admin deletes a colleague's contact", async () => {
  const contactsAdmin = await workspace.addPersonWithRights('Sam Whitlock', { contacts: 'admin' });

  await contactsAdmin.sendCommand(contactCommands.delete, { id });

  expect(await maya.listRows(contactKind)).toEqual([]);
});

test('company.create needs only a name', async () => {
  const { company } = await verifyCommand(server, people, companyCommands.create, {
    id: createId(),
    name: 'Haldwick',
  });

  expect(company).toContainEqual(expect.objectContaining({ name: 'Haldwick', phone: null, custom: {} }));
});

test('company.update changes the fields that it names', async () => {
  const input = { id: companyId, website: 'northwind.example' };

  const { company } = await verifyCommand(server, people, companyCommands.update, input);

  expect(company).toMatchObject([{ ...input, name: 'Northwind' }]);
});

test('company.delete keeps its contacts', async () => {
  const rows = await verifyCommand(server, people, companyCommands.delete, { id: companyId });

  expect(rows).toMatchObject({ company: [], contact: [{ id, companyId: null }] });
});

test('contact.setFavourite is personal, and needs only the read level', async () => {
  const sender = await workspace.addPersonWithRights('Sam Whitlock', { contacts: 'read' });

  const { contactFavourite } = await verifyCommand(server, { sender, outsider: maya }, setContactFavourite, {
    id,
    isFavourite: true,
  });

  expect(contactFavourite).toMatchObject([{ userId: sender.id, contactId: id, colleagueId: null }]);
});

test.each([true, false])('user.setFavourite sets an existing favourite to %s', async (isFavourite) => {
  await maya.sendCommand(setColleagueFavourite, { id: jonas.id, isFavourite: true });

  const { contactFavourite } = await verifyCommand(
    server,
    { sender: maya, outsider: jonas },
    setColleagueFavourite,
    { id: jonas.id, isFavourite },
  );

  expect(contactFavourite.map((row) => row.colleagueId)).toEqual(isFavourite ? [jonas.id] : []);
});

test('deleting a team clears it from its contacts', async () => {
  const teamId = await administrator.createRow(teamCommands.create, { name: 'Sales' });
  await maya.sendCommand(contactCommands.update, { id, teamId });
  expect(await maya.getRow(contactKind, id)).toMatchObject({ teamId });

  await administrator.sendCommand(teamCommands.delete, { id: teamId });
  await waitForJobs(server);

  expect(await maya.getRow(contactKind, id)).toMatchObject({ teamId: null });
});

test("a disabled person's contacts and companies go to their successor", async () => {
  await administrator.sendCommand(disableUser, { id: maya.id, successorId: jonas.id });
  await waitForJobs(server);

  const rows = [await jonas.getRow(contactKind, id), await jonas.getRow(companyKind, companyId)];
  expect(rows.map((row) => row.ownerId)).toEqual([jonas.id, jonas.id]);
});
