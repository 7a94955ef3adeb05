import { createId } from '@atrium/domain/engine/ids';
import { taskCommands } from '@atrium/domain/tasks/commands';
import type { Task } from '@atrium/domain/tasks/rows';
import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';

import { useDispatch } from '#platform/data/client.ts';
import { useDraftForm } from '#platform/data/draft-form.ts';
import { useHasLevel, useUserId } from '#platform/data/viewer.ts';
import { PersonField } from '#platform/people/person-field.tsx';
import { returnTo } from '#platform/shell/screen.tsx';
import { Button } from '#ui/button.tsx';
import { FormTextField } from '#ui/form-text-field.tsx';
import { FormScrollView } from '#ui/keyboard.ts';
import { Column } from '#ui/stack.tsx';
import { GUTTER } from '#ui/tokens.ts';

import { t } from './translations.ts';

const formSchema = taskCommands.create.input.pick({ title: true, description: true, assigneeId: true });

/** Edits `task`, or without one, creates a task. */
export function TaskForm({ task }: { task?: Task }): ReactNode {
  const dispatch = useDispatch();
  const userId = useUserId();
  const isReadOnly = !useHasLevel('tasks', 'write');

  const { control, isDirty, saveForm, discardDraft } = useDraftForm({
    draftKey: `task/${task?.id ?? 'new'}`,
    schema: formSchema,
    values: {
      title: task?.title ?? '',
      description: task?.description ?? '',
      assigneeId: task?.assigneeId ?? userId,
    },
    onSave: (values, changes) =>
      task
        ? dispatch(taskCommands.update, { id: task.id, ...changes })
        : dispatch(taskCommands.create, { id: createId(), ...values }),
    onSaved: () => returnTo('/tasks'),
  });

  return (
    <FormScrollView>
      <Column gap={GUTTER} padding={GUTTER}>
        <FormTextField
          control={control}
          name="title"
          label={t('title')}
          autoFocus={!task}
          readOnly={isReadOnly}
          onSubmitEditing={saveForm}
        />
        <FormTextField
          control={control}
          name="description"
          label={t('description')}
          multiline
          readOnly={isReadOnly}
        />
        <Controller
          control={control}
          name="assigneeId"
          render={({ field }) => (
            <PersonField
              label={t('assignee')}
              userId={field.value}
              isDisabled={isReadOnly}
              onChange={field.onChange}
            />
          )}
        />
        {!isReadOnly && (
          <Button variant="primary" isLarge label={t(task ? 'save' : 'create')} onPress={saveForm} />
        )}
        {isDirty && <Button variant="quiet" label={t('discard')} onPress={discardDraft} />}
      </Column>
    </FormScrollView>
  );
}
