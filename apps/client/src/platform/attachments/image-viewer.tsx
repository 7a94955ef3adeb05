import type { Attachment } from '@atrium/domain/attachments/attachment';
import ChevronLeft from '@lucide/icons/icons/chevron-left';
import ChevronRight from '@lucide/icons/icons/chevron-right';
import X from '@lucide/icons/icons/x';
import ZoomIn from '@lucide/icons/icons/zoom-in';
import ZoomOut from '@lucide/icons/icons/zoom-out';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '#ui/button.tsx';
import { formatFileSize } from '#ui/format.ts';
import { Overlay } from '#ui/overlay.tsx';
import { Picture } from '#ui/picture.ts';
import { Column, Row } from '#ui/stack.tsx';
import { Text } from '#ui/text.tsx';
import { ThemeProvider } from '#ui/theme.tsx';
import { COLORS, GUTTER } from '#ui/tokens.ts';
import { ZoomArea } from '#ui/zoom-area.tsx';

import { useIsOffline } from '../data/client.ts';
import { Slot } from '../slot.tsx';
import { DownloadButton } from './download-button.tsx';
import { t } from './translations.ts';
import { useAttachmentSource } from './use-attachment-source.ts';

const INDEX_STEP_BY_KEY: Record<string, number> = { ArrowLeft: -1, ArrowRight: 1 };

/** The cached thumbnail shows at once, and the original covers it when it has loaded. */
function FullImage({ image }: { image: Attachment }): ReactNode {
  const thumbnail = useAttachmentSource(image, 'large');
  const original = useAttachmentSource(image);
  const isOffline = useIsOffline();

  return (
    <Column accessible role="img" aria-label={image.name} isFlexible align="center" justify="center">
      {!thumbnail && isOffline && <Text color="text2">{t('imageOffline')}</Text>}
      {thumbnail && <Picture source={thumbnail} fit="contain" />}
      {original && <Picture source={original} fit="contain" />}
    </Column>
  );
}

interface ImageViewerProps {
  images: readonly Attachment[];
  initialIndex: number;
  onClose: () => void;
}

export function ImageViewer({ images, initialIndex, onClose }: ImageViewerProps): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  const [index, setIndex] = useState(initialIndex);
  const [isZoomed, setIsZoomed] = useState(false);
  const image = images[index];
  if (!image) return null;

  function moveIndex(step: number | undefined): void {
    if (step === undefined) return;

    setIndex((index + step + images.length) % images.length);
    setIsZoomed(false);
  }

  const keyboardProps = {
    onKeyDown: ({ nativeEvent }: { nativeEvent: { key: string } }) =>
      moveIndex(INDEX_STEP_BY_KEY[nativeEvent.key]),
  };

  return (
    <ThemeProvider scheme="dark">
      <Overlay label={image.name} onClose={onClose}>
        <StatusBar style="light" />
        <Column
          {...keyboardProps}
          isFlexible
          style={[styles.viewer, { paddingTop: top, paddingBottom: bottom }]}
        >
          <Row gap={4} style={styles.bar}>
            <Column isFlexible>
              <Text variant="label" weight={600} numberOfLines={1}>
                {image.name}
              </Text>
              <Text variant="caption" color="text3">
                {formatFileSize(image.size)}
              </Text>
            </Column>
            <IconButton
              icon={isZoomed ? ZoomOut : ZoomIn}
              label={t(isZoomed ? 'zoomOut' : 'zoomIn')}
              onPress={() => setIsZoomed(!isZoomed)}
            />
            <Slot name="attachment.actions" attachment={image} />
            <DownloadButton attachment={image} />
            <IconButton icon={X} label={t('close')} onPress={onClose} />
          </Row>
          <ZoomArea key={image.id} isZoomed={isZoomed}>
            <FullImage image={image} />
          </ZoomArea>
          {images.length > 1 && (
            <Row gap={12} justify="center" padding={8}>
              <IconButton icon={ChevronLeft} label={t('previousImage')} onPress={() => moveIndex(-1)} />
              <Text variant="label" color="text2">
                {t('imagePosition', { position: index + 1, total: images.length })}
              </Text>
              <IconButton icon={ChevronRight} label={t('nextImage')} onPress={() => moveIndex(1)} />
            </Row>
          )}
        </Column>
      </Overlay>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  viewer: { backgroundColor: COLORS.dark.panel },
  bar: { minHeight: 56, paddingLeft: GUTTER, paddingRight: 8 },
});
