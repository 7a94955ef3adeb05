import { API_PATH } from '@atrium/domain/engine/protocol';
import { searchWorkspace } from '@atrium/domain/search/requests';

import { runRequest } from '../commands/requests.ts';
import type { ServerModule } from '../module.ts';
import { resolveLinksHandler, searchHandler, timelineHandler } from './handlers.ts';
import { indexAttachmentsJob } from './index-attachments.ts';

export const searchModule: ServerModule = {
  migrations: new URL('./migrations/', import.meta.url),
  requests: [searchHandler, resolveLinksHandler, timelineHandler],
  jobs: [indexAttachmentsJob],
  registerRoutes: (app, platform) => {
    const { summary, input, output } = searchWorkspace;

    app.get(
      `${API_PATH}/search`,
      {
        onRequest: app.authenticate,
        schema: { tags: ['search'], summary, querystring: input, response: { 200: output } },
      },
      (request) => runRequest(platform, searchHandler, request.identity, request.query),
    );
  },
};
