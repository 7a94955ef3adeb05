import { buffer } from 'node:stream/consumers';

import { isValidAddress, type NamedAddress, parseAddress } from '@atrium/domain/mail/addresses';
import {
  listInlineImageIds,
  resolveInlineImages,
  resolveRemoteImages,
} from '@atrium/domain/mail/html-images';
import type { MailMessage } from '@atrium/domain/mail/rows';
import { userKind } from '@atrium/domain/organisation/rows';
import MailComposer from 'nodemailer/lib/mail-composer';

import { readAttachment } from '#platform/blobs/attachments';

import { type OwnerContext, readOwnerRows } from '../owner.ts';
import { renderDraft } from './body.ts';

function getContentId(attachmentId: string): string {
  return `${attachmentId}@atrium.invalid`;
}

function parseRecipients(recipients: readonly string[]): NamedAddress[] {
  return recipients.filter(isValidAddress).map(parseAddress);
}

/** Builds a message that was written here. It includes `bcc`, so pass none for the copy that recipients get. */
export async function buildSource(context: OwnerContext, message: MailMessage): Promise<Buffer> {
  const owner = await readOwnerRows(context, (rows) => rows.get(userKind, context.ownerId));
  const content = message.isDraft ? renderDraft(message) : message;
  const imageIds = listInlineImageIds(content.html);
  const attachments = await Promise.all(
    content.attachments.map(async (attachment) => ({
      filename: attachment.name,
      contentType: attachment.mime,
      ...(imageIds.includes(attachment.id)
        ? { contentDisposition: 'inline' as const, cid: getContentId(attachment.id) }
        : { contentDisposition: 'attachment' as const }),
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
    text: content.text,
    html: resolveInlineImages(resolveRemoteImages(content.html), (id) => `cid:${getContentId(id)}`),
    attachments,
    newline: 'windows',
  }).compile();
  root.keepBcc = true;
  return root.build();
}
