import { defineTranslations } from '../engine/i18n.ts';
import type { ReminderSource } from '../reminders/reminder.ts';
import { type Task, taskKind } from './rows.ts';

const t = defineTranslations('taskReminders', { text: 'Task reminder' });

export const taskReminders: ReminderSource<Task> = {
  kind: taskKind,
  listReminders({ reminderAt, column, assigneeId, title }, after) {
    if (reminderAt === null || reminderAt <= after || column === 'done') return [];
    return [{ at: reminderAt, userIds: [assigneeId], title, text: t('text') }];
  },
};
