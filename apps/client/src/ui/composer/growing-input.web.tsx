import type { ReactNode } from 'react';
import type { TextInputKeyPressEvent, TextStyle } from 'react-native';

import { TextInput } from '../text-input.tsx';
import type { GrowingInputProps } from './types.ts';

const AUTO_HEIGHT_STYLE = { fieldSizing: 'content' } as TextStyle;

/** Enter submits where there is a physical keyboard. Shift+Enter, and Enter that confirms an input method's text, do not. */
export function GrowingInput({ onSubmit, onShortcut, style, ...props }: GrowingInputProps): ReactNode {
  function handleKeyPress(event: TextInputKeyPressEvent): void {
    const { key, shiftKey, isComposing } = event.nativeEvent as unknown as KeyboardEvent;
    if (shiftKey || isComposing) return;

    if (onShortcut?.(key)) {
      event.preventDefault();
    } else if (key === 'Enter' && !matchMedia('(pointer: coarse)').matches) {
      event.preventDefault();
      onSubmit();
    }
  }

  return <TextInput {...props} multiline style={[AUTO_HEIGHT_STYLE, style]} onKeyPress={handleKeyPress} />;
}
