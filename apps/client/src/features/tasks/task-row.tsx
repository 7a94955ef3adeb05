import { taskCommands } from '@atrium/domain/tasks/commands';
import { type Task, taskKind } from '@atrium/domain/tasks/rows';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useDispatch } from '#platform/data/client.ts';
import { useCanEdit } from '#platform/data/viewer.ts';
import { Checkbox } from '#ui/checkbox.tsx';
import { Row } from '#ui/stack.tsx';
import { Text } from '#ui/text.tsx';
import { createStyleHook } from '#ui/theme.tsx';
import { GUTTER } from '#ui/tokens.ts';
import { Touchable } from '#ui/touchable.tsx';

import { TaskSummary } from './task-summary.tsx';
import { t } from './translations.ts';

export function TaskRow({
  task,
  today,
  isSelected,
}: {
  task: Task;
  today: string;
  isSelected: boolean;
}): ReactNode {
  const styles = useStyles();
  const dispatch = useDispatch();
  const canEdit = useCanEdit(taskKind, task.id);
  const isDone = task.column === 'done';

  return (
    <Row style={[styles.row, isSelected && styles.selected]}>
      <Checkbox
        label={t('markDone', { title: task.title })}
        isChecked={isDone}
        isDisabled={!canEdit}
        onChange={(isChecked) =>
          void dispatch(taskCommands.update, { id: task.id, column: isChecked ? 'done' : 'todo' })
        }
      />
      <Touchable role="link" style={styles.link} onPress={() => router.navigate(`/tasks/${task.id}`)}>
        <Text
          color={isDone ? 'text3' : 'text'}
          numberOfLines={2}
          style={[styles.title, isDone && styles.done]}
        >
          {task.title}
        </Text>
        <TaskSummary task={task} today={today} />
      </Touchable>
    </Row>
  );
}

const useStyles = createStyleHook(({ colors, isPhone }) => ({
  row: { paddingStart: isPhone ? 4 : 10, borderBottomWidth: 1, borderColor: colors.line },
  selected: { backgroundColor: colors.accentSoft },
  link: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: isPhone ? 52 : 44,
    padding: 6,
    paddingEnd: GUTTER,
  },
  title: { flex: 1 },
  done: { textDecorationLine: 'line-through' },
}));
