import type { Task } from '@atrium/domain/tasks/rows';
import type { ReactNode } from 'react';

import { GroupHeading } from '#ui/group-heading.tsx';
import { List } from '#ui/list.tsx';
import { useClock } from '#ui/use-clock.ts';

import { groupByDueDate } from './task-groups.ts';
import { TaskRow } from './task-row.tsx';
import { t } from './translations.ts';

export function TaskList({ tasks, selectedId }: { tasks: readonly Task[]; selectedId?: string }): ReactNode {
  const today = useClock('date');
  const timeZone = useClock('timeZone');

  return (
    <List
      data={groupByDueDate(tasks, today, timeZone)}
      extraData={`${selectedId}/${today}`}
      estimatedItemSize={48}
      renderItem={({ item }) =>
        'title' in item ? (
          <TaskRow task={item} today={today} isSelected={item.id === selectedId} />
        ) : (
          <GroupHeading title={t(item.id)} />
        )
      }
    />
  );
}
