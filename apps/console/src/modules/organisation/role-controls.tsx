import { ACCESS_LEVELS, type AccessLevel } from '@atrium/domain/engine/access';
import { getModuleLabel } from '@atrium/domain/organisation/module-labels';
import { roleCommands } from '@atrium/domain/organisation/role-commands';
import { getRoleLevel, isBuiltInRole } from '@atrium/domain/organisation/roles';
import { ORGANISATION, type Role } from '@atrium/domain/organisation/rows';
import { Group, Menu, NativeSelect, Switch, Text } from '@mantine/core';
import type { ReactNode } from 'react';

import { ActionMenu } from '#platform/action-menu.tsx';
import { useCommand } from '#platform/api.ts';
import { askForConfirmation } from '#platform/confirm.tsx';
import { openFormDialog } from '#platform/form-dialog.tsx';
import { usePeople } from '#platform/use-people.ts';

import { NameForm } from './name-form.tsx';
import { t } from './translations.ts';

/** Shows a new level at once, and the stored one again if the server refuses it. */
function useRoleLevel(role: Role, module: string): [AccessLevel, (level: AccessLevel) => void] {
  const update = useCommand(roleCommands.update);
  const pendingLevel = update.isPending ? update.variables.rights?.[module] : undefined;

  return [
    pendingLevel ?? getRoleLevel(role, module),
    (level) => update.mutate({ id: role.id, rights: { [module]: level } }),
  ];
}

export function LevelSelect({ role, module }: { role: Role; module: string }): ReactNode {
  const [level, setLevel] = useRoleLevel(role, module);

  return (
    <NativeSelect
      aria-label={t('levelOf', { module: getModuleLabel(module), role: role.name })}
      data={ACCESS_LEVELS.map((value) => ({ value, label: t(`level.${value}`) }))}
      variant={level === 'none' ? 'filled' : 'default'}
      value={level}
      onChange={(event) => setLevel(event.target.value as AccessLevel)}
    />
  );
}

export function ConsoleAccessSwitch({ role }: { role: Role }): ReactNode {
  const [level, setLevel] = useRoleLevel(role, ORGANISATION);
  if (isBuiltInRole(role)) return t(level === 'admin' ? 'hasAccess' : 'hasNoAccess');

  return (
    <Switch
      aria-label={t('levelOf', { module: t('console'), role: role.name })}
      checked={level === 'admin'}
      onChange={(event) => setLevel(event.target.checked ? 'admin' : 'write')}
    />
  );
}

export function RoleHeading({ role }: { role: Role }): ReactNode {
  const deletion = useCommand(roleCommands.delete);
  const holders = usePeople().data?.filter((user) => user.roleIds.includes(role.id));

  function openRenameDialog(): void {
    openFormDialog(t('renameRole'), (closeDialog) => (
      <NameForm command={roleCommands.update} row={role} onSaved={closeDialog} />
    ));
  }

  function confirmDeletion(): void {
    askForConfirmation({
      title: t('deleteTitle', { name: role.name }),
      message: t('deleteRoleMessage'),
      confirmLabel: t('delete'),
      onConfirm: () => deletion.mutate({ id: role.id }),
    });
  }

  return (
    <Group justify="space-between" gap={0} wrap="nowrap">
      <div>
        {role.name}
        <Text size="xs" c="dimmed">
          {holders && t('personCount', { count: holders.length })}
        </Text>
      </div>
      <ActionMenu itemName={role.name}>
        <Menu.Item onClick={openRenameDialog}>{t('rename')}</Menu.Item>
        {!isBuiltInRole(role) && (
          <Menu.Item color="red" onClick={confirmDeletion}>
            {t('delete')}
          </Menu.Item>
        )}
      </ActionMenu>
    </Group>
  );
}
