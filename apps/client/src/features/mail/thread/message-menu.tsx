import { getAddressKey } from '@atrium/domain/mail/addresses';
import { MAIL, type MailMessage, mailMessageKind } from '@atrium/domain/mail/rows';
import Forward from '@lucide/icons/icons/forward';
import Reply from '@lucide/icons/icons/reply';
import ReplyAll from '@lucide/icons/icons/reply-all';
import type { ReactNode } from 'react';

import { useHasLevel } from '#platform/data/viewer.ts';
import { Slot } from '#platform/slot.tsx';
import { MenuButton } from '#ui/menu.tsx';

import { useIsOwnAddress } from '../account/use-account.ts';
import { startDraft } from '../hrefs.ts';
import { t } from '../translations.ts';

const RESPONSE_MODES = ['reply', 'replyAll', 'forward'] as const;
const RESPONSE_ICONS = { reply: Reply, replyAll: ReplyAll, forward: Forward };

export function MessageMenu({
  message: { id, from, to, subject, text, receivedAt },
}: {
  message: MailMessage;
}): ReactNode {
  const isOwnAddress = useIsOwnAddress();
  const modes = useHasLevel(MAIL, 'write') ? RESPONSE_MODES : [];
  const address = [from, ...to].map(getAddressKey).find((key) => !isOwnAddress(key));
  const item = {
    link: { kind: mailMessageKind.name, id },
    title: subject || t('noSubject'),
    text,
    communication: { channel: 'mail' as const, at: receivedAt, address },
  };

  return (
    <MenuButton
      label={t('messageActions')}
      items={modes.map((mode) => ({
        label: t(mode),
        icon: RESPONSE_ICONS[mode],
        onSelect: () => startDraft({ mode, sourceId: id }),
      }))}
      renderExtraRows={(onClose) => <Slot name="item.actions" item={item} onClose={onClose} />}
    />
  );
}
