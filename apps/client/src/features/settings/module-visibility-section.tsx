import type { DomainModule } from '@atrium/domain/engine/registry';
import { getModuleLabel } from '@atrium/domain/organisation/module-labels';
import { computeModuleVisibility } from '@atrium/domain/organisation/module-visibility';
import { roleKind, userKind } from '@atrium/domain/organisation/rows';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';

import { useAppServices } from '#platform/app.ts';
import { useClient } from '#platform/data/client.ts';
import { useRows } from '#platform/data/rows.ts';
import { showError } from '#platform/errors.ts';
import { useWorkspace } from '#platform/people/directory.ts';
import { Badge } from '#ui/badge.tsx';
import { Button } from '#ui/button.tsx';
import { Section } from '#ui/section.tsx';
import { Text } from '#ui/text.tsx';

import { SettingRow } from './setting-row.tsx';
import { t } from './translations.ts';

function EnabledModuleRow({ module }: { module: DomainModule }): ReactNode {
  const roles = useRows(roleKind).rows;
  const users = useRows(userKind).rows;
  const { roleNames, readerCount, userCount } = computeModuleVisibility(module, roles, users);
  const isRestricted = readerCount < userCount;

  return (
    <SettingRow
      label={getModuleLabel(module.name)}
      description={isRestricted ? roleNames.join(', ') : undefined}
    >
      <Text variant="label" color="text2">
        {isRestricted ? t('visibleToSome', { readerCount, userCount }) : t('visibleToEveryone')}
      </Text>
    </SettingRow>
  );
}

export function ModuleVisibilitySection(): ReactNode {
  const { features } = useAppServices();
  const consoleUrl = `${useClient().api.serverUrl}/admin/modules`;
  const workspace = useWorkspace();
  if (!workspace) return null;

  const modules = features.flatMap(({ domain }) => (domain && !domain.isAlwaysOn ? domain : []));

  return (
    <Section
      title={t('moduleVisibility')}
      action={
        <Button
          variant="link"
          label={t('openConsole')}
          onPress={() => void Linking.openURL(consoleUrl).catch(showError)}
        />
      }
    >
      {modules.map((module) =>
        workspace.enabledModules.includes(module.name) ? (
          <EnabledModuleRow key={module.name} module={module} />
        ) : (
          <SettingRow key={module.name} label={getModuleLabel(module.name)}>
            <Badge label={t('moduleOff')} />
          </SettingRow>
        ),
      )}
    </Section>
  );
}
