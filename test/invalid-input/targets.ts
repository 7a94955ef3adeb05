/**
 * A target is one place that takes input: `{ name, schema, send }`. `send` resolves to the HTTP status of the outcome.
 * `operation` is its command or request, if any. An `isLenient` target may ignore a fault, or read it as text.
 */
import { clientMessageSchema, pageRequestSchema } from '@atrium/domain/engine/protocol';
import { roomRequestSchema } from '@atrium/domain/meetings/protocol';
import { serverModules } from '@atrium/server/modules';

import { openRoomSocket } from '../support/meetings.ts';
import { openRawSocket } from '../support/raw-socket.ts';
import { waitUntil } from '../support/wait.ts';

const commands = serverModules.flatMap((module) => module.domain?.commands ?? []);
const signals = serverModules.flatMap((module) => module.domain?.signals ?? []);
const requests = serverModules.flatMap((module) => module.requests ?? []).map(({ request }) => request);

/** A lone surrogate has no valid encoding, so it travels as invalid UTF-8. */
function encodeUrlValue(value) {
  const text = typeof value === 'string' ? value : String(JSON.stringify(value));
  return encodeURIComponent(text.slice(0, 1200).toWellFormed()).replaceAll('%EF%BF%BD', '%ED%A0%80');
}

export function listRouteTargets(server, person, routes) {
  async function sendRequest({ method, url }, { body, params, querystring = {} }) {
    const path = url.replaceAll(/:(\w+)/g, (_match, name) => encodeUrlValue(params?.[name]));
    const query = Object.entries(querystring).map(([name, value]) => `${name}=${encodeUrlValue(value)}`);
    const response = await fetch(`${server.url}${path}?${query.join('&')}`, {
      method,
      body: JSON.stringify(body),
      headers: {
        'content-type': 'application/json',
        authorization: `Bearer ${await person.api.getAccessToken()}`,
      },
    });
    await response.arrayBuffer();
    return response.status;
  }

  return routes.flatMap((route) =>
    ['body', 'params', 'querystring']
      .filter((part) => route.method !== 'HEAD' && route.schema?.[part])
      .map((part) => ({
        name: `${route.method} ${route.url} ${part}`,
        schema: route.schema[part],
        operation: [...commands, ...requests].find(({ name }) => route.url.endsWith(`/commands/${name}`)),
        isLenient: part !== 'body',
        send: (input) => sendRequest(route, { [part]: input }),
      })),
  );
}

function findStatus(reply, { number, id }) {
  if (reply.type === 'closing' || (reply.type === 'response' && reply.id === id)) {
    return reply.problem?.status ?? 200;
  }
  if (reply.type === 'commandError') return 500;
  if (reply.type === 'pong' || (reply.page && reply.page.id === id)) return 200;
  if (number === undefined || reply.acknowledgement?.number !== number) return undefined;

  return reply.acknowledgement.refusals.find((refusal) => refusal.number === number)?.problem.status ?? 200;
}

export function listSocketTargets(server, person) {
  let client;
  let commandCount;

  async function sendMessage(fields) {
    if (!client || client.messages.some((reply) => ['closing', 'commandError'].includes(reply.type))) {
      client = await openRawSocket(server);
      commandCount = 0;
      const { problem } = await client.sendHello(person);
      if (problem) return problem.status;
    }

    const message = { ...fields, ...(fields.type === 'command' ? { number: ++commandCount } : { id: 1 }) };
    client.messages.length = 0;
    client.sendMessage(message);
    return waitUntil(() => client.messages.map((reply) => findStatus(reply, message)).find(Boolean));
  }

  /** For a message that may get no reply, or close the socket later. */
  async function sendOnNewSocket(message) {
    const newClient = await openRawSocket(server);
    if (message.type === 'hello') {
      await newClient.sendHello(person, message);
    } else {
      await newClient.sendHello(person);
      newClient.sendMessage(message);
    }

    newClient.sendMessage({ type: 'ping' });
    const status = await waitUntil(() =>
      newClient.messages.map((reply) => findStatus(reply, {})).find(Boolean),
    );
    newClient.socket.close();
    return status;
  }

  const createOperationTarget = (type, operation) => ({
    name: `socket ${type} ${operation.name}`,
    schema: operation.input,
    operation,
    send: (input) => sendMessage({ type, name: operation.name, input }),
  });

  return [
    ...commands.map((command) => createOperationTarget('command', command)),
    ...requests.map((request) => createOperationTarget('request', request)),
    {
      name: 'socket page',
      schema: pageRequestSchema,
      send: (request) => sendMessage({ type: 'page', request }),
    },
    ...signals.map(({ name, payload: schema }) => ({
      name: `socket signal ${name}`,
      schema,
      isLenient: true,
      send: (payload) => sendOnNewSocket({ type: 'signal', name, payload }),
    })),
    ...clientMessageSchema.options.map((schema) => ({
      name: `socket envelope ${schema.shape.type.value}`,
      schema:
        'accessToken' in schema.shape ? schema.omit({ accessToken: true, protocolVersion: true }) : schema,
      isLenient: true,
      send: sendOnNewSocket,
    })),
  ];
}

export function listRoomTargets(server, person, meeting) {
  async function sendRequest(request) {
    const client = await openRoomSocket(server, meeting, person);
    if (client.firstEvent.type === 'closed') throw new Error(`Cannot join: ${client.firstEvent.detail}`);

    client.sendRequest(request);
    client.sendRequest({ type: 'leave' });
    await waitUntil(() => client.socket.readyState === client.socket.CLOSED);
    const reason = client.events.find((event) => event.type === 'closed')?.reason;
    return { refused: 400, unavailable: 500 }[reason] ?? 200;
  }

  return roomRequestSchema.options.map((schema) => ({
    name: `room socket ${schema.shape.type.value}`,
    schema,
    send: sendRequest,
  }));
}
