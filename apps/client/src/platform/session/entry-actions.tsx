import { t } from '@atrium/domain/auth/translations';
import type { ReactNode } from 'react';

import { Button } from '#ui/button.tsx';
import { Column } from '#ui/stack.tsx';

import type { Submission } from '../data/online-form.ts';
import { useBackButton } from '../shell/use-back-button.ts';
import { ProblemBanner } from './problem-banner.tsx';

interface EntryActionsProps {
  form: Submission;
  submitLabel: string;
  /** Follows the problem's own sentence. */
  problemHint?: string;
  onBack?: () => void;
  /** Secondary buttons. */
  children?: ReactNode;
}

/** The end of a form in `EntryLayout`: its problem and its buttons. */
export function EntryActions({
  form: { problem, isSubmitting, submitForm },
  submitLabel,
  problemHint,
  onBack,
  children,
}: EntryActionsProps): ReactNode {
  useBackButton(onBack);

  return (
    <>
      {problem && (
        <ProblemBanner
          problem={problem.code === 'unavailable' ? { ...problem, detail: t('signInUnreachable') } : problem}
          message={problemHint}
        />
      )}
      <Column gap={8}>
        <Button variant="primary" isLarge label={submitLabel} isBusy={isSubmitting} onPress={submitForm} />
        {children}
        {onBack && <Button variant="quiet" label={t('backToSignIn')} onPress={onBack} />}
      </Column>
    </>
  );
}
