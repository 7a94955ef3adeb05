import { isUuid } from '@atrium/domain/engine/ids';
import type { Link } from '@atrium/domain/engine/kind';

const LINK_PATH = /^\/link\/(\w+)\/([\da-f-]{36})/;

export function getLinkHref({ kind, id }: Link): string {
  return `/link/${kind}/${id}`;
}

/** The distinct rows that `text` links to by their address on `serverUrl`. */
export function parseLinks(text: string, serverUrl: string): Link[] {
  const linksById = new Map<string, Link>();

  for (const path of text.split(serverUrl).slice(1)) {
    const [, kind, id] = LINK_PATH.exec(path) ?? [];
    if (kind && id && isUuid(id)) linksById.set(id, { kind, id });
  }
  return [...linksById.values()];
}
