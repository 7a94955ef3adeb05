import { MAIL } from '@atrium/domain/mail/rows';
import Mail from 'lucide-react-native/icons/mail';
import SquarePen from 'lucide-react-native/icons/square-pen';
import { type ReactNode, use } from 'react';

import { useHasLevel } from '#platform/data/viewer.ts';
import type { SlotProps } from '#platform/slot-props.ts';
import { Button, type ButtonProps } from '#ui/button.tsx';

import { startDraft } from '../hrefs.ts';
import { MailViewContext } from '../mail-view.ts';
import { t } from '../translations.ts';

const FILL_ROW = { flex: 1 };

export function ComposeButton(props: Partial<ButtonProps>): ReactNode {
  return (
    useHasLevel(MAIL, 'write') && (
      <Button icon={SquarePen} label={t('compose')} onPress={() => startDraft()} {...props} />
    )
  );
}

/** It is left out beside an open mail, which has Reply. */
export function MailButton({ emails: [to] }: SlotProps['contact.actions']): ReactNode {
  if (use(MailViewContext) || !to) return null;

  return <ComposeButton icon={Mail} label={t('mail')} style={FILL_ROW} onPress={() => startDraft({ to })} />;
}
