import type { Ports } from '#ports/ports.ts';

const SERVER_ADDRESS =
  /^(?<origin>https?:\/\/(?<hostname>[^/:?#]+)(?::\d+)?)(?:\/(?<domain>[^/?#]*\.[^/?#]*))?/;

interface WorkspaceAddress {
  readonly serverUrl: string;
  readonly domain: string;
}

/**
 * Reads the Workspace field: a domain, or a server's address. The address may end
 * in `/<domain>` when the workspace's domain is not the server's host name.
 */
export function parseWorkspaceAddress(
  text: string,
  ports: Pick<Ports, 'defaultServerUrl' | 'canChooseServer'>,
): WorkspaceAddress {
  const normalizedText = text.trim().toLowerCase();
  const {
    origin,
    hostname,
    domain = hostname ?? normalizedText,
  } = SERVER_ADDRESS.exec(normalizedText)?.groups ?? {};
  const typedServerUrl = ports.canChooseServer ? origin : undefined;

  return { domain, serverUrl: typedServerUrl ?? ports.defaultServerUrl ?? `https://${domain}` };
}
