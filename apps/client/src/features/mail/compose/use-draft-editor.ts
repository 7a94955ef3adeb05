import { saveDraft } from '@atrium/domain/mail/draft-commands';
import { useEffect, useEffectEvent, useRef } from 'react';

import { type AttachmentDraft, useAttachmentDraft } from '#platform/attachments/use-attachment-draft.ts';
import { DRAFT_PREFIX, useDispatch, useLocalValue } from '#platform/data/client.ts';

import { type DraftFields, toDraftContent } from './draft-fields.ts';

const AUTOSAVE_INTERVAL_MS = 5000;

interface DraftEditor {
  readonly fields: DraftFields;
  readonly pickedFiles: AttachmentDraft;
  readonly changeFields: (changes: Partial<DraftFields>) => void;
  /** Saves the edits now. Resolves to whether none is left unsaved. */
  readonly saveEdits: () => Promise<boolean>;
  /** Runs a command that stores `fields` in place of the next autosave. */
  readonly storeFields: (dispatchCommand: () => Promise<boolean>) => Promise<boolean>;
}

/** Keeps each keystroke on the device, and saves the draft at the first edit, every five seconds and on leaving. */
export function useDraftEditor(id: string, storedFields: DraftFields): DraftEditor {
  const dispatch = useDispatch();
  const pickedFiles = useAttachmentDraft(`mail/${id}`);
  const [edits, setEdits] = useLocalValue<DraftFields>(`${DRAFT_PREFIX}mail/${id}`);
  const lastSaveRef = useRef<{ fieldsJson: string; result: Promise<boolean> }>(undefined);
  const fields = edits ?? storedFields;

  function recordSave(savedFields: DraftFields, result: Promise<boolean>): Promise<boolean> {
    lastSaveRef.current = { fieldsJson: JSON.stringify(savedFields), result };
    return result;
  }

  function saveFields(newFields: DraftFields): Promise<boolean> {
    if (lastSaveRef.current?.fieldsJson === JSON.stringify(newFields)) return lastSaveRef.current.result;
    return recordSave(newFields, dispatch(saveDraft, { id, ...toDraftContent(newFields) }));
  }

  const saveEdits = async (): Promise<boolean> => !edits || saveFields(edits);
  const runAutosave = useEffectEvent(saveEdits);
  const closeEditor = useEffectEvent(async () => {
    if (await saveEdits()) setEdits(null);
  });
  const attachPickedFiles = useEffectEvent(() =>
    pickedFiles.submitAttachments(async (attachments) => {
      const newFields = { ...fields, attachments: [...fields.attachments, ...attachments] };
      setEdits(newFields);
      await saveFields(newFields);
      // The form holds them now, even if the save was refused.
      return true;
    }),
  );

  useEffect(() => {
    const timer = setInterval(() => void runAutosave(), AUTOSAVE_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      void closeEditor();
    };
  }, []);

  const hasPickedFiles = pickedFiles.attachments.length > 0 && !pickedFiles.isAdding;
  useEffect(() => {
    if (hasPickedFiles) void attachPickedFiles();
  }, [hasPickedFiles]);

  return {
    fields,
    pickedFiles,
    saveEdits,
    storeFields: (dispatchCommand) => recordSave(fields, dispatchCommand()),
    changeFields(changes) {
      const newFields = { ...fields, ...changes };
      setEdits(newFields);
      if (!edits) void saveFields(newFields);
    },
  };
}
