import { eventKind } from '@atrium/domain/calendar/rows';
import { updateRow } from '@atrium/domain/engine/writes';
import { without } from 'es-toolkit';

import { defineHandOver } from '#platform/organisation/hand-over';

/** Only its organiser can cancel an event. Events without attendees are private, and stay with their owner. */
export const handOverEventsListener = defineHandOver({
  kind: eventKind,
  userField: 'organiserId',
  planWrites({ id, attendeeIds, rule, end }, { successorId, now }) {
    const isOver = rule === null && end <= now;
    if (isOver || attendeeIds.length === 0) return [];

    return [
      updateRow(eventKind, id, { organiserId: successorId, attendeeIds: without(attendeeIds, successorId) }),
    ];
  },
});
