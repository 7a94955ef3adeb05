export { NewNoteRedirect } from './new-note-redirect.tsx';
export { NoNoteSelected } from './no-note-selected.tsx';
export { NoteListScreen } from './note-list-screen.tsx';
export { NoteScreen } from './note-screen.tsx';
