import { resolveInlineImages, resolveRemoteImages } from '@atrium/domain/mail/html-images';

import { COLORS, type Colors, SYSTEM_FONTS } from '#ui/tokens.ts';

const COLOR_DECLARATION = /(color|background)\s*[:=]/i;

interface MailDocumentOptions {
  readonly html: string;
  readonly colors: Colors;
  readonly fontSize: number | undefined;
  readonly serverUrl: string;
  readonly inlineImageUrls: Readonly<Record<string, string>>;
  readonly showsRemoteImages: boolean;
}

/** Wraps sanitised HTML in a document whose policy allows only inline styles and the given images. */
export function buildMailDocument({
  html,
  colors,
  fontSize,
  serverUrl,
  inlineImageUrls,
  showsRemoteImages,
}: MailDocumentOptions): string {
  // A mail that sets any colour assumes a light page for the others.
  const hasOwnColors = COLOR_DECLARATION.test(html);
  const { surface, text, text2, line, accent } = hasOwnColors ? COLORS.light : colors;
  const policy = `default-src 'none'; style-src 'unsafe-inline'; img-src 'self' data: ${serverUrl} ${showsRemoteImages ? 'https:' : ''}`;
  const body = resolveInlineImages(
    showsRemoteImages ? resolveRemoteImages(html) : html,
    (id) => inlineImageUrls[id],
  );

  return `<!doctype html>
    <html style="height: auto !important; min-height: 0 !important">
    <meta http-equiv="Content-Security-Policy" content="${policy}">
    <meta http-equiv="x-dns-prefetch-control" content="off">
    <meta name="referrer" content="no-referrer">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <style>
      html { background: ${surface}; color: ${text}; font: ${fontSize}px/1.5 ${SYSTEM_FONTS}; }
      body { margin: ${surface === colors.surface ? 0 : 12}px; overflow-wrap: break-word; }
      body > p:first-child { margin-top: 0; }
      body > p:last-child { margin-bottom: 0; }
:where(p, li, pre):not([dir]) { unicode-bidi: plaintext; }
a { color: ${accent}; }
      img { max-width: 100%; object-fit: contain; }
      pre { white-space: pre-wrap; }
      blockquote { margin-inline: 0; padding-inline-start: 12px; border-inline-start: 2px solid ${line}; color: ${text2}; }
    </style>
    ${body}`;
}
