import { meetingCommands } from '@atrium/domain/meetings/commands';
import { type Meeting, meetingKind } from '@atrium/domain/meetings/rows';
import Pencil from '@lucide/icons/icons/pencil';
import Trash from '@lucide/icons/icons/trash';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { useDispatch } from '#platform/data/client.ts';
import { useRow } from '#platform/data/rows.ts';
import { useCanEdit } from '#platform/data/viewer.ts';
import { useShownRow } from '#platform/presence/use-shown-row.ts';
import { returnTo, Screen } from '#platform/shell/screen.tsx';
import { MissingRow } from '#platform/shell/unavailable.tsx';
import { IconButton } from '#ui/button.tsx';
import { ConfirmDialog } from '#ui/confirm-dialog.tsx';

import { t } from '../translations.ts';
import { MeetingDetails } from './meeting-details.tsx';
import { MeetingForm } from './meeting-form.tsx';

const PANE_PROPS = { title: t('meeting'), parentHref: '/meetings', isDetailPane: true };

function MeetingPane({ meeting }: { meeting: Meeting }): ReactNode {
  const dispatch = useDispatch();
  const canEdit = useCanEdit(meetingKind, meeting.id) && meeting.plannedAt === null;
  const [mode, setMode] = useState<'viewing' | 'editing' | 'deleting'>('viewing');
  const showDetails = (): void => setMode('viewing');
  useShownRow(meetingKind, meeting.id);

  async function deleteMeeting(): Promise<void> {
    if (await dispatch(meetingCommands.delete, { id: meeting.id })) returnTo('/meetings');
  }

  const actions = (
    <>
      <IconButton icon={Pencil} label={t('edit')} onPress={() => setMode('editing')} />
      <IconButton icon={Trash} label={t('delete')} onPress={() => setMode('deleting')} />
    </>
  );

  return (
    <Screen {...PANE_PROPS} actions={canEdit && mode !== 'editing' && actions}>
      {mode === 'editing' ? (
        <MeetingForm meeting={meeting} onSaved={showDetails} onCancel={showDetails} />
      ) : (
        <MeetingDetails meeting={meeting} />
      )}
      {mode === 'deleting' && (
        <ConfirmDialog
          title={t('deleteTitle')}
          message={t('deleteMessage', { title: meeting.title })}
          confirmLabel={t('delete')}
          onConfirm={() => void deleteMeeting()}
          onClose={showDetails}
        />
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
