import { createId } from '@atrium/domain/engine/ids';
import { customFieldCommands } from '@atrium/domain/organisation/custom-field-commands';
import {
  deriveFieldKey,
  type OptionDraft,
  resolveOptionDrafts,
} from '@atrium/domain/organisation/custom-field-keys';
import {
  CUSTOM_FIELD_TYPES,
  type CustomField,
  type CustomFieldEntity,
  customFieldKind,
  getOptionLabel,
} from '@atrium/domain/organisation/custom-field-rows';
import { Button, CloseButton, Input, NativeSelect, Stack, TextInput } from '@mantine/core';
import { isNotEmpty, useForm, type UseFormReturnType } from '@mantine/form';
import { Plus } from 'lucide-react';
import type { ReactNode } from 'react';

import { useAllRows, useCommand } from '#platform/api.ts';
import { Form } from '#platform/form.tsx';

import { t } from './translations.ts';

interface FormValues extends Pick<CustomField, 'id' | 'label' | 'type'> {
  options: (OptionDraft & { listKey: string })[];
}

function toFormValues(field: CustomField | undefined): FormValues {
  if (!field) return { id: createId(), label: '', type: 'text', options: [] };

  const options = field.options.map((value) => ({
    listKey: value,
    value,
    label: getOptionLabel(field, value),
  }));
  return { id: field.id, label: field.label, type: field.type, options };
}

function OptionInputs({ form }: { form: UseFormReturnType<FormValues> }): ReactNode {
  function addOption(): void {
    form.clearFieldError('options');
    form.insertListItem('options', { listKey: createId(), label: '' });
  }

  return (
    <Input.Wrapper
      label={t('options')}
      labelElement="div"
      description={t('optionsDescription')}
      error={form.errors.options}
    >
      <Stack gap="xs" my="xs">
        {form.values.options.map((option, index) => (
          <TextInput
            key={option.listKey}
            aria-label={t('option', { number: index + 1 })}
            autoFocus={option.value === undefined}
            rightSection={
              <CloseButton
                aria-label={t('removeOption', { number: index + 1 })}
                onClick={() => form.removeListItem('options', index)}
              />
            }
            {...form.getInputProps(`options.${index}.label`)}
          />
        ))}
        <Button
          variant="default"
          size="xs"
          w="fit-content"
          leftSection={<Plus size={14} />}
          onClick={addOption}
        >
          {t('addOption')}
        </Button>
      </Stack>
    </Input.Wrapper>
  );
}

interface CustomFieldFormProps {
  entity: CustomFieldEntity;
  /** Absent for a new field. */
  field?: CustomField;
  onSaved: () => void;
}

export function CustomFieldForm({ entity, field, onSaved }: CustomFieldFormProps): ReactNode {
  const takenKeys = useAllRows(customFieldKind, { entity }).data?.map((sibling) => sibling.key) ?? [];
  const form: UseFormReturnType<FormValues> = useForm<FormValues>({
    initialValues: toFormValues(field),
    validate: {
      options: {
        label: (label, { type }) => (type === 'select' ? isNotEmpty(t('emptyOption'))(label) : null),
      },
    },
  });
  const creation = useCommand(customFieldCommands.create, form);
  const update = useCommand(customFieldCommands.update, form);

  const submitForm = form.onSubmit(({ id, label, type, options: drafts }) => {
    const { options, optionLabels } = resolveOptionDrafts(type === 'select' ? drafts : [], field);

    if (field) update.mutate({ id, label, options, optionLabels }, { onSuccess: onSaved });
    else {
      creation.mutate(
        { id, entity, key: deriveFieldKey(label, takenKeys), type, label, options },
        { onSuccess: onSaved },
      );
    }
  });

  return (
    <Form submitLabel={t('save')} isSubmitting={creation.isPending || update.isPending} onSubmit={submitForm}>
      <TextInput label={t('label')} data-autofocus {...form.getInputProps('label')} />
      {!field && (
        <NativeSelect
          label={t('fieldType')}
          description={t('typeDescription')}
          data={CUSTOM_FIELD_TYPES.map((value) => ({ value, label: t(`type.${value}`) }))}
          {...form.getInputProps('type')}
        />
      )}
      {form.values.type === 'select' && <OptionInputs form={form} />}
    </Form>
  );
}
