import { type ConnectionView, getConnection } from '@atrium/domain/connections/requests';
import { Accordion, Badge, Group, Text } from '@mantine/core';
import { type ReactNode, use } from 'react';

import { useRequestResult } from '#platform/api.ts';
import { type ConsoleConnection, ModulesContext } from '#platform/module.ts';
import { Page } from '#platform/page.tsx';
import { QueryView } from '#platform/query-view.tsx';

import { ConnectionForm } from './connection-form.tsx';
import { t } from './translations.ts';

function StateBadge({ view: { settings, state } }: { view: ConnectionView }): ReactNode {
  if (!state) return <Badge color="gray">{t(settings ? 'notTested' : 'notSetUp')}</Badge>;

  return (
    <Badge color={state.isWorking ? 'green' : 'red'}>{t(state.isWorking ? 'working' : 'failing')}</Badge>
  );
}

function ConnectionItem({ connection }: { connection: ConsoleConnection }): ReactNode {
  const { definition, label, description, icon: Icon } = connection;
  const query = useRequestResult(getConnection, { name: definition.name });

  return (
    <Accordion.Item value={definition.name} bg="var(--mantine-color-body)">
      <Accordion.Control icon={<Icon size={20} strokeWidth={1.75} />}>
        <Group gap="xs">
          <Text size="sm" fw={600}>
            {label}
          </Text>
          {query.data && <StateBadge view={query.data} />}
        </Group>
        <Text size="sm" c="dimmed">
          {description}
        </Text>
      </Accordion.Control>
      <Accordion.Panel>
        <QueryView query={query}>
          {(view) => <ConnectionForm connection={connection} view={view} />}
        </QueryView>
      </Accordion.Panel>
    </Accordion.Item>
  );
}

export default function ConnectionsPage(): ReactNode {
  const connections = use(ModulesContext).flatMap((module) => module.connections ?? []);

  return (
    <Page title={t('title')} description={t('description')}>
      <Accordion variant="contained" order={2} maw={720}>
        {connections.map((connection) => (
          <ConnectionItem key={connection.definition.name} connection={connection} />
        ))}
      </Accordion>
    </Page>
  );
}
