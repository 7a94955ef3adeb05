import { isUuid } from '@atrium/domain/engine/ids';
import type { Link } from '@atrium/domain/engine/kind';

import type { LinkTarget } from '#platform/feature.ts';
import { getLinkHref } from '#platform/links/link-href.ts';

const ROW_PATH = /^[/a-zA-Z]+\/([\da-f-]{36})/;

/** The distinct rows that `text` links to on `serverUrl`, by their link or by the address of their screen. */
export function parseLinks(text: string, serverUrl: string, targets: readonly LinkTarget[]): Link[] {
  const linksById = new Map<string, Link>();

  for (const rest of text.split(serverUrl).slice(1)) {
    const [path, id] = ROW_PATH.exec(rest) ?? [];
    if (!id || !isUuid(id)) continue;

    // A kind whose address needs more than the id matches only by its link.
    const target = targets.find(
      (candidate) =>
        getLinkHref({ kind: candidate.kind.name, id }) === path || candidate.getHref({ id }) === path,
    );
    if (target) linksById.set(id, { kind: target.kind.name, id });
  }
  return [...linksById.values()];
}
