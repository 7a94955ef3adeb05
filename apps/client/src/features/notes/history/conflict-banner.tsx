import History from '@lucide/icons/icons/rotate-ccw-clock';
import X from '@lucide/icons/icons/x';
import type { ReactNode } from 'react';

import { useUserName } from '#platform/people/directory.ts';
import { Banner } from '#ui/banner.tsx';
import { IconButton } from '#ui/button.tsx';

import type { NoteEditor } from '../editor/note-editor.ts';
import { useUnreadConflicts } from '../note-status.ts';
import { t } from '../translations.ts';
import { RestoreButton } from './restore-button.tsx';
import { useDismissConflicts } from './use-dismiss-conflicts.ts';

export function ConflictBanner({ noteId, editor }: { noteId: string; editor: NoteEditor }): ReactNode {
  const dismissConflicts = useDismissConflicts(noteId);
  const [revision] = useUnreadConflicts(noteId);
  const name = useUserName(revision?.replacedById ?? '');
  if (!revision) return null;

  return (
    <Banner
      tone="warning"
      icon={History}
      title={t('conflictTitle')}
      message={t('conflictMessage', { name })}
      action={
        <>
          <RestoreButton revision={revision} editor={editor} />
          <IconButton icon={X} label={t('dismiss')} onPress={() => dismissConflicts(revision)} />
        </>
      }
    />
  );
}
