import { translateMessage } from '@atrium/domain/engine/i18n';
import type { ReactNode } from 'react';
import type { ViewStyle } from 'react-native';

import { Column } from './stack.tsx';
import { Text } from './text.tsx';
import { useTheme } from './theme.tsx';
import { useAnnouncement } from './use-announcement.ts';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

/** The label above a form control, and its hint or error below. */
export function Field({ label, hint, error, children }: FieldProps & { children: ReactNode }): ReactNode {
  const errorText = error && translateMessage(error);
  useAnnouncement(errorText);

  return (
    <Column gap={6}>
      <Text variant="label" weight={500} aria-hidden>
        {label}
      </Text>
      {children}
      {error ? (
        <Text variant="label" color="danger" role="alert">
          {errorText}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="label" color="text3">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}

/** The bordered box that every form control shares. */
export function useControlStyle({
  hasError = false,
  isFocused = false,
}: {
  hasError?: boolean;
  isFocused?: boolean;
}): ViewStyle {
  const { colors, fieldHeight, controlRadius } = useTheme();
  const idleColor = isFocused ? colors.accent : colors.control;
  const borderColor = hasError ? colors.danger : idleColor;

  return {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: fieldHeight,
    borderWidth: 1,
    borderColor,
    borderRadius: controlRadius,
    backgroundColor: colors.surface,
    boxShadow: isFocused ? `0 0 0 1px ${borderColor}` : undefined,
  };
}
