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

async function downloadToCache(url: string, id: string, fileName: string): Promise<string> {
  const directory = `${getDownloadDirectory()}/${id}`;
  const path = `${directory}/${fileName}`;
  await deletePath(directory);
  await BlobUtil.fs.mkdir(directory);

  const response = await BlobUtil.config({ path })
    .fetch('GET', url)
    .catch(() => undefined);
  if (response?.info().status === 200) return path;

  await deletePath(directory);
  throw new ProblemError('unavailable', "Can't download the file. Check your connection and try again.");
}

async function downloadFile(url: string, { id, name, mime }: DownloadedFile): Promise<'saved' | 'shown'> {
  const fileName = name.replaceAll(RESERVED_CHARACTERS, '_');
  const path = await downloadToCache(url, id, fileName);

  if (Platform.OS !== 'android') {
    // The preview has the Share button. It rejects for a type that iOS cannot show.
    await BlobUtil.ios.openDocument(path).catch(() => BlobUtil.ios.presentOptionsMenu(path));
    return 'shown';
  }
  if (Platform.Version < MIN_MEDIA_STORE_API_LEVEL) {
    await BlobUtil.android.actionViewIntent(path, mime);
    return 'shown';
  }

  await BlobUtil.MediaCollection.copyToMediaStore(
    { name: fileName, parentFolder: '', mimeType: mime },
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

  downloadFile,
};
