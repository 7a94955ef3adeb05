import { setImmediate } from 'node:timers/promises';

import { type FileMetadata, isImageType } from '@atrium/domain/attachments/attachment';
import { createId } from '@atrium/domain/engine/ids';
import { replaceUnstorableCharacters } from '@atrium/domain/engine/text';
import { formatAddress } from '@atrium/domain/mail/addresses';
import {
  MAX_ADDRESS_LENGTH,
  MAX_HEADER_LENGTH,
  MAX_RECIPIENT_COUNT,
  MAX_TEXT_LENGTH,
} from '@atrium/domain/mail/draft-commands';
import { limitAncestorIds } from '@atrium/domain/mail/replies';
import type { MailMessage } from '@atrium/domain/mail/rows';
import { TextDecoder } from '@exodus/bytes/encoding.js';
import { attempt, uniq } from 'es-toolkit';
import { compile } from 'html-to-text';
import PostalMime, { type Address, type Email } from 'postal-mime';

import { MAX_SOURCE_BYTES } from '#ports/mailbox';

import { sanitizeMailHtml } from './sanitize-html.ts';

const MAX_HTML_LENGTH = 1_000_000;
const MAX_PART_COUNT = 200;
const MAX_HEADER_BYTES = 64 * 1024;
const DEFAULT_FILE_NAMES = new Map([
  ['text/calendar', 'invitation.ics'],
  ['message/rfc822', 'message.eml'],
]);

// postal-mime uses the global decoder, and that of Node 20 drops characters of windows-1252 such as the euro sign.
Object.assign(globalThis, { TextDecoder });

const convertHtmlToText = compile({
  wordwrap: false,
  limits: { maxDepth: 200 },
  selectors: [
    { selector: 'img', format: 'skip' },
    { selector: 'style', format: 'skip' },
    { selector: 'td', format: 'block' },
    { selector: 'a', options: { hideLinkHrefIfSameAsText: true } },
  ],
});

type HeaderField = 'from' | 'to' | 'cc' | 'bcc' | 'replyTo' | 'subject' | 'ancestorIds';

/** An attachment that is not stored yet. The message's HTML refers to it by `id`. */
interface ParsedPart extends Omit<FileMetadata, 'size'> {
  readonly id: string;
  readonly content: Buffer;
}

export interface ParsedMessage extends Pick<MailMessage, HeaderField | 'html' | 'text' | 'isIncomplete'> {
  readonly parts: readonly ParsedPart[];
  readonly internetId: string | undefined;
  readonly calendarText: string | undefined;
}

function toStorableText(text: string | null | undefined, maxLength: number): string {
  return replaceUnstorableCharacters((text ?? '').slice(0, maxLength), '');
}

function listAddresses(addresses: readonly Address[] = []): string[] {
  return addresses
    .flatMap((entry) => entry.group ?? [entry])
    .slice(0, MAX_RECIPIENT_COUNT)
    .map((mailbox) => toStorableText(formatAddress(mailbox), MAX_ADDRESS_LENGTH))
    .filter((address) => address !== '');
}

function listInternetIds(header: string | undefined): string[] {
  return toStorableText(header, MAX_HEADER_BYTES).match(/<[^\s<>]{1,900}>/g) ?? [];
}

/** Of a message that is cut off or exceeds the parser's limits, only the headers are read. */
async function parseMime(source: Buffer): Promise<{ email: Email; hasBody: boolean }> {
  const email = source.length < MAX_SOURCE_BYTES && (await PostalMime.parse(source).catch(() => undefined));
  if (email) return { email, hasBody: true };

  const [headers = ''] = source.toString('utf8', 0, MAX_HEADER_BYTES).split(/\r?\n\r?\n/, 1);
  return { email: await PostalMime.parse(headers), hasBody: false };
}

function readBody(
  { html: rawHtml = '', text = '' }: Email,
  attachmentIdsByContentId: ReadonlyMap<string, string>,
): Pick<MailMessage, 'html' | 'text' | 'isIncomplete'> {
  if (rawHtml === '') return { html: '', text, isIncomplete: text.length > MAX_TEXT_LENGTH };

  // Extreme nesting overflows the call stack, and must not stop the sync.
  const [, body] = attempt(() => {
    const sanitizedHtml = sanitizeMailHtml(
      toStorableText(rawHtml, MAX_HTML_LENGTH),
      attachmentIdsByContentId,
    );
    const html = toStorableText(sanitizedHtml, Infinity);
    return {
      html,
      text: text.trim() ? text : convertHtmlToText(html),
      isIncomplete: rawHtml.length > MAX_HTML_LENGTH,
    };
  });
  return body ?? { html: '', text, isIncomplete: true };
}

export async function parseMessage(source: Buffer): Promise<ParsedMessage> {
  const { email, hasBody } = await parseMime(source);
  const parts: ParsedPart[] = [];
  const attachmentIdsByContentId = new Map<string, string>();
  let calendarText: string | undefined;

  for (const part of email.attachments.slice(0, MAX_PART_COUNT)) {
    const content = Buffer.from(part.content as ArrayBuffer);
    const mime = toStorableText(part.mimeType, 255);
    const name = toStorableText(part.filename ?? DEFAULT_FILE_NAMES.get(mime), MAX_HEADER_LENGTH);
    const id = createId();

    parts.push({ id, name, mime, kind: mime === 'message/rfc822' ? 'mail' : undefined, content });
    if (part.contentId && isImageType(mime)) {
      attachmentIdsByContentId.set(part.contentId.replaceAll(/[<>]/g, ''), id);
    }
    if (mime === 'text/calendar') calendarText ??= toStorableText(content.toString(), MAX_HTML_LENGTH);
  }

  const body = readBody(email, attachmentIdsByContentId);

  return {
    from: listAddresses(email.from && [email.from])[0] ?? '',
    to: listAddresses(email.to),
    cc: listAddresses(email.cc),
    bcc: listAddresses(email.bcc),
    replyTo: listAddresses(email.replyTo),
    subject: toStorableText(email.subject, MAX_HEADER_LENGTH),
    internetId: listInternetIds(email.messageId)[0],
    ancestorIds: limitAncestorIds(
      uniq([...listInternetIds(email.references), ...listInternetIds(email.inReplyTo)]),
    ),
    html: body.html,
    text: toStorableText(body.text, MAX_TEXT_LENGTH).trimEnd(),
    parts,
    calendarText,
    isIncomplete: !hasBody || body.isIncomplete || email.attachments.length > MAX_PART_COUNT,
  };
}

export async function parseMessages(sources: readonly Buffer[]): Promise<ParsedMessage[]> {
  const messages: ParsedMessage[] = [];
  for (const source of sources) {
    messages.push(await parseMessage(source));
    // Parsing is synchronous work, so other requests get a turn after each message.
    await setImmediate();
  }
  return messages;
}
