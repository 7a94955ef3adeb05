import { deleteRow, updateRow, type Write } from '@atrium/domain/engine/writes';
import { meetingPlanCancelled, meetingPlanChanged } from '@atrium/domain/meetings/events';
import { type Meeting, meetingKind, MEETINGS } from '@atrium/domain/meetings/rows';

import { defineListener } from '#platform/jobs/job';
import type { WorkspaceContext } from '#platform/platform';

async function writeHostedMeetings<TPlan extends { meetingId: string; organiserId: string }>(
  { platform, workspaceId }: WorkspaceContext,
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

const applyPlanListener = defineListener('meetings.followPlan', meetingPlanChanged, (context, plans) =>
  writeHostedMeetings(context, plans, (meeting, { meetingId, organiserId, changedAt, title, ...fields }) => {
    if (meeting.plannedAt !== null && meeting.plannedAt > changedAt) return [];
    return [
      updateRow(meetingKind, meetingId, { ...fields, title: title || meeting.title, plannedAt: changedAt }),
    ];
  }),
);

const cancelPlanListener = defineListener('meetings.cancelPlan', meetingPlanCancelled, (context, plans) =>
  writeHostedMeetings(context, plans, (meeting) => [deleteRow(meetingKind, meeting.id)]),
);

export const planListeners = [applyPlanListener, cancelPlanListener];
