import type { Attachment } from '@atrium/domain/attachments/attachment';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { FileCard } from '#ui/file-card.tsx';
import { formatFileSize } from '#ui/format.ts';
import { Column, Row } from '#ui/stack.tsx';

import { createLazyComponents } from '../lazy-components.tsx';
import { Slot } from '../slot.tsx';
import { AudioAttachment } from './audio-attachment.tsx';
import { DownloadButton } from './download-button.tsx';
import { ImagePreview } from './image-preview.tsx';
import { RemoveButton } from './remove-button.tsx';
import { UploadProgress } from './upload-progress.tsx';

const ImageViewer = createLazyComponents(() => import('./image-viewer.tsx'))('ImageViewer');

interface AttachmentListProps {
  attachments: readonly Attachment[];
  /** Adds a Remove button to each attachment. */
  onRemove?: ((attachment: Attachment) => void) | undefined;
  /** An image takes the touch, so pass the long-press action of the surrounding row. */
  onLongPress?: (() => void) | undefined;
}

/** Shows a row's attachments as image previews, audio players and file cards. It renders nothing for none. */
export function AttachmentList({ attachments, onRemove, onLongPress }: AttachmentListProps): ReactNode {
  const [viewedImageId, setViewedImageId] = useState<string>();
  if (attachments.length === 0) return null;

  const images = attachments.filter(({ kind }) => kind === 'image');
  const viewedIndex = images.findIndex(({ id }) => id === viewedImageId);

  function renderContent(attachment: Attachment): ReactNode {
    const { id, kind, name, size } = attachment;
    if (kind === 'voice') return <AudioAttachment attachment={attachment} />;
    if (kind === 'image') {
      return (
        <ImagePreview
          attachment={attachment}
          onPress={() => setViewedImageId(id)}
          onLongPress={onLongPress}
        />
      );
    }
    return (
      <FileCard
        name={name}
        detail={formatFileSize(size)}
        action={
          <Row>
            <Slot name="attachment.actions" attachment={attachment} />
            <DownloadButton attachment={attachment} />
          </Row>
        }
      />
    );
  }

  return (
    <View style={styles.list}>
      {attachments.map((attachment, index) => (
        <Row key={`${attachment.id}/${index}`} gap={4} style={styles.item}>
          <Column isFlexible>
            {renderContent(attachment)}
            <UploadProgress attachment={attachment} />
          </Column>
          {onRemove && <RemoveButton name={attachment.name} onPress={() => onRemove(attachment)} />}
        </Row>
      ))}
      {viewedIndex >= 0 && (
        <ImageViewer images={images} initialIndex={viewedIndex} onClose={() => setViewedImageId(undefined)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    gap: 6,
    paddingVertical: 4,
  },
  item: { width: 296, maxWidth: '100%' },
});
