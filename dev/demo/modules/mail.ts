import { deriveId } from '@atrium/domain/engine/ids';
import { setSignature } from '@atrium/domain/mail/commands';
import { saveDraft } from '@atrium/domain/mail/draft-commands';
import type { Mailbox, RawMessage } from '@atrium/server/ports/mailbox';
import { noop } from 'es-toolkit';
import MailComposer from 'nodemailer/lib/mail-composer';

import { STAND_IN_MAIL_SERVERS } from '../../mail-servers.ts';
import { connectMailboxes } from '../../mail-setup.ts';
import type { DemoContext } from '../context.ts';
import { CONTACTS, getContactEmail, isContactKey } from '../customers.ts';
import { DEMO_DOMAIN, getEmail, PEOPLE } from '../people.ts';
import { type Correspondent, listMailMessages, type MailEntry } from './mail-messages.ts';

const REPLY_PREFIX = 'Re: ';

function getAddress(key: Correspondent): { name: string; address: string } {
  if (!isContactKey(key)) return { name: PEOPLE[key].name, address: getEmail(key) };

  const [name] = CONTACTS[key];
  return { name, address: getContactEmail(key) };
}

function getMessageId(subject: string): string {
  return `<${deriveId(subject)}@${DEMO_DOMAIN}>`;
}

function buildSource(
  { sentAt, from, subject, paragraphs, files = [] }: MailEntry,
  to: readonly Correspondent[],
): Promise<Buffer> {
  const composer = new MailComposer({
    from: getAddress(from),
    to: to.map(getAddress),
    subject,
    date: new Date(sentAt),
    messageId: getMessageId(subject),
    inReplyTo: subject.startsWith(REPLY_PREFIX)
      ? getMessageId(subject.slice(REPLY_PREFIX.length))
      : undefined,
    html: paragraphs.map((paragraph) => `<p>${paragraph}</p>`).join(''),
    attachments: files.map(({ name, mime, content }) => ({ filename: name, contentType: mime, content })),
  });
  return composer.compile().build();
}

async function appendMessage(
  mailbox: Mailbox,
  owner: Correspondent,
  path: string,
  message: RawMessage,
): Promise<void> {
  const login = { servers: STAND_IN_MAIL_SERVERS, username: getAddress(owner).address, password: '' };
  const session = await mailbox.openSession(login, noop);

  await session.createFolder(path);
  const folder = await session.openFolder(path);
  await folder.appendMessage(message);
  session.close();
}

/** Fills the stand-in mail server, from which the server then syncs. */
export async function seedMail({ platform, workspaceId, users: { maya } }: DemoContext): Promise<void> {
  const { mailbox } = platform.ports;

  for (const entry of listMailMessages()) {
    const { sentAt, from, to = ['maya'], folder = 'INBOX', isUnread } = entry;
    const message = {
      source: await buildSource(entry, to),
      receivedAt: sentAt,
      isStarred: false,
      isDraft: false,
    };

    await appendMessage(mailbox, from, 'Sent', { ...message, isRead: true });
    for (const recipient of to) {
      await appendMessage(mailbox, recipient, folder, { ...message, isRead: !isUnread });
    }
  }

  await connectMailboxes(platform, workspaceId);
  await maya.api.sendCommand(setSignature, { id: maya.id, signature: 'Maya Okafor\nLarkspur' });
  await maya.createRow(saveDraft, {
    to: [getContactEmail('hugo')],
    subject: 'Yard gate pilot',
    text: 'Hi Hugo,\n\nIt has been a few weeks. Is the pilot still on your list?',
  });
}
