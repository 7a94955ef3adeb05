import Eye from '@lucide/icons/icons/eye';
import EyeOff from '@lucide/icons/icons/eye-off';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from './button.tsx';
import { Field, type FieldProps, useControlStyle } from './field.tsx';
import { TextInput, type TextInputProps } from './text-input.tsx';
import { t } from './translations.ts';

export interface TextFieldProps extends FieldProps, TextInputProps {
  /** A control at the end of the box. */
  trailing?: ReactNode;
}

export function TextField({
  label,
  hint,
  error,
  trailing,
  secureTextEntry,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const controlStyle = useControlStyle({ hasError: Boolean(error), isFocused });

  return (
    <Field label={label} hint={hint} error={error}>
      <View style={controlStyle}>
        <TextInput
          {...inputProps}
          aria-label={label}
          aria-invalid={Boolean(error)}
          secureTextEntry={secureTextEntry && !isRevealed}
          style={[styles.input, inputProps.multiline && styles.multiline]}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
        />
        {trailing}
        {secureTextEntry && (
          <IconButton
            icon={isRevealed ? EyeOff : Eye}
            label={t(isRevealed ? 'hidePassword' : 'showPassword')}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  input: { flex: 1, alignSelf: 'stretch', paddingHorizontal: 12 },
  multiline: { minHeight: 112, paddingVertical: 10, textAlignVertical: 'top' },
});
