import { taskCommands } from '@atrium/domain/tasks/commands';
import { taskReminders } from '@atrium/domain/tasks/reminders';

import { extendCommand, type StepContext } from '#platform/commands/steps';
import { createReminderScheduler } from '#platform/reminders/scheduler';

const { job, scheduleReminder } = createReminderScheduler(taskReminders);

function scheduleTaskReminder({ transaction, input }: StepContext<{ id: string }>): Promise<void> {
  return scheduleReminder(transaction, input.id);
}

export const reminderJob = job;

export const reminderSteps = [
  extendCommand(taskCommands.create, scheduleTaskReminder),
  extendCommand(taskCommands.update, scheduleTaskReminder),
  extendCommand(taskCommands.move, scheduleTaskReminder),
];
