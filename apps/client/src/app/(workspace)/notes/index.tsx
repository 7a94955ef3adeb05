import type { ReactNode } from 'react';

import { getNotesComponent } from '#features/notes/lazy.ts';
import { ModuleIndex } from '#platform/shell/module-layout.tsx';

const NoNoteSelected = getNotesComponent('NoNoteSelected');

export default function NotesIndex(): ReactNode {
  return <ModuleIndex placeholder={<NoNoteSelected />} />;
}
