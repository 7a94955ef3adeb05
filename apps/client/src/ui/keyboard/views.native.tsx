import { useRef, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardProvider,
  KeyboardStickyView,
  useWindowDimensions,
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

export const FormScrollView: FormScrollComponent = ({ footer, ...props }) => {
  const viewRef = useRef<View>(null);
  const windowHeight = useWindowDimensions().height;
  const [viewBottom, setViewBottom] = useState(windowHeight);
  const [footerHeight, setFooterHeight] = useState(0);

  // The keyboard covers the tab bar and the safe area first, so the footer rises by that much less.
  function measureViewBottom(): void {
    viewRef.current?.measure((_x, _y, _width, height, _pageX, pageY) => setViewBottom(pageY + height));
  }

  return (
    <View ref={viewRef} collapsable={false} style={styles.form} onLayout={measureViewBottom}>
      <KeyboardAwareScrollView
        bottomOffset={FIELD_CLEARANCE + footerHeight}
        keyboardShouldPersistTaps="handled"
        // The number pads of iOS have no return key.
        keyboardDismissMode="interactive"
        {...props}
      />
      <KeyboardStickyView
        offset={{ opened: windowHeight - viewBottom }}
        onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
      >
        {footer}
      </KeyboardStickyView>
    </View>
  );
};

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

const styles = StyleSheet.create({ form: { flex: 1 } });
