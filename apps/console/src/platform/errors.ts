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

export function showError(error: unknown, form?: FormErrorTarget): void {
  const fieldErrors = toProblem(error).errors ?? [];

  if (form && fieldErrors.length > 0 && fieldErrors.every(({ field }) => field in form.getValues())) {
    form.setErrors(
      Object.fromEntries(fieldErrors.map(({ field, detail }) => [field, translateMessage(detail)])),
    );
  } else {
    notifications.show({ color: 'red', message: describeError(error) });
  }
}
