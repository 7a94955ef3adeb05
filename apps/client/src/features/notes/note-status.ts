import { type Note, type NoteRevision, noteRevisionKind } from '@atrium/domain/notes/rows';

import { useRows } from '#platform/data/rows.ts';
import { useUserId } from '#platform/data/viewer.ts';
import { useUserName } from '#platform/people/directory.ts';

import { t } from './translations.ts';

/** The conflicts that replaced the user's text, newest first. All notes share one query, so a list fetches it once. */
export function useUnreadConflicts(noteId: string): NoteRevision[] {
  const { rows } = useRows(noteRevisionKind, { where: { authorId: useUserId(), isUnread: true } });
  return rows.filter((revision) => revision.noteId === noteId);
}

export function useSharingSummary({ ownerId, isShared }: Note): string {
  const name = useUserName(ownerId);
  return useUserId() === ownerId ? t(isShared ? 'shared' : 'private') : t('sharedBy', { name });
}
