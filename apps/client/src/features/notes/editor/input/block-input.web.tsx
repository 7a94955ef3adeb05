import { type ReactNode, useEffect, useLayoutEffect, useRef } from 'react';
import type { TextInput as NativeTextInput, TextStyle } from 'react-native';

import { TextInput } from '#ui/text-input.tsx';

import { diffText, mapOffset } from '../text-change.ts';
import { findKeyAction } from './browser-key-actions.ts';
import { startMouseSelection } from './mouse-selection.web.ts';
import type { BlockInputProps } from './types.ts';

const AUTO_HEIGHT_STYLE = { fieldSizing: 'content' } as TextStyle;

/** Spread onto a view, it keeps a click on its buttons from taking the focus from the block. */
export const PRESERVE_FOCUS_PROPS: object = { onMouseDown: (event: MouseEvent) => event.preventDefault() };

/** The textarea is uncontrolled, because assigning its value moves the caret and cancels a composition. */
export function BlockInput({ editor, block, caretRequest, style, ...props }: BlockInputProps): ReactNode {
  const inputRef = useRef<NativeTextInput & HTMLTextAreaElement>(null);

  useLayoutEffect(() => {
    const input = inputRef.current;
    if (!input) return;

    if (input.value !== block.text) {
      const { selectionStart, selectionEnd, selectionDirection } = input;
      const change = diffText(input.value, block.text);
      input.value = block.text;
      if (document.activeElement === input) {
        input.setSelectionRange(
          mapOffset(selectionStart, change),
          mapOffset(selectionEnd, change),
          selectionDirection,
        );
      }
    }
    if (caretRequest) {
      input.setSelectionRange(caretRequest.offset, caretRequest.offset);
      input.focus();
      editor.clearCaretRequest();
    }
  }, [editor, block, caretRequest]);

  useEffect(() => {
    const input = inputRef.current;
    if (!input) return undefined;

    const controller = new AbortController();
    const options = { signal: controller.signal };
    // What is typed or pasted over selected blocks replaces this one's text, and the editor then deletes the others.
    const selectReplacedText = (): void => {
      if (editor.selection?.extendsByTap === false) input.select();
    };

    input.setAttribute('data-block-id', block.id);
    input.addEventListener('mousedown', (event) => startMouseSelection(editor, block.id, event), options);
    input.addEventListener('compositionstart', () => editor.buffer.setComposing(true), options);
    input.addEventListener('compositionend', () => editor.buffer.setComposing(false), options);
    for (const type of ['beforeinput', 'compositionstart']) {
      input.addEventListener(type, selectReplacedText, options);
    }
    return () => controller.abort();
  }, [editor, block.id]);

  return (
    <TextInput
      {...props}
      ref={inputRef}
      multiline
      style={[AUTO_HEIGHT_STYLE, style]}
      onChangeText={(text) => editor.setText(block.id, text)}
      onKeyPress={(event) => {
        const runAction = findKeyAction(editor, block, event.nativeEvent as unknown as KeyboardEvent);
        if (!runAction) return;

        event.preventDefault();
        runAction();
      }}
    />
  );
}
