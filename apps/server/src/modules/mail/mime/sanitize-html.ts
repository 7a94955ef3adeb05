import { attempt, memoize, omit } from 'es-toolkit';
import sanitizeHtml, { type Attributes } from 'sanitize-html';

import { sanitizeCss, scopeCss } from './sanitize-css.ts';

const LAYOUT_ATTRIBUTES =
  'align bgcolor border cellpadding cellspacing class color colspan dir face height id lang role rowspan size start style title valign width'.split(
    ' ',
  );
const IMAGE_SOURCE_ATTRIBUTES = ['src', 'data-remote-src', 'data-attachment-id'];
const STYLE_ELEMENT = /<style[^>]*>(.*?)<\/style>/gs;

function resolveImageSource(
  source: string,
  attachmentIdsByContentId: ReadonlyMap<string, string>,
): Attributes {
  if (/^data:image\/(png|jpeg|gif|webp)[;,]/i.test(source)) return { src: source };
  if (/^(https?:)?\/\//i.test(source)) return { 'data-remote-src': source.replace(/^(https?:)?/i, 'https:') };

  const [, contentId] = attempt(() => decodeURIComponent(source.replace(/^cid:/i, '')));
  const attachmentId = attachmentIdsByContentId.get(contentId ?? '');
  return attachmentId ? { 'data-attachment-id': attachmentId } : {};
}

/**
 * Returns HTML that runs no script and loads nothing. In place of `src`, an image's first attribute is
 * `data-remote-src` or `data-attachment-id`, which the app resolves.
 */
export function sanitizeMailHtml(
  html: string,
  attachmentIdsByContentId: ReadonlyMap<string, string> = new Map(),
): string {
  // Newsletters repeat a few inline styles hundreds of times.
  const sanitizeStyle = memoize((style: string) => sanitizeCss(style, 'declarationList'));

  function transformTag(tagName: string, { style, href = '', ...attributes }: Attributes): sanitizeHtml.Tag {
    return {
      tagName,
      attribs: {
        ...(tagName === 'img' && resolveImageSource(attributes.src?.trim() ?? '', attachmentIdsByContentId)),
        ...omit(attributes, IMAGE_SOURCE_ATTRIBUTES),
        ...(style && { style: sanitizeStyle(style) }),
        ...(/^\s*(https?|mailto|tel):/i.test(href) && { href, target: '_blank', rel: 'noopener noreferrer' }),
      },
    };
  }

  const sanitizedHtml = sanitizeHtml(html, {
    allowedTags: [
      ...sanitizeHtml.defaults.allowedTags,
      'body',
      'center',
      'del',
      'font',
      'img',
      'ins',
      'strike',
      'style',
    ],
    allowedAttributes: {
      '*': LAYOUT_ATTRIBUTES,
      a: ['href', 'target', 'rel'],
      img: [...IMAGE_SOURCE_ATTRIBUTES, 'alt'],
    },
    allowedSchemesByTag: { img: ['data'] },
    nonTextTags: ['script', 'textarea', 'option', 'title', 'xmp'],
    // `sanitizeCss` handles both style elements and style attributes.
    allowVulnerableTags: true,
    parseStyleAttributes: false,
    transformTags: { '*': transformTag },
  });
  return sanitizedHtml.replaceAll(
    STYLE_ELEMENT,
    (_element, css: string) => `<style>${sanitizeCss(css, 'stylesheet')}</style>`,
  );
}

/** Prepares sanitised HTML for the element that `selector` matches, so that its styles cannot change the text around it. */
export function scopeMailHtml(html: string, selector: string): string {
  return html
    .replaceAll(/<(\/?)body\b/g, '<$1div')
    .replaceAll(STYLE_ELEMENT, (_element, css: string) => `<style>${scopeCss(css, selector)}</style>`);
}
