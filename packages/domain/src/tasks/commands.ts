import { defineCrudCommands } from '../engine/crud.ts';
import { requireReadable } from '../engine/references.ts';
import { userKind } from '../organisation/rows.ts';
import { taskFields, taskKind } from './rows.ts';

export const taskCommands = defineCrudCommands(taskKind, {
  fields: { ...taskFields, assigneeId: requireReadable(userKind).optional() },
  buildRow: ({ input, viewer, now }) => ({
    ...input,
    creatorId: viewer.userId,
    assigneeId: input.assigneeId ?? viewer.userId,
    createdAt: now,
  }),
});
