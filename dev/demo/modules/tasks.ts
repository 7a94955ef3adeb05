import { taskCommands } from '@atrium/domain/tasks/commands';
import type { Task } from '@atrium/domain/tasks/rows';

import type { DemoContext, TeamKey } from '../context.ts';
import type { PersonKey } from '../people.ts';
import { getDate } from '../times.ts';

const TASKS: [title: string, assignee: PersonKey, column: Task['column'], dueDay: number, team?: TeamKey][] =
  [
    ['Confirm start date', 'maya', 'todo', 0],
    ['Review Priya’s quote', 'maya', 'todo', 0],
    ['Call Owen back', 'maya', 'todo', 0],
    ['Follow up with Tidemere Marine', 'maya', 'todo', -2],
    ['Submit expenses', 'maya', 'todo', 9],
    ['Answer Haldwick’s legal comments', 'maya', 'doing', 2],
    ['Send proposal, version 3', 'maya', 'done', -1],
    ['Survey the east depot', 'jonas', 'done', -1, 'sales'],
    ['Plan the night shift training', 'tomas', 'todo', 12, 'sales'],
    ['Update the price list', 'priya', 'doing', 5, 'sales'],
    ['Write up the door sensor fault', 'sam', 'doing', 1, 'support'],
    ['Order access points', 'elena', 'todo', 3, 'operations'],
    ['Print the new badges', 'noor', 'doing', 0, 'operations'],
  ];

export async function seedTasks({ users, getId }: DemoContext): Promise<void> {
  await users.maya.createRow(taskCommands.create, {
    title: 'Prepare the Northwind contract',
    description: 'Dana wants to sign before the end of the month.',
    column: 'doing',
    due: getDate(3),
    teamId: getId('sales'),
    checklist: [
      { text: 'Add the third depot', isDone: true },
      { text: 'Add the night shift training', isDone: false },
      { text: 'Get Priya’s approval', isDone: false },
    ],
  });

  for (const [title, assignee, column, dueDay, team] of TASKS) {
    const teamId = team && getId(team);
    await users[assignee].createRow(taskCommands.create, { title, column, due: getDate(dueDay), teamId });
  }
}
