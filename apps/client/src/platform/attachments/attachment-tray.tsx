import type { Attachment } from '@atrium/domain/attachments/attachment';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { FileCard } from '#ui/file-card.tsx';
import { formatFileSize } from '#ui/format.ts';
import { ScrollView } from '#ui/scroll-view.tsx';
import { useTheme } from '#ui/theme.tsx';

import { RemoveButton } from './remove-button.tsx';
import { t } from './translations.ts';
import type { AttachmentDraft } from './use-attachment-draft.ts';
import { useAttachmentSource } from './use-attachment-source.ts';

function TrayItem({ attachment, onRemove }: { attachment: Attachment; onRemove: () => void }): ReactNode {
  const { kind, name, size } = attachment;
  const thumbnail = useAttachmentSource(kind === 'image' ? attachment : undefined, 'small');

  return (
    <View style={styles.item}>
      <FileCard
        name={name}
        detail={formatFileSize(size)}
        thumbnail={thumbnail}
        action={<RemoveButton name={name} onPress={onRemove} />}
      />
    </View>
  );
}

/** The picked files of a draft. It renders nothing while there are none. */
export function AttachmentTray({ draft }: { draft: AttachmentDraft }): ReactNode {
  const { colors } = useTheme();
  if (draft.attachments.length === 0 && !draft.isAdding) return null;

  return (
    <View role="group" aria-label={t('attachedFiles')}>
      <ScrollView horizontal contentContainerStyle={styles.items}>
        {draft.attachments.map((attachment) => (
          <TrayItem
            key={attachment.id}
            attachment={attachment}
            onRemove={() => draft.removeAttachment(attachment.id)}
          />
        ))}
        {draft.isAdding && (
          <ActivityIndicator
            accessibilityLabel={t('addingFiles')}
            color={colors.text3}
            style={styles.spinner}
          />
        )}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  items: { gap: 8, paddingHorizontal: 12, paddingVertical: 8 },
  item: { width: 220 },
  spinner: { width: 52, height: 52 },
});
