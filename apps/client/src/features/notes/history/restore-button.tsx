import type { NoteRevision } from '@atrium/domain/notes/rows';
import type { ReactNode } from 'react';

import { Button } from '#ui/button.tsx';

import type { NoteEditor } from '../editor/note-editor.ts';
import { t } from '../translations.ts';
import { useDismissConflicts } from './use-dismiss-conflicts.ts';

export interface RevisionProps {
  revision: NoteRevision;
  editor: NoteEditor;
  onRestored?: () => void;
}

export function RestoreButton({ revision, editor, onRestored }: RevisionProps): ReactNode {
  const dismissConflicts = useDismissConflicts(revision.noteId);

  function restoreRevision(): void {
    editor.restoreRevision(revision);
    dismissConflicts(revision);
    onRestored?.();
  }

  return <Button variant="link" label={t('bringBack')} onPress={restoreRevision} />;
}
