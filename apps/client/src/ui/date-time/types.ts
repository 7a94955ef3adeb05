import type { FieldProps } from '../field.tsx';

export interface DateTimeFieldProps extends FieldProps {
  mode: 'date' | 'time';
  /** Wall-clock text without a zone: `YYYY-MM-DD` for a date, `HH:mm` for a time. */
  value: string | null;
  isClearable?: boolean;
  isDisabled?: boolean;
  onChange: (value: string | null) => void;
}
