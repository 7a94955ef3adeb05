import { hasLevel } from '@atrium/domain/engine/access';
import { resolveLinks, searchWorkspace } from '@atrium/domain/search/requests';

import { readAsCaller } from '../auth/callers.ts';
import { handleRequest } from '../commands/requests.ts';
import { resolveLinksFor } from './links.ts';
import { searchRowIds } from './search-rows.ts';

export const searchHandler = handleRequest(searchWorkspace, ({ platform, identity, input }) =>
  readAsCaller(platform, identity, async (connection, viewer) => {
    const kinds = platform.registry.kinds.filter(
      (kind) => 'getSearchText' in kind && hasLevel(viewer, kind.module, 'read'),
    );

    const groups = await Promise.all(
      kinds.map(async (kind) => {
        const ids = await searchRowIds(connection, viewer, kind, input.q, input.limit);
        const links = ids.map((id) => ({ kind: kind.name, id }));
        return {
          kind: kind.name,
          items: await resolveLinksFor(connection, platform.registry, viewer, links),
        };
      }),
    );
    return { groups: groups.filter((group) => group.items.length > 0) };
  }),
);

export const resolveLinksHandler = handleRequest(resolveLinks, ({ platform, identity, input }) =>
  readAsCaller(platform, identity, async (connection, viewer) => ({
    links: await resolveLinksFor(connection, platform.registry, viewer, input.links),
  })),
);
