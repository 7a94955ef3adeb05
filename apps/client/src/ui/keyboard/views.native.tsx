import { useRef, useState } from 'react';
import { TextInput, type View } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardProvider,
} from 'react-native-keyboard-controller';

import type {
  FormScrollComponent,
  KeyboardAvoidingComponent,
  KeyboardRootComponent,
  RevealFocusedInput,
} from './types.ts';

/** Leaves room for the error under the focused field. */
const FIELD_CLEARANCE = 56;

export const KeyboardRoot: KeyboardRootComponent = KeyboardProvider;

export const KeyboardAvoidingArea: KeyboardAvoidingComponent = ({ coverableHeight = 0, ...props }) => {
  const viewRef = useRef<View>(null);
  const [parentTop, setParentTop] = useState(0);

  // The library's `automaticOffset` takes 0 for a screen that is laid out before it joins the window.
  function measureParentTop(): void {
    viewRef.current?.measure((_x, y, _width, _height, _pageX, pageY) => setParentTop(pageY - y));
  }

  return (
    <KeyboardAvoidingView
      {...props}
      ref={viewRef}
      behavior="padding"
      keyboardVerticalOffset={parentTop - coverableHeight}
      onLayout={measureParentTop}
    />
  );
};

// A drag closes the keyboard, since the number pads of iOS have no return key.
export const FormScrollView: FormScrollComponent = (props) => (
  <KeyboardAwareScrollView
    bottomOffset={FIELD_CLEARANCE}
    keyboardShouldPersistTaps="handled"
    keyboardDismissMode="interactive"
    {...props}
  />
);

export const revealFocusedInput: RevealFocusedInput = (scrollView) => {
  const input = TextInput.State.currentlyFocusedInput();
  const viewport = scrollView?.getNativeScrollRef();
  if (!scrollView || !input || !viewport?.contains(input)) return;

  const inputRect = input.getBoundingClientRect();
  const viewportRect = viewport.getBoundingClientRect();
  const hiddenHeight = inputRect.bottom + FIELD_CLEARANCE - viewportRect.bottom;
  const distance = Math.min(hiddenHeight, inputRect.top - viewportRect.top);
  if (distance > 0) scrollView.scrollTo({ y: viewport.scrollTop + distance, animated: false });
};
