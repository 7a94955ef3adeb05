import { idField } from '@atrium/domain/engine/fields';
import { defineTranslations } from '@atrium/domain/engine/i18n';
import { userKind } from '@atrium/domain/organisation/rows';
import { taskCommands } from '@atrium/domain/tasks/commands';
import { taskKind } from '@atrium/domain/tasks/rows';
import { z } from 'zod';

import { extendCommand, type StepContext } from '#platform/commands/steps';
import { defineJob } from '#platform/jobs/job';
import { notifyFromRows } from '#platform/notify/notify-from-rows';

const t = defineTranslations('taskNotifications', { assigned: '{{name}} assigned this task to you.' });

export const notifyAssigneeJob = defineJob({
  name: 'tasks.notifyAssignee',
  payload: z.object({ id: idField, assigneeId: idField, actorId: idField }),
  run: (context, { id, assigneeId, actorId }) =>
    notifyFromRows(context, (rows) => {
      const task = rows.find(taskKind, id);
      if (task?.assigneeId !== assigneeId) return [];

      return [
        {
          link: { kind: taskKind.name, id },
          title: task.title,
          text: t('assigned', { name: rows.get(userKind, actorId).name }),
          recipients: [{ userId: assigneeId }],
        },
      ];
    }),
});

function enqueueNotification({
  transaction,
  viewer: { userId },
  input: { id, assigneeId },
}: StepContext<{ id: string; assigneeId?: string | undefined }>): void {
  if (assigneeId && assigneeId !== userId) {
    transaction.enqueueJob(notifyAssigneeJob, { id, assigneeId, actorId: userId });
  }
}

export const assignmentSteps = [
  extendCommand(taskCommands.create, enqueueNotification),
  extendCommand(taskCommands.update, enqueueNotification),
];
