import { updateRow } from '@atrium/domain/engine/writes';
import { taskKind } from '@atrium/domain/tasks/rows';

import { defineHandOver } from '#platform/organisation/hand-over';

/** Finished tasks keep their assignee, as history. */
export const handOverTasksListener = defineHandOver({
  kind: taskKind,
  userField: 'assigneeId',
  planWrites: ({ id, column }, { successorId }) =>
    column === 'done' ? [] : [updateRow(taskKind, id, { assigneeId: successorId })],
});
