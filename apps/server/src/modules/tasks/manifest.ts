import { tasksDomain } from '@atrium/domain/tasks/module';

import type { ServerModule } from '#platform/module';

import { handOverTasksListener } from './hand-over.ts';
import { assignmentSteps, notifyAssigneeJob } from './notifications.ts';
import { reminderJob, reminderSteps } from './reminders.ts';

export const tasksModule: ServerModule = {
  domain: tasksDomain,
  migrations: new URL('./migrations/', import.meta.url),
  steps: [...reminderSteps, ...assignmentSteps],
  jobs: [handOverTasksListener, reminderJob, notifyAssigneeJob],
};
