import BlobUtil from 'react-native-blob-util';

const { fs } = BlobUtil;

export function getDownloadDirectory(): string {
  return `${fs.dirs.CacheDir}/downloads`;
}

/** Expo's modules use `file:` URIs, and react-native-blob-util uses plain paths. */
export function toPath(uri: string): string {
  return decodeURIComponent(uri.replace(/^file:(\/\/)?/, ''));
}

export async function readFileSize(uri: string): Promise<number> {
  return (await fs.stat(toPath(uri))).size;
}

/** Deletes a file or a directory tree. On Android, `unlink` rejects for a missing path. */
export async function deletePath(path: string): Promise<void> {
  if (await fs.exists(path)) await fs.unlink(path);
}
