import { updateRow } from '@atrium/domain/engine/writes';
import { meetingKind } from '@atrium/domain/meetings/rows';

import { defineHandOver } from '#platform/organisation/hand-over';

/** Without a host, no one could admit a meeting's guests. */
export const handOverMeetingsListener = defineHandOver({
  kind: meetingKind,
  userField: 'hostId',
  planWrites: ({ id, endsAt }, { successorId, now }) =>
    endsAt < now ? [] : [updateRow(meetingKind, id, { hostId: successorId })],
});
