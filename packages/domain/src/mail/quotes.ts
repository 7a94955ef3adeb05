import { listInlineImageIds } from './html-images.ts';
import type { MailMessage, MailQuote } from './rows.ts';

export function buildQuote({ id, html, text, attachments }: MailMessage): MailQuote {
  const imageIds = listInlineImageIds(html);
  return { id, html, text, images: attachments.filter((attachment) => imageIds.includes(attachment.id)) };
}

export function quoteText(text: string): string {
  return text.trimEnd().replace(/^/gm, '> ');
}
