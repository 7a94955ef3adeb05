import { MAX_ATTACHMENT_COUNT } from '@atrium/domain/attachments/attachment';
import { ProblemError } from '@atrium/domain/engine/problem';
import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync, UIImagePickerPreferredAssetRepresentationMode } from 'expo-image-picker';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';

import type { DownloadedFile, TemporaryFile, UserFiles } from '#ports/user-files.ts';

import { deletePath, getDownloadDirectory, readFileSize } from './phone-paths.ts';

const MODAL_DISMISSAL_MS = 500;
const MIN_MEDIA_STORE_API_LEVEL = 29;

/** Characters that a file system, or the unescaped `file:` URL of the iOS preview, gives a meaning. */
const RESERVED_CHARACTERS = /[/\\:*?"<>|#%]|^\.+/g;

/** iOS cannot present a picker while the menu that asked for it is still closing. */
async function waitForModalDismissal(): Promise<void> {
  if (Platform.OS === 'ios') await new Promise((resolve) => setTimeout(resolve, MODAL_DISMISSAL_MS));
}

/** The pickers' own sizes are optional, and can predate a conversion. */
async function addFileSize(file: Omit<TemporaryFile, 'size'>): Promise<TemporaryFile> {
  return { ...file, size: await readFileSize(file.uri) };
}

/** Returns the path for `file`, in an empty directory of its own. */
async function prepareCachePath({ id, name }: DownloadedFile): Promise<string> {
  const directory = `${getDownloadDirectory()}/${id}`;
  await deletePath(directory);
  await BlobUtil.fs.mkdir(directory);
  return `${directory}/${toFileName(name)}`;
}

function toFileName(name: string): string {
  return name.replaceAll(RESERVED_CHARACTERS, '_');
}

async function downloadToCache(url: string, file: DownloadedFile): Promise<string> {
  const path = await prepareCachePath(file);
  const response = await BlobUtil.config({ path })
    .fetch('GET', url)
    .catch(() => undefined);
  if (response?.info().status === 200) return path;

  await deletePath(path);
  throw new ProblemError('unavailable', "Can't download the file. Check your connection and try again.");
}

async function showCachedFile(path: string, { mime }: DownloadedFile): Promise<'shown'> {
  if (Platform.OS === 'android') {
    await BlobUtil.android.actionViewIntent(path, mime).catch(() => {
      throw new ProblemError('unavailable', 'No app on this phone can open this type of file.');
    });
  } else {
    // The preview has the Share button. It rejects for a type that iOS cannot show.
    await BlobUtil.ios.openDocument(path).catch(() => BlobUtil.ios.presentOptionsMenu(path));
  }
  return 'shown';
}

async function saveCachedFile(path: string, file: DownloadedFile): Promise<'saved' | 'shown'> {
  if (Platform.OS !== 'android' || Platform.Version < MIN_MEDIA_STORE_API_LEVEL) {
    return showCachedFile(path, file);
  }

  await BlobUtil.MediaCollection.copyToMediaStore(
    { name: toFileName(file.name), parentFolder: '', mimeType: file.mime },
    'Download',
    path,
  );
  return 'saved';
}

export const phoneFiles: UserFiles = {
  async pickFiles() {
    await waitForModalDismissal();
    const { assets } = await getDocumentAsync({ multiple: true, copyToCacheDirectory: true });

    return Promise.all(
      (assets ?? []).map(({ uri, name, mimeType }) => addFileSize({ uri, name, mime: mimeType })),
    );
  },

  async pickPhotos({ isMultiple }) {
    await waitForModalDismissal();
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: isMultiple,
      selectionLimit: MAX_ATTACHMENT_COUNT,
      // Makes iOS convert HEIC, which browsers and the server cannot decode, to JPEG.
      preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
      quality: 0.9,
    });

    return Promise.all(
      (assets ?? []).map(({ uri, fileName, mimeType, width, height }) => {
        const baseName = fileName?.replace(/\.\w+$/, '') ?? 'photo';
        const name = `${baseName}${uri.slice(uri.lastIndexOf('.'))}`;
        return addFileSize({ uri, name, mime: mimeType, width: width || null, height: height || null });
      }),
    );
  },

  downloadFile: async (url, file) => saveCachedFile(await downloadToCache(url, file), file),

  openFile: async (url, file) => showCachedFile(await downloadToCache(url, file), file),

  async saveText(text, file) {
    const path = await prepareCachePath(file);
    await BlobUtil.fs.writeFile(path, text, 'utf8');
    return saveCachedFile(path, file);
  },
};
