import { type Attachment, isImageType } from '@atrium/domain/attachments/attachment';

/** Pickers report no type, or a vendor's, for many text formats. */
const TEXT_EXTENSION = /\.(txt|md|csv|tsv|log|json|xml|ya?ml|toml|ini|sql)$/i;

export function getPreviewType({
  mime,
  name,
}: Attachment): 'image' | 'video' | 'audio' | 'pdf' | 'text' | 'none' {
  if (isImageType(mime)) return 'image';
  if (mime.startsWith('video/')) return 'video';
  if (mime.startsWith('audio/')) return 'audio';
  if (mime === 'application/pdf') return 'pdf';
  return mime.startsWith('text/') || TEXT_EXTENSION.test(name) ? 'text' : 'none';
}
