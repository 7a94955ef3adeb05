import type { Attachment } from '@atrium/domain/attachments/attachment';
import FileGlyph from 'lucide-react-native/icons/file';
import { type ReactNode, useCallback, useState } from 'react';

import { useAttachmentSource } from '#platform/attachments/use-attachment-source.ts';
import { useClientState, useIsOffline } from '#platform/data/client.ts';
import { EmptyState, LoadingState } from '#ui/empty-state.tsx';
import { Picture } from '#ui/picture.ts';

import { t } from '../translations.ts';
import { getPreviewType } from './preview-type.ts';
import { TextPreview } from './text-preview.tsx';
import { MediaPreview, PdfPreview } from './viewers';

const VIEWERS = { text: TextPreview, audio: MediaPreview, video: MediaPreview, pdf: PdfPreview };

export function FilePreview({ attachment }: { attachment: Attachment }): ReactNode {
  const type = getPreviewType(attachment);
  const isOffline = useIsOffline();
  const isUploading = useClientState(({ replica }) => attachment.id in replica.state.files);
  const source = useAttachmentSource(type === 'none' ? undefined : attachment);

  // A failure lasts until the URI or the connection changes.
  const attemptKey = `${source?.uri}/${isOffline}`;
  const [failedAttemptKey, setFailedAttemptKey] = useState<string>();
  const handleError = useCallback(() => setFailedAttemptKey(attemptKey), [attemptKey]);

  if (type === 'image' && source) return <Picture source={source} fit="contain" />;

  const isReady = source !== undefined && !isUploading;
  if (type === 'none' || failedAttemptKey === attemptKey || (isOffline && !isReady)) {
    const message = t(isOffline && type !== 'none' ? 'previewOfflineMessage' : 'noPreviewMessage');
    return <EmptyState icon={FileGlyph} title={t('noPreviewTitle')} message={message} />;
  }

  if (!isReady || type === 'image') return <LoadingState />;

  const Viewer = VIEWERS[type];
  return <Viewer attachment={attachment} uri={source.uri} onError={handleError} />;
}
