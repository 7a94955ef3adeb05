import { z } from 'zod';

import { restrictToUsers } from '../engine/access.ts';
import { createRequiredTextField, createTextField, idField, timestampField } from '../engine/fields.ts';
import { defineKind, type RowOf } from '../engine/kind.ts';

export const taskFields = {
  title: createRequiredTextField(500, 'Enter a title.'),
  description: createTextField(20_000).default(''),
  column: z.enum(['todo', 'doing', 'done']).default('todo'),
};

export const taskKind = defineKind({
  name: 'task',
  collection: 'tasks',
  module: 'tasks',
  schema: z.object({
    id: idField,
    ...taskFields,
    creatorId: idField,
    assigneeId: idField,
    createdAt: timestampField,
  }),
  getAccess: (task) => restrictToUsers(task.creatorId, task.assigneeId),
  getSearchText: (task) => ({ title: task.title, body: task.description }),
});

export type Task = RowOf<typeof taskKind>;
