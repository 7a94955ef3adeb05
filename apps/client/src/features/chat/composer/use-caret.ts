import { useState } from 'react';

import type { TextInputProps } from '#ui/text-input.tsx';

export interface Caret {
  readonly textBefore: string;
  /** Inserts at the caret, in place of the `replacedLength` characters before it. */
  readonly insertText: (insertion: string, replacedLength?: number) => void;
  readonly inputProps: Pick<TextInputProps, 'selection' | 'onSelectionChange' | 'onChangeText'>;
}

export function useCaret(text: string, setText: (text: string) => void, focusInput: () => void): Caret {
  // Unknown, and taken to be the end, until the input reports it.
  const [index, setIndex] = useState<number>();
  // The selection is controlled only after an insertion, since controlling it disturbs typing on Android.
  const [selection, setSelection] = useState<{ start: number; end: number }>();
  const textBefore = text.slice(0, index);

  return {
    textBefore,
    insertText(insertion, replacedLength = 0) {
      const head = textBefore.slice(0, textBefore.length - replacedLength) + insertion;
      setText(head + text.slice(textBefore.length));
      setIndex(head.length);
      setSelection({ start: head.length, end: head.length });
      focusInput();
    },
    inputProps: {
      selection,
      onSelectionChange({ nativeEvent }) {
        setIndex(nativeEvent.selection.end);
        setSelection(undefined);
      },
      onChangeText(newText) {
        setSelection(undefined);
        setText(newText);
      },
    },
  };
}
