import { ProblemError, problemSchema } from '@atrium/domain/engine/problem';
import { API_PATH } from '@atrium/domain/engine/protocol';
import { createFileTooLargeError, MAX_IMPORT_BYTES } from '@atrium/domain/imports/limits';
import {
  importOptionsSchema,
  importPreviewSchema,
  importReportSchema,
  IMPORTS_PATH,
} from '@atrium/domain/imports/protocol';
import type { FastifyError, FastifyInstance, FastifyRequest } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';

import type { CommandStep } from '../commands/steps.ts';
import { sendError, sendProblem } from '../http/problems.ts';
import type { ServerModule } from '../module.ts';
import type { Platform } from '../platform.ts';
import { registerExportRoutes } from './export-routes.ts';
import { type Importer, loadImportCaller } from './importer.ts';
import { authorizeImport, runImport } from './run-import.ts';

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
    authorizeImport(importer, (await loadImportCaller(platform, request.identity)).viewer);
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
      const caller = await loadImportCaller(platform, request.identity);
      return runImport({ ...caller, importer, steps }, getFile(request), request.query);
    });

  const previewSchema = {
    operationId: `${name}.previewImport`,
    summary: 'Describes how the file in the body would be read. It changes nothing.',
    tags: [module],
    response: { 200: importPreviewSchema, default: problemSchema },
  };
  app.post(`${path}/preview`, { onRequest: authorize, schema: previewSchema }, async (request) => {
    const { preview } = await importer.parseFile(
      await loadImportCaller(platform, request.identity),
      getFile(request),
    );
    return preview;
  });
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
      registerExportRoutes(plugin, platform, importer);
    }
    done();
  });
}
