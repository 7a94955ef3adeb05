export { NoNoteSelected, NoteListScreen } from './note-list-screen.tsx';
export { NoteScreen } from './note-screen.tsx';
