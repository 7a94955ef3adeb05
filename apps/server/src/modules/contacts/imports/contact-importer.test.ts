import { companyCommands, contactCommands } from '@atrium/domain/contacts/commands';
import { companyKind, contactKind } from '@atrium/domain/contacts/rows';
import { customFieldCommands } from '@atrium/domain/organisation/custom-field-commands';
import { exportFile, importFile, joinLines } from '@atrium/test/imports';
import { startTestServer } from '@atrium/test/server';
import { omit } from 'es-toolkit';
import { beforeEach, expect, test } from 'vitest';

const server = await startTestServer();
let workspace;

beforeEach(async () => {
  workspace = await server.createWorkspace();
});

function importContacts(...lines) {
  return importFile(workspace.maya, contactKind, joinLines(...lines));
}

function listContacts() {
  return workspace.maya.listRows(contactKind);
}

async function createCustomFields({ administrator }) {
  for (const field of [
    { key: 'score', label: 'Score', type: 'number' },
    { key: 'birthday', label: 'Birthday', type: 'date' },
    { key: 'region', label: 'Region', type: 'select', options: ['North', 'South'] },
  ]) {
    await administrator.createRow(customFieldCommands.create, { entity: 'contact', ...field });
  }
}

test("Outlook's columns are recognised", async () => {
  await importContacts(
    'Title,First Name,Last Name,Company,Job Title,Business Street,Business City,Home City,Business Fax,Mobile Phone,E-mail Address,E-mail Type,E-mail 2 Address',
    'Dr,Ada,Lind,Nordwind,Buyer,1 Quay Road,Leeds,York,0113 496 0001,07700 900123,Ada@Nordwind.example,SMTP,ada@home.example',
  );

  const [company] = await workspace.maya.listRows(companyKind);
  expect(await listContacts()).toMatchObject([
    {
      name: 'Ada Lind',
      jobTitle: 'Buyer',
      companyId: company.id,
      emails: [{ value: 'ada@nordwind.example' }, { value: 'ada@home.example' }],
      phones: [
        { label: 'mobile', value: '07700 900123' },
        { label: 'fax', value: '0113 496 0001' },
      ],
      postalAddresses: [
        { label: 'work', value: '1 Quay Road\nLeeds' },
        { label: 'home', value: 'York' },
      ],
    },
  ]);
});

test("Google's columns are recognised", async () => {
  await importContacts(
    'First Name,Last Name,Organization Title,E-mail 1 - Label,E-mail 1 - Value,Phone 1 - Label,Phone 1 - Value,Phone 2 - Label,Phone 2 - Value',
    'Ada,Lind,Buyer,* Home,a@home.example ::: b@home.example,Mobile,07700 900123 ::: 07700 900124,Work,0113 496 0000',
  );

  expect(await listContacts()).toMatchObject([
    {
      jobTitle: 'Buyer',
      emails: [
        { label: 'home', value: 'a@home.example' },
        { label: 'home', value: 'b@home.example' },
      ],
      phones: [{ label: 'mobile' }, { label: 'mobile', value: '07700 900124' }, { label: 'work' }],
    },
  ]);
});

test('a vCard file is recognised by its content', async () => {
  await importContacts(
    'BEGIN:VCARD',
    'VERSION:3.0',
    'FN:Ada Lind',
    'TEL;TYPE=CELL:07700 900123',
    'END:VCARD',
  );

  expect(await listContacts()).toMatchObject([{ name: 'Ada Lind', phones: [{ label: 'mobile' }] }]);
});

test('importing twice changes nothing', async () => {
  const lines = [
    'Name,Company,E-mail,Phone',
    'Ada Lind,Nordwind,info@nordwind.example,',
    'Bo Berg,NORDWIND,info@nordwind.example,',
    'Cy Dahl,,,07700 900123',
    'Cy Dahl,,,07700 900999',
    'Di Ek,,,',
    ',,nameless@nordwind.example,',
  ];

  expect(await importContacts(...lines)).toMatchObject({ created: 6 });
  expect(await importContacts(...lines)).toMatchObject({ created: 0, updated: 0, unchanged: 6 });
  expect(await workspace.maya.listRows(companyKind)).toHaveLength(1);
});

