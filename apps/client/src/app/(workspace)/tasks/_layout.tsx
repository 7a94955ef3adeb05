import type { ReactNode } from 'react';

import { TaskListScreen } from '#features/tasks/task-list-screen.tsx';
import { ModuleLayout } from '#platform/shell/module-layout.tsx';

export default function TasksLayout(): ReactNode {
  return <ModuleLayout module="tasks" main={<TaskListScreen />} />;
}
