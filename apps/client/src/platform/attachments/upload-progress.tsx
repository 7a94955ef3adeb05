import type { Attachment } from '@atrium/domain/attachments/attachment';
import type { SyncClient } from '@atrium/sync/client';
import { hasUpload, listUnsentEntries } from '@atrium/sync/store/entry-uploads';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '#ui/button.tsx';
import { Row } from '#ui/stack.tsx';
import { Text } from '#ui/text.tsx';
import { createStyleHook } from '#ui/theme.tsx';
import { RADIUS } from '#ui/tokens.ts';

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
  const styles = useStyles();
  const percentage = useClientState(() => findUploadPercentage(client, id));
  if (percentage === undefined) return null;

  return (
    <Row gap={8}>
      <View
        accessible
        role="progressbar"
        aria-label={t('uploading', { name })}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percentage}
        style={styles.track}
      >
        <View style={[styles.bar, { width: `${percentage}%` }]} />
      </View>
      <Text variant="caption" color="text3" style={styles.percentage}>
        {percentage === 0 ? t('waitingToUpload') : `${percentage}%`}
      </Text>
      <IconButton icon={X} label={t('cancelUpload', { name })} onPress={() => client.cancelUpload(id)} />
    </Row>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  track: { flex: 1, borderRadius: RADIUS.full, overflow: 'hidden', backgroundColor: colors.line },
  bar: { height: 4, backgroundColor: colors.accent },
  percentage: { fontVariant: ['tabular-nums'] },
}));
