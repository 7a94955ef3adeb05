import type { ReactNode } from 'react';

import { Button } from '#ui/button.tsx';
import { Dialog } from '#ui/dialog.tsx';
import { Text } from '#ui/text.tsx';
import { t } from '#ui/translations.ts';

import type { Submission } from '../data/online-form.ts';
import { ProblemBanner } from '../session/problem-banner.tsx';

interface OnlineFormDialogProps {
  title: string;
  hint?: string;
  submitLabel: string;
  form: Submission & { formState: { isDirty: boolean } };
  onClose: () => void;
  children: ReactNode;
}

export function OnlineFormDialog({
  title,
  hint,
  submitLabel,
  form,
  onClose,
  children,
}: OnlineFormDialogProps): ReactNode {
  return (
    <Dialog
      title={title}
      hasUnsavedInput={form.formState.isDirty}
      onClose={onClose}
      footer={
        <>
          <Button label={t('cancel')} onPress={onClose} />
          <Button
            variant="primary"
            label={submitLabel}
            isBusy={form.isSubmitting}
            onPress={form.submitForm}
          />
        </>
      }
    >
      {hint ? <Text color="text2">{hint}</Text> : null}
      {children}
      {form.problem && <ProblemBanner problem={form.problem} />}
    </Dialog>
  );
}
