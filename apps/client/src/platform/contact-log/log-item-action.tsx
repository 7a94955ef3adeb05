import { MAX_LOG_NOTE_LENGTH } from '@atrium/domain/contacts/log-rows';
import { createId } from '@atrium/domain/engine/ids';
import type { Row, RowKind } from '@atrium/domain/engine/kind';
import { truncateText } from '@atrium/domain/engine/text';
import { type ReactNode, useState } from 'react';

import type { Glyph } from '#ui/icon.tsx';
import { MenuRow } from '#ui/menu.tsx';
import { showToast } from '#ui/toast.tsx';

import { useDispatch } from '../data/client.ts';
import { useHasLevel } from '../data/viewer.ts';
import { useAddressOwner } from '../people/address-lookup.ts';
import { RowPickerDialog } from '../pickers/row-picker.tsx';
import type { SlotProps } from '../slot-props.ts';
import { t } from './translations.ts';
import type { LogType } from './types.ts';

interface LogItemProps {
  type: LogType;
  label: string;
  icon: Glyph;
  recordKind: RowKind;
  /** Says who can read the item once it is logged to `record`. */
  describeReaders: (record: Row) => string;
}

/** A fill of `item.actions` that copies a mail or call into a record's contact log, where all its readers see it. */
export function LogItemAction({
  type,
  label,
  icon,
  recordKind,
  describeReaders,
  item: { title, text, communication },
  onClose,
}: LogItemProps & SlotProps['item.actions']): ReactNode {
  const dispatch = useDispatch();
  const [isPicking, setIsPicking] = useState(false);
  const owner = useAddressOwner(communication?.address);
  if (!useHasLevel(type.kind.module, 'write') || !communication) return null;

  const { channel, at } = communication;

  async function logItem(recordId: string): Promise<void> {
    const id = createId();
    const fullText = `${title}\n${text}`;
    const note =
      fullText.length > MAX_LOG_NOTE_LENGTH ? truncateText(fullText, MAX_LOG_NOTE_LENGTH) : fullText;
    if (!(await dispatch(type.commands.create, { id, [type.recordField]: recordId, channel, at, note }))) {
      return;
    }

    showToast({
      message: t('itemLogged'),
      action: { label: t('undoLog'), onPress: () => void dispatch(type.commands.delete, { id }) },
    });
  }

  return (
    <>
      <MenuRow item={{ label, icon, onSelect: () => setIsPicking(true) }} />
      {isPicking && (
        <RowPickerDialog
          title={label}
          kind={recordKind}
          icon={icon}
          initialQuery={owner?.kind === recordKind.name ? owner.name : ''}
          getPreview={describeReaders}
          onSelect={(recordId) => void logItem(recordId)}
          onClose={onClose}
        />
      )}
    </>
  );
}
