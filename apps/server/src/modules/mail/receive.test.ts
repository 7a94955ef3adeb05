import { contactKind } from '@atrium/domain/contacts/rows';
import { createId } from '@atrium/domain/engine/ids';
import { sendMail } from '@atrium/domain/mail/draft-commands';
import { calendarPartReceived } from '@atrium/domain/mail/events';
import { searchMail } from '@atrium/domain/mail/requests';
import { waitForJobs } from '@atrium/test/jobs';
import { connectTestMailbox, createMailClient, saveMailServers, waitForMail } from '@atrium/test/mail';
import { addMailUser } from '@atrium/test/mail-contract';
import { buildMailSource } from '@atrium/test/mail-source';
import { openTab } from '@atrium/test/presence';
import { startTestServer } from '@atrium/test/server';
import { beforeAll, beforeEach, describe, expect, test } from 'vitest';

import { defineListener } from '#platform/jobs/job';

import { serverModules } from '../../modules.ts';

const calendarEvents = [];
const recorder = defineListener(
  'test.recordCalendarParts',
  calendarPartReceived,
  async (_context, events) => {
    calendarEvents.push(...events);
  },
);
const server = await startTestServer({ modules: [...serverModules, { jobs: [recorder] }] });
const workspace = await server.createWorkspace();
const { jonas } = workspace;
const { mailbox } = server.platform.ports;
await saveMailServers(workspace);

describe('arriving mail', () => {
  let maya;

  beforeEach(async () => {
    maya = await addMailUser(workspace);
  });

  async function receiveMail(fields, state) {
    await createMailClient(mailbox, maya).appendMessages('INBOX', [buildMailSource(fields)], state);
    const [message] = await waitForMail(maya, 'inbox');
    await waitForJobs(server);
    return message;
  }

  async function createContact(email) {
    const body = { id: createId(), name: 'Owen Castell', emails: [{ value: email }] };
    await jonas.api.fetchAuthorized('/commands/contact.create', { body });
    return body.id;
  }

  test('notifies its owner', async () => {
    const tab = await openTab(server, maya);

    const { id } = await receiveMail();

    expect(await tab.takeAlerts()).toMatchObject([
      { title: 'Dana Reyes', text: 'Depot rollout', link: { id } },
    ]);
  });

  test('does not notify if it predates the connection', async () => {
    const tab = await openTab(server, maya);

    await receiveMail({}, { receivedAt: '2020-01-01T00:00:00.000Z' });

    expect(await tab.takeAlerts()).toEqual([]);
  });

  test('passes its calendar part on', async () => {
    const content = 'BEGIN:VCALENDAR\r\nVERSION:2.0\r\nMETHOD:REQUEST\r\nEND:VCALENDAR\r\n';

    const { id, hasInvitation } = await receiveMail({ icalEvent: { method: 'REQUEST', content } });

    expect(hasInvitation).toBe(true);
    expect(calendarEvents).toEqual([
      {
        ownerId: maya.id,
        senderAddress: 'dana@northwind.example',
        link: { kind: 'mailMessage', id },
        calendarText: expect.stringContaining('METHOD:REQUEST'),
      },
    ]);
  });

  test("sets its sender's last contact", async () => {
    const contactId = await createContact('owen@coldstore.example');

    const { receivedAt } = await receiveMail({ from: 'Owen@Coldstore.example' });

    expect(await jonas.getRow(contactKind, contactId)).toMatchObject({ lastContactAt: receivedAt });
  });

  test("in Sent sets its recipient's last contact", async () => {
    const contactId = await createContact('owen@pinemoor.example');

    await maya.createRow(sendMail, { cc: ['owen@pinemoor.example'] });
    const [{ receivedAt }] = await waitForMail(maya, 'sent');
    await waitForJobs(server);

    expect(await jonas.getRow(contactKind, contactId)).toMatchObject({ lastContactAt: receivedAt });
  });
});

test('a backlog of several batches is stored with its attachments', async () => {
  const maya = await addMailUser(workspace);
  const names = Array.from({ length: 110 }, (_, index) => `photo-${index}.png`);
  const sources = names.map((filename) =>
    buildMailSource({ subject: filename, attachments: [{ filename, content: filename }] }),
  );

  await createMailClient(mailbox, maya).appendMessages('Archive', sources);
  await connectTestMailbox(maya);

  const messages = await waitForMail(maya, 'archive', names.length);
  expect(
    new Set(messages.map(({ subject, attachments: [{ name, size }] }) => [subject, name, size].join())),
  ).toEqual(new Set(names.map((name) => [name, name, name.length].join())));
});

describe('search', () => {
  beforeAll(async () => {
    const client = createMailClient(mailbox, jonas);
    const attachments = [{ filename: 'terms.pdf', content: 'PDF' }];
    const renewal = {
      subject: 'Renewal',
      from: 'ines@pinemoor.example',
      cc: 'Legal <legal@larkspur.example>',
      attachments,
    };
    const sensors = {
      subject: 'Sensors',
      text: undefined,
      html: '<style>p{color:red}</style><p>42 Kühlräume</p>',
    };
    await client.appendMessages('Contracts', [buildMailSource(renewal)], {
      receivedAt: '2025-03-01T10:00:00.000Z',
    });
    await client.appendMessages('INBOX', [buildMailSource(sensors)], {
      receivedAt: '2026-03-01T10:00:00.000Z',
    });
    await connectTestMailbox(jonas);
  });

  test.each([
    [{}, ['Sensors', 'Renewal']],
    [{ q: 'kuhlr' }, ['Sensors']],
    [{ q: 'terms' }, ['Renewal']],
    [{ q: 'color' }, []],
    [{ q: '%' }, []],
    [{ from: 'REYES' }, ['Sensors']],
    [{ to: 'legal@' }, ['Renewal']],
    [{ hasAttachments: true }, ['Renewal']],
    [{ since: '2026-01-01T00:00:00Z' }, ['Sensors']],
    [{ until: '2026-01-01T00:00:00Z' }, ['Renewal']],
    [{ q: 'sensors', hasAttachments: true }, []],
  ])('%j finds %j', async (input, expectedSubjects) => {
    const { messages } = await jonas.sendRequest(searchMail, input);

    expect(messages.map(({ subject }) => subject)).toEqual(expectedSubjects);
  });

  test("finds no one else's mail", async () => {
    expect(await workspace.administrator.sendRequest(searchMail, { q: 'sensors' })).toEqual({ messages: [] });
  });
});
