import type { Command } from '@atrium/domain/engine/command';
import type { Operation } from '@atrium/domain/engine/operation';
import { problemSchema } from '@atrium/domain/engine/problem';
import { API_PATH } from '@atrium/domain/engine/protocol';
import type { FastifyInstance, FastifySchema } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { type Call, getLockScope } from '../commands/call.ts';
import type { Gateway } from '../commands/gateway.ts';
import { runRequest } from '../commands/requests.ts';

const commandHeadersSchema = z.looseObject({
  'idempotency-key': z
    .string()
    .min(1)
    .max(255)
    .optional()
    .describe('Makes a repeat of the same request harmless.'),
});

function describeOperation({ name, summary, module, input }: Operation, output: z.ZodType): FastifySchema {
  return {
    operationId: name,
    summary,
    tags: [module],
    body: input,
    response: { 200: output, default: problemSchema },
  };
}

function registerCommandRoute(app: FastifyInstance, gateway: Gateway, command: Command): void {
  const schema = { ...describeOperation(command, z.object({})), headers: commandHeadersSchema };

  app
    .withTypeProvider<ZodTypeProvider>()
    .post(
      `${API_PATH}/commands/${command.name}`,
      { onRequest: app.authenticate, schema },
      async ({ identity, body, headers }) => {
        const call: Call = {
          identity,
          action: { command, input: body },
          idempotencyKey: headers['idempotency-key'],
        };

        const [outcome] = await gateway.scheduleCommands(getLockScope(call), [call]);
        if (outcome && 'error' in outcome) throw outcome.error;
        return {};
      },
    );
}

export function registerCommandRoutes(app: FastifyInstance, gateway: Gateway): void {
  const { platform, requestHandlers } = gateway;
  for (const command of platform.registry.commands) registerCommandRoute(app, gateway, command);

  for (const handler of requestHandlers) {
    app.post(
      `${API_PATH}/commands/${handler.name}`,
      { onRequest: app.authenticate, schema: describeOperation(handler.request, handler.request.output) },
      ({ identity, body }) => runRequest(platform, handler, identity, body),
    );
  }
}
