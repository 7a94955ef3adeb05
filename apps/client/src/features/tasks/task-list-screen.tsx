import { taskKind, TASKS } from '@atrium/domain/tasks/rows';
import Plus from '@lucide/icons/icons/plus';
import SquareCheck from '@lucide/icons/icons/square-check';
import { router, useGlobalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { useRows } from '#platform/data/rows.ts';
import { useHasLevel } from '#platform/data/viewer.ts';
import { useRememberedView } from '#platform/shell/address-state.ts';
import { Screen } from '#platform/shell/screen.tsx';
import { EmptyResult } from '#platform/shell/unavailable.tsx';
import { Button, HeaderButton } from '#ui/button.tsx';
import { EmptyState } from '#ui/empty-state.tsx';
import { SegmentedControl } from '#ui/segmented-control.tsx';
import { useTheme } from '#ui/theme.tsx';
import { Toolbar } from '#ui/toolbar.tsx';

import { TaskBoard } from './task-board.tsx';
import { TaskList } from './task-list.tsx';
import { t } from './translations.ts';

const VIEWS = ['list', 'board'] as const;
const VIEW_OPTIONS = VIEWS.map((value) => ({ value, label: t(value) }));

const NEW_TASK_BUTTON = {
  variant: 'primary',
  icon: Plus,
  label: t('newTask'),
  onPress: (): void => router.navigate('/tasks/new'),
} as const;

export function TaskListScreen(): ReactNode {
  const { taskId } = useGlobalSearchParams<{ taskId?: string }>();
  const canCreate = useHasLevel(TASKS, 'write');
  const result = useRows(taskKind, { orderBy: 'createdAt', direction: 'desc' });
  const openTasks = result.rows.filter((task) => task.column !== 'done');
  const { isPhone } = useTheme();
  const [view, setView] = useRememberedView(TASKS, VIEWS, 'list');
  const TaskView = view === 'board' ? TaskBoard : TaskList;

  return (
    <Screen
      title={t('tasks')}
      subtitle={result.rows.length > 0 ? t('openCount', { count: openTasks.length }) : undefined}
      isLarge
      parentHref="/more"
      actions={canCreate && <HeaderButton {...NEW_TASK_BUTTON} />}
    >
      {result.rows.length > 0 ? (
        <>
          <Toolbar>
            <SegmentedControl
              label={t('view')}
              options={VIEW_OPTIONS}
              value={view}
              isWide={isPhone}
              onChange={setView}
            />
          </Toolbar>
          <TaskView tasks={result.rows} selectedId={taskId} />
        </>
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
