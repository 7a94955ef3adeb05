import { truncateText } from '@atrium/domain/engine/text';
import { customFieldCommands } from '@atrium/domain/organisation/custom-field-commands';
import {
  CUSTOM_FIELD_ENTITIES,
  type CustomField,
  customFieldKind,
  getOptionLabel,
} from '@atrium/domain/organisation/custom-field-rows';
import { Badge, Code, Group, Menu, Tabs, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useNavigate, useParams } from 'react-router';

import { ActionMenu } from '#platform/action-menu.tsx';
import { useAllRows, useCommand } from '#platform/api.ts';
import { DataTable, type TableColumn } from '#platform/data-table.tsx';
import { AddButton, openFormDialog } from '#platform/form-dialog.tsx';
import { Page } from '#platform/page.tsx';
import { QueryView } from '#platform/query-view.tsx';

import { CustomFieldForm } from './custom-field-form.tsx';
import { t } from './translations.ts';

const MAX_OPTION_SUMMARY_LENGTH = 60;

const COLUMNS: readonly TableColumn<CustomField>[] = [
  {
    label: t('label'),
    renderCell: (field) => (
      <Group gap="xs">
        <Text size="sm" fw={500} c={field.isArchived ? 'dimmed' : undefined}>
          {field.label}
        </Text>
        {field.isArchived && <Badge color="gray">{t('removed')}</Badge>}
      </Group>
    ),
  },
  { label: t('fieldType'), renderCell: (field) => t(`type.${field.type}`) },
  {
    label: t('options'),
    isHiddenOnPhones: true,
    renderCell: (field) =>
      truncateText(
        field.options.map((option) => getOptionLabel(field, option)).join(', '),
        MAX_OPTION_SUMMARY_LENGTH,
      ),
  },
  { label: t('apiKey'), isHiddenOnPhones: true, renderCell: (field) => <Code>{field.key}</Code> },
];

function FieldMenu({ field }: { field: CustomField }): ReactNode {
  const update = useCommand(customFieldCommands.update);

  function openEditDialog(): void {
    openFormDialog(t('editField'), (closeDialog) => (
      <CustomFieldForm entity={field.entity} field={field} onSaved={closeDialog} />
    ));
  }

  return (
    <ActionMenu itemName={field.label}>
      <Menu.Item onClick={openEditDialog}>{t('edit')}</Menu.Item>
      <Menu.Item onClick={() => update.mutate({ id: field.id, isArchived: !field.isArchived })}>
        {t(field.isArchived ? 'restore' : 'remove')}
      </Menu.Item>
    </ActionMenu>
  );
}

export default function CustomFieldsPage(): ReactNode {
  const navigate = useNavigate();
  const subpath = useParams()['*'];
  const entity = CUSTOM_FIELD_ENTITIES.find((candidate) => candidate === subpath) ?? 'contact';

  return (
    <Page
      title={t('title')}
      description={t('description')}
      actions={
        <AddButton
          label={t('addField')}
          renderForm={(closeDialog) => <CustomFieldForm entity={entity} onSaved={closeDialog} />}
        />
      }
    >
      <Tabs value={entity} onChange={(value) => void navigate(`/custom-fields/${value}`)}>
        <Tabs.List>
          {CUSTOM_FIELD_ENTITIES.map((value) => (
            <Tabs.Tab key={value} value={value} px={{ base: 8, sm: 'md' }}>
              {t(`entity.${value}`)}
            </Tabs.Tab>
          ))}
        </Tabs.List>
        <Tabs.Panel value={entity} pt="md">
          <QueryView query={useAllRows(customFieldKind, { entity })}>
            {(fields) => (
              <DataTable
                rows={fields}
                columns={COLUMNS}
                emptyMessage={t('noFields')}
                renderActions={(field) => <FieldMenu field={field} />}
              />
            )}
          </QueryView>
        </Tabs.Panel>
      </Tabs>
    </Page>
  );
}
