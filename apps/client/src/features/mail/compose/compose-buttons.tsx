import { createId } from '@atrium/domain/engine/ids';
import { saveDraft } from '@atrium/domain/mail/draft-commands';
import { MAIL } from '@atrium/domain/mail/rows';
import Mail from '@lucide/icons/icons/mail';
import SquarePen from '@lucide/icons/icons/square-pen';
import { router } from 'expo-router';
import { type ReactNode, use } from 'react';

import { useDispatch } from '#platform/data/client.ts';
import { useHasLevel } from '#platform/data/viewer.ts';
import type { SlotProps } from '#platform/slot-props.ts';
import { Button, type ButtonProps } from '#ui/button.tsx';

import { useAccount } from '../account/use-account.ts';
import { getDraftHref, startDraft } from '../hrefs.ts';
import { MailViewContext } from '../mail-view.ts';
import { t } from '../translations.ts';

const FLEXIBLE_STYLE = { flex: 1 };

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

  return (
    <ComposeButton icon={Mail} label={t('mail')} style={FLEXIBLE_STYLE} onPress={() => startDraft({ to })} />
  );
}

export function InsertDraftButton({ text }: SlotProps['draft.targets']): ReactNode {
  const dispatch = useDispatch();
  const account = useAccount();

  async function openDraft(signature: string): Promise<void> {
    const id = createId();
    if (await dispatch(saveDraft, { id, text: `${text}\n\n${signature}`.trimEnd() })) {
      router.navigate(getDraftHref(id));
    }
  }

  return (
    account && (
      <ComposeButton icon={Mail} label={t('insertDraft')} onPress={() => void openDraft(account.signature)} />
    )
  );
}
