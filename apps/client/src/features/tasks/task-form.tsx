import { createId } from '@atrium/domain/engine/ids';
import { teamKind } from '@atrium/domain/organisation/team-rows';
import { taskCommands } from '@atrium/domain/tasks/commands';
import { type Task, TASK_COLUMNS, TASKS } from '@atrium/domain/tasks/rows';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';

import { useDispatch } from '#platform/data/client.ts';
import { useDraftForm } from '#platform/data/draft-form.ts';
import { useHasLevel, useUserId } from '#platform/data/viewer.ts';
import { PersonField } from '#platform/people/person-field.tsx';
import { RowPickerField } from '#platform/pickers/row-picker.tsx';
import { returnTo } from '#platform/shell/screen.tsx';
import { Slot } from '#platform/slot.tsx';
import { FormLayout } from '#ui/form-layout.tsx';
import { FormTextField } from '#ui/form-text-field.tsx';
import { SelectField } from '#ui/select-field.tsx';

import { ChecklistField } from './checklist-field.tsx';
import { DueField } from './due-field.tsx';
import { t } from './translations.ts';

const DEFAULT_REMINDER_TIME = '09:00';
const COLUMN_OPTIONS = TASK_COLUMNS.map((value) => ({ value, label: t(value) }));

const formSchema = taskCommands.create.input.omit({ id: true });

function closeTask(): void {
  returnTo('/tasks');
}

/** Edits `task`, or without one, creates a task. */
export function TaskForm({ task }: { task?: Task }): ReactNode {
  const dispatch = useDispatch();
  const { column = 'todo' } = useLocalSearchParams<{ column?: Task['column'] }>();
  const userId = useUserId();
  const isReadOnly = !useHasLevel(TASKS, 'write');

  const form = useDraftForm({
    draftKey: `task/${task?.id ?? 'new'}`,
    schema: formSchema,
    values: {
      title: task?.title ?? '',
      description: task?.description ?? '',
      assigneeId: task?.assigneeId ?? userId,
      column: task?.column ?? column,
      checklist: task?.checklist ?? [],
      due: task?.due ?? null,
      reminderAt: task?.reminderAt ?? null,
      teamId: task?.teamId ?? null,
    },
    onSave: (values, changes) =>
      task
        ? dispatch(taskCommands.update, { id: task.id, ...changes })
        : dispatch(taskCommands.create, { id: createId(), ...values }),
    onSaved: closeTask,
  });
  const { control, saveForm } = form;

  return (
    <FormLayout
      form={form}
      submitLabel={task ? undefined : t('create')}
      isReadOnly={isReadOnly}
      onCancel={closeTask}
    >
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
      {task && <Slot name="message.cards" body={task.description} />}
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
      <Controller
        control={control}
        name="column"
        render={({ field }) => (
          <SelectField
            label={t('status')}
            options={COLUMN_OPTIONS}
            value={field.value}
            isDisabled={isReadOnly}
            onChange={field.onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="due"
        render={({ field }) => (
          <DueField
            dateLabel={t('due')}
            timeLabel={t('dueTime')}
            value={field.value ?? null}
            isDisabled={isReadOnly}
            onChange={field.onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="reminderAt"
        render={({ field }) => (
          <DueField
            dateLabel={t('reminder')}
            timeLabel={t('reminderTime')}
            defaultTime={DEFAULT_REMINDER_TIME}
            value={field.value ?? null}
            isDisabled={isReadOnly}
            onChange={field.onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="checklist"
        render={({ field, fieldState }) => (
          <ChecklistField
            items={field.value ?? []}
            error={fieldState.error?.message}
            isDisabled={isReadOnly}
            onChange={field.onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="teamId"
        render={({ field }) => (
          <RowPickerField
            kind={teamKind}
            label={t('team')}
            hint={t('teamHint')}
            selectedId={field.value}
            isDisabled={isReadOnly}
            onSelect={field.onChange}
            onClear={() => field.onChange(null)}
          />
        )}
      />
    </FormLayout>
  );
}
