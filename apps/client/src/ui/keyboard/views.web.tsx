import { Fragment } from 'react';
import { ScrollView, View } from 'react-native';

import type {
  FormScrollComponent,
  KeyboardAvoidingComponent,
  KeyboardRootComponent,
  RevealFocusedInput,
} from './types.ts';

// A browser resizes the page for its keyboard, as the viewport tag in index.html asks.
export const KeyboardRoot: KeyboardRootComponent = Fragment;
export const KeyboardAvoidingArea: KeyboardAvoidingComponent = View;
export const revealFocusedInput: RevealFocusedInput = () => undefined;

export const FormScrollView: FormScrollComponent = ({ footer, ...props }) => (
  <>
    <ScrollView {...props} />
    {footer}
  </>
);
