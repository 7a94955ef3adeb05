import { createId } from '@atrium/domain/engine/ids';
import { noteCommands } from '@atrium/domain/notes/commands';
import { router } from 'expo-router';
import { type ReactNode, useEffect } from 'react';

import { useDispatch } from '#platform/data/client.ts';

/** `/notes/new` creates a note and opens it. */
export function NewNoteRedirect(): ReactNode {
  const dispatch = useDispatch();

  useEffect(() => {
    const id = createId();
    void dispatch(noteCommands.create, { id }).then((isQueued) =>
      router.replace(isQueued ? `/notes/${id}` : '/notes'),
    );
  }, [dispatch]);

  return null;
}