test('a row that is repeated in one file makes one contact', async () => {
  const report = await importContacts('Name,E-mail', 'Ada,ada@north.example', 'Ada,ADA@north.example');

  expect(report).toMatchObject({ created: 1, unchanged: 1 });
});

test('an update adds to a contact and clears nothing', async () => {
  await workspace.jonas.createRow(contactCommands.create, {
    name: 'Ada Berg',
    jobTitle: 'Buyer',
    email: 'ada@north.example',
    phone: '+44 7700 900123',
    notes: 'Met in May',
  });

  await importContacts(
    'Name,Job title,E-mail,Phone,Phone 2,Notes',
    'Ada Lind,,ada@north.example,+447700900123,+44 113 496 0000,Married',
  );

  expect(await listContacts()).toMatchObject([
    {
      name: 'Ada Lind',
      jobTitle: 'Buyer',
      phones: [{ value: '+44 7700 900123' }, { value: '+44 113 496 0000' }],
      notes: 'Met in May\n\nMarried',
    },
  ]);
});

test("a new person at a shared address does not take over a later row's contact", async () => {
  await workspace.maya.createRow(contactCommands.create, { name: 'Bo', email: 'info@north.example' });

  await importContacts('Name,E-mail', 'Ada,info@north.example', 'Bo,info@north.example');

  expect((await listContacts()).map((contact) => contact.name)).toEqual(['Bo', 'Ada']);
});

test('each refused row is reported with its reason, and the others are imported', async () => {
  await createCustomFields(workspace);

  const report = await importContacts(
    'Name,E-mail,Region,Score',
    'Ada,nope,,',
    'Bo,,West,',
    'Cy,,north,',
    'Di,,,many',
  );

  expect(report).toMatchObject({
    created: 1,
    refused: [
      { row: 2, reason: '“nope” in E-mail: Enter an e-mail address such as name@company.example.' },
      { row: 3, reason: '“West” in Region: Choose one of the options.' },
      { row: 5, reason: '“many” in Score: Enter a number such as 1250.50.' },
    ],
  });
});

test('a number that a spreadsheet has rounded is left out with a warning', async () => {
  const report = await importContacts('Name,E-mail,Phone', 'Ada,ada@north.example,4.47701E+11');

  expect(report).toMatchObject({
    created: 1,
    warnings: [{ row: 2, reason: expect.stringMatching(/cut off/) }],
  });
});

test('a refused row creates no company', async () => {
  await importContacts('Name,Company', `${'a'.repeat(201)},Nordwind`);

  expect(await workspace.maya.listRows(companyKind)).toEqual([]);
});

test.each([
  [
    'contacts',
    contactKind,
    contactCommands,
    { jobTitle: '-', custom: { score: 1.255, birthday: '1990-03-04', region: 'South' } },
  ],
  ['companies', companyKind, companyCommands, { website: 'https://north.example' }],
])('exported %s read back the same in another workspace', async (_collection, kind, commands, fields) => {
  const otherWorkspace = await server.createWorkspace();
  await Promise.all([workspace, otherWorkspace].map(createCustomFields));
  await workspace.maya.createRow(commands.create, {
    ...fields,
    name: '=HYPERLINK("x")',
    phones: [
      { label: 'home', value: '+44 113 496 0000' },
      { label: 'mobile', value: '07700 900123' },
    ],
    emails: [{ label: 'other', value: 'zoë@north.example' }],
    postalAddresses: [{ label: 'work', value: '1 Quay Road\nLeeds' }],
    notes: '@home; says "hi", often',
  });

  await importFile(otherWorkspace.maya, kind, await exportFile(workspace.maya, kind));

  const [[original], [copy]] = await Promise.all(
    [workspace, otherWorkspace].map(({ maya }) => maya.listRows(kind)),
  );
  expect(copy).toMatchObject(omit(original, ['id', 'ownerId', 'createdAt']));
});
