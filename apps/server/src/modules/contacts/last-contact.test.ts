import { companyCommands, contactCommands } from '@atrium/domain/contacts/commands';
import { communicationLogged } from '@atrium/domain/contacts/events';
import { companyKind, contactKind, CONTACTS } from '@atrium/domain/contacts/rows';
import { raiseEvent } from '@atrium/domain/engine/writes';
import { updateWorkspace } from '@atrium/domain/organisation/commands';
import { waitForJobs } from '@atrium/test/jobs';
import { startTestServer } from '@atrium/test/server';
import { beforeEach, expect, test } from 'vitest';

const EMAIL = 'dana@northwind.example';
const MARCH = '2020-03-01T10:00:00.000Z';
const APRIL = '2020-04-01T10:00:00.000Z';

const server = await startTestServer();
let workspace, maya, companyId, id;

beforeEach(async () => {
  workspace = await server.createWorkspace();
  ({ maya } = workspace);
  await workspace.administrator.sendCommand(updateWorkspace, { country: 'GB' });
  companyId = await maya.createRow(companyCommands.create, {
    name: 'Northwind',
    website: 'https://www.northwind.example/',
    phone: '020 7946 0000',
  });
  id = await maya.createRow(contactCommands.create, {
    name: 'Dana',
    companyId,
    email: EMAIL,
    phone: '020 7946 0123',
  });
});

async function logCommunication(address, times = [MARCH]) {
  const events = times.map((at) =>
    raiseEvent(communicationLogged, { address, channel: 'call', userId: maya.id, at }),
  );
  await workspace.runTransaction(CONTACTS, (transaction) => transaction.write(events));
  await waitForJobs(server);
}

async function listContactedNames() {
  const parties = [...(await maya.listRows(contactKind)), ...(await maya.listRows(companyKind))];
  return parties.filter((party) => party.lastContactAt).map((party) => party.name);
}

const getLastContactTime = async () => (await maya.getRow(contactKind, id)).lastContactAt;

test.each([
  ['+442079460123', ['Dana', 'Northwind']],
  ['0044 (0)20 7946-0123', ['Dana', 'Northwind']],
  ['Dana@Northwind.example', ['Dana', 'Northwind']],
  ['+442079460000', ['Northwind']],
  ['billing@northwind.example', ['Northwind']],
  ['+12079460123', []],
  ['anonymous', []],
])('%s resolves to %j', async (address, expectedNames) => {
  await logCommunication(address);

  expect(await listContactedNames()).toEqual(expectedNames);
});

test('a number that two contacts share counts only for their company', async () => {
  await maya.createRow(contactCommands.create, { name: 'Owen', companyId, phone: '+44 20 7946 0123' });

  await logCommunication('+442079460123');

  expect(await listContactedNames()).toEqual(['Northwind']);
});

test('an edited number is found', async () => {
  await maya.sendCommand(contactCommands.update, { id, phone: '020 7946 0999' });

  await logCommunication('+442079460999');

  expect(await getLastContactTime()).toBe(MARCH);
});

test.each([
  ['a public mail provider', 'gmail.com', 'someone@gmail.com'],
  ['a page on a shared host', 'social.example/haldwick', 'news@social.example'],
  ['a domain of two companies', 'northwind.example', 'billing@northwind.example'],
])('%s identifies no company', async (_title, website, address) => {
  await maya.createRow(companyCommands.create, { name: 'Haldwick', website });

  await logCommunication(address);

  expect(await listContactedNames()).toEqual([]);
});

test("the user's own domain identifies no company", async () => {
  await maya.createRow(companyCommands.create, { name: 'Larkspur', website: workspace.domain });

  await logCommunication(`office@${workspace.domain}`);

  expect(await listContactedNames()).toEqual([]);
});

test("a colleague's address is ignored, even if a contact lists it", async () => {
  await maya.sendCommand(contactCommands.update, { id, email: workspace.jonas.email });

  await logCommunication(workspace.jonas.email);

  expect(await listContactedNames()).toEqual([]);
});

test('the last contact never moves backwards', async () => {
  await logCommunication(EMAIL, [APRIL, MARCH]);
  await logCommunication(EMAIL, [MARCH]);

  expect(await getLastContactTime()).toBe(APRIL);
});

test('a time in the future counts as now', async () => {
  await logCommunication(EMAIL, ['2999-01-01T00:00:00.000Z']);

  expect(Date.parse(await getLastContactTime())).toBeLessThanOrEqual(
    server.platform.ports.getCurrentTime().getTime(),
  );
});
