import { z } from 'zod';

import { createRequiredTextField, uncheckedId } from '../engine/fields.ts';
import { ProblemError } from '../engine/problem.ts';
import { truncateText } from '../engine/text.ts';

export const MAX_ATTACHMENT_BYTES = 100 * 1024 * 1024;
export const MAX_ATTACHMENT_COUNT = 20;
const MAX_ATTACHMENT_NAME_LENGTH = 255;
export const MAX_VOICE_CLIP_SECONDS = 300;
export const WAVEFORM_LENGTH = 40;
export const MAX_WAVEFORM_LEVEL = 100;

const pixelCountField = z.int().positive().nullable().default(null);

/** Describes immutable stored bytes. The same schema serves rows and command inputs. */
export const attachmentSchema = z.object({
  /** The id of the blob. The server checks it when a row first holds it. */
  id: uncheckedId,
  kind: z.enum(['file', 'image', 'voice', 'mail']),
  name: createRequiredTextField(MAX_ATTACHMENT_NAME_LENGTH, 'Enter a file name.'),
  mime: z.string().max(255),
  size: z.int().nonnegative(),
  storageKey: z.string().max(200),
  durationSec: z.int().nonnegative().nullable().default(null),
  /** The displayed size of an image, so that a list can reserve its space before it loads. */
  width: pixelCountField,
  height: pixelCountField,
  waveform: z.array(z.int().min(0).max(MAX_WAVEFORM_LEVEL)).max(WAVEFORM_LENGTH).nullable().default(null),
});

export type Attachment = z.output<typeof attachmentSchema>;

export const attachmentsField = z
  .array(attachmentSchema)
  .max(MAX_ATTACHMENT_COUNT, `Attach at most ${MAX_ATTACHMENT_COUNT} files.`);

/** What the source of a file knows about it. `kind` defaults to `image` or `file`, by `mime`. */
export type FileMetadata = Pick<Attachment, 'name' | 'size'> &
  Partial<Omit<Attachment, 'id' | 'storageKey' | 'name' | 'size'>>;

/** `workspaceId/entity/id/version`. Bytes are never overwritten, so new content gets a new id. */
export function getStorageKey(workspaceId: string, id: string): string {
  return `${workspaceId}/attachment/${id}/1`;
}

/** The formats that browsers, phones and the server's thumbnails all decode. */
export function isImageType(mime: string): boolean {
  return /^image\/(jpeg|png|gif|webp|avif)$/.test(mime);
}

export function assertAttachmentSize(size: number, name = 'The file'): void {
  if (size > MAX_ATTACHMENT_BYTES) throw new ProblemError('too_large', `${name} is larger than 100 MB.`);
}

export function buildAttachment(workspaceId: string, id: string, metadata: FileMetadata): Attachment {
  const mime = metadata.mime?.toLowerCase() || 'application/octet-stream';

  return attachmentSchema.parse({
    ...metadata,
    id,
    mime,
    kind: metadata.kind ?? (isImageType(mime) ? 'image' : 'file'),
    name: truncateText(metadata.name.trim(), MAX_ATTACHMENT_NAME_LENGTH) || 'file',
    storageKey: getStorageKey(workspaceId, id),
  });
}
