import type { Task } from '@atrium/domain/tasks/rows';
import type { ReactNode } from 'react';

import { List } from '#ui/list.tsx';
import { Text } from '#ui/text.tsx';
import { GUTTER } from '#ui/tokens.ts';
import { useClock } from '#ui/use-clock.ts';

import { groupByDueDate } from './task-groups.ts';
import { TaskRow } from './task-row.tsx';
import { t } from './translations.ts';

const HEADING_STYLE = { paddingHorizontal: GUTTER, paddingTop: GUTTER, paddingBottom: 4 };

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
          <Text variant="label" weight={600} color="text2" style={HEADING_STYLE}>
            {t(item.id)}
          </Text>
        )
      }
    />
  );
}
