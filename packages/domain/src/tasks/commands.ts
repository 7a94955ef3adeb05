import { z } from 'zod';

import { defineCommand } from '../engine/command.ts';
import { defineCrudCommands } from '../engine/crud.ts';
import { getLastRank, neighbourFields, rankRow } from '../engine/rank.ts';
import { requireEditable, requireReadable } from '../engine/references.ts';
import { updateRow } from '../engine/writes.ts';
import { userKind } from '../organisation/rows.ts';
import { teamKind } from '../organisation/team-rows.ts';
import { TASK_COLUMNS, taskFields, taskKind, TASKS } from './rows.ts';

export const taskCommands = {
  ...defineCrudCommands(taskKind, {
    fields: {
      ...taskFields,
      assigneeId: requireReadable(userKind).optional(),
      teamId: requireReadable(teamKind).nullable().default(null),
    },
    buildRow: ({ input, viewer, now }) => ({
      ...input,
      creatorId: viewer.userId,
      assigneeId: input.assigneeId ?? viewer.userId,
      sortRank: getLastRank(now),
      createdAt: now,
    }),
  }),

  move: defineCommand({
    name: 'task.move',
    summary: 'Moves one task to a position in a column of the board.',
    module: TASKS,
    input: z.strictObject({
      id: requireEditable(taskKind),
      column: z.enum(TASK_COLUMNS),
      ...neighbourFields,
    }),
    apply(context) {
      const { id, column } = context.input;
      return [updateRow(taskKind, id, { column }), ...rankRow(taskKind, { column }, context)];
    },
  }),
};
