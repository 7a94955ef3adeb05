import type { ReactNode } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';

import { TextField, type TextFieldProps } from './text-field.tsx';

interface FormTextFieldProps<TValues extends FieldValues, TOutput> extends TextFieldProps {
  control: Control<TValues, unknown, TOutput>;
  name: FieldPath<TValues>;
}

export function FormTextField<TValues extends FieldValues, TOutput>({
  control,
  name,
  ...props
}: FormTextFieldProps<TValues, TOutput>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });

  return (
    <TextField
      {...props}
      ref={ref}
      value={(value as string | null | undefined) ?? ''}
      error={fieldState.error?.message}
      onChangeText={onChange}
      onBlur={onBlur}
    />
  );
}
