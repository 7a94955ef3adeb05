import { taskCommands } from '@atrium/domain/tasks/commands';
import { type Task, taskKind } from '@atrium/domain/tasks/rows';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useDispatch } from '#platform/data/client.ts';
import { useCanEdit } from '#platform/data/viewer.ts';
import { UserAvatar } from '#platform/people/user-avatar.tsx';
import { Checkbox } from '#ui/checkbox.tsx';
import { Text } from '#ui/text.tsx';
import { createStyleHook } from '#ui/theme.tsx';
import { GUTTER } from '#ui/tokens.ts';
import { Touchable } from '#ui/touchable.tsx';

import { TaskDetails } from './task-summary.tsx';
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
    <View style={styles.row}>
      <View style={styles.checkbox}>
        <Checkbox
          label={t('markDone', { title: task.title })}
          isChecked={isDone}
          isDisabled={!canEdit}
          onChange={(isChecked) =>
            void dispatch(taskCommands.update, { id: task.id, column: isChecked ? 'done' : 'todo' })
          }
        />
      </View>
      <Touchable
        role="link"
        isSelected={isSelected}
        style={styles.link}
        onPress={() => router.navigate(`/tasks/${task.id}`)}
      >
        <View style={styles.content}>
          <Text
            color={isDone ? 'text3' : 'text'}
            numberOfLines={2}
            style={[styles.title, isDone && styles.done]}
          >
            {task.title}
          </Text>
          <TaskDetails task={task} today={today} />
        </View>
        <UserAvatar userId={task.assigneeId} size={24} />
      </Touchable>
    </View>
  );
}

const useStyles = createStyleHook(({ colors, isPhone, targetSize }) => ({
  row: { justifyContent: 'center', borderBottomWidth: 1, borderColor: colors.line },
  // Over the link, whose tint then spans the row.
  checkbox: { position: 'absolute', start: isPhone ? 4 : 8, zIndex: 1 },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: isPhone ? 52 : 44,
    paddingVertical: 8,
    paddingStart: targetSize + 12,
    paddingEnd: GUTTER,
  },
  content: isPhone ? { flex: 1 } : { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12 },
  title: isPhone ? {} : { flex: 1, minWidth: 0 },
  done: { textDecorationLine: 'line-through' },
}));
