import { reportFocus } from '@atrium/domain/notes/requests';
import { focusSignal } from '@atrium/domain/notes/signals';
import { createContext, useEffect, useState } from 'react';

import { useClient } from '#platform/data/client.ts';

import type { NoteEditor } from './editor/note-editor.ts';

const DEBOUNCE_MS = 200;
const HEARTBEAT_INTERVAL_MS = 5000;
const EXPIRY_MS = 3 * HEARTBEAT_INTERVAL_MS;

/** The id of the focused block, by the id of each other user. */
type Presence = Readonly<Record<string, string>>;

export const PresenceContext = createContext<Presence>({});

function useFocusReports(noteId: string, editor: NoteEditor, canEdit: boolean): void {
  const client = useClient();

  useEffect(() => {
    if (!canEdit) return undefined;
    let timer: ReturnType<typeof setTimeout> | undefined;

    function sendFocus(blockId: string | null): void {
      if (blockId !== null) timer = setTimeout(() => sendFocus(blockId), HEARTBEAT_INTERVAL_MS);
      if (client.status.connection !== 'online') return;

      // The next heartbeat or the expiry corrects a lost report.
      client.api.sendRequest(reportFocus, { noteId, blockId }).catch(() => undefined);
    }

    const unsubscribe = editor.store.subscribe(({ activeBlockId }, previous) => {
      if (activeBlockId === previous.activeBlockId) return;

      clearTimeout(timer);
      timer = setTimeout(() => sendFocus(activeBlockId ?? null), DEBOUNCE_MS);
    });
    return () => {
      unsubscribe();
      clearTimeout(timer);
      if (timer !== undefined) sendFocus(null);
    };
  }, [client, noteId, editor, canEdit]);
}

/** Reports the user's focused block, and returns those of the other users. */
export function useNotePresence(noteId: string, editor: NoteEditor, canEdit: boolean): Presence {
  const client = useClient();
  const [presence, setPresence] = useState<Presence>({});
  useFocusReports(noteId, editor, canEdit);

  useEffect(() => {
    const expiryTimers = new Map<string, ReturnType<typeof setTimeout>>();

    function setFocus(userId: string, blockId: string | null): void {
      clearTimeout(expiryTimers.get(userId));
      if (blockId !== null) {
        expiryTimers.set(
          userId,
          setTimeout(() => setFocus(userId, null), EXPIRY_MS),
        );
      }
      setPresence(({ [userId]: _previous, ...others }) =>
        blockId ? { ...others, [userId]: blockId } : others,
      );
    }

    const unsubscribe = client.onSignal(focusSignal, (focus, senderId) => {
      const isOtherUser = senderId !== null && senderId !== client.replica.viewer.userId;
      if (isOtherUser && focus.noteId === noteId) setFocus(senderId, focus.blockId);
    });
    return () => {
      unsubscribe();
      expiryTimers.forEach((timer) => clearTimeout(timer));
    };
  }, [client, noteId]);

  return presence;
}
