import { assertLevel } from '@atrium/domain/engine/access';
import { ProblemError, problemSchema } from '@atrium/domain/engine/problem';
import { API_PATH } from '@atrium/domain/engine/protocol';
import { createFileTooLargeError, MAX_IMPORT_BYTES } from '@atrium/domain/imports/limits';
import {
  EXPORTS_PATH,
  importOptionsSchema,
  importPreviewSchema,
  importReportSchema,
  IMPORTS_PATH,
} from '@atrium/domain/imports/protocol';
import type { FastifyError, FastifyInstance, FastifyRequest } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';

import { readAsCaller } from '../auth/callers.ts';
import type { CommandStep } from '../commands/steps.ts';
import { sendError, sendProblem } from '../http/problems.ts';
import type { ServerModule } from '../module.ts';
import type { Platform } from '../platform.ts';
import type { ImportCaller, Importer } from './importer.ts';
import { authorizeImport, runImport } from './run-import.ts';

function loadImportCaller(platform: Platform, { identity }: FastifyRequest): Promise<ImportCaller> {
  return readAsCaller(platform, identity, (_connection, viewer) =>
    Promise.resolve({ platform, identity, viewer }),
  );
}

function getFile({ body, headers }: FastifyRequest): Uint8Array {
  if (headers['content-type']?.startsWith('multipart/')) {
    throw new ProblemError('invalid_input', 'Send the file itself as the body, not a multipart form.');
  }
  if (body instanceof Uint8Array && body.length > 0) return body;

  throw new ProblemError('invalid_input', 'The file is empty.');
}

function registerFileRoutes(
  app: FastifyInstance,
  platform: Platform,
  importer: Importer,
  steps: readonly CommandStep[],
): void {
  const { name, collection, module } = importer.kind;
  const path = `${API_PATH}${IMPORTS_PATH}/${collection}`;
  // Runs before the body is read, so that a caller without the right cannot make the server hold a file.
  const authorize = async (request: FastifyRequest): Promise<void> => {
    await app.authenticate(request);
    authorizeImport(importer, (await loadImportCaller(platform, request)).viewer);
  };

  const importSchema = {
    operationId: `${name}.import`,
    summary: `Creates and updates ${collection} from the file in the body.`,
    tags: [module],
    querystring: importOptionsSchema,
    response: { 200: importReportSchema, default: problemSchema },
  };
  app
    .withTypeProvider<ZodTypeProvider>()
    .post(path, { onRequest: authorize, schema: importSchema }, async (request) => {
      const caller = await loadImportCaller(platform, request);
      return runImport({ ...caller, importer, steps }, getFile(request), request.query);
    });

  const previewSchema = {
    operationId: `${name}.previewImport`,
    summary: 'Describes how the file in the body would be read. It changes nothing.',
    tags: [module],
    response: { 200: importPreviewSchema, default: problemSchema },
  };
  app.post(`${path}/preview`, { onRequest: authorize, schema: previewSchema }, async (request) => {
    const { preview } = await importer.parseFile(await loadImportCaller(platform, request), getFile(request));
    return preview;
  });
}

function registerExportRoute(app: FastifyInstance, platform: Platform, { kind, exportCsv }: Importer): void {
  if (!exportCsv) return;

  const schema = {
    operationId: `${kind.name}.export`,
    summary: `Returns the ${kind.collection} that the caller may read, as CSV.`,
    tags: [kind.module],
  };
  app.get(
    `${API_PATH}${EXPORTS_PATH}/${kind.collection}`,
    { onRequest: app.authenticate, schema },
    async (request, reply) => {
      const caller = await loadImportCaller(platform, request);
      assertLevel(caller.viewer, kind.module, 'read');
      const csv = await exportCsv(caller);

      return reply
        .type('text/csv; charset=utf-8')
        .header('content-disposition', `attachment; filename="${kind.collection}.csv"`)
        .header('cache-control', 'no-store')
        .send(csv);
    },
  );
}

export async function registerImportRoutes(
  app: FastifyInstance,
  platform: Platform,
  modules: readonly ServerModule[],
): Promise<void> {
  const steps = modules.flatMap((module) => module.steps ?? []);

  // A plugin has body parsers of its own.
  await app.register((plugin, _options, done) => {
    plugin.removeAllContentTypeParsers();
    plugin.addContentTypeParser(
      '*',
      { parseAs: 'buffer', bodyLimit: MAX_IMPORT_BYTES },
      (_request, body, next) => next(null, body),
    );
    plugin.setErrorHandler<FastifyError>((error, _request, reply) =>
      error.statusCode === 413
        ? sendProblem(reply, createFileTooLargeError().problem)
        : sendError(reply, error),
    );

    for (const importer of modules.flatMap((module) => module.importers ?? [])) {
      registerFileRoutes(plugin, platform, importer, steps);
      registerExportRoute(plugin, platform, importer);
    }
    done();
  });
}
