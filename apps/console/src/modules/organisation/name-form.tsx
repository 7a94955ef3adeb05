import type { Command } from '@atrium/domain/engine/command';
import { createId } from '@atrium/domain/engine/ids';
import { TextInput } from '@mantine/core';
import { schemaResolver, useForm } from '@mantine/form';
import type { ReactNode } from 'react';

import { useCommand } from '#platform/api.ts';
import { Form } from '#platform/form.tsx';

import { t } from './translations.ts';

interface NameFormProps {
  /** Takes `{ id, name }`. */
  command: Command;
  /** The row to rename. Without it, the command gets a new id. */
  row?: { id: string; name: string };
  onSaved: (id: string) => void;
}

export function NameForm({ command, row, onSaved }: NameFormProps): ReactNode {
  const form = useForm({
    initialValues: { id: row?.id ?? createId(), name: row?.name ?? '' },
    validate: schemaResolver(command.input, { sync: true }),
  });
  const saving = useCommand(command, form);

  return (
    <Form
      submitLabel={t('save')}
      isSubmitting={saving.isPending}
      onSubmit={form.onSubmit((values) => saving.mutate(values, { onSuccess: () => onSaved(values.id) }))}
    >
      <TextInput label={t('name')} data-autofocus {...form.getInputProps('name')} />
    </Form>
  );
}
