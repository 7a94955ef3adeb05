import type { FileItem } from '@atrium/domain/files/rows';
import Music from '@lucide/icons/icons/eighth-notes';
import FileGlyph from '@lucide/icons/icons/file';
import FileText from '@lucide/icons/icons/file-text';
import Film from '@lucide/icons/icons/film';
import Folder from '@lucide/icons/icons/folder';
import ImageGlyph from '@lucide/icons/icons/image';
import { router } from 'expo-router';
import { type ReactNode, useDeferredValue } from 'react';
import { View } from 'react-native';

import { DownloadButton } from '#platform/attachments/download-button.tsx';
import { UploadProgress } from '#platform/attachments/upload-progress.tsx';
import { useAttachmentSource } from '#platform/attachments/use-attachment-source.ts';
import { useUserId } from '#platform/data/viewer.ts';
import { useUserName } from '#platform/people/directory.ts';
import { formatFileSize, formatRecentTime, joinDetails } from '#ui/format.ts';
import { Icon } from '#ui/icon.tsx';
import { ListRow } from '#ui/list-row.tsx';
import { Picture } from '#ui/picture.ts';
import { Column, Row } from '#ui/stack.tsx';
import { Text } from '#ui/text.tsx';
import { createStyleHook, useTheme } from '#ui/theme.tsx';
import { GUTTER, RADIUS } from '#ui/tokens.ts';
import { Touchable } from '#ui/touchable.tsx';

import { ItemMenu } from './item-menu.tsx';
import { getPreviewType } from './preview/preview-type.ts';
import { t } from './translations.ts';

const GLYPHS = {
  image: ImageGlyph,
  video: Film,
  audio: Music,
  pdf: FileText,
  text: FileText,
  none: FileGlyph,
};

function openItem({ id }: FileItem): void {
  router.push(`/files/${id}`);
}

function Thumbnail({ item: { attachment }, size }: { item: FileItem; size: 'small' | 'large' }): ReactNode {
  const styles = useStyles();
  const source = useAttachmentSource(attachment?.kind === 'image' ? attachment : undefined, size);

  return (
    <View style={[styles.thumbnail, styles[size], !attachment && styles.folder]}>
      {source ? (
        <Picture source={source} fit="cover" />
      ) : (
        <Icon
          glyph={attachment ? GLYPHS[getPreviewType(attachment)] : Folder}
          size={size === 'small' ? 20 : 24}
          color={attachment ? 'text2' : 'accent'}
        />
      )}
    </View>
  );
}

export function ItemRow({ item }: { item: FileItem }): ReactNode {
  const styles = useStyles();
  const { isPhone, layout } = useTheme();
  const hasColumns = layout === 'desktop';
  const ownerName = useUserName(item.ownerId);
  const isOwner = useUserId() === item.ownerId;
  // The buttons are a third of a row's cost, and a folder's first paint does not wait for them.
  const hasButtons = useDeferredValue(true, false);
  const details = [
    item.attachment ? formatFileSize(item.attachment.size) : t('folder'),
    formatRecentTime(item.updatedAt),
    isOwner ? item.isShared && t('sharedMark') : ownerName,
  ];

  return (
    <View style={styles.row}>
      <Row>
        <Column isFlexible>
          <ListRow
            role="link"
            leading={<Thumbnail item={item} size="small" />}
            title={item.name}
            preview={hasColumns ? undefined : joinDetails(details)}
            trailing={
              hasColumns &&
              details.map((detail, index) => (
                <Text key={index} variant="label" color="text3" numberOfLines={1} style={styles.cell}>
                  {detail}
                </Text>
              ))
            }
            onPress={() => openItem(item)}
          />
        </Column>
        {!isPhone && (
          <View style={styles.buttonSlot}>
            {hasButtons && item.attachment && (
              <DownloadButton attachment={{ ...item.attachment, name: item.name }} />
            )}
          </View>
        )}
        <View style={styles.buttonSlot}>{hasButtons && <ItemMenu item={item} />}</View>
      </Row>
      <View style={styles.progress}>
        {item.attachment && <UploadProgress attachment={item.attachment} />}
      </View>
    </View>
  );
}

export function ItemTile({ item }: { item: FileItem }): ReactNode {
  const styles = useStyles();

  return (
    <Column padding={8}>
      <Touchable
        role="link"
        aria-label={item.name}
        activeStyle={styles.active}
        onPress={() => openItem(item)}
      >
        <Thumbnail item={item} size="large" />
      </Touchable>
      <Row>
        <Column isFlexible>
          <Text variant="label" weight={500} numberOfLines={1}>
            {item.name}
          </Text>
        </Column>
        <ItemMenu item={item} />
      </Row>
      {item.attachment && <UploadProgress attachment={item.attachment} />}
    </Column>
  );
}

const useStyles = createStyleHook(({ colors, isPhone, targetSize }) => ({
  row: { paddingEnd: isPhone ? 6 : 12 },
  cell: { width: 140 },
  buttonSlot: { width: targetSize },
  progress: { paddingStart: GUTTER },
  thumbnail: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.fill,
  },
  folder: { backgroundColor: colors.accentSoft },
  small: { width: isPhone ? 40 : 36, aspectRatio: 1, borderRadius: RADIUS.row },
  large: { width: '100%', aspectRatio: 4 / 3, borderRadius: RADIUS.card },
  active: { opacity: 0.8 },
}));
