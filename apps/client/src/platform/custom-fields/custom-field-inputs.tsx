import { toProblem } from '@atrium/domain/engine/problem';
import {
  type CustomField,
  type CustomFieldEntity,
  type CustomPatch,
  type CustomValue,
  type CustomValues,
  findOwnValue,
  getOptionLabel,
} from '@atrium/domain/organisation/custom-field-rows';
import { parseCustomValue } from '@atrium/domain/organisation/custom-values';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { DateTimeField } from '#ui/date-time-field.ts';
import { SelectField } from '#ui/select-field.tsx';
import { TextField } from '#ui/text-field.tsx';
import { t } from '#ui/translations.ts';

import { useCustomFields } from './use-custom-fields.ts';

interface CustomFieldInputProps {
  field: CustomField;
  storedValue: CustomValue | undefined;
  editedValue: CustomValue | null | undefined;
  isDisabled: boolean;
  onChange: (value: string | null) => void;
}

function findValueError(field: CustomField, text: string): string | undefined {
  try {
    parseCustomValue(field, text);
    return undefined;
  } catch (error) {
    return toProblem(error).detail;
  }
}

function CustomFieldInput({
  field,
  storedValue,
  editedValue,
  isDisabled,
  onChange,
}: CustomFieldInputProps): ReactNode {
  const storedText = String(storedValue ?? '');
  const text = editedValue === undefined ? storedText : String(editedValue ?? '');
  const fieldProps = {
    label: field.label,
    error: text === storedText ? undefined : findValueError(field, text),
  };

  if (field.type === 'date') {
    return (
      <DateTimeField
        {...fieldProps}
        mode="date"
        value={text || null}
        isClearable
        isDisabled={isDisabled}
        onChange={onChange}
      />
    );
  }
  if (field.type === 'select') {
    // The stored option stays selectable on this record after the administrator removes it.
    const options = [...new Set(['', ...field.options, storedText])].map((value) => ({
      value,
      label: value === '' ? t('none') : getOptionLabel(field, value),
    }));
    return (
      <SelectField
        {...fieldProps}
        options={options}
        value={text || null}
        isDisabled={isDisabled}
        onChange={onChange}
      />
    );
  }
  return (
    <TextField
      {...fieldProps}
      value={text}
      // The numeric pads of iOS have no minus sign.
      keyboardType={
        field.type === 'number'
          ? Platform.select({ ios: 'numbers-and-punctuation', default: 'numeric' })
          : 'default'
      }
      readOnly={isDisabled}
      onChangeText={onChange}
    />
  );
}

interface CustomFieldInputsProps {
  entity: CustomFieldEntity;
  /** The record's `custom`. Omit it for a new record. */
  storedValues?: CustomValues;
  /** The edits so far. Pass it unchanged as the `custom` input of the create or update command. */
  patch: CustomPatch | undefined;
  isDisabled?: boolean;
  onChange: (patch: CustomPatch) => void;
}

/** One form control per custom field of `entity`. */
export function CustomFieldInputs({
  entity,
  storedValues = {},
  patch = {},
  isDisabled = false,
  onChange,
}: CustomFieldInputsProps): ReactNode {
  return useCustomFields(entity).map((field) => (
    <CustomFieldInput
      key={field.id}
      field={field}
      storedValue={findOwnValue(storedValues, field.key)}
      editedValue={findOwnValue(patch, field.key)}
      isDisabled={isDisabled}
      onChange={(value) => onChange({ ...patch, [field.key]: value })}
    />
  ));
}
