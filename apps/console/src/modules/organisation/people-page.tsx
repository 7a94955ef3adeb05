import { disableUser, enableUser } from '@atrium/domain/organisation/commands';
import { type User, userKind } from '@atrium/domain/organisation/rows';
import { Badge, Button, Modal, Table } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { Plus } from 'lucide-react';
import type { ReactNode } from 'react';

import { useAllRows, useCommand } from '#platform/api.ts';
import { askForConfirmation } from '#platform/confirm.tsx';
import { Page, QueryView } from '#platform/page.tsx';

import { NewPersonForm } from './new-person-form.tsx';
import { t } from './translations.ts';

function PersonRow({ user }: { user: User }): ReactNode {
  const toggle = useCommand(user.isDisabled ? enableUser : disableUser);
  const toggleUser = (): void => toggle.mutate({ id: user.id });

  function confirmDisabling(): void {
    askForConfirmation({
      title: t('disableTitle', { name: user.name }),
      message: t('disableMessage'),
      confirmLabel: t('disable'),
      onConfirm: toggleUser,
    });
  }

  return (
    <Table.Tr>
      <Table.Td fw={500}>{user.name}</Table.Td>
      <Table.Td>{user.email}</Table.Td>
      <Table.Td>
        <Badge color={user.isDisabled ? 'gray' : 'blue'}>{t(user.isDisabled ? 'disabled' : 'active')}</Badge>
      </Table.Td>
      <Table.Td>
        <Button
          variant="default"
          size="xs"
          loading={toggle.isPending}
          onClick={user.isDisabled ? toggleUser : confirmDisabling}
        >
          {t(user.isDisabled ? 'enable' : 'disable')}
        </Button>
      </Table.Td>
    </Table.Tr>
  );
}

export default function PeoplePage(): ReactNode {
  const users = useAllRows(userKind, { sort: 'name' });
  const [isAdding, addDialog] = useDisclosure();

  return (
    <Page
      title={t('people')}
      description={t('peopleDescription')}
      actions={
        <Button leftSection={<Plus size={16} />} onClick={addDialog.open}>
          {t('addPerson')}
        </Button>
      }
    >
      <QueryView query={users}>
        {(rows) => (
          <Table.ScrollContainer minWidth={560}>
            <Table>
              <Table.Thead>
                <Table.Tr>
                  {(['name', 'email', 'status', 'actions'] as const).map((column) => (
                    <Table.Th key={column}>{t(column)}</Table.Th>
                  ))}
                </Table.Tr>
              </Table.Thead>
              <Table.Tbody>
                {rows.map((user) => (
                  <PersonRow key={user.id} user={user} />
                ))}
              </Table.Tbody>
            </Table>
          </Table.ScrollContainer>
        )}
      </QueryView>
      <Modal opened={isAdding} title={t('addPerson')} onClose={addDialog.close}>
        <NewPersonForm onCreated={addDialog.close} />
      </Modal>
    </Page>
  );
}
