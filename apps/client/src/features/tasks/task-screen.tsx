import { taskCommands } from '@atrium/domain/tasks/commands';
import { type Task, taskKind } from '@atrium/domain/tasks/rows';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { useDispatch } from '#platform/data/client.ts';
import { useRow } from '#platform/data/rows.ts';
import { useCanEdit } from '#platform/data/viewer.ts';
import { CopyLinkButton } from '#platform/links/copy-link.tsx';
import { useShownRow } from '#platform/presence/use-shown-row.ts';
import { returnTo, Screen } from '#platform/shell/screen.tsx';
import { MissingRow } from '#platform/shell/unavailable.tsx';
import { DeleteButton } from '#ui/delete-button.tsx';

import { TaskForm } from './task-form.tsx';
import { t } from './translations.ts';

function TaskActions({ task }: { task: Task }): ReactNode {
  const dispatch = useDispatch();

  async function deleteTask(): Promise<void> {
    if (await dispatch(taskCommands.delete, { id: task.id })) returnTo('/tasks');
  }

  return (
    <>
      <CopyLinkButton kind={taskKind} id={task.id} />
      <DeleteButton
        label={t('delete')}
        title={t('deleteTitle')}
        message={t('deleteMessage', { title: task.title })}
        onConfirm={() => void deleteTask()}
      />
    </>
  );
}

export function TaskScreen(): ReactNode {
  const { taskId } = useLocalSearchParams<{ taskId: string }>();
  const isNew = taskId === 'new';
  const { row: task, ...result } = useRow(taskKind, taskId);
  const canEdit = useCanEdit(taskKind, taskId);
  useShownRow(taskKind, taskId);

  return (
    <Screen
      title={t(isNew ? 'newTask' : 'task')}
      parentHref="/tasks"
      isDetailPane
      actions={task && canEdit && <TaskActions task={task} />}
    >
      {isNew || task ? <TaskForm key={taskId} task={task} /> : <MissingRow result={result} />}
    </Screen>
  );
}
