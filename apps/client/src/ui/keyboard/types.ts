import type { ComponentType, ReactNode } from 'react';
import type { ScrollView, ScrollViewProps, ViewProps } from 'react-native';

export type KeyboardRootComponent = ComponentType<{ children: ReactNode }>;

/** Shrinks so that its last child stays above the on-screen keyboard. */
export type KeyboardAvoidingComponent = ComponentType<
  Pick<ViewProps, 'style' | 'children'> & {
    /** The height at its bottom that the keyboard may cover, such as a safe area inset. */
    coverableHeight?: number;
  }
>;

/** Scrolls the focused field clear of the on-screen keyboard. */
export type FormScrollComponent = ComponentType<
  ScrollViewProps & {
    /** Stays below the fields and above the keyboard. It needs a background, since it then covers them. */
    footer?: ReactNode;
  }
>;

/** Call it when a `KeyboardAvoidingArea` has shrunk `scrollView`. */
export type RevealFocusedInput = (scrollView: ScrollView | null | undefined) => void;
