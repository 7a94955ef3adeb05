import { createId } from '@atrium/domain/engine/ids';
import { restoreVersion } from '@atrium/domain/files/commands';
import { type FileItem, type FileVersion, fileVersionKind } from '@atrium/domain/files/rows';
import RotateCcw from '@lucide/icons/icons/rotate-ccw';
import Upload from '@lucide/icons/icons/upload';
import type { ReactNode } from 'react';

import { DownloadButton } from '#platform/attachments/download-button.tsx';
import { UploadProgress } from '#platform/attachments/upload-progress.tsx';
import { useDispatch } from '#platform/data/client.ts';
import { usePagedRows } from '#platform/data/rows.ts';
import { useUserName } from '#platform/people/directory.ts';
import { EmptyResult } from '#platform/shell/unavailable.tsx';
import { Button, IconButton } from '#ui/button.tsx';
import { formatFileSize, formatRecentTime } from '#ui/format.ts';
import { ScrollView } from '#ui/scroll-view.tsx';
import { Column, Row } from '#ui/stack.tsx';
import { Text } from '#ui/text.tsx';
import { showToast } from '#ui/toast.tsx';
import { GUTTER } from '#ui/tokens.ts';

import { t } from './translations.ts';
import { useUpload } from './use-upload.ts';

interface VersionHistoryProps {
  file: FileItem;
  canEdit: boolean;
}

function VersionRow({ file, canEdit, version }: VersionHistoryProps & { version: FileVersion }): ReactNode {
  const { n, attachment } = version;
  const dispatch = useDispatch();
  const isCurrent = n === file.versionCount;
  const details = [useUserName(version.byId), formatRecentTime(version.at), formatFileSize(version.size)];

  async function restoreContent(): Promise<void> {
    if (await dispatch(restoreVersion, { id: createId(), versionId: version.id })) {
      showToast({ message: t('versionRestored', { n }) });
    }
  }

  return (
    <Column role="group" aria-label={t('version', { n })}>
      <Row>
        <Column isFlexible>
          <Text weight={500}>{t(isCurrent ? 'currentVersion' : 'version', { n })}</Text>
          <Text variant="label" color="text3" numberOfLines={1}>
            {details.join(' · ')}
          </Text>
        </Column>
        {canEdit && !isCurrent && (
          <IconButton
            icon={RotateCcw}
            label={t('restoreVersion', { n })}
            onPress={() => void restoreContent()}
          />
        )}
        <DownloadButton attachment={{ ...attachment, name: file.name }} />
      </Row>
      <UploadProgress attachment={attachment} />
    </Column>
  );
}

export function VersionHistory({ file, canEdit }: VersionHistoryProps): ReactNode {
  const result = usePagedRows(fileVersionKind, { where: { fileId: file.id } });
  const { pickFiles } = useUpload({ fileId: file.id });

  return (
    <ScrollView>
      <Column gap={12} padding={GUTTER}>
        <Row justify="space-between">
          <Text variant="heading" role="heading" aria-level={2}>
            {t('versions')}
          </Text>
          {canEdit && <Button icon={Upload} label={t('newVersion')} onPress={pickFiles} />}
        </Row>
        {result.rows.map((version) => (
          <VersionRow key={version.id} file={file} canEdit={canEdit} version={version} />
        ))}
        <EmptyResult result={result}>
          {result.hasMore && <Button label={t('showOlder')} onPress={result.loadMore} />}
        </EmptyResult>
      </Column>
    </ScrollView>
  );
}
