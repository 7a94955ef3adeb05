export { NewNoteRedirect } from './new-note-redirect.tsx';
export { NoNoteSelected, NoteListScreen } from './note-list-screen.tsx';
export { NoteScreen } from './note-screen.tsx';
