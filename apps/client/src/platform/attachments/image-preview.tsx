import type { Attachment } from '@atrium/domain/attachments/attachment';
import ImageGlyph from '@lucide/icons/icons/image';
import type { ReactNode } from 'react';

import { Icon } from '#ui/icon.tsx';
import { Picture } from '#ui/picture.ts';
import { Text } from '#ui/text.tsx';
import { createStyleHook } from '#ui/theme.tsx';
import { RADIUS } from '#ui/tokens.ts';
import { Touchable } from '#ui/touchable.tsx';

import { t } from './translations.ts';
import { useAttachmentSource } from './use-attachment-source.ts';

const DEFAULT_ASPECT_RATIO = 4 / 3;
const MIN_ASPECT_RATIO = 0.8;
const MAX_ASPECT_RATIO = 4;

/** It depends on the row alone, so loading the image moves nothing. Extreme shapes are cropped. */
function getAspectRatio({ width, height }: Attachment): number {
  if (!width || !height) return DEFAULT_ASPECT_RATIO;
  return Math.min(Math.max(width / height, MIN_ASPECT_RATIO), MAX_ASPECT_RATIO);
}

interface ImagePreviewProps {
  attachment: Attachment;
  onPress: () => void;
  onLongPress?: (() => void) | undefined;
}

export function ImagePreview({ attachment, ...pressHandlers }: ImagePreviewProps): ReactNode {
  const styles = useStyles();
  const source = useAttachmentSource(attachment, 'large');

  return (
    <Touchable
      {...pressHandlers}
      aria-label={t('openImage', { name: attachment.name })}
      style={[styles.frame, { aspectRatio: getAspectRatio(attachment) }]}
      activeStyle={styles.active}
    >
      {source ? (
        <Picture source={source} fit="cover" />
      ) : (
        <>
          <Icon glyph={ImageGlyph} color="text3" />
          <Text variant="caption" color="text3" numberOfLines={1}>
            {attachment.name}
          </Text>
        </>
      )}
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  frame: {
    width: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.fill,
  },
  active: { opacity: 0.9 },
}));
