import { quoteText } from '@atrium/domain/mail/quotes';
import type { MailMessage, MailQuote } from '@atrium/domain/mail/rows';
import { uniqBy } from 'es-toolkit';
import MarkdownIt from 'markdown-it';

import { scopeMailHtml } from './sanitize-html.ts';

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

function renderQuote({ id, html, text }: MailQuote): string {
  if (html === '') return markdown.render(quoteText(text));

  const className = `quote-${id}`;
  return `<blockquote type="cite" class="${className}">${scopeMailHtml(html, `.${className}`)}</blockquote>`;
}

/** The content that a draft is sent with: its Markdown as HTML, followed by its quote. */
export function renderDraft({
  text,
  attachments,
  quote,
}: MailMessage): Pick<MailMessage, 'text' | 'html' | 'attachments' | 'quote'> {
  if (!quote) return { text, html: markdown.render(text), attachments, quote };

  return {
    text: `${text.trimEnd()}\n${quoteText(quote.text)}`,
    html: `${markdown.render(text)}${renderQuote(quote)}`,
    attachments: uniqBy([...attachments, ...quote.images], ({ id }) => id),
    quote: null,
  };
}
