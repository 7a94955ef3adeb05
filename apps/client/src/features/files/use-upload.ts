import type { Attachment } from '@atrium/domain/attachments/attachment';
import { createId } from '@atrium/domain/engine/ids';
import { addVersion, uploadFile } from '@atrium/domain/files/commands';

import { useAppServices } from '#platform/app.ts';
import { useClient, useDispatch } from '#platform/data/client.ts';
import { showError } from '#platform/errors.ts';
import type { TemporaryFile } from '#ports/user-files.ts';

interface Upload {
  readonly uploadFiles: (files: readonly TemporaryFile[]) => Promise<void>;
  readonly pickFiles: () => void;
  readonly pickPhotos: () => void;
}

/** Uploads into a folder, or as new versions of one file. */
export function useUpload(target: { folderId: string | null } | { fileId: string }): Upload {
  const client = useClient();
  const dispatch = useDispatch();
  const { userFiles } = useAppServices().ports;

  async function queueUpload(attachment: Attachment): Promise<void> {
    const input = { id: createId(), attachment };
    const isQueued = await ('fileId' in target
      ? dispatch(addVersion, { ...input, ...target })
      : dispatch(uploadFile, { ...input, ...target }));
    if (!isQueued) client.releaseFile(attachment.id);
  }

  async function uploadFiles(files: readonly TemporaryFile[]): Promise<void> {
    for (const file of files) await client.stageFile(file.uri, file).then(queueUpload, showError);
  }

  return {
    uploadFiles,
    pickFiles: () => void userFiles.pickFiles().then(uploadFiles, showError),
    pickPhotos: () => void userFiles.pickPhotos({ isMultiple: true }).then(uploadFiles, showError),
  };
}
