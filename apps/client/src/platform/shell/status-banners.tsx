import { translateMessage } from '@atrium/domain/engine/i18n';
import { listFailedEntries } from '@atrium/sync/store/outbox';
import type { OutboxEntry } from '@atrium/sync/store/state';
import CircleAlert from '@lucide/icons/icons/circle-exclamation-point';
import RefreshCw from '@lucide/icons/icons/refresh-cw';
import WifiOff from '@lucide/icons/icons/wifi-off';
import { type ReactNode, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { Banner } from '#ui/banner.tsx';
import { Button } from '#ui/button.tsx';

import { useAppServices } from '../app.ts';
import { useClientState } from '../data/client.ts';
import { t } from '../translations.ts';
import { useIsUpdateAvailable } from '../updates.ts';
import { FailedChangesDialog } from './failed-changes-dialog.tsx';

function FailedChangesBanner({ entries }: { entries: readonly OutboxEntry[] }): ReactNode {
  const [isReviewing, setIsReviewing] = useState(false);

  return (
    <>
      <Banner
        tone="danger"
        icon={CircleAlert}
        title={t('failedChanges', { count: entries.length })}
        action={<Button variant="link" label={t('review')} onPress={() => setIsReviewing(true)} />}
      />
      {isReviewing && <FailedChangesDialog entries={entries} onClose={() => setIsReviewing(false)} />}
    </>
  );
}

function ReloadButton(): ReactNode {
  const { updates } = useAppServices().ports;
  const [isBusy, setIsBusy] = useState(false);
  if (!updates) return null;

  const reloadApp = (): void => {
    setIsBusy(true);
    void updates.applyUpdate().finally(() => setIsBusy(false));
  };

  return <Button variant="link" label={t('reload')} isBusy={isBusy} onPress={reloadApp} />;
}

export function StatusBanners(): ReactNode {
  const { connection, endProblem, hasStorageFailed } = useClientState((client) => client.status);
  const isUpdateAvailable = useIsUpdateAvailable();
  const failedEntries = useClientState(useShallow(({ replica }) => listFailedEntries(replica.state.outbox)));

  return (
    <>
      {endProblem && (
        <Banner
          tone="danger"
          icon={CircleAlert}
          title={translateMessage(endProblem.detail)}
          action={<ReloadButton />}
        />
      )}
      {isUpdateAvailable && connection === 'online' && (
        <Banner tone="accent" icon={RefreshCw} title={t('updateTitle')} action={<ReloadButton />} />
      )}
      {connection === 'offline' && !endProblem && (
        <Banner tone="warning" icon={WifiOff} title={t('offlineTitle')} message={t('offlineMessage')} />
      )}
      {hasStorageFailed && (
        <Banner
          tone="danger"
          icon={CircleAlert}
          title={t('storageFailedTitle')}
          message={t('storageFailedMessage')}
        />
      )}
      {failedEntries.length > 0 && <FailedChangesBanner entries={failedEntries} />}
    </>
  );
}
