import { createId } from '@atrium/domain/engine/ids';
import { ApiClient } from '@atrium/sync/api/api-client';

export function createTokenStore(initialToken) {
  let token = initialToken;
  return { readToken: async () => token, writeToken: async (newToken) => void (token = newToken) };
}

/** A signed-in user who acts through REST. */
export function createPerson(server, user, tokenStore) {
  const api = new ApiClient(server.url, tokenStore);

  return {
    ...user,
    api,
    tokenStore,
    sendCommand: (command, input) => api.sendCommand(command, input),
    sendRequest: (request, input) => api.sendRequest(request, input),
    listRows: (kind, parameters) => api.fetchAllRows(kind, parameters),
    getRow: (kind, id) => api.fetchAuthorized(`/${kind.collection}/${id}`),

    /** Runs a command that takes a new `id`, and returns that id. */
    async createRow(command, input) {
      const id = createId();
      await api.sendCommand(command, { id, ...input });
      return id;
    },
  };
}
