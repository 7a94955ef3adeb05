import { defineTranslations } from '@atrium/domain/engine/i18n';
import { deleteRow, updateRow, type Write } from '@atrium/domain/engine/writes';
import { attendeesInvited, meetingPlanCancelled, meetingPlanChanged } from '@atrium/domain/meetings/events';
import { type Meeting, meetingKind, MEETINGS } from '@atrium/domain/meetings/rows';
import { userDisabled } from '@atrium/domain/organisation/events';

import { queryBuilder } from '#platform/db/connection';
import { defineListener, type JobContext } from '#platform/jobs/job';
import { sendNotifications } from '#platform/notify/send-notifications';

declare module '#platform/db/tables' {
  interface Tables {
    meetings: RowTable<Meeting>;
  }
}

const t = defineTranslations('meetingNotifications', { invited: '{{name}} invited you to a meeting.' });

async function writeHostedMeetings<TPlan extends { meetingId: string; organiserId: string }>(
  { platform, workspaceId }: JobContext,
  plans: readonly TPlan[],
  planWrites: (meeting: Meeting, plan: TPlan) => Write[],
): Promise<void> {
  await platform.runTransaction({ workspaceId, module: MEETINGS }, async (transaction) => {
    for (const plan of plans) {
      const meeting = await transaction.read((rows) => rows.find(meetingKind, plan.meetingId));
      if (meeting?.hostId === plan.organiserId) await transaction.write(planWrites(meeting, plan));
    }
  });
}

const followPlan = defineListener('meetings.followPlan', meetingPlanChanged, (context, plans) =>
  writeHostedMeetings(context, plans, (meeting, { meetingId, organiserId, changedAt, title, ...fields }) => {
    if (meeting.plannedAt !== null && meeting.plannedAt > changedAt) return [];
    return [
      updateRow(meetingKind, meetingId, { ...fields, title: title || meeting.title, plannedAt: changedAt }),
    ];
  }),
);

const cancelPlan = defineListener('meetings.cancelPlan', meetingPlanCancelled, (context, plans) =>
  writeHostedMeetings(context, plans, (meeting) => [deleteRow(meetingKind, meeting.id)]),
);

const notifyAttendees = defineListener(
  'meetings.notifyAttendees',
  attendeesInvited,
  async (context, events) => {
    const meetings = await context.platform.database.readSnapshot(context.workspaceId, (connection) =>
      connection.query(
        queryBuilder
          .selectFrom('meetings')
          .innerJoin('users', 'users.id', 'meetings.hostId')
          .select(['meetings.id', 'meetings.title', 'users.name'])
          .where((where) =>
            where('meetings.id', '=', where.fn.any(where.val(events.map((event) => event.meetingId)))),
          ),
      ),
    );
    const meetingsById = new Map(meetings.map((meeting) => [meeting.id, meeting]));

    await sendNotifications(
      context,
      events.flatMap(({ meetingId, userIds }) => {
        const meeting = meetingsById.get(meetingId);
        if (!meeting) return [];

        return {
          link: { kind: meetingKind.name, id: meetingId },
          title: meeting.title,
          text: t('invited', { name: meeting.name }),
          recipients: userIds.map((userId) => ({ userId })),
        };
      }),
    );
  },
);

/** Without a host, no one could admit a meeting's guests. */
const handOverMeetings = defineListener(
  'meetings.handOver',
  userDisabled,
  ({ platform, workspaceId }, events) =>
    platform.runTransaction({ workspaceId, module: MEETINGS }, async (transaction) => {
      for (const { userId, successorId } of events) {
        if (successorId === null) continue;

        const meetings = await transaction.read((rows) =>
          rows.list(meetingKind, { hostId: userId, endsAt: { gte: transaction.now } }),
        );
        await transaction.write(
          meetings.map(({ id }) => updateRow(meetingKind, id, { hostId: successorId })),
        );
      }
    }),
);

export const meetingListeners = [followPlan, cancelPlan, notifyAttendees, handOverMeetings];
