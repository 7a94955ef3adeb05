import { getModuleLabel } from '@atrium/domain/organisation/module-labels';
import { listModules } from '@atrium/domain/organisation/requests';
import { roleCommands } from '@atrium/domain/organisation/role-commands';
import { isBuiltInRole } from '@atrium/domain/organisation/roles';
import { type Role, roleKind } from '@atrium/domain/organisation/rows';
import { Table, Text } from '@mantine/core';
import type { ReactNode } from 'react';

import { useAllRows, useRequestResult } from '#platform/api.ts';
import { AddButton } from '#platform/form-dialog.tsx';
import { Page } from '#platform/page.tsx';
import { QueryView } from '#platform/query-view.tsx';

import { NameForm } from './name-form.tsx';
import { ConsoleAccessSwitch, LevelSelect, RoleHeading } from './role-controls.tsx';
import { t } from './translations.ts';

const MODULE_COLUMN_WIDTH = 110;
const MIN_ROLE_COLUMN_WIDTH = 150;

function compareRoles(left: Role, right: Role): number {
  return Number(isBuiltInRole(right)) - Number(isBuiltInRole(left)) || left.name.localeCompare(right.name);
}

/** Stays in view while the roles scroll sideways. */
function ModuleHeading({ scope, children }: { scope: 'row' | 'col'; children: string }): ReactNode {
  return (
    <Table.Th
      scope={scope}
      w={MODULE_COLUMN_WIDTH}
      fw={500}
      pos="sticky"
      left={0}
      style={{ zIndex: 2, background: 'padding-box var(--mantine-color-body)' }}
    >
      {children}
    </Table.Th>
  );
}

function RoleGrid({ modules }: { modules: readonly string[] }): ReactNode {
  const roles = (useAllRows(roleKind).data ?? []).toSorted(compareRoles);

  return (
    <Table.ScrollContainer
      type="native"
      minWidth={MODULE_COLUMN_WIDTH + roles.length * MIN_ROLE_COLUMN_WIDTH}
    >
      <Table layout="fixed">
        <Table.Thead>
          <Table.Tr>
            <ModuleHeading scope="col">{t('module')}</ModuleHeading>
            {roles.map((role) => (
              <Table.Th key={role.id} scope="col" fw={600} style={{ overflowWrap: 'anywhere' }}>
                <RoleHeading role={role} />
              </Table.Th>
            ))}
          </Table.Tr>
        </Table.Thead>
        <Table.Tbody>
          {modules.map((module) => (
            <Table.Tr key={module}>
              <ModuleHeading scope="row">{getModuleLabel(module)}</ModuleHeading>
              {roles.map((role) => (
                <Table.Td key={role.id}>
                  <LevelSelect role={role} module={module} />
                </Table.Td>
              ))}
            </Table.Tr>
          ))}
          <Table.Tr h={50}>
            <ModuleHeading scope="row">{t('console')}</ModuleHeading>
            {roles.map((role) => (
              <Table.Td key={role.id}>
                <ConsoleAccessSwitch role={role} />
              </Table.Td>
            ))}
          </Table.Tr>
        </Table.Tbody>
      </Table>
    </Table.ScrollContainer>
  );
}

export default function RolesPage(): ReactNode {
  return (
    <Page
      title={t('roles')}
      description={t('rolesDescription')}
      actions={
        <AddButton
          label={t('addRole')}
          renderForm={(closeDialog) => <NameForm command={roleCommands.create} onSaved={closeDialog} />}
        />
      }
    >
      <QueryView query={useRequestResult(listModules, {})}>
        {({ modules }) => <RoleGrid modules={modules} />}
      </QueryView>
      <Text size="sm" c="dimmed">
        {t('levelsExplanation')}
      </Text>
    </Page>
  );
}
