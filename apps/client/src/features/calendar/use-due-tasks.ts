import { splitDue } from '@atrium/domain/tasks/due';
import { type Task, taskKind } from '@atrium/domain/tasks/rows';
import { useMemo } from 'react';

import { useRows } from '#platform/data/rows.ts';
import { useUserId } from '#platform/data/viewer.ts';
import { useClock } from '#ui/use-clock.ts';

/** The person's open tasks that are due, each with `due` as a date in the device's zone. */
export function useDueTasks(): readonly Task[] {
  const { rows } = useRows(taskKind, { where: { assigneeId: useUserId() } });
  const timeZone = useClock('timeZone');

  return useMemo(
    () =>
      rows
        .filter((task) => task.due !== null && task.column !== 'done')
        .map((task) => ({ ...task, due: splitDue(task.due, timeZone).date })),
    [rows, timeZone],
  );
}
