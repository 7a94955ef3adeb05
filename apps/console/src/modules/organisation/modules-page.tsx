import { setModuleEnabled } from '@atrium/domain/organisation/commands';
import { getModuleLabel } from '@atrium/domain/organisation/module-labels';
import { listModules } from '@atrium/domain/organisation/requests';
import { workspaceKind } from '@atrium/domain/organisation/rows';
import { Switch } from '@mantine/core';
import type { ReactNode } from 'react';

import { useAllRows, useCommand, useRequestResult } from '#platform/api.ts';
import { Page, QueryView } from '#platform/page.tsx';

import { t } from './translations.ts';

function ModuleSwitch({ module }: { module: string }): ReactNode {
  const workspace = useAllRows(workspaceKind).data?.[0];
  const change = useCommand(setModuleEnabled);
  const isEnabled = change.isPending
    ? change.variables.isEnabled
    : (workspace?.enabledModules.includes(module) ?? false);

  return (
    <Switch
      label={getModuleLabel(module)}
      checked={isEnabled}
      onChange={() => change.mutate({ module, isEnabled: !isEnabled })}
    />
  );
}

export default function ModulesPage(): ReactNode {
  return (
    <Page title={t('modules')} description={t('modulesDescription')}>
      <QueryView query={useRequestResult(listModules, {})}>
        {({ modules }) => modules.map((module) => <ModuleSwitch key={module} module={module} />)}
      </QueryView>
    </Page>
  );
}
