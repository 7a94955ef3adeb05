import { contactLogCommands } from '@atrium/domain/crm/last-contact';
import { type ContactLog, CRM, MAX_LOG_NOTE_LENGTH, opportunityKind } from '@atrium/domain/crm/rows';
import { createId } from '@atrium/domain/engine/ids';
import { truncateText } from '@atrium/domain/engine/text';
import Handshake from 'lucide-react-native/icons/handshake';
import { type ReactNode, useState } from 'react';

import { useDispatch } from '#platform/data/client.ts';
import { useHasLevel } from '#platform/data/viewer.ts';
import { RowPickerDialog } from '#platform/pickers/row-picker.tsx';
import type { SlotProps } from '#platform/slot-props.ts';
import { MenuRow } from '#ui/menu.tsx';
import { showToast } from '#ui/toast.tsx';

import { t } from './translations.ts';

/** Copies a mail or call into an opportunity's contact log, where all its readers see it. */
export function LogItemAction({
  item,
  channel,
  at,
  onClose,
}: SlotProps['item.actions'] & Pick<ContactLog, 'channel' | 'at'>): ReactNode {
  const dispatch = useDispatch();
  const [isPicking, setIsPicking] = useState(false);
  if (!useHasLevel(CRM, 'write')) return null;

  async function logItem(opportunityId: string): Promise<void> {
    const id = createId();
    const text = `${item.title}\n${item.text}`;
    const note = text.length > MAX_LOG_NOTE_LENGTH ? truncateText(text, MAX_LOG_NOTE_LENGTH) : text;
    if (!(await dispatch(contactLogCommands.create, { id, opportunityId, channel, at, note }))) return;

    showToast({
      message: t('itemLogged'),
      action: { label: t('undoLog'), onPress: () => void dispatch(contactLogCommands.delete, { id }) },
    });
  }

  return (
    <>
      <MenuRow item={{ label: t('logItem'), icon: Handshake, onSelect: () => setIsPicking(true) }} />
      {isPicking && (
        <RowPickerDialog
          title={t('logItem')}
          kind={opportunityKind}
          icon={Handshake}
          getPreview={({ isPrivate }) => t(isPrivate ? 'sharesWithOwner' : 'sharesWithEveryone')}
          onSelect={(opportunityId) => void logItem(opportunityId)}
          onClose={onClose}
        />
      )}
    </>
  );
}
