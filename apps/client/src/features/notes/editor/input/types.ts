import type { TextInputProps } from '#ui/text-input.tsx';

import type { Block } from '../block-buffer.ts';
import type { NoteEditor } from '../note-editor.ts';
import type { Caret } from '../operations.ts';

export interface BlockInputProps extends Pick<
  TextInputProps,
  'aria-label' | 'placeholder' | 'readOnly' | 'style' | 'onFocus'
> {
  editor: NoteEditor;
  block: Block;
  caretRequest: Caret | undefined;
}
