import { translateMessage } from '@atrium/domain/engine/i18n';
import { toProblem } from '@atrium/domain/engine/problem';
import { notifications } from '@mantine/notifications';

export interface FormErrorTarget {
  readonly getValues: () => object;
  readonly setErrors: (errors: Record<string, string>) => void;
}

export function describeError(error: unknown): string {
  return translateMessage(toProblem(error).detail);
}

/** Returns `false`, and shows nothing, if `error` is not about the fields of `form`. */
export function showFieldErrors(error: unknown, form: FormErrorTarget): boolean {
  const fieldErrors = toProblem(error).errors ?? [];
  if (fieldErrors.length === 0 || !fieldErrors.every(({ field }) => field in form.getValues())) return false;

  form.setErrors(
    Object.fromEntries(fieldErrors.map(({ field, detail }) => [field, translateMessage(detail)])),
  );
  return true;
}

export function showError(error: unknown, form?: FormErrorTarget): void {
  if (form && showFieldErrors(error, form)) return;
  notifications.show({ color: 'red', message: describeError(error) });
}
