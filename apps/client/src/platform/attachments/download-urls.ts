import {
  MAX_SIGNED_URL_COUNT,
  signDownloadUrls,
  SIGNED_URL_LIFETIME_SECONDS,
  type ThumbnailSize,
} from '@atrium/domain/attachments/requests';
import { getOrCreate } from '@atrium/domain/engine/collections';
import type { ApiClient } from '@atrium/sync/api/api-client';
import type { SyncClient } from '@atrium/sync/client';

/** Leaves every URL valid for long enough to play the longest voice clip. */
const REUSE_DURATION_MS = (SIGNED_URL_LIFETIME_SECONDS / 2) * 1000;

interface Batch {
  readonly ids: string[];
  readonly urls: Promise<string[]>;
}

/** Signs the URLs that one render asks for in one request, and reuses them so that the HTTP cache can. */
class DownloadUrlCache {
  private readonly urlsById = new Map<string, Promise<string>>();
  private expiresAt = 0;
  private openBatch: Batch | undefined;

  constructor(private readonly api: ApiClient) {}

  getUrl(id: string): Promise<string> {
    if (Date.now() >= this.expiresAt) {
      this.urlsById.clear();
      this.expiresAt = Date.now() + REUSE_DURATION_MS;
    }
    return getOrCreate(this.urlsById, id, () => this.signUrl(id));
  }

  private async signUrl(id: string): Promise<string> {
    if (!this.openBatch || this.openBatch.ids.length >= MAX_SIGNED_URL_COUNT) {
      this.openBatch = this.createBatch();
    }

    const { ids, urls } = this.openBatch;
    const index = ids.push(id) - 1;
    try {
      return `${this.api.serverUrl}${(await urls)[index]}`;
    } catch (error) {
      this.urlsById.delete(id);
      throw error;
    }
  }

  private createBatch(): Batch {
    const ids: string[] = [];
    const urls = Promise.resolve().then(async () => {
      this.openBatch = undefined;
      return (await this.api.sendRequest(signDownloadUrls, { ids })).urls;
    });
    return { ids, urls };
  }
}

const cachesBySession = new WeakMap<ApiClient, DownloadUrlCache>();

export function getDownloadUrl(api: ApiClient, attachmentId: string): Promise<string> {
  return getOrCreate(cachesBySession, api, () => new DownloadUrlCache(api)).getUrl(attachmentId);
}

/** Returns the local file of an unsent attachment, and otherwise a signed URL. */
export async function resolveAttachmentUri(
  client: SyncClient,
  id: string,
  thumbnail?: ThumbnailSize,
): Promise<string> {
  const localUri = id in client.replica.state.files ? await client.files.findUri(id) : undefined;
  if (localUri) return localUri;

  const url = await getDownloadUrl(client.api, id);
  return thumbnail ? `${url}&thumbnail=${thumbnail}` : url;
}
