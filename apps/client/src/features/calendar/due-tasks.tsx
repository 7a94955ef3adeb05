import { taskCommands } from '@atrium/domain/tasks/commands';
import { type Task, taskKind } from '@atrium/domain/tasks/rows';
import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';

import { useDispatch } from '#platform/data/client.ts';
import { useCanEdit } from '#platform/data/viewer.ts';
import { getLinkHref } from '#platform/links/link-href.ts';
import { Checkbox } from '#ui/checkbox.tsx';
import { Column, Row } from '#ui/stack.tsx';
import { Text } from '#ui/text.tsx';
import { createStyleHook } from '#ui/theme.tsx';
import { RADIUS } from '#ui/tokens.ts';
import { Touchable } from '#ui/touchable.tsx';
import { useClock } from '#ui/use-clock.ts';

import { t } from './translations.ts';
import { useDueTasks } from './use-due-tasks.ts';

export function openTask({ id }: Task): void {
  router.navigate(getLinkHref({ kind: taskKind.name, id }));
}

export function isOverdue({ due }: Task, today: string): boolean {
  return due !== null && due < today;
}

export function DueTaskRow({ task, badge }: { task: Task; badge?: ReactNode }): ReactNode {
  const styles = useStyles();
  const dispatch = useDispatch();
  const canEdit = useCanEdit(taskKind, task.id);

  return (
    <Row>
      <Checkbox
        label={t('markDone', { title: task.title })}
        isChecked={false}
        isDisabled={!canEdit}
        onChange={() => void dispatch(taskCommands.update, { id: task.id, column: 'done' })}
      />
      <Touchable role="link" style={styles.link} onPress={() => openTask(task)}>
        <Text variant="label" color="text2" numberOfLines={2}>
          {task.title}
        </Text>
      </Touchable>
      {badge}
    </Row>
  );
}

export const DueTasks = memo(function DueTasks(): ReactNode {
  const styles = useStyles();
  const today = useClock('date');
  const dueTasks = useDueTasks();
  const groups = [
    { title: t('tasksDueToday'), tasks: dueTasks.filter(({ due }) => due === today) },
    { title: t('overdueTasks'), tasks: dueTasks.filter((task) => isOverdue(task, today)) },
  ];

  return groups
    .filter(({ tasks }) => tasks.length > 0)
    .map(({ title, tasks }) => (
      <Column key={title} style={styles.group}>
        <Text variant="label" weight={600} style={styles.title}>
          {title}
        </Text>
        {tasks.map((task) => (
          <DueTaskRow key={task.id} task={task} />
        ))}
      </Column>
    ));
});

const useStyles = createStyleHook(({ colors, targetSize }) => ({
  group: { paddingTop: 12, borderTopWidth: 1, borderColor: colors.line },
  title: { padding: 4 },
  link: { flex: 1, paddingEnd: 4, justifyContent: 'center', minHeight: targetSize, borderRadius: RADIUS.row },
}));
