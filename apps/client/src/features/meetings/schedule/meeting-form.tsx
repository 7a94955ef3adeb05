import { createId } from '@atrium/domain/engine/ids';
import { meetingCommands } from '@atrium/domain/meetings/commands';
import type { Meeting } from '@atrium/domain/meetings/rows';
import { type ReactNode, useMemo, useState } from 'react';
import { Controller } from 'react-hook-form';

import { useDispatch } from '#platform/data/client.ts';
import { useDraftForm } from '#platform/data/draft-form.ts';
import { DateTimeField } from '#ui/date-time-field.ts';
import { FormLayout } from '#ui/form-layout.tsx';
import { FormTextField } from '#ui/form-text-field.tsx';
import type { Option } from '#ui/segmented-control.tsx';
import { SelectField } from '#ui/select-field.tsx';

import { t } from '../translations.ts';
import { AttendeesField } from './attendees-field.tsx';
import { formSchema, toFormValues, toMeetingChanges } from './form-values.ts';

const COMMON_DURATIONS_MINUTES = [15, 30, 45, 60, 90, 120];

function listDurationOptions(currentMinutes: number): Option[] {
  return [...new Set([...COMMON_DURATIONS_MINUTES, currentMinutes])]
    .sort((left, right) => left - right)
    .map((count) => ({ value: String(count), label: t('minutes', { count }) }));
}

interface MeetingFormProps {
  /** Without it, the form schedules a new meeting. */
  meeting?: Meeting;
  onSaved: (meetingId: string) => void;
  onCancel: () => void;
}

export function MeetingForm({ meeting, onSaved, onCancel }: MeetingFormProps): ReactNode {
  const dispatch = useDispatch();
  const [id] = useState(() => meeting?.id ?? createId());

  const form = useDraftForm({
    draftKey: `meeting/${meeting?.id ?? 'new'}`,
    schema: formSchema,
    values: useMemo(() => toFormValues(meeting), [meeting]),
    onSave: (values, changes) =>
      meeting
        ? dispatch(meetingCommands.update, { id, ...toMeetingChanges(values, changes) })
        : dispatch(meetingCommands.create, { id, ...toMeetingChanges(values, values), title: values.title }),
    onSaved: () => onSaved(id),
  });

  const { control, saveForm } = form;

  return (
    <FormLayout form={form} submitLabel={meeting ? undefined : t('create')} onCancel={onCancel}>
      <FormTextField
        control={control}
        name="title"
        label={t('title')}
        autoFocus={!meeting}
        onSubmitEditing={saveForm}
      />
      {(['date', 'time'] as const).map((name) => (
        <Controller
          key={name}
          control={control}
          name={name}
          render={({ field, fieldState }) => (
            <DateTimeField
              mode={name}
              label={t(name)}
              value={field.value || null}
              error={fieldState.error?.message}
              onChange={(value) => field.onChange(value ?? '')}
            />
          )}
        />
      ))}
      <Controller
        control={control}
        name="minutes"
        render={({ field }) => (
          <SelectField
            label={t('duration')}
            options={listDurationOptions(Number(field.value))}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="attendeeIds"
        render={({ field }) => <AttendeesField userIds={field.value} onChange={field.onChange} />}
      />
      <FormTextField
        control={control}
        name="guests"
        label={t('guests')}
        hint={t('guestsHint')}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
    </FormLayout>
  );
}
