import FileText from '@lucide/icons/icons/file-text';
import { type ReactNode, useTransition } from 'react';

import { useAppServices } from '#platform/app.ts';
import { getDownloadUrl } from '#platform/attachments/download-urls.ts';
import { useClient } from '#platform/data/client.ts';
import { showError } from '#platform/errors.ts';
import { Button } from '#ui/button.tsx';
import { EmptyState } from '#ui/empty-state.tsx';

import { t } from '../translations.ts';
import type { PreviewProps } from './types.ts';

export function SystemPdfViewer({ attachment }: PreviewProps): ReactNode {
  const { api } = useClient();
  const { userFiles } = useAppServices().ports;
  const [isOpening, startTransition] = useTransition();

  async function openPdf(): Promise<void> {
    await userFiles.openFile(await getDownloadUrl(api, attachment.id), attachment);
  }

  return (
    <EmptyState
      icon={FileText}
      title={t('pdfTitle')}
      message={t('pdfMessage')}
      action={
        <Button
          variant="primary"
          label={t('openPdf')}
          isBusy={isOpening}
          onPress={() => startTransition(() => openPdf().catch(showError))}
        />
      }
    />
  );
}
