import { taskKind } from '@atrium/domain/tasks/rows';
import { router, useGlobalSearchParams } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactNode } from 'react';

import { useRows } from '#platform/data/rows.ts';
import { useHasLevel } from '#platform/data/viewer.ts';
import { Screen } from '#platform/shell/screen.tsx';
import { EmptyResult } from '#platform/shell/unavailable.tsx';
import { Button, HeaderButton } from '#ui/button.tsx';
import { EmptyState } from '#ui/empty-state.tsx';
import { List } from '#ui/list.tsx';

import { TaskRow } from './task-row.tsx';
import { t } from './translations.ts';

const NEW_TASK_BUTTON = {
  variant: 'primary',
  icon: Plus,
  label: t('newTask'),
  onPress: (): void => router.navigate('/tasks/new'),
} as const;

export function TaskListScreen(): ReactNode {
  const { taskId } = useGlobalSearchParams<{ taskId?: string }>();
  const canCreate = useHasLevel('tasks', 'write');
  const result = useRows(taskKind, { orderBy: 'createdAt', direction: 'desc' });
  const openTasks = result.rows.filter((task) => task.column !== 'done');
  const doneTasks = result.rows.filter((task) => task.column === 'done');

  return (
    <Screen
      title={t('tasks')}
      subtitle={result.rows.length > 0 ? t('openCount', { count: openTasks.length }) : undefined}
      isLarge
      parentHref="/more"
      actions={canCreate && <HeaderButton {...NEW_TASK_BUTTON} />}
    >
      {result.rows.length > 0 ? (
        <List
          data={[...openTasks, ...doneTasks]}
          extraData={taskId}
          estimatedItemSize={48}
          renderItem={({ item: task }) => <TaskRow task={task} isSelected={task.id === taskId} />}
        />
      ) : (
        <EmptyResult result={result}>
          <EmptyState
            icon={SquareCheck}
            title={t('emptyTitle')}
            message={t('emptyMessage')}
            action={canCreate && <Button {...NEW_TASK_BUTTON} isLarge />}
          />
        </EmptyResult>
      )}
    </Screen>
  );
}
