import type { Occurrence } from '@atrium/domain/calendar/occurrences';
import { getEventZone } from '@atrium/domain/calendar/rows';
import { formatRule, moveRuleDays, parseRule } from '@atrium/domain/calendar/rule';
import { MS_PER_MINUTE, shiftTimestamp, splitTimestamp, toWallClock } from '@atrium/domain/engine/wall-clock';
import { MEETINGS } from '@atrium/domain/meetings/rows';
import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';

import { useDraftForm } from '#platform/data/draft-form.ts';
import { useHasLevel } from '#platform/data/viewer.ts';
import { FormLayout, useShouldAutoFocus } from '#ui/form-layout.tsx';
import { FormTextField } from '#ui/form-text-field.tsx';
import { SwitchRow } from '#ui/switch-row.tsx';
import { useClock } from '#ui/use-clock.ts';

import type { Span } from '../dates.ts';
import { buildDefaultSpan } from '../grid/drag.ts';
import { closeEvent, useShownDate } from '../navigation.ts';
import { t } from '../translations.ts';
import { AttendeesField } from './attendees-field.tsx';
import { buildFormValues, formSchema, type FormValues, pickChanges } from './form-values.ts';
import { ReminderField } from './reminder-field.tsx';
import { RepeatFields } from './repeat-fields.tsx';
import { TimeFields, type Timing } from './time-fields.tsx';
import { useEventChanges } from './use-event-changes.tsx';

/** The next half hour, on the date that the calendar shows. */
function suggestSpan(timeZone: string): Span {
  const { date, time } = splitTimestamp(
    shiftTimestamp(new Date().toISOString(), 30 * MS_PER_MINUTE),
    timeZone,
  );
  return buildDefaultSpan(Date.parse(`${useShownDate.getState().date ?? date}T${time}:00Z`), timeZone);
}

/** Edits `occurrence`, or without one, creates an event at `span`. */
export function EventForm({ occurrence, span }: { occurrence?: Occurrence; span?: Span }): ReactNode {
  const shouldAutoFocus = useShouldAutoFocus({ isNew: !occurrence });
  const event = occurrence?.event;
  const deviceZone = useClock('timeZone');
  const timeZone = event?.timeZone ?? deviceZone;
  const canHost = useHasLevel(MEETINGS, 'write');
  const [suggestedSpan] = useState(() => suggestSpan(deviceZone));
  const { createEvent, updateOccurrence, scopeDialog } = useEventChanges();
  const storedValues = buildFormValues(occurrence ?? span ?? suggestedSpan, event);

  const form = useDraftForm({
    draftKey: `event/${event?.id ?? 'new'}/${(event?.rule ? occurrence : span)?.start ?? ''}`,
    schema: formSchema,
    values: storedValues,
    onSave(output) {
      if (!occurrence) return createEvent({ ...output, timeZone });

      const changes = pickChanges(output, storedValues);
      if (Object.keys(changes).length === 0) return Promise.resolve(true);

      // Without `end`, a new `start` would keep the event's length.
      return updateOccurrence(occurrence, changes.start ? { ...changes, end: output.end } : changes);
    },
    onSaved: closeEvent,
  });
  const { control, formState, setValue, saveForm } = form;
  const values = useWatch({ control }) as FormValues;

  function changeValues(changes: Partial<FormValues>): void {
    for (const [name, value] of Object.entries(changes)) {
      setValue(name as keyof FormValues, value, { shouldDirty: true, shouldValidate: formState.isSubmitted });
    }
  }

  /** A monthly rule that was chosen here follows the start. The command moves a stored one. */
  function changeTiming(timing: Timing): void {
    const getStart = ({ start, isAllDay }: Timing): number =>
      toWallClock(start, getEventZone({ isAllDay, timeZone }));
    if (values.rule?.includes('MONTHLY') && values.rule !== event?.rule) {
      changeValues({
        rule: formatRule(moveRuleDays(parseRule(values.rule), getStart(values), getStart(timing))),
      });
    }
    changeValues(timing);
  }

  return (
    <FormLayout form={form} submitLabel={event ? undefined : t('create')} onCancel={closeEvent}>
      <FormTextField
        control={control}
        name="title"
        label={t('title')}
        autoFocus={shouldAutoFocus}
        onSubmitEditing={saveForm}
      />
      <TimeFields
        timing={values}
        error={(formState.errors.start ?? formState.errors.end)?.message}
        onChange={changeTiming}
      />
      {!event?.originalStart && (
        <RepeatFields
          rule={values.rule}
          start={values.start}
          timeZone={getEventZone({ isAllDay: values.isAllDay, timeZone })}
          onChange={(rule) => changeValues({ rule })}
        />
      )}
      <AttendeesField
        userIds={values.attendeeIds}
        timing={values}
        eventId={event?.id}
        onChange={(attendeeIds) => changeValues({ attendeeIds })}
      />
      {!event?.organiserEmail && (
        <FormTextField
          control={control}
          name="guestEmails"
          label={t('guestEmail')}
          hint={t('guestHint')}
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
        />
      )}
      {canHost && (
        <SwitchRow
          label={t('meetingLink')}
          isOn={values.hasMeeting}
          onChange={(hasMeeting) => changeValues({ hasMeeting })}
        />
      )}
      <FormTextField control={control} name="location" label={t('location')} />
      <ReminderField
        minutes={values.reminderMin}
        isAllDay={values.isAllDay}
        onChange={(reminderMin) => changeValues({ reminderMin })}
      />
      <FormTextField control={control} name="description" label={t('description')} multiline />
      {scopeDialog}
    </FormLayout>
  );
}
