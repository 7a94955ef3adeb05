import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardProvider,
} from 'react-native-keyboard-controller';

import type { FormScrollComponent, KeyboardAvoidingComponent, KeyboardRootComponent } from './types.ts';

/** Leaves room for the error under the focused field. */
const FIELD_CLEARANCE = 56;

export const KeyboardRoot: KeyboardRootComponent = KeyboardProvider;

export const KeyboardAvoidingArea: KeyboardAvoidingComponent = (props) => (
  <KeyboardAvoidingView behavior="padding" automaticOffset {...props} />
);

export const FormScrollView: FormScrollComponent = (props) => (
  <KeyboardAwareScrollView bottomOffset={FIELD_CLEARANCE} keyboardShouldPersistTaps="handled" {...props} />
);
