import type { SignInInput } from '@atrium/domain/auth/protocol';
import { t } from '@atrium/domain/auth/translations';
import { hasProblemCode } from '@atrium/domain/engine/problem';
import { Alert, Text, Title } from '@mantine/core';
import { schemaResolver, useForm, type UseFormReturnType } from '@mantine/form';
import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import type { z } from 'zod';

import { describeError, showFieldErrors } from '../errors.ts';
import { Form } from '../form.tsx';

type StepValues = Partial<SignInInput>;

export type SubmitStep = (values: StepValues) => Promise<void>;

interface StepFormProps {
  title: string;
  subtitle?: string;
  submitLabel?: string;
  schema: z.ZodType<StepValues>;
  initialValues: StepValues;
  onSubmit: SubmitStep;
  children: (form: UseFormReturnType<StepValues>) => ReactNode;
}

export function StepForm({
  title,
  subtitle,
  submitLabel = t('continue'),
  schema,
  initialValues,
  onSubmit,
  children,
}: StepFormProps): ReactNode {
  const form = useForm<StepValues>({ initialValues, validate: schemaResolver(schema, { sync: true }) });
  const [formError, setFormError] = useState<Error>();
  const submission = useMutation({
    mutationFn: onSubmit,
    onMutate: () => setFormError(undefined),
    onError(error) {
      if (!showFieldErrors(error, form)) setFormError(error);
    },
  });

  return (
    <Form
      submitLabel={submitLabel}
      isSubmitting={submission.isPending}
      onSubmit={form.onSubmit((values) => submission.mutate(values))}
    >
      <div>
        <Title size="h2">{title}</Title>
        <Text size="sm" c="dimmed">
          {subtitle}
        </Text>
      </div>
      {children(form)}
      {formError && (
        <Alert color="red">
          {hasProblemCode(formError, 'unavailable') ? t('signInUnreachable') : describeError(formError)}
        </Alert>
      )}
    </Form>
  );
}
