import { getOrCreate } from '@atrium/domain/engine/collections';
import type { FileStore, PartResponse, PartUpload } from '@atrium/sync/store/file-store';
import { type DBSchema, deleteDB, type IDBPDatabase, openDB } from 'idb';

const FORMAT_VERSION = 1;

interface Schema extends DBSchema {
  files: { key: string; value: Blob };
}

/** `fetch` reports no upload progress. */
function putBlob(blob: Blob, { url, signal, onProgress }: PartUpload): Promise<PartResponse> {
  const request = new XMLHttpRequest();
  const abortRequest = (): void => request.abort();

  return new Promise((resolve, reject) => {
    request.upload.addEventListener('progress', ({ loaded }) => onProgress(loaded));
    request.addEventListener('loadend', () => {
      signal.removeEventListener('abort', abortRequest);
      if (request.status === 0) reject(new Error('The upload request got no response'));
      else resolve({ status: request.status, body: request.responseText });
    });
    request.open('PUT', url);
    request.send(blob);

    if (signal.aborted) abortRequest();
    else signal.addEventListener('abort', abortRequest);
  });
}

/** Browsers keep a stored `Blob` on disk, and stream its slices from there. */
export function openIndexedDbFileStore(name: string): FileStore {
  const objectUrls = new Map<string, string>();

  async function runWithDatabase<TResult>(
    run: (database: IDBPDatabase<Schema>) => Promise<TResult>,
  ): Promise<TResult> {
    const database = await openDB<Schema>(name, FORMAT_VERSION, {
      upgrade: (newDatabase) => void newDatabase.createObjectStore('files'),
    });
    return run(database).finally(() => database.close());
  }

  const findBlob = (id: string): Promise<Blob | undefined> =>
    runWithDatabase((database) => database.get('files', id));

  function revokeObjectUrl(id: string): void {
    const url = objectUrls.get(id);
    if (url) URL.revokeObjectURL(url);
    objectUrls.delete(id);
  }

  return {
    async saveFile(id, uri) {
      const blob = await (await fetch(uri)).blob();
      URL.revokeObjectURL(uri);
      await runWithDatabase((database) => database.put('files', blob, id));
    },

    async findUri(id) {
      const blob = await findBlob(id);
      return blob && getOrCreate(objectUrls, id, () => URL.createObjectURL(blob));
    },

    async uploadPart(id, part) {
      const blob = await findBlob(id);
      return blob && putBlob(blob.slice(part.start, part.end), part);
    },

    async deleteFile(id) {
      await runWithDatabase((database) => database.delete('files', id));
      revokeObjectUrl(id);
    },

    async destroy() {
      for (const id of objectUrls.keys()) revokeObjectUrl(id);
      await deleteDB(name);
    },
  };
}
