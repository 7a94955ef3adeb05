import type { Attachment } from '@atrium/domain/attachments/attachment';
import FileGlyph from '@lucide/icons/icons/file';
import { type ReactNode, useCallback, useState } from 'react';

import { useAttachmentSource } from '#platform/attachments/use-attachment-source.ts';
import { useClientState, useIsOffline } from '#platform/data/client.ts';
import { Button } from '#ui/button.tsx';
import { EmptyState, LoadingState } from '#ui/empty-state.tsx';
import { Picture } from '#ui/picture.ts';

import { t } from '../translations.ts';
import { getPreviewType } from './preview-type.ts';
import { TextPreview } from './text-preview.tsx';
import { MediaPreview, PdfPreview } from './viewers';

const VIEWERS = { text: TextPreview, audio: MediaPreview, video: MediaPreview, pdf: PdfPreview };

function PreviewAttempt({ attachment, onRetry }: { attachment: Attachment; onRetry: () => void }): ReactNode {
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
    const action = type !== 'none' && !isOffline && <Button label={t('tryAgain')} onPress={onRetry} />;
    return <EmptyState icon={FileGlyph} title={t('noPreviewTitle')} message={message} action={action} />;
  }

  if (!isReady || type === 'image') return <LoadingState />;

  const Viewer = VIEWERS[type];
  return <Viewer attachment={attachment} uri={source.uri} onError={handleError} />;
}

/** A retry mounts the preview again, which replaces an expired URL. */
export function FilePreview({ attachment }: { attachment: Attachment }): ReactNode {
  const [retryCount, setRetryCount] = useState(0);
  return (
    <PreviewAttempt key={retryCount} attachment={attachment} onRetry={() => setRetryCount(retryCount + 1)} />
  );
}
