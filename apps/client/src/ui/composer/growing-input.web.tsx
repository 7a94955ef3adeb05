import type { ReactNode } from 'react';
import type { TextInputKeyPressEvent, TextStyle } from 'react-native';

import { TextInput } from '../text-input.tsx';
import type { GrowingInputProps } from './types.ts';

const CONTENT_SIZED = { fieldSizing: 'content' } as TextStyle;

/** Enter submits where there is a physical keyboard. Shift+Enter, and Enter that confirms an input method's text, do not. */
export function GrowingInput({ onSubmit, onKeyPress, style, ...props }: GrowingInputProps): ReactNode {
  function handleKeyPress(event: TextInputKeyPressEvent): void {
    onKeyPress?.(event);

    const { key, shiftKey, isComposing } = event.nativeEvent as unknown as KeyboardEvent;
    const isSubmitKey =
      key === 'Enter' && !shiftKey && !isComposing && !matchMedia('(pointer: coarse)').matches;
    if (!isSubmitKey || event.isDefaultPrevented()) return;

    event.preventDefault();
    onSubmit();
  }

  return <TextInput {...props} multiline style={[CONTENT_SIZED, style]} onKeyPress={handleKeyPress} />;
}
