import { dismissRevision } from '@atrium/domain/notes/commands';
import type { NoteRevision } from '@atrium/domain/notes/rows';

import { useDispatch } from '#platform/data/client.ts';

import { useUnreadConflicts } from '../note-status.ts';

/** Typing in one block at the same time causes a series of conflicts, which are dismissed together. */
export function useDismissConflicts(noteId: string): (revision: NoteRevision) => void {
  const dispatch = useDispatch();
  const conflicts = useUnreadConflicts(noteId);

  return (revision) => {
    for (const { id, position } of conflicts) {
      if (position === revision.position) void dispatch(dismissRevision, { id });
    }
  };
}
