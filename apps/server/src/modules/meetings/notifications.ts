import { defineTranslations } from '@atrium/domain/engine/i18n';
import { attendeesInvited } from '@atrium/domain/meetings/events';
import { meetingKind } from '@atrium/domain/meetings/rows';
import { userKind } from '@atrium/domain/organisation/rows';

import { defineNotifier } from '#platform/notify/notify-from-rows';

const t = defineTranslations('meetingNotifications', { invited: '{{name}} invited you to a meeting.' });

export const notifyAttendeesListener = defineNotifier(
  'meetings.notifyAttendees',
  attendeesInvited,
  (rows, { meetingId, userIds }) => {
    const meeting = rows.find(meetingKind, meetingId);
    if (!meeting) return [];

    return {
      link: { kind: meetingKind.name, id: meetingId },
      title: meeting.title,
      text: t('invited', { name: rows.get(userKind, meeting.hostId).name }),
      recipients: userIds.map((userId) => ({ userId })),
    };
  },
);
