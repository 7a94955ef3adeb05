import type { Attachment } from '@atrium/domain/attachments/attachment';
import type { SyncClient } from '@atrium/sync/client';
import { hasUpload, listUnsentEntries } from '@atrium/sync/store/entry-uploads';
import X from '@lucide/icons/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from '#ui/button.tsx';
import { ProgressBar } from '#ui/progress-bar.tsx';
import { Column, Row } from '#ui/stack.tsx';
import { Text } from '#ui/text.tsx';

import { useClient, useClientState } from '../data/client.ts';
import { t } from './translations.ts';

function findUploadPercentage({ replica, status }: SyncClient, id: string): number | undefined {
  const { files, outbox } = replica.state;
  const isUploading = id in files && listUnsentEntries(outbox).some((entry) => hasUpload(entry, id));

  return isUploading ? (status.uploadPercentages?.[id] ?? 0) : undefined;
}

/** A progress bar with Cancel. It renders nothing unless a queued command waits for the attachment. */
export function UploadProgress({ attachment: { id, name } }: { attachment: Attachment }): ReactNode {
  const client = useClient();
  const percentage = useClientState(() => findUploadPercentage(client, id));
  if (percentage === undefined) return null;

  return (
    <Row gap={8}>
      <Column isFlexible>
        <ProgressBar label={t('uploading', { name })} percentage={percentage} />
      </Column>
      <Text variant="caption" color="text3" style={styles.percentage}>
        {percentage === 0 ? t('waitingToUpload') : `${percentage}%`}
      </Text>
      <IconButton icon={X} label={t('cancelUpload', { name })} onPress={() => client.cancelUpload(id)} />
    </Row>
  );
}

const styles = StyleSheet.create({
  percentage: { fontVariant: ['tabular-nums'] },
});
