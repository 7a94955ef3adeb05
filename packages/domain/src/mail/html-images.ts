// The sanitiser puts these attributes first, and escapes `<` everywhere but in tags.
const REMOTE_IMAGE = '<img data-remote-src=';
const INLINE_IMAGE = /<img data-attachment-id="([\da-f-]+)"/g;

export function hasRemoteImages(html: string): boolean {
  return html.includes(REMOTE_IMAGE);
}

export function listInlineImageIds(html: string): string[] {
  return Array.from(html.matchAll(INLINE_IMAGE), ([, id = '']) => id);
}

export function resolveRemoteImages(html: string): string {
  return html.replaceAll(REMOTE_IMAGE, '<img src=');
}

export function resolveInlineImages(html: string, findUrl: (id: string) => string | undefined): string {
  return html.replace(INLINE_IMAGE, (tag, id: string) => {
    const url = findUrl(id);
    return url ? `<img src="${url}"` : tag;
  });
}
