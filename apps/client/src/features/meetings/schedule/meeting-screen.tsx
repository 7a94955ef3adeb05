import { meetingCommands } from '@atrium/domain/meetings/commands';
import { type Meeting, meetingKind } from '@atrium/domain/meetings/rows';
import Pencil from '@lucide/icons/icons/pencil';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { useDispatch } from '#platform/data/client.ts';
import { useRow } from '#platform/data/rows.ts';
import { useCanEdit } from '#platform/data/viewer.ts';
import { useShownRow } from '#platform/presence/use-shown-row.ts';
import { returnTo, Screen } from '#platform/shell/screen.tsx';
import { MissingRow } from '#platform/shell/unavailable.tsx';
import { IconButton } from '#ui/button.tsx';
import { DeleteButton } from '#ui/delete-button.tsx';

import { t } from '../translations.ts';
import { MeetingDetails } from './meeting-details.tsx';
import { MeetingForm } from './meeting-form.tsx';

const PANE_PROPS = { title: t('meeting'), parentHref: '/meetings', isDetailPane: true };

function MeetingPane({ meeting }: { meeting: Meeting }): ReactNode {
  const dispatch = useDispatch();
  const canEdit = useCanEdit(meetingKind, meeting.id) && meeting.plannedAt === null;
  const [isEditing, setIsEditing] = useState(false);
  const stopEditing = (): void => setIsEditing(false);
  useShownRow(meetingKind, meeting.id);

  async function deleteMeeting(): Promise<void> {
    if (await dispatch(meetingCommands.delete, { id: meeting.id })) returnTo('/meetings');
  }

  const actions = (
    <>
      <IconButton icon={Pencil} label={t('edit')} onPress={() => setIsEditing(true)} />
      <DeleteButton
        label={t('delete')}
        title={t('deleteTitle')}
        message={t('deleteMessage', { title: meeting.title })}
        onConfirm={() => void deleteMeeting()}
      />
    </>
  );

  return (
    <Screen {...PANE_PROPS} actions={canEdit && !isEditing && actions}>
      {isEditing ? (
        <MeetingForm meeting={meeting} onSaved={stopEditing} onCancel={stopEditing} />
      ) : (
        <MeetingDetails meeting={meeting} />
      )}
    </Screen>
  );
}

export function MeetingScreen(): ReactNode {
  const { meetingId } = useLocalSearchParams<{ meetingId: string }>();
  const { row: meeting, ...result } = useRow(meetingKind, meetingId);
  if (meeting) return <MeetingPane key={meeting.id} meeting={meeting} />;

  return meetingId === 'new' ? (
    <Screen {...PANE_PROPS} title={t('schedule')}>
      <MeetingForm
        onSaved={(id) => router.replace(`/meetings/${id}`)}
        onCancel={() => returnTo('/meetings')}
      />
    </Screen>
  ) : (
    <Screen {...PANE_PROPS}>
      <MissingRow result={result} />
    </Screen>
  );
}
