import { splitDue } from '@atrium/domain/tasks/due';
import type { Task } from '@atrium/domain/tasks/rows';
import type { ReactNode } from 'react';

import { compareText } from '#ui/format.ts';
import { List } from '#ui/list.tsx';
import { Text } from '#ui/text.tsx';
import { GUTTER } from '#ui/tokens.ts';
import { useClock } from '#ui/use-clock.ts';

import { TaskRow } from './task-row.tsx';
import { t } from './translations.ts';

const GROUPS = ['overdue', 'dueToday', 'upcoming', 'noDueDate', 'done'] as const;
const HEADING_STYLE = { paddingHorizontal: GUTTER, paddingTop: GUTTER, paddingBottom: 4 };

function getGroup({ column, due }: Task, today: string, timeZone: string): (typeof GROUPS)[number] {
  const { date } = splitDue(due, timeZone);
  if (column === 'done') return 'done';
  if (date === null) return 'noDueDate';
  if (date === today) return 'dueToday';
  return date < today ? 'overdue' : 'upcoming';
}

export function TaskList({ tasks, selectedId }: { tasks: readonly Task[]; selectedId?: string }): ReactNode {
  const today = useClock('date');
  const timeZone = useClock('timeZone');
  const groupsByIndex = tasks.map((task) => getGroup(task, today, timeZone));
  const items = GROUPS.flatMap((group) => {
    const members = tasks
      .filter((_task, index) => groupsByIndex[index] === group)
      .sort((left, right) => compareText(left.due ?? '', right.due ?? ''));
    return members.length > 0 ? [{ id: group }, ...members] : [];
  });

  return (
    <List
      data={items}
      extraData={`${selectedId}/${today}`}
      estimatedItemSize={48}
      renderItem={({ item }) =>
        'title' in item ? (
          <TaskRow task={item} today={today} isSelected={item.id === selectedId} />
        ) : (
          <Text variant="label" weight={600} color="text2" style={HEADING_STYLE}>
            {t(item.id)}
          </Text>
        )
      }
    />
  );
}
