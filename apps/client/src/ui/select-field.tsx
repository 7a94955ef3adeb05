import ChevronDown from '@lucide/icons/icons/chevron-down';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Field, type FieldProps, useControlStyle } from './field.tsx';
import { type Glyph, Icon } from './icon.tsx';
import { Menu } from './menu.tsx';
import type { Option } from './segmented-control.tsx';
import { Text } from './text.tsx';
import { Touchable, type TouchableProps } from './touchable.tsx';
import { t } from './translations.ts';

interface PickerFieldProps extends FieldProps, Pick<TouchableProps, 'ref' | 'onPress'> {
  valueLabel: string | undefined;
  icon?: Glyph;
  isDisabled?: boolean;
}

/** A field that shows its value and opens a picker. */
export function PickerField({
  label,
  hint,
  error,
  valueLabel,
  icon = ChevronDown,
  isDisabled,
  ...props
}: PickerFieldProps): ReactNode {
  const controlStyle = useControlStyle({ hasError: Boolean(error) });
  const shownValue = valueLabel ?? t('none');

  return (
    <Field label={label} hint={hint} error={error}>
      <Touchable
        {...props}
        aria-label={`${label}: ${shownValue}`}
        disabled={isDisabled}
        style={[controlStyle, styles.control]}
      >
        <Text color={valueLabel === undefined ? 'text3' : 'text'} numberOfLines={1} style={styles.value}>
          {shownValue}
        </Text>
        {!isDisabled && <Icon glyph={icon} size={16} />}
      </Touchable>
    </Field>
  );
}

interface SelectFieldProps<TValue extends string> extends FieldProps {
  options: readonly Option<TValue>[];
  value: TValue | null | undefined;
  isDisabled?: boolean;
  onChange: (value: TValue) => void;
}

/** For up to a few dozen options. A longer list needs a searchable dialog behind a `PickerField`. */
export function SelectField<TValue extends string>({
  options,
  value,
  onChange,
  ...fieldProps
}: SelectFieldProps<TValue>): ReactNode {
  const valueLabel = options.find((option) => option.value === value)?.label;

  return (
    <Menu
      label={fieldProps.label}
      items={options.map((option) => ({
        label: option.label,
        isChecked: option.value === value,
        onSelect: () => onChange(option.value),
      }))}
      renderTrigger={(trigger) => <PickerField {...fieldProps} {...trigger} valueLabel={valueLabel} />}
    />
  );
}

const styles = StyleSheet.create({
  control: { gap: 8, paddingHorizontal: 12 },
  value: { flex: 1 },
});
