import { listSessions, revokeSession, type SessionSummary } from '@atrium/domain/auth/account-requests';
import { type ReactNode, useState } from 'react';

import { useClient } from '#platform/data/client.ts';
import { useRequestResult } from '#platform/data/request-result.ts';
import { showError } from '#platform/errors.ts';
import { Badge } from '#ui/badge.tsx';
import { Button } from '#ui/button.tsx';
import { ConfirmDialog } from '#ui/confirm-dialog.tsx';
import { formatRecentTime, joinDetails } from '#ui/format.ts';
import { Section } from '#ui/section.tsx';

import { PendingRow, SettingRow } from './setting-row.tsx';
import { t } from './translations.ts';

function DeviceRow({ session, onRevoked }: { session: SessionSummary; onRevoked: () => void }): ReactNode {
  const { api } = useClient();
  const [isConfirming, setIsConfirming] = useState(false);
  const name = session.deviceName ?? t('unknownDevice');
  const activity = session.isCurrent
    ? null
    : t('lastActive', { time: formatRecentTime(session.lastActiveAt) });

  return (
    <SettingRow label={name} description={joinDetails([activity, session.clientAddress])}>
      {session.isCurrent ? (
        <Badge label={t('thisDevice')} />
      ) : (
        <Button
          label={t('revoke')}
          aria-label={t('revokeDevice', { name })}
          onPress={() => setIsConfirming(true)}
        />
      )}
      {isConfirming && (
        <ConfirmDialog
          title={t('revokeTitle', { name })}
          message={t('revokeMessage')}
          confirmLabel={t('revoke')}
          onConfirm={() => void api.sendRequest(revokeSession, { id: session.id }).then(onRevoked, showError)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </SettingRow>
  );
}

export function DevicesSection(): ReactNode {
  const result = useRequestResult(listSessions);

  return (
    <Section title={t('devices')}>
      {result.data ? (
        result.data.sessions.map((session) => (
          <DeviceRow key={session.id} session={session} onRevoked={result.reload} />
        ))
      ) : (
        <PendingRow result={result} />
      )}
    </Section>
  );
}
