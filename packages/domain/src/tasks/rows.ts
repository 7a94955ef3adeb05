import { z } from 'zod';

import { restrictToUsers } from '../engine/access.ts';
import { createRequiredTextField, createTextField, idField, timestampField } from '../engine/fields.ts';
import { defineKind, type RowOf } from '../engine/kind.ts';
import { getTeamKey } from '../organisation/team-rows.ts';

export const TASKS = 'tasks';
export const TASK_COLUMNS = ['todo', 'doing', 'done'] as const;
export const MAX_CHECKLIST_ITEM_LENGTH = 500;

const checklistItemSchema = z.strictObject({
  text: createTextField(MAX_CHECKLIST_ITEM_LENGTH),
  isDone: z.boolean(),
});

export const taskFields = {
  title: createRequiredTextField(500, 'Enter a title.'),
  description: createTextField(20_000).default(''),
  column: z.enum(TASK_COLUMNS).default('todo'),
  checklist: z
    .array(checklistItemSchema)
    .overwrite((items) => items.filter((item) => item.text !== ''))
    .max(200, 'Use at most 200 items.')
    .default([]),
  /** A date without a time zone, which is the same day everywhere, or an instant. */
  due: z
    .union([z.iso.date(), timestampField], 'Enter a date, or a date and a time.')
    .meta({ columnType: 'text' })
    .nullable()
    .default(null),
  reminderAt: timestampField.nullable().default(null),
};

export function hasDueTime(due: string): boolean {
  return due.includes('T');
}

export const taskKind = defineKind({
  name: 'task',
  collection: 'tasks',
  module: TASKS,
  schema: z.object({
    id: idField,
    ...taskFields,
    creatorId: idField,
    assigneeId: idField,
    teamId: idField.nullable(),
    sortRank: z.number(),
    createdAt: timestampField,
  }),
  keyTypes: ['user', 'team'],
  getAccess({ creatorId, assigneeId, teamId }) {
    const keys = [
      ...restrictToUsers(creatorId, assigneeId).audience,
      ...(teamId ? [getTeamKey(teamId)] : []),
    ];
    return { audience: keys, editors: keys };
  },
  getSearchFacets: ({ due, column, assigneeId, teamId }) => ({
    // Noon in UTC is the same day in nearly every zone.
    at: due === null || hasDueTime(due) ? due : `${due}T12:00:00.000Z`,
    relatedIds: [assigneeId, teamId],
    details: { due, status: column },
  }),
  getSearchText: (task) => ({ title: task.title, body: task.description }),
});

export type Task = RowOf<typeof taskKind>;
