import { splitDue } from '@atrium/domain/tasks/due';
import type { Task } from '@atrium/domain/tasks/rows';

import { compareText } from '#ui/format.ts';

const GROUPS = ['overdue', 'dueToday', 'upcoming', 'noDueDate', 'done'] as const;

type Group = (typeof GROUPS)[number];

function getGroup({ column, due }: Task, today: string, timeZone: string): Group {
  const { date } = splitDue(due, timeZone);
  if (column === 'done') return 'done';
  if (date === null) return 'noDueDate';
  if (date === today) return 'dueToday';
  return date < today ? 'overdue' : 'upcoming';
}

/** Lists a heading and then the tasks of each group, the earliest due first. */
export function groupByDueDate(
  tasks: readonly Task[],
  today: string,
  timeZone: string,
): (Task | { id: Group })[] {
  const groupsByIndex = tasks.map((task) => getGroup(task, today, timeZone));

  return GROUPS.flatMap((group) => {
    const members = tasks
      .filter((_task, index) => groupsByIndex[index] === group)
      .sort((left, right) => compareText(left.due ?? '', right.due ?? ''));
    return members.length > 0 ? [{ id: group }, ...members] : [];
  });
}
