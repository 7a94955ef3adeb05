import { getDeviceTimeZone } from '@atrium/domain/engine/wall-clock';
import { splitDue } from '@atrium/domain/tasks/due';
import type { Task } from '@atrium/domain/tasks/rows';
import Bell from '@lucide/icons/icons/bell';
import ListChecks from '@lucide/icons/icons/list-checks';
import Users from '@lucide/icons/icons/users';
import { memo, type ReactNode } from 'react';

import { UserAvatar } from '#platform/people/user-avatar.tsx';
import { formatShortDate, formatTime } from '#ui/format.ts';
import { Icon } from '#ui/icon.tsx';
import { Row } from '#ui/stack.tsx';
import { Text } from '#ui/text.tsx';
import type { ColorName } from '#ui/tokens.ts';

import { t } from './translations.ts';

function describeDue(due: string, today: string, isDone: boolean): { text: string; color: ColorName } {
  const { date, time } = splitDue(due, getDeviceTimeZone());
  const timeSuffix = time === null ? '' : `, ${formatTime(due)}`;
  const text = `${formatShortDate(`${date}T12:00:00`)}${timeSuffix}`;
  if (isDone || date === null || date > today) return { text, color: 'text3' };

  return date === today
    ? { text: `${t('dueToday')}${timeSuffix}`, color: 'warning' }
    : { text: t('overdueSince', { date: text }), color: 'danger' };
}

interface TaskProps {
  task: Task;
  today: string;
}

/** The due date, the checklist's progress, and marks for a reminder and a team. */
export function TaskDetails({ task, today }: TaskProps): ReactNode {
  const due = task.due && describeDue(task.due, today, task.column === 'done');
  const doneCount = task.checklist.filter((item) => item.isDone).length;

  return (
    <Row gap={8}>
      {due ? (
        <Text variant="caption" color={due.color}>
          {due.text}
        </Text>
      ) : null}
      {task.checklist.length > 0 && (
        <Row gap={4}>
          <Icon glyph={ListChecks} size={12} color="text3" />
          <Text variant="caption" color="text3">{`${doneCount}/${task.checklist.length}`}</Text>
        </Row>
      )}
      {task.reminderAt !== null && <Icon glyph={Bell} size={12} color="text3" />}
      {task.teamId !== null && <Icon glyph={Users} size={12} color="text3" />}
    </Row>
  );
}

export const TaskSummary = memo(function TaskSummary({ task, today }: TaskProps): ReactNode {
  return (
    <Row gap={12} justify="space-between">
      <TaskDetails task={task} today={today} />
      <UserAvatar userId={task.assigneeId} size={24} />
    </Row>
  );
});
