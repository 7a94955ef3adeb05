import { CALENDAR, eventKind } from '@atrium/domain/calendar/rows';
import { updateRow } from '@atrium/domain/engine/writes';
import { userDisabled } from '@atrium/domain/organisation/events';
import { sql } from 'kysely';

import { defineListener } from '#platform/jobs/job';
import { selectRecords } from '#platform/rows/select';

/** Only its organiser can cancel an event. Events without attendees are private, and stay with their owner. */
export const handOverEvents = defineListener(
  'calendar.handOver',
  userDisabled,
  ({ platform, workspaceId }, events) =>
    platform.runTransaction({ workspaceId, module: CALENDAR }, async (transaction) => {
      for (const { userId, successorId } of events) {
        if (successorId === null) continue;

        const records = await selectRecords(
          transaction,
          eventKind,
          sql`organiser_id = ${userId} and attendee_ids <> '{}' and (rule is not null or "end" > ${transaction.now})`,
        );
        await transaction.write(
          records.map(({ row }) =>
            updateRow(eventKind, row.id, {
              organiserId: successorId,
              attendeeIds: row.attendeeIds.filter((id) => id !== successorId),
            }),
          ),
        );
      }
    }),
);
