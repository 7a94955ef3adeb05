import { defineTranslations } from '@atrium/domain/engine/i18n';
import { setModuleEnabled } from '@atrium/domain/organisation/commands';
import { getModuleLabel } from '@atrium/domain/organisation/module-labels';
import { listModules } from '@atrium/domain/organisation/requests';
import { workspaceKind } from '@atrium/domain/organisation/rows';
import { Divider, Paper, Switch } from '@mantine/core';
import { Fragment, type ReactNode } from 'react';

import { useAllRows, useCommand, useRequestResult } from '#platform/api.ts';
import { Page } from '#platform/page.tsx';
import { QueryView } from '#platform/query-view.tsx';

import { t } from './translations.ts';

const getModuleSummary = defineTranslations<string>('moduleSummaries', {
  chat: 'Direct and group conversations.',
  calls: 'The business line and voicemail. Needs a phone system.',
  meetings: 'Video meetings with guests. Needs a media server.',
  mail: "Each person's mailbox. Needs a mail server.",
  calendar: 'Events, invitations and reminders.',
  tasks: 'Lists and boards for people and teams.',
  contacts: 'The directory of people, companies and teams.',
  crm: 'The sales pipeline and support tickets.',
  files: 'Shared folders with version history.',
  notes: 'Documents that colleagues edit together.',
  assistant: 'Answers and drafts. Needs a language model.',
});

const SWITCH_STYLES = {
  body: { alignItems: 'center', justifyContent: 'space-between' },
  label: { fontWeight: 500 },
};

function ModuleSwitch({ module }: { module: string }): ReactNode {
  const workspace = useAllRows(workspaceKind).data?.[0];
  const label = getModuleLabel(module);
  const change = useCommand(setModuleEnabled);
  const isEnabled = change.isPending
    ? change.variables.isEnabled
    : (workspace?.enabledModules.includes(module) ?? false);

  return (
    <Switch
      aria-label={label}
      label={label}
      description={getModuleSummary(module)}
      labelPosition="left"
      px="lg"
      py="sm"
      styles={SWITCH_STYLES}
      checked={isEnabled}
      onChange={() => change.mutate({ module, isEnabled: !isEnabled })}
    />
  );
}

export default function ModulesPage(): ReactNode {
  return (
    <Page title={t('modules')} description={t('modulesDescription')}>
      <QueryView query={useRequestResult(listModules, {})}>
        {({ modules }) => (
          <Paper withBorder maw={640}>
            {modules.map((module, index) => (
              <Fragment key={module}>
                {index > 0 && <Divider />}
                <ModuleSwitch module={module} />
              </Fragment>
            ))}
          </Paper>
        )}
      </QueryView>
    </Page>
  );
}
