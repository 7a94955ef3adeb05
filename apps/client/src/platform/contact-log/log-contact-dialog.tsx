import { channelField } from '@atrium/domain/contacts/events';
import { contactLogFields } from '@atrium/domain/contacts/log-rows';
import { createId } from '@atrium/domain/engine/ids';
import { getDeviceTimeZone, splitTimestamp } from '@atrium/domain/engine/wall-clock';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { z } from 'zod';

import { Button } from '#ui/button.tsx';
import { DateTimeField } from '#ui/date-time-field.ts';
import { Dialog } from '#ui/dialog.tsx';
import { FormTextField } from '#ui/form-text-field.tsx';
import { toLocalNoon } from '#ui/format.ts';
import { SegmentedControl } from '#ui/segmented-control.tsx';

import { useDispatch } from '../data/client.ts';
import { useDraftForm } from '../data/draft-form.ts';
import { t } from './translations.ts';
import type { LogType } from './types.ts';

/** `YYYY-MM-DD` in the device's time zone. */
function getToday(): string {
  return splitTimestamp(new Date().toISOString(), getDeviceTimeZone()).date;
}

/** The current time for today, and noon for an earlier date. */
function toContactTime(date: string): string {
  return (date === getToday() ? new Date() : new Date(toLocalNoon(date))).toISOString();
}

const formSchema = z.object({
  ...contactLogFields,
  date: z.iso.date(t('futureDate')).refine((date) => date <= getToday(), t('futureDate')),
});

export function LogContactDialog({
  type,
  recordId,
  onClose,
}: {
  type: LogType;
  recordId: string;
  onClose: () => void;
}): ReactNode {
  const dispatch = useDispatch();
  const { control, saveForm } = useDraftForm({
    draftKey: `contactLog/${recordId}`,
    schema: formSchema,
    values: { channel: 'call', note: '', date: getToday() },
    onSave: ({ date, ...values }) =>
      dispatch(type.commands.create, {
        ...values,
        id: createId(),
        [type.recordField]: recordId,
        at: toContactTime(date),
      }),
    onSaved: onClose,
  });
  const channel = useController({ control, name: 'channel' }).field;
  const { field: dateField, fieldState: dateState } = useController({ control, name: 'date' });

  return (
    <Dialog
      title={t('logContact')}
      footer={<Button variant="primary" label={t('logContact')} onPress={saveForm} />}
      onClose={onClose}
    >
      <SegmentedControl
        label={t('channel')}
        options={channelField.options.map((value) => ({ value, label: t(value) }))}
        value={channel.value}
        onChange={channel.onChange}
      />
      <DateTimeField
        label={t('date')}
        mode="date"
        value={dateField.value}
        error={dateState.error?.message}
        onChange={dateField.onChange}
      />
      <FormTextField control={control} name="note" label={t('note')} multiline />
    </Dialog>
  );
}
