import { buffer } from 'node:stream/consumers';

import { isValidAddress, type NamedAddress, parseAddress } from '@atrium/domain/mail/addresses';
import type { MailMessage } from '@atrium/domain/mail/rows';
import { userKind } from '@atrium/domain/organisation/rows';
import MarkdownIt from 'markdown-it';
import MailComposer from 'nodemailer/lib/mail-composer';

import { readAttachment } from '#platform/blobs/attachments';

import { type OwnerContext, readOwnerRows } from '../owner.ts';

// Only what people type on purpose: a signature's dashes must not become a heading, nor an indent a code block.
const markdown = new MarkdownIt('zero', { breaks: true, linkify: true }).enable([
  'backticks',
  'blockquote',
  'emphasis',
  'fence',
  'link',
  'linkify',
  'list',
  'newline',
  'strikethrough',
]);

export function renderBody(text: string): string {
  return markdown.render(text);
}

function parseRecipients(recipients: readonly string[]): NamedAddress[] {
  return recipients.filter(isValidAddress).map(parseAddress);
}

/** Builds a message that was written here. It includes `bcc`, so pass none for the copy that recipients get. */
export async function buildSource(context: OwnerContext, message: MailMessage): Promise<Buffer> {
  const owner = await readOwnerRows(context, (rows) => rows.get(userKind, context.ownerId));
  const attachments = await Promise.all(
    message.attachments.map(async (attachment) => ({
      filename: attachment.name,
      contentType: attachment.mime,
      contentDisposition: 'attachment' as const,
      content: await buffer(await readAttachment(context.platform, attachment)),
    })),
  );

  const root = new MailComposer({
    from: { name: owner.name, address: parseAddress(message.from).address },
    to: parseRecipients(message.to),
    cc: parseRecipients(message.cc),
    bcc: parseRecipients(message.bcc),
    subject: message.subject,
    date: new Date(message.receivedAt),
    messageId: message.internetId,
    inReplyTo: message.ancestorIds.at(-1),
    references: message.ancestorIds,
    text: message.text,
    html: renderBody(message.text),
    attachments,
    newline: 'windows',
  }).compile();
  root.keepBcc = true;
  return root.build();
}
