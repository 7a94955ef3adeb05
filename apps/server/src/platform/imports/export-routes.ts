import { assertLevel } from '@atrium/domain/engine/access';
import { ProblemError, problemSchema } from '@atrium/domain/engine/problem';
import { API_PATH } from '@atrium/domain/engine/protocol';
import { type ExportLink, exportLinkSchema, EXPORTS_PATH } from '@atrium/domain/imports/protocol';
import type { FastifyInstance, FastifyReply } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { createTokenSigner, type Identity } from '../auth/tokens.ts';
import type { Platform } from '../platform.ts';
import { type ImportCaller, type Importer, loadImportCaller } from './importer.ts';

const LINK_LIFETIME_SECONDS = 60;

export function registerExportRoutes(
  app: FastifyInstance,
  platform: Platform,
  { kind, exporter }: Importer,
): void {
  if (!exporter) return;

  const path = `${API_PATH}${EXPORTS_PATH}/${kind.collection}`;
  const fileName = `${kind.collection}.${exporter.extension}`;
  const signer = createTokenSigner<Identity>(
    platform.settings,
    platform.ports,
    `export of ${kind.collection}`,
  );

  const authorizeExport = async (identity: Identity): Promise<ImportCaller> => {
    const caller = await loadImportCaller(platform, identity);
    assertLevel(caller.viewer, kind.module, 'read');
    return caller;
  };

  const sendExport = async (reply: FastifyReply, identity: Identity): Promise<FastifyReply> => {
    const file = await exporter.buildFile(await authorizeExport(identity));
    return reply
      .type(`${exporter.mime}; charset=utf-8`)
      .header('content-disposition', `attachment; filename="${fileName}"`)
      .header('cache-control', 'no-store')
      .send(file);
  };

  const exportSchema = {
    operationId: `${kind.name}.export`,
    summary: `Returns the ${kind.collection} that the caller may read, as a .${exporter.extension} file.`,
    tags: [kind.module],
  };
  app.get(path, { onRequest: app.authenticate, schema: exportSchema }, (request, reply) =>
    sendExport(reply, request.identity),
  );

  const linkSchema = {
    operationId: `${kind.name}.createExportLink`,
    summary: 'Returns an address of the export that needs no header and works for a minute.',
    tags: [kind.module],
    response: { 200: exportLinkSchema, default: problemSchema },
  };
  app.post(
    `${path}/link`,
    { onRequest: app.authenticate, schema: linkSchema },
    async ({ identity }): Promise<ExportLink> => {
      await authorizeExport(identity);
      return {
        path: `${path}/download?token=${await signer.sign(identity, LINK_LIFETIME_SECONDS)}`,
        fileName,
      };
    },
  );

  const downloadSchema = { hide: true, querystring: z.object({ token: z.string() }) };
  app
    .withTypeProvider<ZodTypeProvider>()
    .get(`${path}/download`, { schema: downloadSchema }, async (request, reply) => {
      const identity = await signer.verify(request.query.token);
      if (!identity) {
        throw new ProblemError('token_invalid', 'This link has expired. Start the export again.');
      }
      return sendExport(reply, identity);
    });
}
