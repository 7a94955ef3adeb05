import type { ReactNode } from 'react';

import { TextInput } from '../text-input.tsx';
import type { GrowingInputProps } from './types.ts';

/** A native multiline input grows by itself, and its return key adds a line. */
export function GrowingInput({
  onSubmit: _onSubmit,
  onShortcut: _onShortcut,
  ...props
}: GrowingInputProps): ReactNode {
  return <TextInput {...props} multiline />;
}
