import { companyCommands, contactCommands } from '@atrium/domain/contacts/commands';
import { updateWorkspace } from '@atrium/domain/organisation/commands';
import { listTimeline, searchWorkspace } from '@atrium/domain/search/requests';
import { askQuestion, configureLanguageModel } from '@atrium/test/assistant';
import { insertCall } from '@atrium/test/calls';
import { createOpportunity } from '@atrium/test/crm';
import { connectTestMailbox, createMailClient, saveMailServers, waitForMail } from '@atrium/test/mail';
import { buildMailSource } from '@atrium/test/mail-source';
import { searchIds } from '@atrium/test/search';
import { startTestServer } from '@atrium/test/server';
import { describe, expect, test } from 'vitest';

const server = await startTestServer();
const workspace = await server.createWorkspace();
const { maya, jonas } = workspace;

await workspace.administrator.sendCommand(updateWorkspace, { country: 'GB' });
await saveMailServers(workspace);
await connectTestMailbox(maya);
await createMailClient(server.platform.ports.mailbox, maya).appendMessages('INBOX', [
  buildMailSource({ subject: 'Offer', messageId: '<offer@northwind.example>' }),
  buildMailSource({
    subject: 'Re: Offer',
    from: "o'hara@quillby.example",
    references: '<offer@northwind.example>',
  }),
  buildMailSource({ subject: 'Newsletter', from: 'news@pinemoor.example' }),
]);
const mailIds = Object.fromEntries(
  (await waitForMail(maya, 'inbox', 3)).map(({ subject, id }) => [subject, id]),
);

const companyId = await maya.createRow(companyCommands.create, { name: 'Northwind' });
const contactId = await maya.createRow(contactCommands.create, {
  name: 'Dana Reyes',
  companyId,
  emails: [{ value: 'dana@northwind.example' }],
});

async function fetchTimelineMailIds(person, link) {
  const { items } = await person.sendRequest(listTimeline, link);
  return items.filter(({ kind }) => kind === 'mailMessage').map(({ id }) => id);
}

test.each([
  { kind: 'contact', id: contactId },
  { kind: 'company', id: companyId },
  { kind: 'opportunity', id: await createOpportunity(maya, { contactIds: [contactId] }) },
])("the timeline of a $kind shows the contact's mail to its owner only", async (link) => {
  expect(await fetchTimelineMailIds(maya, link)).toEqual([mailIds.Offer]);
  expect(await fetchTimelineMailIds(jonas, link)).toEqual([]);
});

test("a company's timeline shows mail from its website's domain", async () => {
  const id = await maya.createRow(companyCommands.create, {
    name: 'Pinemoor',
    website: 'www.pinemoor.example',
  });

  expect(await fetchTimelineMailIds(maya, { kind: 'company', id })).toEqual([mailIds.Newsletter]);
});

test('a person filter finds mail by an address with an apostrophe', async () => {
  const personId = await maya.createRow(contactCommands.create, {
    name: "Kit O'Hara",
    emails: [{ value: "o'hara@quillby.example" }],
  });

  expect(await searchIds(maya, 'offer', { personId })).toEqual([mailIds['Re: Offer']]);
});

test("a draft's prompt holds the mail's thread and no other mail", async () => {
  await configureLanguageModel(server.platform, workspace.id);

  const { sources } = await askQuestion(maya, 'Draft a reply', {
    mode: 'draft',
    context: { kind: 'mailMessage', id: mailIds.Offer },
  });

  expect(sources.map(({ id }) => id)).toEqual([mailIds.Offer, mailIds['Re: Offer']]);
});

test("a contact's timeline shows a call to its owner only, whatever the number's spelling", async () => {
  const link = {
    kind: 'contact',
    id: await maya.createRow(contactCommands.create, {
      name: 'Owen Castell',
      phones: [{ value: '020 7946 0123' }],
    }),
  };
  const id = await insertCall(workspace, maya, { from: '+442079460123' });

  expect((await maya.sendRequest(listTimeline, link)).items).toMatchObject([{ id }]);
  expect((await jonas.sendRequest(listTimeline, link)).items).toEqual([]);
});

describe('two numbers that end in the same digits', async () => {
  const ownCallId = await insertCall(workspace, maya, { from: '+12025550142' });
  const otherCallId = await insertCall(workspace, maya, { from: '+13125550142' });
  const id = await maya.createRow(contactCommands.create, { name: 'Ines Marlow', phone: '+1 202 555 0142' });

  test("the timeline shows only the contact's own call", async () => {
    expect((await maya.sendRequest(listTimeline, { kind: 'contact', id })).items).toMatchObject([
      { id: ownCallId },
    ]);
  });

  test("a person filter finds only the contact's own call", async () => {
    expect(await searchIds(maya, 'call', { personId: id })).toEqual([ownCallId]);
  });

  test("the contact's name finds their own call, and shows on the hit", async () => {
    const { groups } = await maya.sendRequest(searchWorkspace, { q: 'marl', kind: 'call' });

    expect(groups).toMatchObject([{ items: [{ id: ownCallId, context: 'Ines Marlow' }] }]);
  });

  test("the assistant retrieves only the contact's own call", async () => {
    await configureLanguageModel(server.platform, workspace.id);

    const { sources } = await askQuestion(maya, 'When did Ines ring?');

    expect(sources).toContainEqual({ kind: 'call', id: ownCallId });
    expect(sources).not.toContainEqual({ kind: 'call', id: otherCallId });
  });
});
