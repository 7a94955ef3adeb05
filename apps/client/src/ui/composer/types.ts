import type { TextInputProps } from '../text-input.tsx';

export interface GrowingInputProps extends TextInputProps {
  onSubmit: () => void;
  /** Gets each key of a physical keyboard first, and returns whether it handled it. */
  onShortcut?: (key: string) => boolean;
}
