import { createId } from '@atrium/domain/engine/ids';
import type { FileStore, PartResponse, PartUpload } from '@atrium/sync/store/file-store';
import { Image } from 'expo-image';
import BlobUtil from 'react-native-blob-util';

import { deletePath, getDownloadDirectory, toPath } from './phone-paths.ts';

const { fs } = BlobUtil;

const FILE_EXTENSION = /\.\w+$/;

async function putFile(path: string, { url, signal, onProgress }: PartUpload): Promise<PartResponse> {
  if (signal.aborted) throw new Error('The upload was aborted');

  const headers = { 'Content-Type': 'application/octet-stream' };
  const request = BlobUtil.config({ followRedirect: false }).fetch('PUT', url, headers, BlobUtil.wrap(path));
  const cancelRequest = (): void => void request.cancel();
  void request.uploadProgress(onProgress);
  signal.addEventListener('abort', cancelRequest);

  const response = await request.finally(() => signal.removeEventListener('abort', cancelRequest));
  return { status: response.info().status, body: String(await response.text()) };
}

/** Native code moves, slices and sends the files, so their bytes never enter JavaScript. */
export function openPhoneFileStore(name: string): FileStore {
  const directory = `${fs.dirs.DocumentDir}/${name}`;

  async function findPath(id: string): Promise<string | undefined> {
    const fileDirectory = `${directory}/${id}`;
    const [fileName] = (await fs.exists(fileDirectory)) ? await fs.ls(fileDirectory) : [];
    return fileName && `${fileDirectory}/${fileName}`;
  }

  return {
    async saveFile(id, uri) {
      // iOS decides from the extension how to play a local file.
      const extension = FILE_EXTENSION.exec(uri)?.[0] ?? '';
      await fs.mkdir(`${directory}/${id}`);
      await fs.mv(toPath(uri), `${directory}/${id}/content${extension}`);
    },

    async findUri(id) {
      const path = await findPath(id);
      return path && `file://${encodeURI(path)}`;
    },

    async uploadPart(id, part) {
      const path = await findPath(id);
      if (!path) return undefined;
      if (part.end - part.start === (await fs.stat(path)).size) return putFile(path, part);

      const partPath = `${fs.dirs.CacheDir}/upload-${createId()}`;
      try {
        await fs.slice(path, partPath, part.start, part.end);
        return await putFile(partPath, part);
      } finally {
        await deletePath(partPath);
      }
    },

    deleteFile: (id) => deletePath(`${directory}/${id}`),

    /** Also deletes the cached copies of the account's received files. */
    async destroy() {
      await Promise.all([
        deletePath(directory),
        deletePath(getDownloadDirectory()),
        Image.clearDiskCache(),
        Image.clearMemoryCache(),
      ]);
    },
  };
}
