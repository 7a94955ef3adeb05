import { describeBrowserFiles } from '#platform/attachments/describe-browser-files.ts';
import type { DownloadedFile, TemporaryFile, UserFiles } from '#ports/user-files.ts';

/** Safari converts a HEIC photo to JPEG when the list leaves HEIC out. */
const PHOTO_TYPES = 'image/jpeg,image/png,image/gif,image/webp,image/avif';
const OBJECT_URL_LIFETIME_MS = 60_000;

function showFileInput(options: { accept?: string; multiple: boolean }): Promise<TemporaryFile[]> {
  const input = Object.assign(document.createElement('input'), { ...options, type: 'file', hidden: true });

  return new Promise((resolve) => {
    function finishPicking(): void {
      resolve(describeBrowserFiles(input.files));
      input.remove();
    }

    input.addEventListener('change', finishPicking);
    input.addEventListener('cancel', finishPicking);
    // Safari sends no events to a detached input.
    document.body.append(input);
    input.click();
  });
}

function downloadFile(url: string, { name }: DownloadedFile): Promise<'shown'> {
  Object.assign(document.createElement('a'), { href: url, download: name }).click();
  return Promise.resolve('shown');
}

export const browserFiles: UserFiles = {
  pickFiles: () => showFileInput({ multiple: true }),

  pickPhotos: ({ isMultiple }) => showFileInput({ accept: PHOTO_TYPES, multiple: isMultiple }),

  downloadFile,
  openFile: downloadFile,

  saveText(text, file) {
    const url = URL.createObjectURL(new Blob([text], { type: file.mime }));
    setTimeout(() => URL.revokeObjectURL(url), OBJECT_URL_LIFETIME_MS);
    return downloadFile(url, file);
  },
};
