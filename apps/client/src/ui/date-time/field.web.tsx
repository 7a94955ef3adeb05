import { type CSSProperties, type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Field, useControlStyle } from '../field.tsx';
import { useTheme } from '../theme.tsx';
import type { DateTimeFieldProps } from './types.ts';

const INPUT_STYLE: CSSProperties = {
  flex: 1,
  alignSelf: 'stretch',
  minWidth: 0,
  padding: '0 12px',
  border: 0,
  outline: 0,
  background: 'none',
};

export function DateTimeField({
  mode,
  value,
  isClearable,
  isDisabled,
  onChange,
  ...fieldProps
}: DateTimeFieldProps): ReactNode {
  const { colors, scheme, getTextStyle } = useTheme();
  // The browser reports a half-typed value as empty, which must not reset the input.
  const [typedValue, setTypedValue] = useState<string>();
  const controlStyle = useControlStyle({
    hasError: Boolean(fieldProps.error),
    isFocused: typedValue !== undefined,
  });
  const { fontFamily, fontSize } = getTextStyle('body');

  function changeValue(text: string): void {
    setTypedValue(text);
    if (text || isClearable) onChange(text || null);
  }

  return (
    <Field {...fieldProps}>
      <View style={controlStyle}>
        <input
          type={mode}
          aria-label={fieldProps.label}
          value={typedValue ?? value ?? ''}
          max={mode === 'date' ? '9999-12-31' : undefined}
          required={!isClearable}
          disabled={isDisabled}
          style={{ ...INPUT_STYLE, fontFamily, fontSize, color: colors.text, colorScheme: scheme }}
          onChange={(event) => changeValue(event.target.value)}
          onFocus={() => setTypedValue(value ?? '')}
          onBlur={() => setTypedValue(undefined)}
        />
      </View>
    </Field>
  );
}
