import type { Attachment } from '../attachments/attachment.ts';
import { truncateText } from '../engine/text.ts';
import { getAddressKey } from './addresses.ts';
import { type DraftContent, MAX_ANCESTOR_COUNT, MAX_HEADER_LENGTH } from './draft-commands.ts';
import { quoteText } from './quotes.ts';
import type { MailMessage } from './rows.ts';

export type ResponseMode = 'reply' | 'replyAll' | 'forward';

/** Keeps the root, which identifies the thread, and the nearest ancestors. */
export function limitAncestorIds(ids: readonly string[]): string[] {
  return [...ids.slice(0, 1), ...ids.slice(1).slice(1 - MAX_ANCESTOR_COUNT)];
}

/** Leaves out the images that the body shows. */
export function listFileAttachments({
  attachments,
  html,
}: Pick<MailMessage, 'attachments' | 'html'>): Attachment[] {
  return attachments.filter(({ id }) => !html.includes(id));
}

function subtractAddresses(addresses: readonly string[], excluded: readonly string[]): string[] {
  const addressesByKey = new Map(addresses.map((address) => [getAddressKey(address), address]));
  for (const address of excluded) addressesByKey.delete(getAddressKey(address));
  return [...addressesByKey.values()];
}

function prefixSubject(prefix: 'Re' | 'Fwd', subject: string): string {
  const hasPrefix = subject.toLowerCase().startsWith(`${prefix.toLowerCase()}:`);
  return truncateText(hasPrefix ? subject : `${prefix}: ${subject}`, MAX_HEADER_LENGTH);
}

/** A plain original is quoted in `text`. One with HTML is quoted by its id, which keeps its layout. */
export function buildResponse(original: MailMessage, mode: ResponseMode, ownAddress: string): DraftContent {
  const hasHtml = original.html !== '';
  const common = {
    bcc: [],
    text: hasHtml ? '' : quoteText(original.text),
    quotedId: hasHtml ? original.id : null,
    ancestorIds: limitAncestorIds([...original.ancestorIds, original.internetId]),
  };
  if (mode === 'forward') {
    return {
      ...common,
      to: [],
      cc: [],
      subject: prefixSubject('Fwd', original.subject),
      attachments: listFileAttachments(original),
    };
  }

  const isOwnMessage = getAddressKey(original.from) === getAddressKey(ownAddress);
  const defaultRecipients = isOwnMessage ? original.to : [original.from];
  const to = original.replyTo.length > 0 ? original.replyTo : defaultRecipients;
  const cc =
    mode === 'replyAll' ? subtractAddresses([...original.to, ...original.cc], [ownAddress, ...to]) : [];

  return { ...common, to, cc, subject: prefixSubject('Re', original.subject), attachments: [] };
}
