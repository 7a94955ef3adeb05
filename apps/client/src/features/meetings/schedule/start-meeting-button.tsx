import { conversationKind } from '@atrium/domain/chat/rows';
import { MEETINGS } from '@atrium/domain/meetings/rows';
import Video from '@lucide/icons/icons/video';
import type { ReactNode } from 'react';

import { useRow } from '#platform/data/rows.ts';
import { useCanEdit, useHasLevel } from '#platform/data/viewer.ts';
import { IconButton } from '#ui/button.tsx';

import { t } from '../translations.ts';
import { useStartMeeting } from './use-start-meeting.ts';

export function StartMeetingButton({ conversationId }: { conversationId: string }): ReactNode {
  const { row: conversation } = useRow(conversationKind, conversationId);
  const canPost = useCanEdit(conversationKind, conversationId);
  const canHost = useHasLevel(MEETINGS, 'write');
  const buttonProps = useStartMeeting(conversation);

  return (
    conversation &&
    canPost &&
    canHost && <IconButton {...buttonProps} icon={Video} label={t('startMeeting')} />
  );
}
