import Lock from '@lucide/icons/icons/lock';
import type { ReactNode } from 'react';

import { Banner } from './banner.tsx';
import { Button } from './button.tsx';
import { DiscardButton } from './discard-button.tsx';
import { Divider } from './divider.tsx';
import { FormScrollView } from './keyboard.ts';
import { Column, Row } from './stack.tsx';
import { useTheme } from './theme.tsx';
import { GUTTER } from './tokens.ts';
import { t } from './translations.ts';

const MAX_WIDTH = 600;

interface FormButtonsProps {
  form: { isDirty: boolean; saveForm: () => void; discardDraft: () => void };
  /** Defaults to Save. */
  submitLabel?: string;
  onCancel: () => void;
}

function FormButtons({ form, submitLabel = t('save'), onCancel }: FormButtonsProps): ReactNode {
  const { colors } = useTheme();

  function cancelEditing(): void {
    form.discardDraft();
    onCancel();
  }

  return (
    <Column style={{ backgroundColor: colors.surface }}>
      <Divider />
      <Row gap={8} style={{ maxWidth: MAX_WIDTH, paddingHorizontal: GUTTER, paddingVertical: 8 }}>
        {form.isDirty ? (
          <DiscardButton isLarge onDiscard={cancelEditing} />
        ) : (
          <Button isLarge label={t('cancel')} onPress={cancelEditing} />
        )}
        <Button variant="primary" isLarge label={submitLabel} style={{ flex: 1 }} onPress={form.saveForm} />
      </Row>
    </Column>
  );
}

interface FormLayoutProps extends FormButtonsProps {
  /** Shows a notice in place of the buttons. */
  isReadOnly?: boolean;
  children: ReactNode;
}

/** Scrolling fields above a row of buttons, which stays above the on-screen keyboard. */
export function FormLayout({ isReadOnly, children, ...buttonProps }: FormLayoutProps): ReactNode {
  const footer = isReadOnly ? (
    <Banner tone="accent" icon={Lock} title={t('readOnly')} />
  ) : (
    <FormButtons {...buttonProps} />
  );

  return (
    <FormScrollView footer={footer}>
      <Column gap={GUTTER} padding={GUTTER} style={{ maxWidth: MAX_WIDTH }}>
        {children}
      </Column>
    </FormScrollView>
  );
}

/** Whether a form's first field takes the focus. In an edit, an on-screen keyboard would cover the other fields. */
export function useShouldAutoFocus({ isNew }: { isNew: boolean }): boolean {
  const { layout } = useTheme();
  return isNew || layout === 'desktop';
}
