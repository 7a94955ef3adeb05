import { getServerAddress } from '@atrium/domain/organisation/requests';
import { Alert } from '@mantine/core';
import { TriangleAlert } from 'lucide-react';
import type { ReactNode } from 'react';

import { useRequestResult } from './api.ts';
import { t } from './translations.ts';

const LOOPBACK_HOSTS = new Set(['localhost', '127.0.0.1', '[::1]']);

export function PublicUrlNotice(): ReactNode {
  const publicUrl = useRequestResult(getServerAddress, {}).data?.publicUrl;
  if (publicUrl === undefined) return null;

  const { protocol, hostname } = new URL(publicUrl);
  // Browsers withhold nothing from a server on the same machine.
  const isLocal = LOOPBACK_HOSTS.has(hostname) && LOOPBACK_HOSTS.has(location.hostname);
  if (protocol === 'https:' || isLocal) return null;

  return (
    <Alert
      role="note"
      title={t('insecureTitle')}
      icon={<TriangleAlert size={16} />}
      mb="lg"
      color="yellow"
      c="var(--mantine-color-text)"
    >
      {t('insecureMessage', { publicUrl })}
    </Alert>
  );
}
