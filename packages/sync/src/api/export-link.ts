import type { RowKind } from '@atrium/domain/engine/kind';
import { type ExportLink, EXPORTS_PATH } from '@atrium/domain/imports/protocol';

import type { ApiClient } from './api-client.ts';

/** Returns an address that needs no header, so that a browser or a phone can download it. */
export async function requestExportLink(
  api: ApiClient,
  kind: RowKind,
): Promise<{ url: string; fileName: string }> {
  const link = (await api.fetchAuthorized(`${EXPORTS_PATH}/${kind.collection}/link`, {
    body: {},
  })) as ExportLink;
  return { url: `${api.serverUrl}${link.path}`, fileName: link.fileName };
}
