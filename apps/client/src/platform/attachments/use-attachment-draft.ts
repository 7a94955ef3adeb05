import { type Attachment, MAX_ATTACHMENT_COUNT } from '@atrium/domain/attachments/attachment';
import { useState } from 'react';

import type { TemporaryFile } from '#ports/user-files.ts';
import { showToast } from '#ui/toast.tsx';

import { useAppServices } from '../app.ts';
import { DRAFT_PREFIX, useClient, useLocalValue } from '../data/client.ts';
import { showError } from '../errors.ts';
import { t } from './translations.ts';

const NO_ATTACHMENTS: Attachment[] = [];

export interface AttachmentDraft {
  readonly attachments: Attachment[];
  /** Files are being copied to the device's store. Disable sending meanwhile. */
  readonly isAdding: boolean;
  readonly pickFiles: () => void;
  readonly pickPhotos: () => void;
  readonly addFiles: (files: readonly TemporaryFile[]) => Promise<void>;
  /** For an attachment that the server already has. */
  readonly addStoredAttachment: (attachment: Attachment) => void;
  readonly removeAttachment: (id: string) => void;
  /** Empties the draft and passes its attachments to `dispatch`. They return to the draft if it resolves to `false`. */
  readonly submitAttachments: (dispatch: (attachments: Attachment[]) => Promise<boolean>) => Promise<boolean>;
}

/** The files picked for a message or form. They survive restarts under `key`. */
export function useAttachmentDraft(key: string): AttachmentDraft {
  const client = useClient();
  const { userFiles } = useAppServices().ports;
  const storageKey = `${DRAFT_PREFIX}attachments/${key}`;
  const [attachments = NO_ATTACHMENTS, setValue] = useLocalValue<Attachment[]>(storageKey);
  const [addingCount, setAddingCount] = useState(0);

  /** The rendered value can be stale after an `await`. */
  const readAttachments = (): Attachment[] =>
    (client.replica.state.values[storageKey] as Attachment[] | undefined) ?? [];
  const writeAttachments = (newAttachments: Attachment[]): void =>
    setValue(newAttachments.length > 0 ? newAttachments : null);

  function warnIfFull(): boolean {
    const isFull = readAttachments().length >= MAX_ATTACHMENT_COUNT;
    if (isFull) showToast({ message: t('tooManyFiles', { count: MAX_ATTACHMENT_COUNT }) });
    return isFull;
  }

  async function addFile(file: TemporaryFile): Promise<void> {
    if (warnIfFull()) return;

    const attachment = await client.stageFile(file.uri, file);
    writeAttachments([...readAttachments(), attachment]);
  }

  async function addFiles(files: readonly TemporaryFile[]): Promise<void> {
    setAddingCount((count) => count + 1);
    for (const file of files) await addFile(file).catch(showError);
    setAddingCount((count) => count - 1);
  }

  return {
    attachments,
    isAdding: addingCount > 0,
    addFiles,
    pickFiles: () => void userFiles.pickFiles().then(addFiles, showError),
    pickPhotos: () => void userFiles.pickPhotos({ isMultiple: true }).then(addFiles, showError),

    addStoredAttachment(attachment) {
      if (warnIfFull()) return;
      writeAttachments([...readAttachments().filter(({ id }) => id !== attachment.id), attachment]);
    },

    removeAttachment(id) {
      writeAttachments(readAttachments().filter((attachment) => attachment.id !== id));
      client.releaseFile(id);
    },

    async submitAttachments(dispatch) {
      const submittedAttachments = readAttachments();
      writeAttachments([]);

      const isQueued = await dispatch(submittedAttachments);
      if (!isQueued) writeAttachments([...submittedAttachments, ...readAttachments()]);
      return isQueued;
    },
  };
}
