import { NOTES } from '@atrium/domain/notes/rows';
import type { ReactNode } from 'react';

import { getNotesComponent } from '#features/notes/lazy.ts';
import { ModuleLayout } from '#platform/shell/module-layout.tsx';

const NoteListScreen = getNotesComponent('NoteListScreen');

export default function NotesLayout(): ReactNode {
  return <ModuleLayout module={NOTES} sidebar={<NoteListScreen />} />;
}
