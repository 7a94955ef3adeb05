import type { Attachment } from '@atrium/domain/attachments/attachment';
import Download from '@lucide/icons/icons/download';
import { type ReactNode, useTransition } from 'react';

import { IconButton } from '#ui/button.tsx';
import { showToast } from '#ui/toast.tsx';

import { useAppServices } from '../app.ts';
import { useClient, useClientState } from '../data/client.ts';
import { showError } from '../errors.ts';
import { getDownloadUrl } from './download-urls.ts';
import { t } from './translations.ts';

/** Renders nothing for an attachment that the server does not have yet. */
export function DownloadButton({ attachment }: { attachment: Attachment }): ReactNode {
  const { id, name } = attachment;
  const client = useClient();
  const { userFiles } = useAppServices().ports;
  const isUnsent = useClientState(({ replica }) => id in replica.state.files);
  const [isDownloading, startTransition] = useTransition();
  if (isUnsent) return null;

  async function downloadAttachment(): Promise<void> {
    if (client.status.connection === 'offline') return showToast({ message: t('downloadOffline') });

    const url = `${await getDownloadUrl(client.api, id)}&name=${encodeURIComponent(name)}`;
    const outcome = await userFiles.downloadFile(url, attachment);
    if (outcome === 'saved') showToast({ message: t('savedToDownloads') });
  }

  return (
    <IconButton
      icon={Download}
      label={t('download', { name })}
      isBusy={isDownloading}
      onPress={() => startTransition(() => downloadAttachment().catch(showError))}
    />
  );
}
