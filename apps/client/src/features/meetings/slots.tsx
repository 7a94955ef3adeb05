import type { ReactNode } from 'react';

import type { SlotFills } from '#platform/feature.ts';

import { useActiveSession } from './active-session.ts';
import { getMeetingsComponent } from './lazy.ts';

const MEETING_LINK = /\/link\/meeting\/([0-9a-f-]{36})/;

const MeetingCard = getMeetingsComponent('MeetingCard');
const SessionView = getMeetingsComponent('SessionView');

function LinkedMeetingCard({ body }: { body: string }): ReactNode {
  const meetingId = MEETING_LINK.exec(body)?.[1];
  return meetingId && <MeetingCard meetingId={meetingId} />;
}

function ActiveMeeting(): ReactNode {
  const { session } = useActiveSession();
  return session && <SessionView session={session} />;
}

export const meetingSlots: SlotFills = {
  'shell.overlay': ActiveMeeting,
  'conversation.actions': getMeetingsComponent('StartMeetingButton'),
  'message.cards': LinkedMeetingCard,
};
