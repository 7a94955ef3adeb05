import { setStringAsync } from 'expo-clipboard';

import { showToast } from '#ui/toast.tsx';

import { t } from '../translations.ts';
import type { NoteEditor } from './note-editor.ts';

export async function copySelection(editor: NoteEditor): Promise<boolean> {
  const isCopied = await setStringAsync(editor.getSelectedMarkdown());
  showToast({ message: t(isCopied ? 'copied' : 'copyFailed') });
  return isCopied;
}

/** Deletes the blocks only once the clipboard holds them. */
export async function cutSelection(editor: NoteEditor): Promise<void> {
  const { selection } = editor;
  if ((await copySelection(editor)) && editor.selection === selection) editor.replaceSelection('');
}
