import { setModuleNotifications } from '@atrium/domain/notifications/commands';
import { notificationSettingKind } from '@atrium/domain/notifications/rows';
import { getModuleLabel } from '@atrium/domain/organisation/module-labels';
import type { ReactNode } from 'react';

import { useDispatch } from '#platform/data/client.ts';
import { useRow } from '#platform/data/rows.ts';
import { useUserId, useVisibleFeatures } from '#platform/data/viewer.ts';
import { useOwnPresence } from '#platform/presence/use-presence.ts';
import { Section } from '#ui/section.tsx';
import { Column } from '#ui/stack.tsx';
import { SwitchRow } from '#ui/switch-row.tsx';
import { Text } from '#ui/text.tsx';

import { PermissionBanner } from './permission-banner.tsx';
import { t } from './translations.ts';

export function NotificationSection(): ReactNode {
  const dispatch = useDispatch();
  const features = useVisibleFeatures().filter((feature) => feature.sendsNotifications);
  const isPaused = useOwnPresence() === 'doNotDisturb';
  const { row: setting } = useRow(notificationSettingKind, useUserId());

  return (
    <Section title={t('notifications')}>
      <PermissionBanner />
      <Text variant="label" color="text3">
        {isPaused ? t('pausedByDoNotDisturb') : t('appliesEverywhere')}
      </Text>
      <Column>
        {features.map(({ module }) => (
          <SwitchRow
            key={module}
            label={getModuleLabel(module)}
            isOn={!setting?.disabledModules.includes(module)}
            onChange={(isEnabled) => void dispatch(setModuleNotifications, { module, isEnabled })}
          />
        ))}
      </Column>
    </Section>
  );
}
