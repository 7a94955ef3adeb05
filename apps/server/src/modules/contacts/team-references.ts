import { contactKind } from '@atrium/domain/contacts/rows';
import { updateRow } from '@atrium/domain/engine/writes';
import { teamDeleted } from '@atrium/domain/organisation/events';

import { defineListener } from '#platform/jobs/job';
import { updateMatchingRows } from '#platform/rows/matching-rows';

export const clearDeletedTeamsListener = defineListener(
  'contacts.clearDeletedTeams',
  teamDeleted,
  async (context, events) => {
    for (const { teamId } of events) {
      await updateMatchingRows(context, contactKind, { teamId }, ({ id }) => [
        updateRow(contactKind, id, { teamId: null }),
      ]);
    }
  },
);
