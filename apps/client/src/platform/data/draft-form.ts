import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useRef } from 'react';
import { type FieldValues, type Path, type PathValue, useForm, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

import { t } from '#ui/translations.ts';

import { useHotkeys } from '../hotkeys/use-hotkeys.ts';
import { DRAFT_PREFIX, useClient } from './client.ts';

interface DraftFormOptions<TInput extends FieldValues, TOutput extends FieldValues> {
  /** Names the draft on the device, such as `task/new`. */
  readonly draftKey: string;
  readonly schema: z.ZodType<TOutput, TInput>;
  /** The stored values. Fields that the user has not touched follow them. */
  readonly values: TInput;
  /** `changes` holds only the edited fields, for an update command. Resolve to `true` once they are queued. */
  readonly onSave: (values: TOutput, changes: Partial<TOutput>) => Promise<boolean>;
  readonly onSaved?: () => void;
}

interface DraftForm<TInput extends FieldValues, TOutput> extends UseFormReturn<TInput, unknown, TOutput> {
  readonly isDirty: boolean;
  readonly saveForm: () => void;
  readonly discardDraft: () => void;
}

function pickFields<TValues extends FieldValues>(values: TValues, names: object): Partial<TValues> {
  return Object.fromEntries(Object.entries(values).filter(([name]) => name in names)) as Partial<TValues>;
}

/** A form whose edits stay on the device until they are saved or discarded, so leaving it loses nothing. */
export function useDraftForm<TInput extends FieldValues, TOutput extends FieldValues>({
  draftKey,
  schema,
  values,
  onSave,
  onSaved,
}: DraftFormOptions<TInput, TOutput>): DraftForm<TInput, TOutput> {
  const client = useClient();
  const isSavingRef = useRef(false);
  const key = `${DRAFT_PREFIX}${draftKey}`;
  const form = useForm<TInput, unknown, TOutput>({
    resolver: zodResolver(schema),
    values,
    resetOptions: { keepDirtyValues: true },
  });
  const {
    setValue,
    subscribe,
    formState: { dirtyFields },
  } = form;

  useEffect(() => {
    for (const [name, value] of Object.entries(client.replica.state.values[key] ?? {})) {
      setValue(name as Path<TInput>, value as PathValue<TInput, Path<TInput>>, { shouldDirty: true });
    }

    return subscribe({
      formState: { values: true, dirtyFields: true },
      callback: (state) => {
        const draft = pickFields(state.values, state.dirtyFields ?? {});
        client.setLocalValue(key, Object.keys(draft).length > 0 ? draft : null);
      },
    });
  }, [client, key, setValue, subscribe]);

  function resetForm(newValues: TInput): void {
    form.reset(newValues, { keepDirtyValues: false });
    client.setLocalValue(key, null);
  }

  const submitForm = form.handleSubmit(async (output) => {
    if (!(await onSave(output, pickFields(output, dirtyFields)))) return;

    resetForm(form.getValues());
    onSaved?.();
  });

  const isDirty = Object.keys(dirtyFields).length > 0;

  function saveForm(): void {
    // The form stays open until its command is stored, so a double click would create two rows.
    if (isSavingRef.current) return;

    isSavingRef.current = true;
    void submitForm().finally(() => (isSavingRef.current = false));
  }

  useHotkeys([isDirty && { keys: ['Mod+Enter'], label: t('save'), run: saveForm }]);

  return {
    ...form,
    isDirty,
    saveForm,
    discardDraft: () => resetForm(values),
  };
}
