import { MAX_PAGE_SIZE } from '@atrium/domain/engine/limits';

import { openRawSocket } from './raw-socket.ts';

/** Every row that `person` may read, by kind name. It asks the server directly, at a fraction of a device's cost. */
export async function fetchSnapshot(server, person) {
  const client = await openRawSocket(server);
  // The test may have advanced the server's clock past the token's expiry.
  person.api.discardAccessToken();
  await client.sendHello(person);

  async function fetchRows({ name: kind }, id) {
    client.sendMessage({ type: 'page', id, request: { kind, query: {}, after: null, limit: MAX_PAGE_SIZE } });
    const { page, problem } = await client.waitForMessage((reply) => (reply.page ?? reply).id === id);

    if (problem?.status === 403) return [kind, []];
    if (problem || page.next) throw new Error(`Cannot read ${kind} in one page`, { cause: problem });
    return [kind, page.records.filter((record) => record.kind === kind).map(({ row }) => row)];
  }

  const entries = await Promise.all(server.platform.registry.kinds.map(fetchRows));
  client.socket.terminate();
  return Object.fromEntries(entries);
}
