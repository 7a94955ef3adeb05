import type { ComponentType, ReactNode } from 'react';
import type { ScrollViewProps, ViewProps } from 'react-native';

export type KeyboardRootComponent = ComponentType<{ children: ReactNode }>;

/** Shrinks so that its last child stays above the on-screen keyboard. */
export type KeyboardAvoidingComponent = ComponentType<ViewProps>;

/** Scrolls the focused field clear of the on-screen keyboard. */
export type FormScrollComponent = ComponentType<ScrollViewProps>;
