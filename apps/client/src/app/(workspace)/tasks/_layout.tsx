import { TASKS } from '@atrium/domain/tasks/rows';
import type { ReactNode } from 'react';

import { getTasksComponent } from '#features/tasks/lazy.ts';
import { ModuleLayout } from '#platform/shell/module-layout.tsx';

const TaskListScreen = getTasksComponent('TaskListScreen');

export default function TasksLayout(): ReactNode {
  return <ModuleLayout module={TASKS} main={<TaskListScreen />} />;
}
