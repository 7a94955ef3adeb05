import type { TextInputProps } from '../text-input.tsx';

export interface GrowingInputProps extends TextInputProps {
  onSubmit: () => void;
}
