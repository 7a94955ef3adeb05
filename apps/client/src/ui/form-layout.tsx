import Lock from '@lucide/icons/icons/lock';
import type { ReactNode } from 'react';

import { Banner } from './banner.tsx';
import { Button } from './button.tsx';
import { DiscardButton } from './discard-button.tsx';
import { Divider } from './divider.tsx';
import { FormScrollView } from './keyboard.ts';
import { Column, Row } from './stack.tsx';
import { GUTTER } from './tokens.ts';
import { t } from './translations.ts';

const MAX_WIDTH = 600;

interface FormLayoutProps {
  form: { isDirty: boolean; saveForm: () => void; discardDraft: () => void };
  /** Defaults to Save. */
  submitLabel?: string;
  /** Shows a notice in place of the buttons. */
  isReadOnly?: boolean;
  onCancel: () => void;
  children: ReactNode;
}

/** Scrolling fields above a fixed row of buttons. */
export function FormLayout({
  form,
  submitLabel = t('save'),
  isReadOnly,
  onCancel,
  children,
}: FormLayoutProps): ReactNode {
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
      {isReadOnly ? (
        <Banner tone="accent" icon={Lock} title={t('readOnly')} />
      ) : (
        <>
          <Divider />
          <Row gap={8} style={{ maxWidth: MAX_WIDTH, paddingHorizontal: GUTTER, paddingVertical: 8 }}>
            {form.isDirty ? (
              <DiscardButton isLarge onDiscard={cancelEditing} />
            ) : (
              <Button isLarge label={t('cancel')} onPress={cancelEditing} />
            )}
            <Button
              variant="primary"
              isLarge
              label={submitLabel}
              style={{ flex: 1 }}
              onPress={form.saveForm}
            />
          </Row>
        </>
      )}
    </>
  );
}
