import { compareRanks } from '@atrium/domain/engine/rank';
import { taskCommands } from '@atrium/domain/tasks/commands';
import { type Task, TASK_COLUMNS, TASKS } from '@atrium/domain/tasks/rows';
import { router } from 'expo-router';
import { type ReactNode, useCallback } from 'react';

import { useDispatch } from '#platform/data/client.ts';
import { useHasLevel } from '#platform/data/viewer.ts';
import { Board } from '#platform/lazy-board.ts';
import type { CardMove } from '#ui/board/types.ts';
import { useClock } from '#ui/use-clock.ts';

import { TaskSummary } from './task-summary.tsx';
import { t } from './translations.ts';

export function TaskBoard({ tasks, selectedId }: { tasks: readonly Task[]; selectedId?: string }): ReactNode {
  const dispatch = useDispatch();
  const today = useClock('date');
  const canWrite = useHasLevel(TASKS, 'write');
  const columns = TASK_COLUMNS.map((column) => {
    const cards = tasks.filter((task) => task.column === column).sort(compareRanks);
    return { id: column, title: t(column), summary: cards.length.toLocaleString(), cards };
  });

  const renderCard = useCallback((task: Task) => <TaskSummary task={task} today={today} />, [today]);

  function moveTask({ columnId, ...placement }: CardMove): void {
    void dispatch(taskCommands.move, { ...placement, column: columnId as Task['column'] });
  }

  function addTask(column: string): void {
    router.navigate({ pathname: '/tasks/new', params: { column } });
  }

  return (
    <Board
      columns={columns}
      renderCard={renderCard}
      selectedId={selectedId}
      onOpen={({ id }) => router.navigate(`/tasks/${id}`)}
      onMove={canWrite ? moveTask : undefined}
      onAdd={canWrite ? addTask : undefined}
    />
  );
}
