import { translateMessage } from '@atrium/domain/engine/i18n';
import { ProblemError, toProblem } from '@atrium/domain/engine/problem';

import { showToast } from '#ui/toast.tsx';

/** The sentence to show for a caught error. An unexpected one is also logged. */
export function describeError(error: unknown): string {
  if (!(error instanceof ProblemError)) console.error(error);
  return translateMessage(toProblem(error).detail);
}

export function showError(error: unknown): void {
  showToast({ message: describeError(error) });
}
