import { taskCommands } from '@atrium/domain/tasks/commands';
import { type Task, taskKind } from '@atrium/domain/tasks/rows';
import { useLocalSearchParams } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';

import { useDispatch } from '#platform/data/client.ts';
import { useRow } from '#platform/data/rows.ts';
import { useCanEdit } from '#platform/data/viewer.ts';
import { useShownRow } from '#platform/presence/use-shown-row.ts';
import { returnTo, Screen } from '#platform/shell/screen.tsx';
import { MissingRow } from '#platform/shell/unavailable.tsx';
import { IconButton } from '#ui/button.tsx';
import { ConfirmDialog } from '#ui/confirm-dialog.tsx';

import { TaskForm } from './task-form.tsx';
import { t } from './translations.ts';

function DeleteTaskButton({ task }: { task: Task }): ReactNode {
  const dispatch = useDispatch();
  const [isConfirming, setIsConfirming] = useState(false);

  async function deleteTask(): Promise<void> {
    if (await dispatch(taskCommands.delete, { id: task.id })) returnTo('/tasks');
  }

  return (
    <>
      <IconButton icon={Trash} label={t('delete')} onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmDialog
          title={t('deleteTitle')}
          message={t('deleteMessage', { title: task.title })}
          confirmLabel={t('delete')}
          onConfirm={() => void deleteTask()}
          onClose={() => setIsConfirming(false)}
        />
      )}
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
      actions={task && canEdit && <DeleteTaskButton task={task} />}
    >
      {isNew || task ? <TaskForm key={taskId} task={task} /> : <MissingRow result={result} />}
    </Screen>
  );
}
