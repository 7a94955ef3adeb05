import { isImageType } from '@atrium/domain/attachments/attachment';

import type { TemporaryFile } from '#ports/user-files.ts';

/** An image that the browser cannot decode is attached as a plain file. */
function measureImage(uri: string): Promise<Partial<TemporaryFile>> {
  return new Promise((resolve) => {
    const image = new Image();
    image.addEventListener('load', () => resolve({ width: image.naturalWidth, height: image.naturalHeight }));
    image.addEventListener('error', () => resolve({ kind: 'file' }));
    image.src = uri;
  });
}

async function describeFile(file: File): Promise<TemporaryFile> {
  const uri = URL.createObjectURL(file);
  const imageFields = isImageType(file.type) ? await measureImage(uri) : {};

  return { uri, name: file.name, mime: file.type, size: file.size, ...imageFields };
}

/** For files that were picked, pasted or dropped in a browser. */
export function describeBrowserFiles(files: FileList | null): Promise<TemporaryFile[]> {
  return Promise.all(Array.from(files ?? [], describeFile));
}
