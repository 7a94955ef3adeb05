import { CALENDAR, type CalendarEvent, eventKind, eventTimeField } from '@atrium/domain/calendar/rows';
import { getDeviceTimeZone, splitTimestamp } from '@atrium/domain/engine/wall-clock';
import Pencil from '@lucide/icons/icons/pencil';
import Trash from '@lucide/icons/icons/trash';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';

import { useRow } from '#platform/data/rows.ts';
import { useCanEdit, useHasLevel } from '#platform/data/viewer.ts';
import { Screen } from '#platform/shell/screen.tsx';
import { MissingRow } from '#platform/shell/unavailable.tsx';
import { IconButton } from '#ui/button.tsx';
import { ConfirmDialog } from '#ui/confirm-dialog.tsx';

import { closeEvent, showDate } from '../navigation.ts';
import { t } from '../translations.ts';
import { EventDetails } from './event-details.tsx';
import { EventForm } from './event-form.tsx';
import { findOccurrence } from './find-occurrence.ts';
import { useEventChanges } from './use-event-changes.tsx';

function OccurrenceScreen({ event, start }: { event: CalendarEvent; start: string | undefined }): ReactNode {
  const canEdit = useCanEdit(eventKind, event.id);
  const [isEditing, setIsEditing] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);
  const { deleteOccurrence, scopeDialog } = useEventChanges();
  const occurrence = findOccurrence(event, start);
  const { date } = splitTimestamp(occurrence.start, event.isAllDay ? 'UTC' : getDeviceTimeZone());

  // Without `start`, a link opened the event, and the calendar may show another week.
  useEffect(() => {
    if (start === undefined) showDate(date);
  }, [start, date]);

  async function deleteEvent(): Promise<void> {
    if (await deleteOccurrence(occurrence)) closeEvent();
  }

  return (
    <Screen
      title={t(isEditing ? 'editEvent' : 'event')}
      parentHref="/calendar"
      isDetailPane
      actions={
        canEdit && (
          <>
            {!isEditing && (
              <IconButton icon={Pencil} label={t('editEvent')} onPress={() => setIsEditing(true)} />
            )}
            <IconButton
              icon={Trash}
              label={t('deleteEvent')}
              onPress={() => (event.rule === null ? setIsConfirming(true) : void deleteEvent())}
            />
          </>
        )
      }
    >
      {isEditing && canEdit ? (
        <EventForm occurrence={occurrence} />
      ) : (
        <EventDetails occurrence={occurrence} />
      )}
      {scopeDialog}
      {isConfirming && (
        <ConfirmDialog
          title={t('deleteTitle')}
          message={t(event.organiserEmail ? 'deleteCopyMessage' : 'deleteMessage', { title: event.title })}
          confirmLabel={t('deleteEvent')}
          onConfirm={() => void deleteEvent()}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}

export function EventScreen(): ReactNode {
  const { eventId, ...parameters } = useLocalSearchParams<{
    eventId: string;
    start?: string;
    end?: string;
  }>();
  const [start, end] = [parameters.start, parameters.end].map((time) => eventTimeField.safeParse(time).data);
  const { row: event, ...result } = useRow(eventKind, eventId);
  const isNew = useHasLevel(CALENDAR, 'write') && eventId === 'new';
  if (event) return <OccurrenceScreen key={`${eventId}/${start}`} event={event} start={start} />;

  return (
    <Screen title={t(isNew ? 'newEvent' : 'event')} parentHref="/calendar" isDetailPane>
      {isNew ? (
        <EventForm key={`${start}/${end}`} span={start && end ? { start, end } : undefined} />
      ) : (
        <MissingRow result={result} />
      )}
    </Screen>
  );
}
