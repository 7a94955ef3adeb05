import { defineTranslations } from '@atrium/domain/engine/i18n';

export const t = defineTranslations('tasks', {
  tasks: 'Tasks',
  task: 'Task',
  newTask: 'New task',
  openCount: '{{count, number}} open',
  emptyTitle: 'No tasks yet',
  emptyMessage: 'Write down what needs doing, for yourself or a colleague.',
  markDone: 'Done: {{title}}',
  title: 'Title',
  description: 'Description',
  assignee: 'Assignee',
  create: 'Create task',
  save: 'Save',
  discard: 'Discard changes',
  delete: 'Delete task',
  deleteTitle: 'Delete this task?',
  deleteMessage: '“{{title}}” will be gone for everyone who has it.',
});
