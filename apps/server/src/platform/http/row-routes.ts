import { assertLevel } from '@atrium/domain/engine/access';
import { idField } from '@atrium/domain/engine/fields';
import type { RowKind } from '@atrium/domain/engine/kind';
import { ProblemError, problemSchema } from '@atrium/domain/engine/problem';
import { API_PATH } from '@atrium/domain/engine/protocol';
import type { FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { readAsCaller } from '../auth/callers.ts';
import type { Platform } from '../platform.ts';
import { selectPage, selectReadableRecords } from '../rows/select.ts';
import { createListParametersSchema, encodePageCursor, toPageRequest } from './list-parameters.ts';

function registerListRoute(app: FastifyInstance, platform: Platform, kind: RowKind): void {
  const schema = {
    operationId: `${kind.name}.list`,
    summary: `Lists the ${kind.collection} that the caller may read.`,
    tags: [kind.module],
    querystring: createListParametersSchema(kind),
    response: {
      200: z.object({ items: z.array(kind.schema), next: z.string().nullable() }),
      default: problemSchema,
    },
  };

  app
    .withTypeProvider<ZodTypeProvider>()
    .get(`${API_PATH}/${kind.collection}`, { onRequest: app.authenticate, schema }, async (request) => {
      const pageRequest = toPageRequest(request.query);
      const page = await readAsCaller(platform, request.identity, (connection, viewer) =>
        selectPage(connection, kind, viewer, pageRequest),
      );

      return { items: page.records.map((record) => record.row), next: encodePageCursor(page.next) };
    });
}

function registerItemRoute(app: FastifyInstance, platform: Platform, kind: RowKind): void {
  const schema = {
    operationId: `${kind.name}.get`,
    summary: `Reads one ${kind.name}.`,
    tags: [kind.module],
    params: z.object({ id: idField }),
    response: { 200: kind.schema, default: problemSchema },
  };

  app
    .withTypeProvider<ZodTypeProvider>()
    .get(`${API_PATH}/${kind.collection}/:id`, { onRequest: app.authenticate, schema }, (request) =>
      readAsCaller(platform, request.identity, async (connection, viewer) => {
        assertLevel(viewer, kind.module, 'read');

        const link = { kind: kind.name, id: request.params.id };
        const [record] = await selectReadableRecords(connection, platform.registry, viewer, [link]);
        if (!record) {
          throw new ProblemError('not_found', 'The item does not exist or is not shared with you.');
        }
        return record.row;
      }),
    );
}

export function registerRowRoutes(app: FastifyInstance, platform: Platform): void {
  for (const kind of platform.registry.kinds) {
    registerListRoute(app, platform, kind);
    registerItemRoute(app, platform, kind);
  }
}
