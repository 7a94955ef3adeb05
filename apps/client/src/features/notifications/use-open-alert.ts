import type { Alert } from '@atrium/domain/notifications/alert';
import { dismissTopic } from '@atrium/domain/notifications/requests';
import { router } from 'expo-router';
import { useCallback } from 'react';

import { useClient } from '#platform/data/client.ts';
import { getLinkHref } from '#platform/links/link-href.ts';

import { hideAlerts } from './alert-store.ts';

export function useOpenAlert(): (alert: Alert) => void {
  const { api } = useClient();

  return useCallback(
    ({ link, topic }) => {
      hideAlerts([topic]);
      router.navigate(getLinkHref(link));
      // Offline, the person's other devices keep their notifications until the topic is shown again.
      api.sendRequest(dismissTopic, { topic }).catch(() => undefined);
    },
    [api],
  );
}
