import { truncateText } from '@atrium/domain/engine/text';
import { buildHit } from '@atrium/domain/search/hits';
import { listTimeline, resolveLinks, searchWorkspace } from '@atrium/domain/search/requests';

import { handleRequest } from '../commands/requests.ts';
import { loadContextTitles, loadDocuments } from './documents.ts';
import { searchAsCaller } from './scope.ts';
import { searchRows } from './search-rows.ts';
import { loadTimeline } from './timeline.ts';

const MAX_TITLE_LENGTH = 200;

export const searchHandler = handleRequest(searchWorkspace, ({ platform, identity, input }) =>
  searchAsCaller(platform, identity, async (scope) => ({ groups: await searchRows(scope, input) })),
);

export const resolveLinksHandler = handleRequest(resolveLinks, async ({ platform, identity, input }) => {
  const documents = await searchAsCaller(platform, identity, (scope) => loadDocuments(scope, input.links));
  return {
    links: documents.map(({ kind, id, title }) => ({
      kind,
      id,
      title: truncateText(title, MAX_TITLE_LENGTH),
    })),
  };
});

export const timelineHandler = handleRequest(listTimeline, ({ platform, identity, input }) =>
  searchAsCaller(platform, identity, async (scope) => {
    const documents = await loadTimeline(scope, input, input.limit + 1);
    const findTitle = await loadContextTitles(scope, documents);

    return {
      items: documents.slice(0, input.limit).map((document) => buildHit(document, [], findTitle)),
      hasMore: documents.length > input.limit,
    };
  }),
);
