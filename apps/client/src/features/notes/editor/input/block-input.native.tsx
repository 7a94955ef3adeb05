import { type ReactNode, useEffect, useRef } from 'react';
import type { TextInput as NativeTextInput, TextInputKeyPressEvent } from 'react-native';

import { TextInput } from '#ui/text-input.tsx';

import { diffText, mapOffset } from '../text-change.ts';
import type { BlockInputProps } from './types.ts';

/** Android can report Backspace after the deletion that it caused, when the caret is already at the start. */
const KEY_EVENT_LAG_MS = 30;

/** On phones, a button never takes the focus. */
export const PRESERVE_FOCUS_PROPS: object = {};

export function BlockInput({ editor, block, caretRequest, ...props }: BlockInputProps): ReactNode {
  const inputRef = useRef<NativeTextInput>(null);
  const selection = useRef({ start: 0, end: 0 });
  const nativeText = useRef(block.text);
  const lastChangeTime = useRef(0);

  useEffect(() => {
    const input = inputRef.current;
    const previousText = nativeText.current;
    nativeText.current = block.text;

    function setSelection(start: number, end: number): void {
      selection.current = { start, end };
      input?.setSelection(start, end);
    }

    if (caretRequest) {
      input?.focus();
      setSelection(caretRequest.offset, caretRequest.offset);
      editor.clearCaretRequest();
    } else if (previousText !== block.text && input?.isFocused()) {
      const change = diffText(previousText, block.text);
      setSelection(mapOffset(selection.current.start, change), mapOffset(selection.current.end, change));
    }
  }, [editor, block, caretRequest]);

  function handleChangeText(text: string): void {
    nativeText.current = text;
    lastChangeTime.current = Date.now();
    editor.setText(block.id, text);
  }

  function handleKeyPress({ nativeEvent: { key } }: TextInputKeyPressEvent): void {
    const hasDeletedText = Date.now() - lastChangeTime.current < KEY_EVENT_LAG_MS;
    if (key === 'Backspace' && selection.current.end === 0 && !hasDeletedText) {
      editor.joinBlock(block.id, 'backward');
    }
  }

  return (
    <TextInput
      {...props}
      ref={inputRef}
      multiline
      scrollEnabled={false}
      submitBehavior={block.type === 'code' ? 'newline' : 'submit'}
      value={block.text}
      onChangeText={handleChangeText}
      onKeyPress={handleKeyPress}
      onSelectionChange={({ nativeEvent }) => {
        selection.current = nativeEvent.selection;
      }}
      onSubmitEditing={() => editor.replaceText(block.id, { ...selection.current, insertedText: '\n' })}
    />
  );
}
