import { copyText } from '#ui/clipboard.ts';

import type { NoteEditor } from './note-editor.ts';

export function copySelection(editor: NoteEditor): Promise<boolean> {
  return copyText(editor.getSelectedMarkdown());
}

/** Deletes the blocks only once the clipboard holds them. */
export async function cutSelection(editor: NoteEditor): Promise<void> {
  const { selection } = editor;
  if ((await copySelection(editor)) && editor.selection === selection) editor.replaceSelection('');
}
