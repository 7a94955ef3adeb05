import { Button, Stack } from '@mantine/core';
import type { ComponentProps, ReactNode } from 'react';

interface FormProps {
  submitLabel: string;
  isSubmitting?: boolean;
  isDestructive?: boolean;
  onSubmit: ComponentProps<'form'>['onSubmit'];
  children: ReactNode;
}

/** A column of fields above a full-width submit button. The schema validates them, not the browser. */
export function Form({ submitLabel, isSubmitting, isDestructive, onSubmit, children }: FormProps): ReactNode {
  return (
    <form noValidate onSubmit={onSubmit}>
      <Stack>
        {children}
        <Button type="submit" color={isDestructive ? 'red' : undefined} loading={isSubmitting}>
          {submitLabel}
        </Button>
      </Stack>
    </form>
  );
}
