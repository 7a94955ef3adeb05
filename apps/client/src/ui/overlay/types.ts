import type { ReactNode } from 'react';

export interface LayerProps {
  label: string;
  /** Called for Escape, Android's back button and VoiceOver's escape gesture. */
  onClose: () => void;
  children: ReactNode;
}
