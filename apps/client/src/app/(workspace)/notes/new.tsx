import { getNotesComponent } from '#features/notes/lazy.ts';

export default getNotesComponent('NewNoteRedirect');
