import { contactCommands } from '@atrium/domain/contacts/commands';
import { ticketCommands, ticketCommentCommands } from '@atrium/domain/crm/ticket-commands';
import { ticketKind } from '@atrium/domain/crm/ticket-rows';
import { createId } from '@atrium/domain/engine/ids';
import { downloadAttachment, uploadAttachment } from '@atrium/test/attachments';
import { waitForJobs } from '@atrium/test/jobs';
import { openTab } from '@atrium/test/presence';
import { startTestServer } from '@atrium/test/server';
import { expectRefusal, verifyCommand } from '@atrium/test/verify-command';
import { beforeEach, expect, test } from 'vitest';

const server = await startTestServer();
let workspace, maya, jonas, priya, people, ticketId;

const createTicket = (person, fields) =>
  person.createRow(ticketCommands.create, { subject: 'Scanner is offline', ...fields });
const addComment = (person, fields) =>
  person.createRow(ticketCommentCommands.create, { ticketId, body: 'On my way', ...fields });

beforeEach(async () => {
  workspace = await server.createWorkspace();
  ({ maya, jonas, priya } = workspace);
  people = { sender: maya, reader: jonas };
  ticketId = await createTicket(maya);
});

/** Returns, per person, the alerts that `act` causes. */
async function collectAlerts(recipients, act) {
  await waitForJobs(server);
  const tabs = await Promise.all(recipients.map((person) => openTab(server, person)));
  await act();
  await waitForJobs(server);
  return Promise.all(tabs.map((tab) => tab.takeAlerts()));
}

test('ticket.create needs only a subject', async () => {
  const input = { id: createId(), subject: 'Printer jams' };

  const { ticket } = await verifyCommand(
    server,
    { ...people, serverOnlyKinds: [ticketKind] },
    ticketCommands.create,
    input,
  );

  expect(ticket.at(-1)).toMatchObject({
    number: 2,
    status: 'open',
    priority: 'normal',
    requesterId: maya.id,
    assigneeId: null,
  });
});

test('tickets created at once get consecutive numbers', async () => {
  await Promise.all([maya, jonas, priya].map((person) => createTicket(person)));

  expect(
    (await maya.listRows(ticketKind)).map(({ number }) => number).toSorted((left, right) => left - right),
  ).toEqual([1, 2, 3, 4]);
});

test("a deleted ticket's number is not given again", async () => {
  await maya.sendCommand(ticketCommands.delete, { id: ticketId });

  expect(await maya.getRow(ticketKind, await createTicket(maya))).toMatchObject({ number: 2 });
});

test('ticket.update changes only the fields that it names', async () => {
  await maya.sendCommand(ticketCommands.update, { id: ticketId, assigneeId: jonas.id, priority: 'high' });

  const { ticket } = await verifyCommand(server, people, ticketCommands.update, {
    id: ticketId,
    status: 'solved',
  });

  expect(ticket).toMatchObject([{ status: 'solved', priority: 'high', assigneeId: jonas.id }]);
});

test('a user of another workspace cannot be the requester', async () => {
  const { maya: stranger } = await server.createWorkspace();

  await expectRefusal(createTicket(maya, { requesterId: stranger.id }), 'no_access');
});

test('a role without Contacts cannot name a contact as the requester', async () => {
  const agent = await workspace.addPersonWithRights('Sam Whitlock', { contacts: 'none' });
  const requesterId = await maya.createRow(contactCommands.create, { name: 'Dana Reyes' });

  await expectRefusal(agent.sendCommand(ticketCommands.update, { id: ticketId, requesterId }), 'no_access');
});

test('ticket.delete removes the ticket with its comments', async () => {
  await addComment(jonas);

  const rows = await verifyCommand(server, people, ticketCommands.delete, { id: ticketId });

  expect(rows).toMatchObject({ ticket: [], ticketComment: [] });
});

test('a colleague cannot delete a ticket', async () => {
  await expectRefusal(jonas.sendCommand(ticketCommands.delete, { id: ticketId }), 'no_access');
});

test('ticketComment.create records the author', async () => {
  const input = { id: createId(), ticketId, body: 'On my way' };

  const { ticketComment } = await verifyCommand(server, people, ticketCommentCommands.create, input);

  expect(ticketComment).toMatchObject([{ body: 'On my way', authorId: maya.id }]);
});

test('an empty comment is refused', async () => {
  await expectRefusal(addComment(maya, { body: ' ' }), 'invalid_input');
});

test("a colleague downloads a comment's attachment", async () => {
  const bytes = Buffer.from('E42');
  const attachment = await uploadAttachment(maya, { bytes });

  await addComment(maya, { body: '', attachments: [attachment] });

  expect(await downloadAttachment(jonas, attachment)).toEqual(bytes);
});

test('ticketComment.delete removes the comment', async () => {
  const { ticketComment } = await verifyCommand(server, people, ticketCommentCommands.delete, {
    id: await addComment(maya),
  });

  expect(ticketComment).toEqual([]);
});

test("a colleague cannot delete another's comment", async () => {
  await expectRefusal(
    jonas.sendCommand(ticketCommentCommands.delete, { id: await addComment(maya) }),
    'no_access',
  );
});

test('creating a ticket for a colleague notifies them', async () => {
  const [alerts] = await collectAlerts([jonas], () => createTicket(maya, { assigneeId: jonas.id }));

  expect(alerts).toMatchObject([
    { title: '#2 Scanner is offline', text: 'Maya Okafor assigned this ticket to you.' },
  ]);
});

test('assigning a ticket twice to the same colleague notifies them once', async () => {
  const [alerts] = await collectAlerts([jonas], async () => {
    await maya.sendCommand(ticketCommands.update, { id: ticketId, assigneeId: jonas.id });
    await priya.sendCommand(ticketCommands.update, { id: ticketId, assigneeId: jonas.id });
  });

  expect(alerts).toHaveLength(1);
});

test('assigning a ticket to oneself notifies no one', async () => {
  const alerts = await collectAlerts([maya, jonas], () =>
    jonas.sendCommand(ticketCommands.update, { id: ticketId, assigneeId: jonas.id }),
  );

  expect(alerts).toEqual([[], []]);
});

test('a comment notifies the other participants only', async () => {
  await maya.sendCommand(ticketCommands.update, { id: ticketId, assigneeId: jonas.id });

  const alerts = await collectAlerts([maya, jonas, priya, workspace.administrator], () => addComment(priya));

  const expectedAlert = { text: 'Priya Raman: On my way', topic: `ticket/${ticketId}` };
  expect(alerts).toMatchObject([[expectedAlert], [expectedAlert], [], []]);
});
