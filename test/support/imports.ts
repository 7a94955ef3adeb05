import { toProblemError } from '@atrium/domain/engine/problem';

export function joinLines(...lines) {
  return `${lines.join('\n')}\n`;
}

export function importFile(person, kind, file, options = {}) {
  const query = new URLSearchParams(options).toString();
  return person.api.fetchAuthorized(`/imports/${kind.collection}?${query}`, { file });
}

export async function exportFile({ api }, kind) {
  const response = await fetch(`${api.serverUrl}/api/v1/exports/${kind.collection}`, {
    headers: { authorization: `Bearer ${await api.getAccessToken()}` },
  });
  if (!response.ok) throw toProblemError(await response.json());
  return response.text();
}
