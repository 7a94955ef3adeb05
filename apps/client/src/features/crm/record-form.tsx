import type { ReactNode } from 'react';

import { Button } from '#ui/button.tsx';
import { Divider } from '#ui/divider.tsx';
import { FormScrollView } from '#ui/keyboard.ts';
import { Column, Row } from '#ui/stack.tsx';
import { GUTTER } from '#ui/tokens.ts';

import { t } from './translations.ts';

const MAX_WIDTH = 600;

interface RecordFormProps {
  form: { isDirty: boolean; saveForm: () => void; discardDraft: () => void };
  /** Defaults to Save. */
  submitLabel?: string;
  onCancel: () => void;
  children: ReactNode;
}

/** Scrolling fields above a fixed row of buttons. */
export function RecordForm({
  form,
  submitLabel = t('save'),
  onCancel,
  children,
}: RecordFormProps): ReactNode {
  function cancelEditing(): void {
    form.discardDraft();
    onCancel();
  }

  return (
    <>
      <FormScrollView>
        <Column gap={GUTTER} padding={GUTTER} style={{ maxWidth: MAX_WIDTH }}>
          {children}
        </Column>
      </FormScrollView>
      <Divider />
      <Row gap={8} style={{ maxWidth: MAX_WIDTH, paddingHorizontal: GUTTER, paddingVertical: 8 }}>
        <Button isLarge label={t(form.isDirty ? 'discard' : 'cancel')} onPress={cancelEditing} />
        <Button variant="primary" isLarge label={submitLabel} style={{ flex: 1 }} onPress={form.saveForm} />
      </Row>
    </>
  );
}
