import { type Problem, toProblem } from '@atrium/domain/engine/problem';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import {
  type DefaultValues,
  type FieldValues,
  type Path,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';

interface OnlineFormOptions<TInput extends FieldValues, TOutput> {
  readonly schema: z.ZodType<TOutput, TInput>;
  readonly defaultValues: DefaultValues<TInput> & TInput;
  readonly onSubmit: (values: TOutput) => Promise<void>;
}

export interface Submission {
  readonly submitForm: () => void;
  readonly isSubmitting: boolean;
  /** The last refusal, unless it is shown at a field. */
  readonly problem: Problem | undefined;
}

/** A form that is submitted as a request, and not through the outbox. It stores no draft, so it can hold passwords. */
export function useOnlineForm<TInput extends FieldValues, TOutput extends FieldValues>({
  schema,
  defaultValues,
  onSubmit,
}: OnlineFormOptions<TInput, TOutput>): UseFormReturn<TInput, unknown, TOutput> & Submission {
  const form = useForm<TInput, unknown, TOutput>({ resolver: zodResolver(schema), defaultValues });
  const [problem, setProblem] = useState<Problem>();
  const { isSubmitting } = form.formState;

  function showRefusal(error: unknown): void {
    const refusal = toProblem(error);
    const fieldError = refusal.errors?.find(({ field }) => field in defaultValues);

    if (fieldError) {
      form.setError(fieldError.field as Path<TInput>, { message: fieldError.detail }, { shouldFocus: true });
    } else setProblem(refusal);
  }

  function submitForm(): void {
    // The Enter key still works while the button is busy, and a one-time code must not be sent twice.
    if (isSubmitting) return;

    setProblem(undefined);
    void form.handleSubmit((values) => onSubmit(values).catch(showRefusal))();
  }

  return { ...form, submitForm, isSubmitting, problem };
}
